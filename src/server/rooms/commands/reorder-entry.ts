import { createRefusal } from '../../../shared/protocol/errors'
import { isWaitingEntry } from '../../../shared/room/entries'
import { requirePermission } from '../authorization'
import type { RoomDraft } from '../state/room-draft'
import type { StoredEntry } from '../state/stored-rows'
import { defineCommand, type RequestInput } from './define-command'
import { requireEntry } from './entry-commands'

/** Far above the rounding error of a double, so that two positions never compare equal. */
const MIN_POSITION_GAP = 1e-6

type ReorderInput = RequestInput<'entry:reorder'> & { actorHasPremium: boolean }

/** The index of the waiting entry that will follow the moved entry. */
function findTargetIndex(draft: RoomDraft, input: ReorderInput): number {
  const { waiting } = draft.committedState.entries
  if ('toTop' in input) return 0
  if (input.beforeEntryId === null) return waiting.rows.length
  const nextEntry = requireEntry(draft, input.beforeEntryId)
  if (!isWaitingEntry(nextEntry)) throw createRefusal('entryNotFound')
  return waiting.findIndex(nextEntry)
}

/**
 * Positions `entry` between `lowerPosition` and the waiting entry at `targetIndex`. When that gap
 * is too small, the following entries are respaced with it. A longer run requires a wider gap,
 * so that long runs are rarely rewritten.
 */
function insertEntry(
  draft: RoomDraft,
  entry: StoredEntry,
  lowerPosition: number,
  targetIndex: number
): void {
  const { rows } = draft.committedState.entries.waiting
  const movedEntries = new Set([entry])
  const computeGap = (nextEntry?: StoredEntry): number =>
    nextEntry ? (nextEntry.position - lowerPosition) / (movedEntries.size + 1) : 1

  let nextIndex = targetIndex
  let nextEntry = rows[nextIndex]
  while (nextEntry && computeGap(nextEntry) < MIN_POSITION_GAP * movedEntries.size ** 2) {
    movedEntries.add(nextEntry)
    nextIndex += 1
    nextEntry = rows[nextIndex]
  }
  const gap = computeGap(nextEntry)
  for (const [index, movedEntry] of [...movedEntries].entries()) {
    draft.entries.putRow({ ...movedEntry, position: lowerPosition + gap * (index + 1) })
  }
}

export const reorderEntry = defineCommand('queue:update', (draft, input: ReorderInput) => {
  requirePermission(draft, input.actor, 'reorderEntries')
  if ('toTop' in input && !input.actorHasPremium) throw createRefusal('premiumRequired')
  const entry = requireEntry(draft, input.entryId)
  if (!isWaitingEntry(entry)) return

  const { waiting, minPosition } = draft.committedState.entries
  const targetIndex = findTargetIndex(draft, input)
  const previousEntry = waiting.rows[targetIndex - 1]
  if (previousEntry === entry || waiting.rows[targetIndex] === entry) return
  if (previousEntry) insertEntry(draft, entry, previousEntry.position, targetIndex)
  else draft.entries.putRow({ ...entry, position: minPosition - 1 })
})
