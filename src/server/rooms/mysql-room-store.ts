import { noop } from 'es-toolkit'
import type { QueryError } from 'mysql2'
import { UniqueConstraintError, type Sequelize } from 'sequelize'
import { BatchPool } from '../database/batch-pool'
import { createMysqlDisplayStore, selectDisplay } from '../displays/mysql-display-store'
import { decodeRoom, encodeRoom, loadRoomRows, type SqlRow } from './mysql-room-rows'
import { formatRoomChanges, formatVersionIncrement } from './mysql-room-statements'
import type { RoomStore } from './room-store'
import { SqlExecutor } from './sql-executor'
import { RoomState } from './state/room-state'

/** One statement locks the room row, checks that `state` is current and writes the next version. */
async function incrementVersion(sql: SqlExecutor, { room, version }: RoomState): Promise<boolean> {
  return (await sql.updateRows('rooms', { version: version + 1 }, { id: room.id, version })) === 1
}

async function lockRoom(
  sql: SqlExecutor,
  roomId: string,
  cachedState?: RoomState
): Promise<RoomState> {
  if (cachedState && (await incrementVersion(sql, cachedState))) return cachedState
  const state = new RoomState(await loadRoomRows(sql, roomId))
  await incrementVersion(sql, state)
  return state
}

/** `databaseUrl` names the database of `sequelize`. */
export function createMysqlRoomStore(sequelize: Sequelize, databaseUrl: string): RoomStore {
  const batchPool = new BatchPool(databaseUrl)
  const pool = new SqlExecutor(sequelize)
  return {
    displays: createMysqlDisplayStore(pool),

    async insertRoom(room, host) {
      try {
        await sequelize.transaction(async transaction => {
          const sql = new SqlExecutor(sequelize, transaction)
          await sql.insertRow('rooms', {
            ...encodeRoom(room),
            version: 1,
            hostLastSeen: room.createdAt
          })
          await sql.insertRow('members', host)
        })
        return true
      } catch (error) {
        if (error instanceof UniqueConstraintError) return false
        throw error
      }
    },

    async readState(roomId, cachedState) {
      if (cachedState) {
        const [room] = await pool.selectRows<{ version: number }>(
          'SELECT version FROM rooms WHERE id = :roomId',
          { roomId }
        )
        if (room?.version === cachedState.version) return cachedState
      }
      const rows = await sequelize.transaction(transaction =>
        loadRoomRows(new SqlExecutor(sequelize, transaction), roomId)
      )
      return new RoomState(rows)
    },

    async commitIfCurrent(state, changes) {
      try {
        await batchPool.commitStatements([
          formatVersionIncrement(state),
          ...formatRoomChanges(state.room.id, changes)
        ])
        return true
      } catch (error) {
        if ((error as QueryError).code === 'ER_BAD_NULL_ERROR') return false
        throw error
      }
    },

    async runTransaction(roomId, cachedState, computeOutcome) {
      const transaction = await sequelize.transaction()
      const sql = new SqlExecutor(sequelize, transaction)
      let outcome
      try {
        outcome = await computeOutcome({
          state: await lockRoom(sql, roomId, cachedState),
          lockDisplay: id => selectDisplay(sql, 'id = :id FOR UPDATE', { id })
        })
        const statements = outcome.changes ? formatRoomChanges(roomId, outcome.changes) : []
        for (const statement of statements) await sql.runStatement(statement)
      } catch (error) {
        // A failed rollback closes its connection; the original error is the one to report.
        await transaction.rollback().catch(noop)
        throw error
      }
      await (outcome.changes ? transaction.commit() : transaction.rollback())
      return outcome
    },

    async findOpenRoomId(code) {
      const [room] = await pool.selectRows<{ id: string }>(
        'SELECT id FROM rooms WHERE openCode = :code',
        { code }
      )
      return room?.id ?? null
    },

    listUserRooms: userId =>
      pool.selectRows(
        'SELECT id, state FROM members JOIN rooms ON id = roomId WHERE userId = :userId',
        { userId }
      ),

    async listRecentRooms(userId, limit) {
      const rows = await pool.selectRows<SqlRow>(
        `SELECT rooms.* FROM members JOIN rooms ON id = roomId
         WHERE userId = :userId AND NOT removed ORDER BY joinedAt DESC LIMIT :limit`,
        { userId, limit }
      )
      return rows.map(decodeRoom)
    },

    async listVideoCopies(videoIds) {
      if (videoIds.length === 0) return []
      return pool.selectRows(
        `SELECT DISTINCT roomId, videoId, title, durationSec, thumbUrl
         FROM queue_entries WHERE videoId IN (:videoIds)`,
        { videoIds }
      )
    },

    async renewHostPresence(roomIds, now) {
      if (roomIds.length === 0) return
      await pool.runStatement('UPDATE rooms SET hostLastSeen = :now WHERE id IN (:roomIds)', {
        now,
        roomIds
      })
    },

    listDueRooms: (now, hostSeenCutoff) =>
      pool.selectRows(
        `SELECT id, hostLastSeen FROM rooms WHERE phaseEndsAt <= :now
         UNION SELECT id, hostLastSeen FROM rooms WHERE failoverAt <= :now
         UNION SELECT id, hostLastSeen FROM rooms
           WHERE state = 'open' AND hostLastSeen <= :hostSeenCutoff`,
        { now, hostSeenCutoff }
      ),

    close: () => batchPool.close()
  }
}
