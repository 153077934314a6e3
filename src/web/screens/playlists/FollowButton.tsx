import type { ReactNode } from 'react'
import type { PlaylistRow } from '../../../client/playlists/playlist-rows'
import { useFollowButton } from '../../../client/playlists/useFollowButton'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { Button } from '../../ui/Button'

export function FollowButton({ row }: { row: PlaylistRow }): ReactNode {
  const button = useFollowButton(row, useLinkWithReturnPath('/sign-in').openPage)
  return (
    <Button
      variant={row.isFollowed ? 'secondary' : 'tinted'}
      isCompact
      aria-label={button.accessibilityLabel}
      aria-disabled={button.isPending}
      onClick={button.onSelect}
    >
      {button.label}
    </Button>
  )
}
