import { expect, onTestFinished, test } from 'vitest'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { connectDatabase } from '../../../src/server/database/connection'
import { migrateDatabase } from '../../../src/server/database/migrate'
import { migrations } from '../../../src/server/database/migrations'
import { generateTestDatabaseUrl } from '../../support/test-database'

const MIGRATION_NAMES = migrations.map(migration => migration.name)

async function connectToNewDatabase() {
  const databaseUrl = generateTestDatabaseUrl()
  await createDatabase(databaseUrl)
  const sequelize = await connectDatabase(databaseUrl)
  onTestFinished(async () => {
    await sequelize.close()
    await dropDatabase(databaseUrl)
  })
  return sequelize
}

test('a database that does not exist is reported with DATABASE_URL', async () => {
  await expect(connectDatabase(generateTestDatabaseUrl())).rejects.toThrow(
    /^Cannot connect to DATABASE_URL .*Unknown database/
  )
})

test('two simultaneous runs apply each migration once', async () => {
  const sequelize = await connectToNewDatabase()
  const appliedNames = await Promise.all([migrateDatabase(sequelize), migrateDatabase(sequelize)])
  expect(appliedNames.flat()).toEqual(MIGRATION_NAMES)
})

test('every migration can run again after a crash that left it unrecorded', async () => {
  const sequelize = await connectToNewDatabase()
  await migrateDatabase(sequelize)
  await sequelize.query('DELETE FROM migrations')
  expect(await migrateDatabase(sequelize)).toEqual(MIGRATION_NAMES)
})

test('a failed migration is reported in one line that names it', async () => {
  const sequelize = await connectToNewDatabase()
  await sequelize.query('CREATE TABLE users (id INT PRIMARY KEY)')
  await expect(migrateDatabase(sequelize)).rejects.toThrow(
    /^Cannot migrate the database of DATABASE_URL: .*001-accounts.*$/
  )
})
