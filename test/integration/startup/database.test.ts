import getPort from 'get-port'
import { QueryTypes } from 'sequelize'
import { expect, onTestFinished, test } from 'vitest'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { connectDatabase } from '../../../src/server/database/connection'
import { migrateDatabase } from '../../../src/server/database/migrate'
import { migrations } from '../../../src/server/database/migrations'
import { generateTestDatabaseUrl } from '../../support/test-database'

test('an unreachable database gives one line that names DATABASE_URL without its password', async () => {
  const port = await getPort({ host: '127.0.0.1' })
  await expect(
    connectDatabase(`mysql://app:secret@127.0.0.1:${port}/songround`)
  ).rejects.toHaveProperty(
    'message',
    `Cannot connect to DATABASE_URL (mysql://app@127.0.0.1:${port}/songround): connect ECONNREFUSED 127.0.0.1:${port}`
  )
})

test('two processes that migrate at once apply each migration once', async () => {
  const databaseUrl = generateTestDatabaseUrl()
  await createDatabase(databaseUrl)
  const connections = [await connectDatabase(databaseUrl), await connectDatabase(databaseUrl)]
  onTestFinished(async () => {
    await Promise.all(connections.map(connection => connection.close()))
    await dropDatabase(databaseUrl)
  })

  await Promise.all(connections.map(migrateDatabase))

  const rows = await connections[0].query('SELECT name FROM migrations ORDER BY name', {
    type: QueryTypes.SELECT
  })
  expect(rows).toEqual(migrations.map(({ name }) => ({ name })))
})
