import { QueryTypes, type Sequelize, type Transaction } from 'sequelize'

/** Lock names are global to the database server and have at most 64 characters. */
const LOCK_NAME_SQL = "SHA2(CONCAT(DATABASE(), ':', :name), 256)"

/** Runs `write` in a transaction, while no other transaction changes videos or their index keys. */
export function runWithWriteLock(
  sequelize: Sequelize,
  write: (transaction: Transaction) => Promise<unknown>
): Promise<void> {
  return sequelize.transaction(async transaction => {
    await sequelize.query('SELECT id FROM catalog_write_lock FOR UPDATE', { transaction })
    await write(transaction)
  })
}

/**
 * Runs `task` unless another connection holds the lock `name`, and returns whether it ran. The
 * database releases the lock of a process that dies.
 */
export function runUnlessLocked(
  sequelize: Sequelize,
  name: string,
  task: () => Promise<void>
): Promise<boolean> {
  // The transaction only reserves the connection that owns the lock.
  return sequelize.transaction(async transaction => {
    const options = { replacements: { name }, transaction }
    const lock = await sequelize.query<{ isAcquired: number }>(
      `SELECT GET_LOCK(${LOCK_NAME_SQL}, 0) AS isAcquired`,
      { ...options, type: QueryTypes.SELECT, plain: true }
    )
    if (!lock?.isAcquired) return false
    await task().finally(() => sequelize.query(`DO RELEASE_LOCK(${LOCK_NAME_SQL})`, options))
    return true
  })
}
