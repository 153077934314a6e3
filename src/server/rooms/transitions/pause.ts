import { MAX_CONSECUTIVE_UNAVAILABLE_COUNT } from '../../../shared/limits'
import type { PauseReason } from '../../../shared/protocol/room-state'
import { estimatePositionSec } from '../../../shared/room/position'
import type { RoomDraft } from '../state/room-draft'

/** Stores the estimated position as measured now, before playback changes its state or display. */
export function checkpointPosition(draft: RoomDraft): void {
  const { room, now } = draft
  if (room.positionUpdatedAt === null) return
  draft.updateRoom({ positionSec: estimatePositionSec(room, now), positionUpdatedAt: now })
}

/** Freezes the video or the Up next countdown. In a paused room it replaces `pauseReason`. */
export function pausePlayback(draft: RoomDraft, pauseReason: PauseReason): void {
  const { phase, phaseEndsAt } = draft.room
  if (draft.room.playback === 'playing') checkpointPosition(draft)
  if (phase === 'upNext' && phaseEndsAt !== null) {
    draft.updateRoom({ phaseEndsAt: null, phaseRemainingMs: Math.max(phaseEndsAt - draft.now, 0) })
  }
  draft.updateRoom({ playback: 'paused', pauseReason })
}

export function resumePlayback(draft: RoomDraft): void {
  const { phaseRemainingMs, pauseReason } = draft.room
  checkpointPosition(draft)
  if (pauseReason === 'repeatedUnavailable') {
    // One more unavailable video pauses the room again.
    draft.updateRoom({ consecutiveUnavailableCount: MAX_CONSECUTIVE_UNAVAILABLE_COUNT - 1 })
  }
  if (phaseRemainingMs !== null) {
    draft.updateRoom({ phaseEndsAt: draft.now + phaseRemainingMs, phaseRemainingMs: null })
  }
  draft.updateRoom({ playback: 'playing', pauseReason: null })
}

/** Pauses a song while its primary display is backgrounded. A pause with another reason is kept. */
export function reconcileBackgroundPause(draft: RoomDraft): void {
  const { playback, pauseReason } = draft.room
  if (!draft.findPrimaryDisplay()?.backgrounded) {
    if (pauseReason === 'displayBackgrounded') resumePlayback(draft)
  } else if (playback === 'playing' && draft.findPlayingEntry()) {
    pausePlayback(draft, 'displayBackgrounded')
  }
}
