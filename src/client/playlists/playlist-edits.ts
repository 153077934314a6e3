import { partition } from 'es-toolkit'
import { playlistRoutes, type Playlist } from '../../shared/protocol/playlists'
import type { SessionManager } from '../session/session-manager'

export type PlaylistEdit =
  | { type: 'setPublic'; input: { isPublic: boolean } }
  | { type: 'moveSong'; input: { songId: string; beforeSongId: string | null } }
  | { type: 'removeSong'; input: { songId: string } }

/** Predicts the server's result. Idempotent, because `playlist` may already include the edit. */
export function applyPlaylistEdit(playlist: Playlist, { type, input }: PlaylistEdit): Playlist {
  if (type === 'setPublic') return { ...playlist, ...input }
  const [editedSongs, songs] = partition(playlist.songs, song => song.id === input.songId)
  if (type === 'moveSong') {
    const index = songs.findIndex(song => song.id === input.beforeSongId)
    songs.splice(index === -1 ? songs.length : index, 0, ...editedSongs)
  }
  return { ...playlist, songs, songCount: songs.length }
}

export function sendPlaylistEdit(
  sessions: SessionManager,
  playlistId: string,
  { type, input }: PlaylistEdit
): Promise<{ playlist: Playlist }> {
  switch (type) {
    case 'setPublic':
      return sessions.sendRequest(playlistRoutes.updatePlaylist, { playlistId, ...input })
    case 'moveSong':
      return sessions.sendRequest(playlistRoutes.moveSong, { playlistId, ...input })
    case 'removeSong':
      return sessions.sendRequest(playlistRoutes.removeSong, { playlistId, ...input })
  }
}
