import { useMemo } from 'react'
import type { CachedLoadState } from '../api/cached-load-state'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import type { Toggle } from '../settings/setting-controls'
import { useClient } from '../useClient'
import { createPlaylistRow, type PlaylistRow } from './playlist-rows'
import { createSongRows, type PlaylistSongRow, type SongActionId } from './song-rows'
import { useEditablePlaylist } from './useEditablePlaylist'

export interface PlaylistDetail extends CachedLoadState {
  /** When false, nothing loads and the view leads to sign-in. */
  hasSession: boolean
  /** True when the playlist was deleted or made private. Retrying does not help. */
  isNotFound: boolean
  /** Null until the playlist has loaded. */
  summary: PlaylistRow | null
  songRows: PlaylistSongRow[]
  /** Null unless the user owns the playlist. */
  publicToggle: Toggle | null
  emptyMessage: string
  /** Completes a drag. Both indexes refer to `songRows`. */
  moveSong: (fromIndex: number, toIndex: number) => void
  runSongAction: (songId: string, actionId: SongActionId) => void
}

export function usePlaylistDetail(playlistId: string): PlaylistDetail {
  const { platform } = useClient()
  const translate = useTranslate()
  const user = useUser()
  const { loadState, playlist, isNotFound, editPlaylist } = useEditablePlaylist(playlistId)
  const summary = playlist && createPlaylistRow(translate, user, playlist)
  const songRows = useMemo(
    () => createSongRows(translate, playlist?.songs ?? []),
    [translate, playlist?.songs]
  )

  function moveSong(fromIndex: number, toIndex: number): void {
    const songId = songRows[fromIndex]?.id
    if (!songId || fromIndex === toIndex) return
    const beforeSongId = songRows.filter(row => row.id !== songId)[toIndex]?.id ?? null
    editPlaylist({ type: 'moveSong', input: { songId, beforeSongId } })
    platform.announceMessage(translate('room.queue.moved', { position: toIndex + 1 }))
  }

  function runSongAction(songId: string, actionId: SongActionId): void {
    const index = songRows.findIndex(row => row.id === songId)
    if (actionId === 'moveUp') return moveSong(index, index - 1)
    if (actionId === 'moveDown') return moveSong(index, index + 1)
    editPlaylist({ type: 'removeSong', input: { songId } })
    platform.announceMessage(translate('playlists.detail.removed'))
  }

  const publicToggle: Toggle = {
    label: translate('playlists.public'),
    description: translate('playlists.detail.publicDescription'),
    value: playlist?.isPublic ?? false,
    setValue: isPublic => editPlaylist({ type: 'setPublic', input: { isPublic } })
  }
  return {
    ...loadState,
    hasSession: user !== null,
    isNotFound,
    summary,
    songRows,
    publicToggle: summary?.isOwn ? publicToggle : null,
    emptyMessage: translate(
      summary?.isOwn ? 'playlists.detail.emptyOwn' : 'playlists.detail.emptyOther'
    ),
    moveSong,
    runSongAction
  }
}
