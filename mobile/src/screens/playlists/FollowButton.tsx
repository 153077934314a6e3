import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import type { PlaylistRow } from '../../../../src/client/playlists/playlist-rows'
import { useFollowButton } from '../../../../src/client/playlists/useFollowButton'
import { Button } from '../../ui/Button'

export function FollowButton({ row }: { row: PlaylistRow }): ReactElement {
  const navigation = useNavigation()
  const button = useFollowButton(row, () =>
    navigation.navigate('SignIn', { returnPath: `/playlists/${row.id}` })
  )
  return (
    <Button
      variant={row.isFollowed ? 'secondary' : 'tinted'}
      isCompact
      label={button.label}
      aria-label={button.accessibilityLabel}
      disabled={button.isPending}
      onPress={button.onSelect}
    />
  )
}
