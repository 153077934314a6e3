import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy'
import type { StoredEntry } from './stored-rows'

/** Entries in `position` order, located by binary search. */
export class SortedEntries {
  readonly rows: StoredEntry[] = []

  /** `entry` must be one of `rows`. */
  findIndex(entry: StoredEntry): number {
    return this.rows.indexOf(entry, sortedIndexBy(this.rows, entry, 'position'))
  }

  insertEntry(entry: StoredEntry): void {
    this.rows.splice(sortedIndexBy(this.rows, entry, 'position'), 0, entry)
  }

  deleteEntry(entry: StoredEntry): void {
    this.rows.splice(this.findIndex(entry), 1)
  }
}
