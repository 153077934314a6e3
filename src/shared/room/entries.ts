import { MAX_FINISHED_ENTRY_COUNT } from '../limits'
import type { QueueEntry, RoomSnapshot } from '../protocol/room-state'

/** Pending, queued or playing: the entry counts towards the per-person limit. */
export function isActiveEntry({ status }: Pick<QueueEntry, 'status'>): boolean {
  return status === 'pending' || status === 'queued' || status === 'playing'
}

/** Pending or queued: the entry can be reordered or cancelled. */
export function isWaitingEntry({ status }: Pick<QueueEntry, 'status'>): boolean {
  return status === 'pending' || status === 'queued'
}

/** Played, skipped or rejected. A cancelled entry is neither active nor finished. */
export function isFinishedEntry({ status }: Pick<QueueEntry, 'status'>): boolean {
  return status === 'played' || status === 'skipped' || status === 'rejected'
}

export function compareByPosition(left: QueueEntry, right: QueueEntry): number {
  return left.position - right.position
}

/** The finished entries that a snapshot holds, by `endedAt` and then `id`, both descending. */
export function selectRecentlyFinishedEntries<Entry extends QueueEntry>(entries: Entry[]): Entry[] {
  return entries
    .filter(isFinishedEntry)
    .sort(
      (left, right) => (right.endedAt ?? 0) - (left.endedAt ?? 0) || (left.id < right.id ? 1 : -1)
    )
    .slice(0, MAX_FINISHED_ENTRY_COUNT)
}

export function findCurrentEntry({ room, entries }: RoomSnapshot): QueueEntry | undefined {
  return entries.find(entry => entry.id === room.currentEntryId)
}
