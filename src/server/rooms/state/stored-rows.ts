import type { Display } from '../../../shared/protocol/displays'
import type { Member, QueueEntry, Room } from '../../../shared/protocol/room-state'

export interface StoredRoom extends Omit<Room, 'hasPassword'> {
  passwordHash: string | null
  /** When a connected secondary display replaces the disconnected primary. */
  failoverAt: number | null
  consecutiveUnavailableCount: number
}

export interface StoredEntry extends QueueEntry {
  unavailable: boolean
  /** The zero-based insertion index within the room. */
  sequenceNumber: number
  /** The `queue:add` request that created the entry, and that request's `skippedCount`. */
  requestId: string
  requestSkippedCount: number
}

export interface StoredDisplay extends Omit<Display, 'connected'> {
  /** The id of the display's current socket; null while it is offline. */
  connectionId: string | null
  pairCode: string | null
  pairCodeExpiresAt: number | null
}

export interface Rating {
  roomId: string
  entryId: string
  raterId: string
  stars: number
  createdAt: number
}

/** Every row of one room. */
export interface RoomRows {
  version: number
  room: StoredRoom
  members: Member[]
  /** In `sequenceNumber` order. */
  entries: StoredEntry[]
  ratings: Rating[]
  displays: StoredDisplay[]
}

/** The room fields and the rows that one command changed. */
export interface RoomChanges {
  room: Partial<StoredRoom>
  members: Member[]
  entries: StoredEntry[]
  ratings: Rating[]
  /** A display whose `pairedRoomId` is null has left the room. */
  displays: StoredDisplay[]
  deletedMembers: Member[]
  deletedRatings: Rating[]
}

export function getRatingKey({ entryId, raterId }: Pick<Rating, 'entryId' | 'raterId'>): string {
  return `${entryId}:${raterId}`
}
