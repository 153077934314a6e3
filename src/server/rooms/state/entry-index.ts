import { isActiveEntry, isWaitingEntry } from '../../../shared/room/entries'
import { SortedEntries } from './sorted-entries'
import type { StoredEntry } from './stored-rows'

interface UserEntries {
  ids: Set<string>
  activeCount: number
  queued: SortedEntries
}

/** A room's entries, with the indexes that let a command avoid scanning the queue. */
export class EntryIndex {
  readonly byId = new Map<string, StoredEntry>()
  /** Keyed by `addedBy`. */
  readonly byUserId = new Map<string, UserEntries>()
  /** The pending and queued entries. */
  readonly waiting = new SortedEntries()
  /** Every entry's `position` is within these bounds. */
  minPosition = 0
  maxPosition = 0
  private readonly entryIdsByRequestId = new Map<string, string[]>()

  putEntry(entry: StoredEntry): void {
    const previousEntry = this.byId.get(entry.id)
    if (previousEntry) this.unindexEntry(previousEntry)
    else this.indexRequest(entry)
    this.indexEntry(entry)
    this.minPosition = Math.min(this.minPosition, entry.position)
    this.maxPosition = Math.max(this.maxPosition, entry.position)
    this.byId.set(entry.id, entry)
  }

  countActiveEntries(userId: string): number {
    return this.byUserId.get(userId)?.activeCount ?? 0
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

  private indexEntry(entry: StoredEntry): void {
    const userEntries = this.findOrCreateUserEntries(entry.addedBy)
    userEntries.ids.add(entry.id)
    if (isActiveEntry(entry)) userEntries.activeCount += 1
    if (entry.status === 'queued') userEntries.queued.insertEntry(entry)
    if (isWaitingEntry(entry)) this.waiting.insertEntry(entry)
  }

  private unindexEntry(entry: StoredEntry): void {
    const userEntries = this.findOrCreateUserEntries(entry.addedBy)
    userEntries.ids.delete(entry.id)
    if (isActiveEntry(entry)) userEntries.activeCount -= 1
    if (entry.status === 'queued') userEntries.queued.deleteEntry(entry)
    if (isWaitingEntry(entry)) this.waiting.deleteEntry(entry)
  }

  private findOrCreateUserEntries(userId: string): UserEntries {
    const userEntries = this.byUserId.get(userId) ?? {
      ids: new Set(),
      activeCount: 0,
      queued: new SortedEntries()
    }
    this.byUserId.set(userId, userEntries)
    return userEntries
  }
}
