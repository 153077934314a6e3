import { isActiveEntry, isWaitingEntry } from '../../../shared/room/entries'
import type { StoredEntry } from './stored-rows'

/** A room's entries, with the lookups and counters that keep the cost of an add constant. */
export class EntryIndex {
  readonly byId = new Map<string, StoredEntry>()
  /** The number of pending and queued entries. */
  waitingCount = 0
  queuedCount = 0
  /** No entry has a greater `position`. */
  maxPosition = 0
  private readonly activeCountByUserId = new Map<string, number>()
  private readonly entryIdsByRequestId = new Map<string, string[]>()

  putEntry(entry: StoredEntry): void {
    const previousEntry = this.byId.get(entry.id)
    if (previousEntry) this.adjustCounters(previousEntry, -1)
    else this.indexRequest(entry)
    this.adjustCounters(entry, 1)
    this.maxPosition = Math.max(this.maxPosition, entry.position)
    this.byId.set(entry.id, entry)
  }

  countActiveEntries(userId: string): number {
    return this.activeCountByUserId.get(userId) ?? 0
  }

  listRequestEntries(userId: string, requestId: string): StoredEntry[] {
    return (this.entryIdsByRequestId.get(requestId) ?? [])
      .flatMap(entryId => this.byId.get(entryId) ?? [])
      .filter(entry => entry.addedBy === userId)
  }

  private indexRequest({ id, requestId }: StoredEntry): void {
    const entryIds = this.entryIdsByRequestId.get(requestId)
    if (entryIds) entryIds.push(id)
    else this.entryIdsByRequestId.set(requestId, [id])
  }

  private adjustCounters(entry: StoredEntry, delta: 1 | -1): void {
    if (entry.status === 'queued') this.queuedCount += delta
    if (isWaitingEntry(entry)) this.waitingCount += delta
    if (isActiveEntry(entry)) {
      this.activeCountByUserId.set(entry.addedBy, this.countActiveEntries(entry.addedBy) + delta)
    }
  }
}
