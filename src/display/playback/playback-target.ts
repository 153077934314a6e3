import { POSITION_REPORT_INTERVAL_MS, SECOND_MS } from '../../shared/limits'
import type { PauseReason, Room, RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import { estimatePositionSec } from '../../shared/room/position'

const MAX_REPORT_AGE_MS = POSITION_REPORT_INTERVAL_MS + SECOND_MS / 2

export type FaultReason = Exclude<PauseReason, 'command' | 'displayBackgrounded'>

/** What the room's state requires of one display's player. */
export interface PlaybackTarget {
  room: Room
  attemptId: string
  videoId: string
  isPrimary: boolean
  shouldPlay: boolean
}

/** Returns the fault for which the server has paused `room`, if any. */
export function getFaultReason({ playback, pauseReason }: Room): FaultReason | null {
  const isOrdinaryPause = pauseReason === 'command' || pauseReason === 'displayBackgrounded'
  return playback === 'paused' && !isOrdinaryPause ? pauseReason : null
}

/** Returns null when the player must be stopped. */
export function computePlaybackTarget(
  snapshot: RoomSnapshot,
  displayId: string
): PlaybackTarget | null {
  const { room, displays } = snapshot
  const entry = findCurrentEntry(snapshot)
  const needsPlayer = (room.phase === 'upNext' || room.phase === 'video') && !getFaultReason(room)
  if (!needsPlayer || !entry || room.attemptId === null) return null

  const isPrimary = room.tvDeviceId === displayId
  const isBackgrounded = displays.some(display => display.id === displayId && display.backgrounded)
  const isWaitingForPrimary = !isPrimary && room.autoplayBlocked
  const isRoomPlaying = room.phase === 'video' && room.playback === 'playing'
  return {
    room,
    attemptId: room.attemptId,
    videoId: entry.videoId,
    isPrimary,
    shouldPlay: isRoomPlaying && !isBackgrounded && !isWaitingForPrimary
  }
}

/** Returns the primary display's position, or null if it has not started or has stopped reporting. */
export function getPrimaryPositionSec(room: Room, serverTime: number): number | null {
  if (room.positionUpdatedAt === null) return null
  const isStale =
    room.playback === 'playing' && serverTime - room.positionUpdatedAt > MAX_REPORT_AGE_MS
  return isStale ? null : estimatePositionSec(room, serverTime)
}
