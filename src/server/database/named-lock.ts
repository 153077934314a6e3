import { noop } from 'es-toolkit'
import { QueryTypes, type Sequelize } from 'sequelize'
import { IDLE_SESSION_TIMEOUT_MS } from './timeouts'

/** Lock names are global to the database server and have at most 64 characters. */
const LOCK_NAME_SQL = "SHA2(CONCAT(DATABASE(), ':', :name), 256)"
const KEEP_ALIVE_INTERVAL_MS = IDLE_SESSION_TIMEOUT_MS / 3

/**
 * Runs `task` unless another connection holds the lock `name` for `timeoutSec`, and returns whether
 * it ran. The database releases the lock of a process that dies or becomes unreachable.
 */
export function runUnlessLocked(
  sequelize: Sequelize,
  name: string,
  task: () => Promise<unknown>,
  timeoutSec = 0
): Promise<boolean> {
  // The transaction only reserves the connection that owns the lock.
  return sequelize.transaction(async transaction => {
    const options = { replacements: { name, timeoutSec }, transaction }
    const lock = await sequelize.query<{ isAcquired: number }>(
      `SELECT GET_LOCK(${LOCK_NAME_SQL}, :timeoutSec) AS isAcquired`,
      { ...options, type: QueryTypes.SELECT, plain: true }
    )
    if (!lock?.isAcquired) return false

    // After a lost connection, `RELEASE_LOCK` reports the error.
    const keepAliveTimer = setInterval(
      () => sequelize.query('DO 0', options).catch(noop),
      KEEP_ALIVE_INTERVAL_MS
    )
    try {
      await task()
      return true
    } finally {
      clearInterval(keepAliveTimer)
      await sequelize.query(`DO RELEASE_LOCK(${LOCK_NAME_SQL})`, options)
    }
  })
}
