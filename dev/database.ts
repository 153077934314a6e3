import type { QueryInterface } from 'sequelize'
import { connectDatabase } from '../src/server/database/connection'

export const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/songround_dev'

async function runOnDatabaseServer(
  databaseUrl: string,
  runStatement: (queryInterface: QueryInterface, databaseName: string) => Promise<void>
): Promise<void> {
  const serverUrl = new URL(databaseUrl)
  const databaseName = serverUrl.pathname.slice(1)
  serverUrl.pathname = ''
  const sequelize = await connectDatabase(serverUrl.href)
  try {
    await runStatement(sequelize.getQueryInterface(), databaseName)
  } finally {
    await sequelize.close()
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export function createDatabase(databaseUrl: string): Promise<void> {
  return runOnDatabaseServer(databaseUrl, (queryInterface, name) =>
    queryInterface.createDatabase(name)
  )
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnDatabaseServer(databaseUrl, (queryInterface, name) =>
    queryInterface.dropDatabase(name)
  )
}
