import { MAX_CONSECUTIVE_UNAVAILABLE_COUNT, PHASE_DURATIONS_MS } from '../../../shared/limits'
import type { Phase } from '../../../shared/protocol/room-state'
import { computePlaybackOrder } from '../../../shared/room/playback-order'
import type { RoomDraft } from '../state/room-draft'
import type { StoredEntry, StoredRoom } from '../state/stored-rows'
import { pausePlayback } from './pause'
import { scoreCurrentEntry } from './scoring'

export const IDLE_PLAYBACK_FIELDS = {
  phase: 'idle',
  phaseEndsAt: null,
  phaseRemainingMs: null,
  playback: 'idle',
  pauseReason: null,
  autoplayBlocked: false,
  currentEntryId: null,
  attemptId: null,
  positionSec: 0,
  positionUpdatedAt: null,
  ratingCount: 0
} satisfies Partial<StoredRoom>

/** A timed phase counts from `draft.now`, so a late deadline never shortens the next screen. */
function enterPhase(draft: RoomDraft, phase: Exclude<Phase, 'idle'>): void {
  draft.updateRoom({
    phase,
    phaseEndsAt: phase === 'video' ? null : draft.now + PHASE_DURATIONS_MS[phase],
    phaseRemainingMs: null,
    playback: 'playing',
    pauseReason: null
  })
}

/** Only a row that this command changed, or a singer's first unchanged queued row, can be next. */
function findNextEntry(draft: RoomDraft): StoredEntry | undefined {
  const isUnchanged = (entry: StoredEntry): boolean => draft.entries.get(entry.id) === entry
  const entries = [...draft.committedState.entries.byUserId.values()]
    .flatMap(({ queued }) => queued.rows.find(isUnchanged) ?? [])
    .concat(draft.entries.listChangedRows())
  const members = draft.members.listRows()
  return computePlaybackOrder({ rotation: draft.room.rotation, members, entries })[0]
}

/** Keeps a display that cannot play any video from draining the queue. */
function pauseIfRepeatedlyUnavailable(draft: RoomDraft): void {
  if (draft.room.consecutiveUnavailableCount >= MAX_CONSECUTIVE_UNAVAILABLE_COUNT) {
    pausePlayback(draft, 'repeatedUnavailable')
  }
}

/** Starts Up next in an idle room that has a queued entry and a connected primary display. */
export function startNextEntry(draft: RoomDraft): void {
  if (draft.room.phase !== 'idle' || !draft.findPrimaryDisplay()?.connectionId) return
  const entry = findNextEntry(draft)
  if (!entry) return
  draft.entries.putRow({ ...entry, status: 'playing', startedAt: draft.now })
  draft.updateRoom({ currentEntryId: entry.id, attemptId: draft.generateId() })
  enterPhase(draft, 'upNext')
  pauseIfRepeatedlyUnavailable(draft)
}

function advanceQueue(draft: RoomDraft): void {
  draft.updateRoom(IDLE_PLAYBACK_FIELDS)
  startNextEntry(draft)
}

/** Finish times increase strictly within a room, so rotation and the played order have no ties. */
function finishTurn(draft: RoomDraft, entry: StoredEntry, status: 'played' | 'skipped'): void {
  const finishedAt = draft.members
    .listRows()
    .reduce((time, member) => Math.max(time, (member.lastFinishedAt ?? 0) + 1), draft.now)
  draft.entries.putRow({ ...entry, status, endedAt: finishedAt })
  const singer = draft.members.get(entry.addedBy)
  if (singer) draft.members.putRow({ ...singer, lastFinishedAt: finishedAt })
}

export function skipEntry(draft: RoomDraft, entry: StoredEntry): void {
  finishTurn(draft, entry, 'skipped')
  advanceQueue(draft)
}

export function completeEntry(draft: RoomDraft, entry: StoredEntry): void {
  finishTurn(draft, entry, 'played')
  draft.updateRoom({ consecutiveUnavailableCount: 0, autoplayBlocked: false })
  if (draft.room.scoringOn) enterPhase(draft, 'rating')
  else advanceQueue(draft)
}

/** Skips an entry that the player cannot play. It costs the singer no turn. */
export function markEntryUnavailable(draft: RoomDraft, entry: StoredEntry): void {
  const consecutiveUnavailableCount = draft.room.consecutiveUnavailableCount + 1
  draft.entries.putRow({ ...entry, status: 'skipped', unavailable: true, endedAt: draft.now })
  draft.updateRoom({ consecutiveUnavailableCount, autoplayBlocked: false })
  enterPhase(draft, 'unavailable')
  pauseIfRepeatedlyUnavailable(draft)
}

/** Ends the current phase when its deadline has passed. */
export function expirePhase(draft: RoomDraft): void {
  const { phase, phaseEndsAt } = draft.room
  if (phaseEndsAt === null || phaseEndsAt > draft.now) return
  if (phase === 'upNext') {
    enterPhase(draft, 'video')
  } else if (phase === 'rating') {
    scoreCurrentEntry(draft)
    enterPhase(draft, 'score')
  } else {
    advanceQueue(draft)
  }
}
