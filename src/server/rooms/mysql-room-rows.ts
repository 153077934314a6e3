import { isPlainObject, mapValues, omit } from 'es-toolkit'
import { createRefusal } from '../../shared/protocol/errors'
import type { Member } from '../../shared/protocol/room-state'
import type { SqlExecutor } from './sql-executor'
import type { Rating, RoomRows, StoredDisplay, StoredEntry, StoredRoom } from './state/stored-rows'

export type SqlRow = Record<string, unknown>

const BOOLEAN_COLUMNS = new Set([
  'locked',
  'requireApproval',
  'rotation',
  'scoringOn',
  'autoplayBlocked',
  'isAnonymous',
  'removed',
  'unavailable',
  'supportsVolume',
  'backgrounded'
])
const JSON_COLUMNS = new Set(['lastCommand', 'recap'])

function decodeRow<Row>(row: SqlRow): Row {
  return mapValues(row, (value, column) => {
    if (BOOLEAN_COLUMNS.has(column)) return Boolean(value)
    return JSON_COLUMNS.has(column) && typeof value === 'string' ? JSON.parse(value) : value
  }) as Row
}

export function decodeRoom(row: SqlRow): StoredRoom {
  return decodeRow(omit(row, ['version', 'openCode', 'hostLastSeen']))
}

export function decodeDisplay(row: SqlRow): StoredDisplay {
  return decodeRow(omit(row, ['tokenHash', 'lastSeen']))
}

export function encodeRoom(room: Partial<StoredRoom>): SqlRow {
  return mapValues(room, value => (isPlainObject(value) ? JSON.stringify(value) : value))
}

/** Locks the room row first, so that all rows belong to one version. `sql` is in a transaction. */
export async function loadRoomRows(sql: SqlExecutor, roomId: string): Promise<RoomRows> {
  const selectRows = (source: string): Promise<SqlRow[]> =>
    sql.selectRows(`SELECT * FROM ${source}`, { roomId })
  const [room] = await selectRows('rooms WHERE id = :roomId FOR UPDATE')
  if (!room) throw createRefusal('roomNotFound')
  const members = await selectRows('members WHERE roomId = :roomId ORDER BY joinedAt')
  const entries = await selectRows('queue_entries WHERE roomId = :roomId ORDER BY sequenceNumber')
  const ratings = await selectRows('ratings WHERE roomId = :roomId')
  const displays = await selectRows('displays WHERE pairedRoomId = :roomId ORDER BY pairedAt')
  return {
    version: Number(room.version),
    room: decodeRoom(room),
    members: members.map(decodeRow<Member>),
    entries: entries.map(decodeRow<StoredEntry>),
    ratings: ratings.map(decodeRow<Rating>),
    displays: displays.map(decodeDisplay)
  }
}
