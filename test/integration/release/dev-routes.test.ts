import { beforeAll, expect, test } from 'vitest'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { FAKE_PLAYER_SCRIPT_URL } from '../../../dev/player-routes'
import { startProductionServer, type ProductionServer } from '../../support/production-server'
import { generateTestDatabaseUrl } from '../../support/test-database'

let server: ProductionServer

beforeAll(async () => {
  const databaseUrl = generateTestDatabaseUrl()
  await createDatabase(databaseUrl)
  server = await startProductionServer({ databaseUrl })
  return async () => {
    await server.close()
    await dropDatabase(databaseUrl)
  }
})

test.each([
  ['GET', '/dev', undefined],
  ['GET', FAKE_PLAYER_SCRIPT_URL, undefined],
  ['POST', '/dev/sessions', { displayName: 'Host', premium: 'lifetime' }],
  ['POST', '/dev/clock', { advanceMs: 1000 }]
])('production answers %s %s with 404', async (method, path, body) => {
  const { status } = await server.sendRequest(method, path, { body })

  expect(status).toBe(404)
})
