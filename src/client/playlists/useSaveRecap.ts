import { skipToken, useQuery } from '@tanstack/react-query'
import { hasErrorCode } from '../../shared/protocol/errors'
import { playlistRoutes, type Playlist } from '../../shared/protocol/playlists'
import { roomRoutes } from '../../shared/protocol/rooms'
import { useApiQuery } from '../api/useApiQuery'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { reportPlaylistLimit } from './playlist-limit'
import { SAVED_RECAP_QUERY_KEY, sendPlaylistChange } from './playlist-requests'

interface SaveRecapOptions {
  roomId: string
  onSignIn: () => void
  onUpgrade: () => void
}

export interface SaveRecap {
  isSaving: boolean
  error: string | null
  /** Once set, the view offers to open this playlist instead of saving a second one. */
  savedPlaylistId: string | null
  /** Says how many songs did not fit into the saved playlist. */
  truncationWarning: string | null
  saveRecap: () => void
}

/** The playlist takes the room's name. */
export function useSaveRecap({ roomId, onSignIn, onUpgrade }: SaveRecapOptions): SaveRecap {
  const client = useClient()
  const translate = useTranslate()
  const user = useUser()
  const isSignedIn = user?.isAnonymous === false
  const { data } = useApiQuery(roomRoutes.getRecap, { roomId }, { staleTime: Infinity })
  // The web client unmounts the recap to show the playlist, so the query cache holds the result.
  const resultKey = [SAVED_RECAP_QUERY_KEY, roomId, user?.id]
  const { data: result } = useQuery<{ playlist: Playlist; truncatedCount: number }>({
    queryKey: resultKey,
    queryFn: skipToken
  })

  const saveTask = useAsyncTask(async (name: string) => {
    try {
      const response = await sendPlaylistChange(client, playlistRoutes.createPlaylist, {
        name,
        roomId
      })
      client.queryClient.setQueryData(resultKey, response)
      client.platform.showToast(translate('playlists.recap.saved', { name }), 'success')
    } catch (error) {
      if (!hasErrorCode(error, 'playlistLimitReached')) throw error
      reportPlaylistLimit(client, onUpgrade)
    }
  })

  return {
    isSaving: saveTask.isPending,
    error: saveTask.errorMessage,
    savedPlaylistId: result?.playlist.id ?? null,
    truncationWarning: result?.truncatedCount
      ? translate('playlists.recap.truncated', {
          limit: result.playlist.songCount,
          count: result.truncatedCount
        })
      : null,
    saveRecap: () => {
      if (!isSignedIn) onSignIn()
      else if (data) void saveTask.runTask(data.room.name)
    }
  }
}
