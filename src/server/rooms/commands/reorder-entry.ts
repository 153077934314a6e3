import { createRefusal } from '../../../shared/protocol/errors'
import { compareByPosition, isWaitingEntry } from '../../../shared/room/entries'
import { requirePermission } from '../authorization'
import type { RoomDraft } from '../state/room-draft'
import type { StoredEntry } from '../state/stored-rows'
import { defineCommand, type RequestInput } from './define-command'
import { requireEntry } from './entry-commands'

/** Far above the rounding error of a double, so that two positions never compare equal. */
const MIN_POSITION_GAP = 1e-6

type ReorderInput = RequestInput<'entry:reorder'> & { actorHasPremium: boolean }

function findTargetIndex(otherEntries: StoredEntry[], input: ReorderInput): number {
  if ('toTop' in input) return 0
  if (input.beforeEntryId === null) return otherEntries.length
  const index = otherEntries.findIndex(entry => entry.id === input.beforeEntryId)
  if (index === -1) throw createRefusal('entryNotFound')
  return index
}

/** Returns null when the gap between the two neighbours is too small to divide. */
function computePosition(previousEntry?: StoredEntry, nextEntry?: StoredEntry): number | null {
  if (!nextEntry) return (previousEntry?.position ?? 0) + 1
  if (!previousEntry) return nextEntry.position - 1
  const midpoint = (previousEntry.position + nextEntry.position) / 2
  return midpoint - previousEntry.position < MIN_POSITION_GAP ? null : midpoint
}

function renumberEntries(draft: RoomDraft, orderedEntries: StoredEntry[]): void {
  orderedEntries.forEach((entry, index) => draft.entries.putRow({ ...entry, position: index + 1 }))
}

export const reorderEntry = defineCommand('queue:update', (draft, input: ReorderInput) => {
  requirePermission(draft, input.actor, 'reorderEntries')
  if ('toTop' in input && !input.actorHasPremium) throw createRefusal('premiumRequired')
  const entry = requireEntry(draft, input.entryId)
  if (!isWaitingEntry(entry)) return
  if ('beforeEntryId' in input && input.beforeEntryId === entry.id) return

  const waitingEntries = draft.entries.listRows().filter(isWaitingEntry).sort(compareByPosition)
  const otherEntries = waitingEntries.filter(({ id }) => id !== entry.id)
  const index = findTargetIndex(otherEntries, input)
  if (waitingEntries[index] === entry) return
  const position = computePosition(otherEntries[index - 1], otherEntries[index])
  if (position === null) renumberEntries(draft, otherEntries.toSpliced(index, 0, entry))
  else draft.entries.putRow({ ...entry, position })
})
