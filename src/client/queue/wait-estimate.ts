import { MINUTE_MS, PHASE_DURATIONS_MS, SECOND_MS } from '../../shared/limits'
import type { QueueEntry, RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'

/** A long estimate is coarse, which also keeps distant rows from changing every minute. */
function roundMinutes(minutes: number): number {
  const stepMinutes = minutes < 20 ? 1 : minutes < 120 ? 5 : 30
  return Math.round(minutes / stepMinutes) * stepMinutes
}

function getScoringDurationMs(scoringOn: boolean): number {
  return scoringOn ? PHASE_DURATIONS_MS.rating + PHASE_DURATIONS_MS.score : 0
}

/** The whole minutes until the current entry's turn is over. */
export function estimateRemainingMinutes(snapshot: RoomSnapshot): number {
  const { phase, positionSec, scoringOn } = snapshot.room
  const entry = findCurrentEntry(snapshot)
  if (!entry || (phase !== 'upNext' && phase !== 'video')) return 0
  const remainingVideoMs = Math.max(entry.durationSec - positionSec, 0) * SECOND_MS
  return Math.round((remainingVideoMs + getScoringDurationMs(scoringOn)) / MINUTE_MS)
}

/** Returns the minutes until the turn of each of `queuedEntries`, which are in playback order. */
export function estimateWaitMinutes(
  queuedEntries: Pick<QueueEntry, 'durationSec'>[],
  remainingMinutes: number,
  scoringOn: boolean
): number[] {
  const intervalMs = PHASE_DURATIONS_MS.upNext + getScoringDurationMs(scoringOn)
  let waitMs = remainingMinutes * MINUTE_MS
  return queuedEntries.map(({ durationSec }) => {
    const minutes = roundMinutes(waitMs / MINUTE_MS)
    waitMs += durationSec * SECOND_MS + intervalMs
    return minutes
  })
}
