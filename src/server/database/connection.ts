import type { ConnectionOptions } from 'mysql2'
import { Sequelize, type Options } from 'sequelize'
import { SECOND_MS } from '../../shared/limits'
import { OUTAGE_TIMEOUT_MS } from '../outage'
import { createConnectionError } from '../startup-error'
import { IDLE_SESSION_TIMEOUT_MS, queryWithTimeout } from './timeouts'

const MAX_CONNECTION_COUNT = 20
/** The pool closes an idle connection before MySQL does. */
const IDLE_CONNECTION_TIMEOUT_MS = (2 / 3) * IDLE_SESSION_TIMEOUT_MS
/** Escaping requires backslash escapes and the version check strict mode, whatever the server's default. */
const SESSION_SETTINGS_SQL = `SET sql_mode = 'TRADITIONAL,ONLY_FULL_GROUP_BY', time_zone = '+00:00',
  wait_timeout = ${IDLE_SESSION_TIMEOUT_MS / SECOND_MS}`

/** The pool opens its connections on demand. */
export function createPool(databaseUrl: string, driverOptions?: ConnectionOptions): Sequelize {
  const options: Options & { keepDefaultTimezone: boolean } = {
    logging: false,
    define: { timestamps: false },
    pool: {
      max: MAX_CONNECTION_COUNT,
      acquire: OUTAGE_TIMEOUT_MS,
      idle: IDLE_CONNECTION_TIMEOUT_MS
    },
    dialectOptions: { connectTimeout: OUTAGE_TIMEOUT_MS, ...driverOptions },
    // `afterConnect` sets the time zone, because Sequelize's own statement has no timeout.
    keepDefaultTimezone: true,
    hooks: { afterConnect: connection => queryWithTimeout(connection, SESSION_SETTINGS_SQL) }
  }
  return new Sequelize(databaseUrl, options)
}

/** Opens a connection pool. Throws a `StartupError` when the database does not answer. */
export async function connectDatabase(databaseUrl: string): Promise<Sequelize> {
  const sequelize = createPool(databaseUrl)
  await sequelize.authenticate().catch(error => {
    throw createConnectionError('DATABASE_URL', databaseUrl, error)
  })
  return sequelize
}
