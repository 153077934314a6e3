import { hasErrorCode } from '../../shared/protocol/errors'
import { playlistNameSchema, playlistRoutes } from '../../shared/protocol/playlists'
import { useSingleFieldForm, type SingleFieldForm } from '../forms/useSingleFieldForm'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { reportPlaylistLimit } from './playlist-limit'
import { sendPlaylistChange } from './playlist-requests'

interface NewPlaylistOptions {
  onCreated: (playlistId: string) => void
  onUpgrade: () => void
}

export function useNewPlaylistForm({ onCreated, onUpgrade }: NewPlaylistOptions): SingleFieldForm {
  const client = useClient()
  const translate = useTranslate()
  return useSingleFieldForm({
    label: translate('playlists.nameLabel'),
    submitLabel: translate('playlists.create'),
    schema: playlistNameSchema,
    async saveValue(name) {
      try {
        const { playlist } = await sendPlaylistChange(client, playlistRoutes.createPlaylist, {
          name
        })
        onCreated(playlist.id)
      } catch (error) {
        if (!hasErrorCode(error, 'playlistLimitReached')) throw error
        reportPlaylistLimit(client, onUpgrade)
      }
    }
  })
}
