import type { TFunction } from 'i18next'
import { createRefusal } from '../../shared/protocol/errors'
import type { QueueEntry, Recap } from '../../shared/protocol/room-state'
import { roomRoutes } from '../../shared/protocol/rooms'
import { getLoadState, type LoadState } from '../api/load-state'
import { useApiQuery } from '../api/useApiQuery'
import { formatClockDuration, formatMinutes, formatSongTitle } from '../format'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'

export interface RecapStatistic {
  id: 'songCount' | 'timeSung' | 'topSinger' | 'topSong'
  label: string
  value: string
  /** The singer and score of the top song. */
  detail: string | null
}

export interface RecapSongRow {
  id: string
  title: string
  thumbUrl: string
  durationLabel: string
  singerName: string
  scoreLabel: string | null
}

export interface RecapState extends LoadState {
  roomName: string
  /** The top singer and top song are omitted when the night had none. */
  statistics: RecapStatistic[]
  /** In played order. */
  songRows: RecapSongRow[]
  emptyMessage: string | null
}

function createStatistics(
  translate: TFunction,
  { songCount, secondsSung, topSingerName, topSong }: Recap
): RecapStatistic[] {
  const statistics: RecapStatistic[] = []
  function addStatistic(
    id: RecapStatistic['id'],
    value: string,
    detail: string | null = null
  ): void {
    statistics.push({ id, label: translate(`room.recap.${id}`), value, detail })
  }
  addStatistic('songCount', String(songCount))
  addStatistic('timeSung', formatMinutes(translate, Math.round(secondsSung / 60)))
  if (topSingerName) addStatistic('topSinger', topSingerName)
  if (topSong) {
    const { title, singerName, score } = topSong
    const detail = translate('room.recap.topSongDetail', { singerName, score })
    addStatistic('topSong', formatSongTitle(translate, title), detail)
  }
  return statistics
}

function createSongRow(translate: TFunction, entry: QueueEntry): RecapSongRow {
  const { id, thumbUrl, singerName, score } = entry
  return {
    id,
    title: formatSongTitle(translate, entry.title),
    thumbUrl,
    durationLabel: formatClockDuration(entry.durationSec),
    singerName,
    scoreLabel: score === null ? null : translate('room.playback.score', { score })
  }
}

export function useRecap(roomId: string): RecapState {
  const translate = useTranslate()
  const user = useUser()
  const { data, error, isFetching, refetch } = useApiQuery(roomRoutes.getRecap, { roomId })
  const loadError = user ? error : createRefusal('notMember')
  return {
    ...getLoadState(translate, { data, error: loadError, isFetching, refetch }),
    roomName: data?.room.name ?? '',
    statistics: data ? createStatistics(translate, data.recap) : [],
    songRows: data?.playedEntries.map(entry => createSongRow(translate, entry)) ?? [],
    emptyMessage: data?.recap.songCount === 0 ? translate('room.recap.empty') : null
  }
}
