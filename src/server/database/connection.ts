import { ConnectionError, Sequelize } from 'sequelize'
import { StartupError } from '../startup-error'

const CONNECT_TIMEOUT_MS = 5000
const MAX_CONNECTION_COUNT = 20

function redactPassword(databaseUrl: string): string {
  const url = new URL(databaseUrl)
  url.password = ''
  url.search = ''
  return url.href
}

/** Opens a connection pool. Throws a `StartupError` when the database does not answer. */
export async function connectDatabase(databaseUrl: string): Promise<Sequelize> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { timestamps: false },
    pool: { max: MAX_CONNECTION_COUNT, acquire: 2 * CONNECT_TIMEOUT_MS },
    dialectOptions: { connectTimeout: CONNECT_TIMEOUT_MS }
  })
  try {
    await sequelize.authenticate()
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error
    throw new StartupError(
      `Cannot connect to DATABASE_URL (${redactPassword(databaseUrl)}): ${error.message || error.name}`
    )
  }
  return sequelize
}
