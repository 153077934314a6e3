import { afterAll, beforeAll, describe } from 'vitest'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { InMemoryRoomStore } from '../../../dev/in-memory-room-store'
import { connectDatabase } from '../../../src/server/database/connection'
import { migrateDatabase } from '../../../src/server/database/migrate'
import { createMysqlRoomStore } from '../../../src/server/rooms/mysql-room-store'
import { generateTestDatabaseUrl } from '../../support/test-database'
import { defineDisplayStoreContract } from './display-store-contract'
import { defineRoomStoreContract } from './room-store-contract'

const databaseUrl = generateTestDatabaseUrl()
await createDatabase(databaseUrl)
const sequelize = await connectDatabase(databaseUrl)
const mysqlStore = createMysqlRoomStore(sequelize, databaseUrl)

beforeAll(() => migrateDatabase(sequelize))

afterAll(async () => {
  await mysqlStore.close()
  await sequelize.close()
  await dropDatabase(databaseUrl)
})

describe.each([
  ['MySQL', mysqlStore],
  ['in-memory', new InMemoryRoomStore()]
])('the %s store', (_storeName, store) => {
  defineRoomStoreContract(store)
  defineDisplayStoreContract(store)
})
