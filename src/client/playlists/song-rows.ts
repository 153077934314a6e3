import type { TFunction } from 'i18next'
import type { PlaylistSong } from '../../shared/protocol/playlists'
import type { RowAction } from '../action'
import { formatClockDuration, formatSongTitle } from '../format'

export type SongActionId = 'moveUp' | 'moveDown' | 'remove'

export interface PlaylistSongRow {
  id: string
  videoId: string
  title: string
  thumbUrl: string
  /** False when the video no longer exists. */
  isAvailable: boolean
  durationLabel: string
  /** What the playlist's owner may do with the song. */
  actions: RowAction<SongActionId>[]
}

export function createSongRows(translate: TFunction, songs: PlaylistSong[]): PlaylistSongRow[] {
  function createAction(id: SongActionId): RowAction<SongActionId> {
    return {
      id,
      label: translate(`playlists.detail.actions.${id}`),
      isDestructive: id === 'remove'
    }
  }
  const moveUp = createAction('moveUp')
  const moveDown = createAction('moveDown')
  const remove = createAction('remove')

  return songs.map(({ id, videoId, title, thumbUrl, durationSec }, index) => ({
    id,
    videoId,
    title: formatSongTitle(translate, title),
    thumbUrl,
    isAvailable: title !== '',
    durationLabel: formatClockDuration(durationSec),
    actions: [
      ...(index > 0 ? [moveUp] : []),
      ...(index < songs.length - 1 ? [moveDown] : []),
      remove
    ]
  }))
}
