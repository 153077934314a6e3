import { Op, UniqueConstraintError } from 'sequelize'
import { decodeDisplay, type SqlRow } from '../rooms/mysql-room-rows'
import type { SqlExecutor } from '../rooms/sql-executor'
import type { StoredDisplay } from '../rooms/state/stored-rows'
import type { DisplayStore } from './display-store'

export async function selectDisplay(
  sql: SqlExecutor,
  condition: string,
  replacements: Record<string, string>
): Promise<StoredDisplay | null> {
  const [row] = await sql.selectRows<SqlRow>(
    `SELECT * FROM displays WHERE ${condition}`,
    replacements
  )
  return row ? decodeDisplay(row) : null
}

export function createMysqlDisplayStore(pool: SqlExecutor): DisplayStore {
  return {
    insertDisplay: (display, tokenHash, now) =>
      pool.insertRow('displays', { ...display, tokenHash, lastSeen: now }),

    findDisplay: id => selectDisplay(pool, 'id = :id', { id }),

    async findDisplays(displayIds) {
      if (displayIds.length === 0) return []
      const rows = await pool.selectRows<SqlRow>(
        'SELECT * FROM displays WHERE id IN (:displayIds)',
        { displayIds }
      )
      return rows.map(decodeDisplay)
    },

    findDisplayByTokenHash: tokenHash =>
      selectDisplay(pool, 'tokenHash = :tokenHash', { tokenHash }),

    findDisplayByPairCode: pairCode => selectDisplay(pool, 'pairCode = :pairCode', { pairCode }),

    async wasPairCodeIssued(pairCode) {
      const rows = await pool.selectRows(
        'SELECT 1 FROM issued_pair_codes WHERE pairCode = :pairCode',
        { pairCode }
      )
      return rows.length > 0
    },

    async replacePairCode(display, pairCode, expiresAt) {
      try {
        await pool.insertRow('issued_pair_codes', { pairCode, expiresAt })
      } catch (error) {
        if (error instanceof UniqueConstraintError) return false
        throw error
      }
      const rowCount = await pool.updateRows(
        'displays',
        { pairCode, pairCodeExpiresAt: expiresAt },
        { id: display.id, pairCode: display.pairCode, pairedRoomId: null }
      )
      return rowCount === 1
    },

    async changeUnpairedConnection({ displayId, previousConnectionId, connectionId }) {
      const rowCount = await pool.updateRows(
        'displays',
        { connectionId },
        { id: displayId, connectionId: previousConnectionId, pairedRoomId: null }
      )
      return rowCount === 1
    },

    async renewPresence(displayIds, now) {
      if (displayIds.length === 0) return
      await pool.runStatement('UPDATE displays SET lastSeen = :now WHERE id IN (:displayIds)', {
        now,
        displayIds
      })
    },

    listDueDisplays: (now, seenCutoff) =>
      pool.selectRows(
        `SELECT id, connectionId, lastSeen FROM displays
         WHERE connectionId IS NOT NULL AND (
           lastSeen <= :seenCutoff
           OR (pairedRoomId IS NULL AND COALESCE(pairCodeExpiresAt, 0) <= :now))`,
        { now, seenCutoff }
      ),

    async deleteAbandonedRows(cutoff) {
      await pool.deleteRows('displays', {
        pairedRoomId: null,
        connectionId: null,
        lastSeen: { [Op.lte]: cutoff }
      })
      await pool.deleteRows('issued_pair_codes', { expiresAt: { [Op.lte]: cutoff } })
    }
  }
}
