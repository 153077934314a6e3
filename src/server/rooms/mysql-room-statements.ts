import { sortBy } from 'es-toolkit'
import mysql from 'mysql2'
import { encodeRoom } from './mysql-room-rows'
import type { RoomState } from './state/room-state'
import type { RoomChanges } from './state/stored-rows'

/** Every value of a statement passes through this function. An object becomes a string, not SQL. */
function escapeValue(value: mysql.SqlValue): string {
  return mysql.escape(value, true)
}

function formatEqualities(fields: object, separator: string): string {
  return Object.entries(fields)
    .map(([column, value]) => `${mysql.escapeId(column)} = ${escapeValue(value)}`)
    .join(separator)
}

function formatUpdate(tableName: string, id: string, fields: object): string[] {
  if (Object.keys(fields).length === 0) return []
  return [`UPDATE ${tableName} SET ${formatEqualities(fields, ', ')} WHERE id = ${escapeValue(id)}`]
}

function formatDelete(tableName: string, key: object): string {
  return `DELETE FROM ${tableName} WHERE ${formatEqualities(key, ' AND ')}`
}

/** Inserts `rows` in one statement, replacing those whose primary key exists. */
function formatUpsert(tableName: string, rows: object[]): string[] {
  if (!rows[0]) return []
  const fields = Object.keys(rows[0])
  const columns = fields.map(field => mysql.escapeId(field))
  const tuples = rows.map(row => `(${fields.map(field => escapeValue(Reflect.get(row, field)))})`)
  const updates = columns.map(column => `${column} = VALUES(${column})`)
  return [
    `INSERT INTO ${tableName} (${columns}) VALUES ${tuples} ON DUPLICATE KEY UPDATE ${updates}`
  ]
}

/** Locks the room row. Fails with `ER_BAD_NULL_ERROR` when the stored version is not `version`. */
export function formatVersionIncrement({ room, version }: RoomState): string {
  return `UPDATE rooms SET version = IF(version = ${escapeValue(version)}, version + 1, NULL)
    WHERE id = ${escapeValue(room.id)}`
}

/** The statements that write `changes`. The room row must be locked before they run. */
export function formatRoomChanges(roomId: string, changes: RoomChanges): string[] {
  return [
    ...formatUpdate('rooms', roomId, encodeRoom(changes.room)),
    ...changes.deletedMembers.map(({ userId }) => formatDelete('members', { roomId, userId })),
    ...changes.deletedRatings.map(({ entryId, raterId }) =>
      formatDelete('ratings', { roomId, entryId, raterId })
    ),
    ...formatUpsert('members', changes.members),
    ...formatUpsert('queue_entries', changes.entries),
    ...formatUpsert('ratings', changes.ratings),
    // The presence renewal locks displays in primary key order; the same order prevents a deadlock.
    ...sortBy(changes.displays, ['id']).flatMap(({ id, ...fields }) =>
      formatUpdate('displays', id, fields)
    )
  ]
}
