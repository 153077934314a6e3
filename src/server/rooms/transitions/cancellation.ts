import { isWaitingEntry } from '../../../shared/room/entries'
import type { RoomDraft } from '../state/room-draft'
import type { StoredEntry } from '../state/stored-rows'

/** Cancels those of `entries` that are pending or queued. */
export function cancelWaitingEntries(draft: RoomDraft, entries: StoredEntry[]): void {
  for (const entry of entries.filter(isWaitingEntry)) {
    draft.entries.putRow({ ...entry, status: 'cancelled', endedAt: draft.now })
  }
}
