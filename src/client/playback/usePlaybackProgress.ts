import { findCurrentEntry } from '../../shared/room/entries'
import { estimatePositionSec } from '../../shared/room/position'
import { formatClockDuration } from '../format'
import { useSnapshot } from '../room/useSnapshot'
import { useServerTime } from './useServerTime'

export interface PlaybackProgress {
  /** From 0 to 1. */
  fraction: number
  elapsedLabel: string
  durationLabel: string
}

/** Re-renders twice a second during a video, so call it in a component that draws only the bar. */
export function usePlaybackProgress(): PlaybackProgress {
  const room = useSnapshot(snapshot => snapshot.room)
  const entry = useSnapshot(findCurrentEntry)
  const serverTime = useServerTime(room?.phase === 'video' && room.playback === 'playing')
  const durationSec = entry?.durationSec ?? 0
  const positionSec = room ? Math.min(estimatePositionSec(room, serverTime), durationSec) : 0
  const elapsedSec = entry?.status === 'played' ? durationSec : positionSec
  return {
    fraction: durationSec > 0 ? elapsedSec / durationSec : 0,
    elapsedLabel: formatClockDuration(elapsedSec),
    durationLabel: formatClockDuration(durationSec)
  }
}
