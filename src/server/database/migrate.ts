import type { QueryInterface, Sequelize } from 'sequelize'
import { SequelizeStorage, Umzug } from 'umzug'
import { StartupError } from '../startup-error'
import { migrations } from './migrations'
import { runUnlessLocked } from './named-lock'

const LOCK_TIMEOUT_SEC = 120

/**
 * Applies pending migrations and returns their names. A named lock serializes processes that start
 * at the same time.
 */
export async function migrateDatabase(sequelize: Sequelize): Promise<string[]> {
  const umzug = new Umzug<QueryInterface>({
    migrations,
    context: sequelize.getQueryInterface(),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined
  })
  const appliedNames: string[] = []
  umzug.on('migrated', ({ name }) => void appliedNames.push(name))

  const hasRun = await runUnlessLocked(
    sequelize,
    'migrate',
    () => umzug.up(),
    LOCK_TIMEOUT_SEC
  ).catch(error => {
    throw new StartupError(`Cannot migrate the database of DATABASE_URL: ${error.message}`)
  })
  if (!hasRun) {
    throw new StartupError(`Another process held the migration lock for ${LOCK_TIMEOUT_SEC} s.`)
  }
  return appliedNames
}
