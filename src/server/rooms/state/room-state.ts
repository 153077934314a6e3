import type { Member } from '../../../shared/protocol/room-state'
import { EntryIndex } from './entry-index'
import {
  getRatingKey,
  type Rating,
  type RoomChanges,
  type RoomRows,
  type StoredDisplay,
  type StoredRoom
} from './stored-rows'

/** The committed state of one room. Only `applyChanges` mutates it. */
export class RoomState {
  version: number
  room: StoredRoom
  readonly members = new Map<string, Member>()
  readonly entries = new EntryIndex()
  readonly ratings = new Map<string, Rating>()
  readonly displays = new Map<string, StoredDisplay>()

  constructor(rows: RoomRows) {
    this.version = rows.version
    this.room = rows.room
    this.putRows(rows)
  }

  /** Call this only after `changes` have been committed. */
  applyChanges(changes: RoomChanges): void {
    this.version += 1
    this.room = { ...this.room, ...changes.room }
    for (const member of changes.deletedMembers) this.members.delete(member.userId)
    for (const rating of changes.deletedRatings) this.ratings.delete(getRatingKey(rating))
    this.putRows(changes)
  }

  countRows(): number {
    return 1 + this.members.size + this.entries.byId.size + this.ratings.size + this.displays.size
  }

  private putRows({ members, entries, ratings, displays }: RoomRows | RoomChanges): void {
    for (const member of members) this.members.set(member.userId, member)
    for (const entry of entries) this.entries.putEntry(entry)
    for (const rating of ratings) this.ratings.set(getRatingKey(rating), rating)
    for (const display of displays) {
      if (display.pairedRoomId === null) this.displays.delete(display.id)
      else this.displays.set(display.id, display)
    }
  }
}
