import { partition, pick, pickBy } from 'es-toolkit'
import * as z from 'zod/mini'
import { displaySchema, type Display } from '../../../shared/protocol/displays'
import {
  queueEntrySchema,
  roomSchema,
  type QueueEntry,
  type Room,
  type RoomSnapshot,
  type RoomUpdate
} from '../../../shared/protocol/room-state'
import { roomSummarySchema, type RoomSummary } from '../../../shared/protocol/rooms'
import { isActiveEntry, selectRecentlyFinishedEntries } from '../../../shared/room/entries'
import type { RoomState } from './room-state'
import type { RoomChanges, StoredDisplay, StoredEntry, StoredRoom } from './stored-rows'

// The shared schemas are the allowlist: a stored field that they omit is never transmitted.
const ROOM_FIELDS = z.keyof(roomSchema).options
const ENTRY_FIELDS = z.keyof(queueEntrySchema).options
const DISPLAY_FIELDS = z.keyof(displaySchema).options
const ROOM_SUMMARY_FIELDS = z.keyof(roomSummarySchema).options

export function serializeRoom(room: StoredRoom): Room {
  return pick({ ...room, hasPassword: room.passwordHash !== null }, ROOM_FIELDS)
}

export function serializeRoomSummary(room: StoredRoom): RoomSummary {
  return pick(room, ROOM_SUMMARY_FIELDS)
}

export function serializeEntry({ unavailable, ...fields }: StoredEntry): QueueEntry {
  const entry: QueueEntry = unavailable ? { ...fields, unavailable } : fields
  return pick(entry, ENTRY_FIELDS)
}

export function serializeDisplay(display: StoredDisplay): Display {
  return pick({ ...display, connected: display.connectionId !== null }, DISPLAY_FIELDS)
}

function serializeRoomChanges({ passwordHash, ...fields }: Partial<StoredRoom>): Partial<Room> {
  const room: Partial<Room> =
    passwordHash === undefined ? fields : { ...fields, hasPassword: passwordHash !== null }
  return pick(room, ROOM_FIELDS)
}

export function createSnapshot(state: RoomState, serverTime: number): RoomSnapshot {
  const entries = [...state.entries.byId.values()]
  return {
    version: state.version,
    serverTime,
    room: serializeRoom(state.room),
    members: [...state.members.values()],
    entries: [...entries.filter(isActiveEntry), ...selectRecentlyFinishedEntries(entries)].map(
      serializeEntry
    ),
    displays: [...state.displays.values()].map(serializeDisplay)
  }
}

export function createUpdate(
  changes: RoomChanges,
  version: number,
  serverTime: number
): RoomUpdate {
  const [pairedDisplays, unpairedDisplays] = partition(
    changes.displays,
    display => display.pairedRoomId !== null
  )
  const sections = {
    room: serializeRoomChanges(changes.room),
    members: changes.members,
    entries: changes.entries.map(serializeEntry),
    displays: pairedDisplays.map(serializeDisplay),
    removedDisplayIds: unpairedDisplays.map(display => display.id),
    deletedUserIds: changes.deletedMembers.map(member => member.userId)
  }
  return { version, serverTime, ...pickBy(sections, section => Object.keys(section).length > 0) }
}
