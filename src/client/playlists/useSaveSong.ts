import { useState } from 'react'
import { playlistRoutes } from '../../shared/protocol/playlists'
import type { Notice } from '../action'
import { useAsyncTask } from '../forms/useAsyncTask'
import type { SingleFieldForm } from '../forms/useSingleFieldForm'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { reportPlaylistLimit } from './playlist-limit'
import { createPlaylistFilter, sendPlaylistChange } from './playlist-requests'
import { useNewPlaylistForm } from './useNewPlaylistForm'
import { usePlaylistRows, type PlaylistRows } from './usePlaylistRows'
import { useSongLimitNotice } from './useSongLimitNotice'

interface SaveSongOptions {
  videoId: string
  onSaved: () => void
  onUpgrade: () => void
}

export interface SaveSong extends PlaylistRows {
  /** The playlist of the latest save. */
  selectedPlaylistId: string | null
  isSaving: boolean
  /** Set when the selected playlist is full. */
  songLimitNotice: Notice | null
  saveSong: (playlistId: string) => void
  /** Creates a playlist and saves the song to it. Null until `startNewPlaylist`, unless the user has none. */
  newPlaylistForm: SingleFieldForm | null
  startNewPlaylist: () => void
}

export function useSaveSong({ videoId, onSaved, onUpgrade }: SaveSongOptions): SaveSong {
  const client = useClient()
  const translate = useTranslate()
  const playlistRows = usePlaylistRows()
  const { ownRows, isAtPlaylistLimit } = playlistRows
  const [selectedPlaylistId, setSelectedPlaylistId] = useState<string | null>(null)
  const [isFormOpen, setIsFormOpen] = useState(false)
  const selectedRow = ownRows.find(row => row.id === selectedPlaylistId) ?? null
  const songLimitNotice = useSongLimitNotice(selectedRow, onUpgrade)

  async function addSong(playlistId: string): Promise<void> {
    const { playlist, isDuplicate } = await sendPlaylistChange(client, playlistRoutes.addSong, {
      playlistId,
      videoId
    })
    client.queryClient.setQueriesData(createPlaylistFilter(playlistId), { playlist })
    const messageKey = isDuplicate ? 'playlists.save.duplicate' : 'playlists.save.saved'
    client.platform.showToast(translate(messageKey, { name: playlist.name }), 'success')
    onSaved()
  }

  const saveTask = useAsyncTask(async (playlistId: string) => {
    setSelectedPlaylistId(playlistId)
    setIsFormOpen(false)
    await addSong(playlistId).catch(client.showError)
  })
  const saveSong = (playlistId: string): void => void saveTask.runTask(playlistId)
  const newPlaylistForm = useNewPlaylistForm({ onCreated: saveSong, onUpgrade })

  return {
    ...playlistRows,
    selectedPlaylistId,
    isSaving: saveTask.isPending,
    songLimitNotice: saveTask.isPending ? null : songLimitNotice,
    saveSong,
    newPlaylistForm: isFormOpen || ownRows.length === 0 ? newPlaylistForm : null,
    startNewPlaylist: () =>
      isAtPlaylistLimit ? reportPlaylistLimit(client, onUpgrade) : setIsFormOpen(true)
  }
}
