import { clamp } from 'es-toolkit'
import { MINUTE_MS } from '../../../shared/limits'
import { requirePermission } from '../authorization'
import type { RoomDraft } from '../state/room-draft'
import { pausePlayback } from '../transitions/pause'
import { completeEntry, markEntryUnavailable } from '../transitions/phases'
import { defineCommand, type RequestInput } from './define-command'

type Report = RequestInput<'playback:report'>

/** The IFrame player's errors that concern one video and not the display. */
const UNAVAILABLE_ERROR_CODES: (number | undefined)[] = [2, 5, 100, 101, 150]
const MAX_REPORT_AGE_MS = MINUTE_MS

function recordProgress(draft: RoomDraft, { positionSec, measuredAt }: Report): void {
  const { room, now } = draft
  draft.updateRoom({ autoplayBlocked: false })
  if (room.phase !== 'video' || room.playback !== 'playing') return
  draft.updateRoom({
    positionSec,
    positionUpdatedAt: clamp(Math.round(measuredAt ?? now), now - MAX_REPORT_AGE_MS, now),
    consecutiveUnavailableCount: 0
  })
}

function recordPlayerFault(draft: RoomDraft, report: Report): void {
  // A player that failed to load reports position 0, which must not rewind the song.
  const positionSec = report.positionSec || draft.room.positionSec
  pausePlayback(draft, report.errorCause ?? 'playerConfiguration')
  if (draft.room.phase === 'video') draft.updateRoom({ positionSec })
}

/** The result is the id of the video that the report made unavailable; otherwise null. */
export const reportPlayback = defineCommand('room:update', (draft, report: Report) => {
  requirePermission(draft, report.actor, 'reportPlayback')
  const { tvDeviceId, attemptId, phase, pauseReason } = draft.room
  const entry = draft.findPlayingEntry()
  if (!entry || report.actor.id !== tvDeviceId || report.attemptId !== attemptId) return null
  // A broken display also fails to cue the entry that this pause holds.
  if (report.state === 'error' && pauseReason === 'repeatedUnavailable') return null

  if (report.state === 'playing') {
    recordProgress(draft, report)
  } else if (report.state === 'blocked') {
    draft.updateRoom({ autoplayBlocked: true, positionUpdatedAt: null })
  } else if (report.state === 'ended') {
    if (phase === 'video') completeEntry(draft, entry)
  } else if (UNAVAILABLE_ERROR_CODES.includes(report.errorCode)) {
    markEntryUnavailable(draft, entry)
    return entry.videoId
  } else {
    recordPlayerFault(draft, report)
  }
  return null
})
