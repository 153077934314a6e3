import { useMutation, useMutationState } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { hasErrorCode } from '../../shared/protocol/errors'
import { playlistRoutes, type Playlist } from '../../shared/protocol/playlists'
import { getCachedLoadState, type CachedLoadState } from '../api/cached-load-state'
import { useApiQuery } from '../api/useApiQuery'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { applyPlaylistEdit, sendPlaylistEdit, type PlaylistEdit } from './playlist-edits'
import { createPlaylistFilter, refreshPlaylistLists } from './playlist-requests'

interface EditablePlaylist {
  loadState: CachedLoadState
  /** With the unacknowledged edits applied. A refused edit is reverted and shown as a toast. */
  playlist: Playlist | null
  isNotFound: boolean
  editPlaylist: (edit: PlaylistEdit) => void
}

export function useEditablePlaylist(playlistId: string): EditablePlaylist {
  const client = useClient()
  const { queryClient, sessions, showError } = client
  const translate = useTranslate()
  const query = useApiQuery(playlistRoutes.getPlaylist, { playlistId })
  const isNotFound = hasErrorCode(query.error, 'playlistNotFound', 'invalidRequest')
  const playlistFilter = createPlaylistFilter(playlistId)
  const mutationKey = ['editPlaylist', playlistId]

  const { mutate: editPlaylist } = useMutation({
    mutationKey,
    // Mutations with one scope run in order.
    scope: { id: playlistId },
    mutationFn: (edit: PlaylistEdit) => sendPlaylistEdit(sessions, playlistId, edit),
    async onSuccess(response) {
      await queryClient.cancelQueries(playlistFilter)
      queryClient.setQueriesData(playlistFilter, response)
      void refreshPlaylistLists(client)
    },
    onError(error) {
      showError(error)
      void queryClient.invalidateQueries(playlistFilter)
    }
  })
  const pendingEdits = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as PlaylistEdit
  })

  useEffect(() => {
    if (isNotFound) void refreshPlaylistLists(client)
  }, [client, isNotFound])

  const storedPlaylist = isNotFound ? null : (query.data?.playlist ?? null)
  const playlist = useMemo(
    () => storedPlaylist && pendingEdits.reduce(applyPlaylistEdit, storedPlaylist),
    [storedPlaylist, pendingEdits]
  )
  return { loadState: getCachedLoadState(translate, query), playlist, isNotFound, editPlaylist }
}
