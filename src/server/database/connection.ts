import { Sequelize, type Options } from 'sequelize'
import { OUTAGE_TIMEOUT_MS } from '../outage'
import { createConnectionError } from '../startup-error'
import { configureSession, IDLE_SESSION_TIMEOUT_MS } from './timeouts'

const MAX_CONNECTION_COUNT = 20
/** The pool closes an idle connection before MySQL does. */
const IDLE_CONNECTION_TIMEOUT_MS = (2 / 3) * IDLE_SESSION_TIMEOUT_MS

/** Opens a connection pool. Throws a `StartupError` when the database does not answer. */
export async function connectDatabase(databaseUrl: string): Promise<Sequelize> {
  const options: Options & { keepDefaultTimezone: boolean } = {
    logging: false,
    define: { timestamps: false },
    pool: {
      max: MAX_CONNECTION_COUNT,
      acquire: OUTAGE_TIMEOUT_MS,
      idle: IDLE_CONNECTION_TIMEOUT_MS
    },
    dialectOptions: { connectTimeout: OUTAGE_TIMEOUT_MS },
    // `configureSession` sets the time zone, because Sequelize's own statement has no timeout.
    keepDefaultTimezone: true,
    hooks: { afterConnect: configureSession }
  }
  const sequelize = new Sequelize(databaseUrl, options)
  await sequelize.authenticate().catch(error => {
    throw createConnectionError('DATABASE_URL', databaseUrl, error)
  })
  return sequelize
}
