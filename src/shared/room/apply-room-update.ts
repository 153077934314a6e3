import type { RoomSnapshot, RoomUpdate } from '../protocol/room-state'
import { isActiveEntry, selectRecentlyFinishedEntries } from './entries'

function mergeRows<Row>(
  rows: Row[],
  getId: (row: Row) => string,
  changedRows: Row[] = [],
  deletedIds: string[] = []
): Row[] {
  if (changedRows.length === 0 && deletedIds.length === 0) return rows
  const rowsById = new Map(rows.concat(changedRows).map(row => [getId(row), row]))
  for (const id of deletedIds) rowsById.delete(id)
  return Array.from(rowsById.values())
}

/** Returns the next snapshot. Rows and lists that `update` does not change keep their identity. */
export function applyRoomUpdate(snapshot: RoomSnapshot, update: RoomUpdate): RoomSnapshot {
  const entries = mergeRows(snapshot.entries, entry => entry.id, update.entries)
  return {
    version: update.version,
    serverTime: update.serverTime,
    room: update.room ? { ...snapshot.room, ...update.room } : snapshot.room,
    members: mergeRows(
      snapshot.members,
      member => member.userId,
      update.members,
      update.deletedUserIds
    ),
    entries: update.entries
      ? entries.filter(isActiveEntry).concat(selectRecentlyFinishedEntries(entries))
      : entries,
    displays: mergeRows(
      snapshot.displays,
      display => display.id,
      update.displays,
      update.removedDisplayIds
    )
  }
}
