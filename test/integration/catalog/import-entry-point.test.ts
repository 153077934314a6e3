import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { BUILD_DIRECTORY } from '../../../build-directory.config'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { startFakeYoutubeDataApi } from '../../fakes/youtube-data-api'
import { generateTestDatabaseUrl } from '../../support/test-database'
import { createVideos } from './catalog-fixture'

const NPM_COMMAND = ['npm', 'run', 'catalog:import']
const PRODUCTION_COMMAND = [process.execPath, join(BUILD_DIRECTORY, 'server/import-catalog.js')]
const databaseUrl = generateTestDatabaseUrl()
let api

beforeAll(async () => {
  api = await startFakeYoutubeDataApi()
  await createDatabase(databaseUrl)
})
afterAll(async () => {
  await api.close()
  await dropDatabase(databaseUrl)
})

function runCommand([executable, ...commandArguments]: string[]) {
  const env = {
    ...process.env,
    ...api.environment,
    DATABASE_URL: databaseUrl,
    npm_config_update_notifier: 'false'
  }
  return promisify(execFile)(executable, commandArguments, { env })
}

test.each([
  ['a checkout', [...NPM_COMMAND, '--']],
  ['the production build', PRODUCTION_COMMAND]
])('imports a pasted playlist URL from %s', async (_name, command) => {
  api.reset()
  api.addPlaylist('PL1', createVideos(3))
  const url = 'https://www.youtube.com/playlist?list=PL1&si=tracking'
  expect((await runCommand([...command, '--playlist', url])).stdout).toContain('Videos added: 3.')
})

test('exits with status 1 when a source fails', async () => {
  await expect(
    runCommand([...PRODUCTION_COMMAND, '--playlist', 'PLmissing'])
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('playlist "PLmissing": failed.')
  })
})

test('imports nothing when npm does not forward an option', async () => {
  api.reset()
  await expect(runCommand([...NPM_COMMAND, '--playlist=PL1'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--playlist')
  })
  expect(api.requests).toEqual([])
})
