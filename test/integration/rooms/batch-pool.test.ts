import { QueryTypes } from 'sequelize'
import { afterAll, expect, test } from 'vitest'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { BatchPool } from '../../../src/server/database/batch-pool'
import { connectDatabase } from '../../../src/server/database/connection'
import { generateTestDatabaseUrl } from '../../support/test-database'

const databaseUrl = generateTestDatabaseUrl()
await createDatabase(databaseUrl)
const sequelize = await connectDatabase(databaseUrl)
const batchPool = new BatchPool(databaseUrl)

afterAll(async () => {
  await batchPool.close()
  await sequelize.close()
  await dropDatabase(databaseUrl)
})

test('the next batch does not commit the first statements of a failed batch', async () => {
  await sequelize.query('CREATE TABLE numbers (value INT NOT NULL)')
  const insertValues = values =>
    batchPool.commitStatements(values.map(value => `INSERT INTO numbers VALUES (${value})`))

  await expect(insertValues([1, null, 2])).rejects.toMatchObject({ code: 'ER_BAD_NULL_ERROR' })
  await insertValues([3])

  const rows = await sequelize.query('SELECT value FROM numbers', { type: QueryTypes.SELECT })
  expect(rows).toEqual([{ value: 3 }])
})

test('the main pool refuses a query of several statements', async () => {
  await expect(sequelize.query('DO 1; DO 2')).rejects.toThrow('SQL syntax')
})
