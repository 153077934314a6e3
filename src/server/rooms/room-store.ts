import type { Video } from '../../shared/protocol/catalog'
import type { Member } from '../../shared/protocol/room-state'
import type { DisplayStore } from '../displays/display-store'
import type { RoomState } from './state/room-state'
import type { RoomChanges, StoredDisplay, StoredRoom } from './state/stored-rows'

export interface RoomTransaction {
  /** The committed state of the locked room. */
  state: RoomState
  /** Reads a display and locks it until the transaction ends. */
  lockDisplay(displayId: string): Promise<StoredDisplay | null>
}

export interface DueRoom {
  id: string
  hostLastSeen: number
}

export type VideoCopy = Video & { roomId: string }

/**
 * The persistence of rooms. A method that takes `cachedState` reuses it when its `version` is
 * current, never mutates it, and refuses an unknown `roomId` with `roomNotFound`.
 */
export interface RoomStore {
  displays: DisplayStore
  /** Stores a room at version 1. Returns false when an open room has the same `code`. */
  insertRoom(room: StoredRoom, host: Member): Promise<boolean>
  readState(roomId: string, cachedState?: RoomState): Promise<RoomState>
  /** Commits `changes` with the next version. Returns false, storing nothing, when `state` is stale. */
  commitIfCurrent(state: RoomState, changes: RoomChanges): Promise<boolean>
  /**
   * Locks the room, calls `computeOutcome`, and commits its `changes` with the next version.
   * Stores nothing when `changes` is null or `computeOutcome` throws.
   */
  runTransaction<Outcome extends { changes: RoomChanges | null }>(
    roomId: string,
    cachedState: RoomState | undefined,
    computeOutcome: (transaction: RoomTransaction) => Promise<Outcome>
  ): Promise<Outcome>
  findOpenRoomId(code: string): Promise<string | null>
  /** Every room in which `userId` has a member row. */
  listUserRooms(userId: string): Promise<Pick<StoredRoom, 'id' | 'state'>[]>
  /** The rooms that have not removed `userId`, most recently joined first. */
  listRecentRooms(userId: string, limit: number): Promise<StoredRoom[]>
  /** The distinct metadata that each room's entries hold for `videoIds`. */
  listVideoCopies(videoIds: string[]): Promise<VideoCopy[]>
  renewHostPresence(roomIds: string[], now: number): Promise<void>
  /** Open rooms with `phaseEndsAt` or `failoverAt` <= `now`, or `hostLastSeen` <= `hostSeenCutoff`. */
  listDueRooms(now: number, hostSeenCutoff: number): Promise<DueRoom[]>
  /** Closes the connections that the store itself opened. */
  close(): Promise<void>
}
