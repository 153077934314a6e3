import { playlistNameSchema, playlistRoutes } from '../../shared/protocol/playlists'
import { useSingleFieldForm, type SingleFieldForm } from '../forms/useSingleFieldForm'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { createPlaylistFilter, sendPlaylistChange } from './playlist-requests'

interface RenamePlaylistOptions {
  playlistId: string
  currentName: string
  onRenamed: () => void
}

export function useRenamePlaylistForm({
  playlistId,
  currentName,
  onRenamed
}: RenamePlaylistOptions): SingleFieldForm {
  const client = useClient()
  const translate = useTranslate()
  return useSingleFieldForm({
    label: translate('playlists.nameLabel'),
    submitLabel: translate('common.save'),
    initialValue: currentName,
    schema: playlistNameSchema,
    async saveValue(name) {
      const response = await sendPlaylistChange(client, playlistRoutes.updatePlaylist, {
        playlistId,
        name
      })
      client.queryClient.setQueriesData(createPlaylistFilter(playlistId), response)
      onRenamed()
    }
  })
}
