import type { TestServer } from '../../support/test-server'

/** Returns every row of every table as JSON. */
export async function dumpDatabase(server: TestServer) {
  const queryInterface = server.app.context.sequelize.getQueryInterface()
  const tableNames = await queryInterface.showAllTables()
  return JSON.stringify(
    await Promise.all(tableNames.map(name => queryInterface.select(null, name)))
  )
}
