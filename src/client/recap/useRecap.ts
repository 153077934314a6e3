import type { TFunction } from 'i18next'
import { hasErrorCode, type ErrorCode } from '../../shared/protocol/errors'
import type { QueueEntry, Recap } from '../../shared/protocol/room-state'
import { roomRoutes } from '../../shared/protocol/rooms'
import { getLoadState, type LoadState } from '../api/load-state'
import { useApiQuery } from '../api/useApiQuery'
import { formatClockDuration, formatMinutes, formatSongTitle } from '../format'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'

const NON_RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'notMember',
  'removedFromRoom',
  'roomNotFound',
  'roomNotEnded'
]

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
  /** When false, nothing loads and the view leads to sign-in. */
  hasSession: boolean
  /** Why the server refuses the recap. The view shows it with a link to Home instead of Retry. */
  deniedMessage: string | null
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

function getDeniedMessage(translate: TFunction, error: unknown): string | null {
  // `roomId` is the only input, so `invalidRequest` means a malformed link.
  if (hasErrorCode(error, 'invalidRequest')) return translate('errors.roomNotFound')
  return hasErrorCode(error, ...NON_RETRYABLE_ERROR_CODES) ? translateError(translate, error) : null
}

export function useRecap(roomId: string): RecapState {
  const translate = useTranslate()
  const user = useUser()
  const query = useApiQuery(roomRoutes.getRecap, { roomId })
  const { data } = query
  return {
    ...getLoadState(translate, query),
    hasSession: user !== null,
    deniedMessage: getDeniedMessage(translate, query.error),
    roomName: data?.room.name ?? '',
    statistics: data ? createStatistics(translate, data.recap) : [],
    songRows: data?.playedEntries.map(entry => createSongRow(translate, entry)) ?? [],
    emptyMessage: data?.recap.songCount === 0 ? translate('room.recap.empty') : null
  }
}
