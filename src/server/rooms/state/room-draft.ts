import { isEqual, pickBy, uniq } from 'es-toolkit'
import type { Member } from '../../../shared/protocol/room-state'
import { DraftTable } from './draft-table'
import type { RoomState } from './room-state'
import {
  getRatingKey,
  type Rating,
  type RoomChanges,
  type StoredDisplay,
  type StoredEntry,
  type StoredRoom
} from './stored-rows'

/** A command's only sources of time and ids. */
export interface CommandEnvironment {
  now: number
  generateId(): string
}

/** Collects the changes of one command without mutating `committedState`. */
export class RoomDraft {
  room: Readonly<StoredRoom>
  readonly members: DraftTable<Member>
  readonly entries: DraftTable<StoredEntry>
  readonly ratings: DraftTable<Rating>
  readonly displays: DraftTable<StoredDisplay>
  readonly now: number
  readonly generateId: () => string

  constructor(
    readonly committedState: RoomState,
    environment: CommandEnvironment
  ) {
    this.room = committedState.room
    this.members = new DraftTable(committedState.members, member => member.userId)
    this.entries = new DraftTable(committedState.entries.byId, entry => entry.id)
    this.ratings = new DraftTable<Rating>(committedState.ratings, getRatingKey)
    this.displays = new DraftTable(committedState.displays, display => display.id)
    this.now = environment.now
    this.generateId = environment.generateId
  }

  updateRoom(fields: Partial<StoredRoom>): void {
    this.room = { ...this.room, ...fields }
  }

  findCurrentEntry(): StoredEntry | undefined {
    const { currentEntryId } = this.room
    return currentEntryId === null ? undefined : this.entries.get(currentEntryId)
  }

  /** The current entry during `upNext` and `video`. */
  findPlayingEntry(): StoredEntry | undefined {
    const entry = this.findCurrentEntry()
    return entry?.status === 'playing' ? entry : undefined
  }

  listUserEntries(userId: string): StoredEntry[] {
    const committedIds = this.committedState.entries.byUserId.get(userId)?.ids ?? []
    const changedIds = this.entries.listChangedRows().map(entry => entry.id)
    return uniq([...committedIds, ...changedIds])
      .flatMap(entryId => this.entries.get(entryId) ?? [])
      .filter(entry => entry.addedBy === userId)
  }

  findPrimaryDisplay(): StoredDisplay | undefined {
    const { tvDeviceId } = this.room
    return tvDeviceId === null ? undefined : this.displays.get(tvDeviceId)
  }

  /** Returns null when nothing differs from `committedState`. */
  collectChanges(): RoomChanges | null {
    const committedRoom = this.committedState.room
    const room = pickBy(this.room, (value, field) => !isEqual(value, committedRoom[field]))
    const rowLists = {
      members: this.members.listChangedRows(),
      entries: this.entries.listChangedRows(),
      ratings: this.ratings.listChangedRows(),
      displays: this.displays.listChangedRows(),
      deletedMembers: this.members.listDeletedRows(),
      deletedRatings: this.ratings.listDeletedRows()
    }
    const hasChanges = [Object.keys(room), ...Object.values(rowLists)].some(list => list.length > 0)
    return hasChanges ? { room, ...rowLists } : null
  }
}
