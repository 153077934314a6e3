import type { Sequelize, Transaction } from 'sequelize'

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
