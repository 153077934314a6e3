import type { ReactNode } from 'react'
import { useLocation } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { PlaylistRow } from '../../../client/playlists/playlist-rows'
import { useNewPlaylistForm } from '../../../client/playlists/useNewPlaylistForm'
import { useRenamePlaylistForm } from '../../../client/playlists/useRenamePlaylistForm'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { NameForm } from '../../ui/NameForm'
import { Sheet } from '../../ui/Sheet'

export function NewPlaylistSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const [, navigate] = useLocation()
  const form = useNewPlaylistForm({
    onCreated: playlistId => navigate(`/playlists/${playlistId}`),
    onUpgrade: useLinkWithReturnPath('/upgrade').openPage
  })
  return (
    <Sheet title={translate('playlists.newTitle')} onClose={onClose}>
      <NameForm form={form} />
    </Sheet>
  )
}

interface RenamePlaylistSheetProps {
  playlist: PlaylistRow
  onClose: () => void
}

export function RenamePlaylistSheet({ playlist, onClose }: RenamePlaylistSheetProps): ReactNode {
  const translate = useTranslate()
  const form = useRenamePlaylistForm({
    playlistId: playlist.id,
    currentName: playlist.name,
    onRenamed: onClose
  })
  return (
    <Sheet title={translate('playlists.detail.rename')} onClose={onClose}>
      <NameForm form={form} />
    </Sheet>
  )
}
