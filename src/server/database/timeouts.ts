import type { Socket } from 'node:net'
import type { Connection } from 'mysql2'
import type { Sequelize } from 'sequelize'
import { SECOND_MS } from '../../shared/limits'
import { OUTAGE_TIMEOUT_MS } from '../outage'

/** MySQL closes a session that is idle this long, which frees the locks of an unreachable process. */
export const IDLE_SESSION_TIMEOUT_MS = 15 * SECOND_MS

/** Sequelize has no query timeout. Destroying the socket fails the query and discards the connection. */
function startQueryTimer(connection: unknown): NodeJS.Timeout {
  const { stream } = connection as { stream: Socket }
  return setTimeout(
    () => stream.destroy(new Error(`The database did not answer within ${OUTAGE_TIMEOUT_MS} ms`)),
    OUTAGE_TIMEOUT_MS
  )
}

/** Queries a pool's connection directly, which Sequelize's hooks do not see. */
export async function queryWithTimeout(connection: unknown, sql: string): Promise<void> {
  const timer = startQueryTimer(connection)
  try {
    await (connection as Connection).promise().query(sql)
  } finally {
    clearTimeout(timer)
  }
}

/** Fails every later query after `OUTAGE_TIMEOUT_MS`. Migrations can take longer and run before. */
export function enableQueryTimeout(sequelize: Sequelize): void {
  const timersByQuery = new WeakMap<object, NodeJS.Timeout>()
  sequelize.addHook('beforeQuery', (_options, query) => {
    timersByQuery.set(query, startQueryTimer(query.connection))
  })
  sequelize.addHook('afterQuery', (_options, query) => clearTimeout(timersByQuery.get(query)))
}
