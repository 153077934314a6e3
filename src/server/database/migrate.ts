import { QueryTypes, type QueryInterface, type Sequelize } from 'sequelize'
import { SequelizeStorage, Umzug } from 'umzug'
import { StartupError } from '../startup-error'
import { migrations } from './migrations'

const LOCK_TIMEOUT_SEC = 120
const LOCK_NAME_SQL = "CONCAT('migrate:', SHA1(DATABASE()))"

/** Applies pending migrations. A named lock serializes processes that start at the same time. */
export async function migrateDatabase(sequelize: Sequelize): Promise<void> {
  const umzug = new Umzug<QueryInterface>({
    migrations,
    context: sequelize.getQueryInterface(),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined
  })
  // The transaction only reserves one connection, which owns the lock.
  await sequelize.transaction(async transaction => {
    const lock = await sequelize.query<{ isAcquired: number }>(
      `SELECT GET_LOCK(${LOCK_NAME_SQL}, ${LOCK_TIMEOUT_SEC}) AS isAcquired`,
      { transaction, type: QueryTypes.SELECT, plain: true }
    )
    if (!lock?.isAcquired) {
      throw new StartupError(`Another process held the migration lock for ${LOCK_TIMEOUT_SEC} s.`)
    }
    try {
      await umzug.up()
    } finally {
      await sequelize.query(`DO RELEASE_LOCK(${LOCK_NAME_SQL})`, { transaction })
    }
  })
}
