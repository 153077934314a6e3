import { inspect } from 'node:util'
import { expect, test } from 'vitest'
import {
  INTERACTIVE_POLICY,
  YoutubeClient
} from '../../../src/server/catalog/youtube/youtube-client'
import { FAKE_API_KEY } from '../../fakes/youtube-data-api'
import { API_FAILURES } from '../../fakes/youtube-data-api-resources'
import { setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()
const SUSPENDED_KEY_FAILURE = {
  status: 403,
  reason: 'forbidden',
  message: `Consumer 'api_key:${FAKE_API_KEY}' has been suspended.`
}

test.each([
  ['a response that quotes it', SUSPENDED_KEY_FAILURE],
  ['a 500 status', API_FAILURES.internalError],
  ['a connection reset', 'reset']
])('no property of the error holds the API key after %s', async (_name, fault) => {
  const { config, quota } = catalog.context
  catalog.api.failNextRequests(fault)

  const error = await new YoutubeClient(config, quota, INTERACTIVE_POLICY)
    .fetchSearchPage('song')
    .catch(error => error)

  expect(error).toBeInstanceOf(Error)
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(FAKE_API_KEY)
})

test.each([
  ['the import command', () => catalog.runImport()],
  ['the maintenance job', () => catalog.runMaintenance()],
  ['a live search', () => catalog.search.searchVideosLive('song', 'user-1')]
])('%s logs a failure with the API key redacted', async (_name, runOperation) => {
  catalog.api.failNextRequests(SUSPENDED_KEY_FAILURE)

  await Promise.allSettled([runOperation()])

  expect(catalog.logLines.join()).toContain('api_key:[redacted]')
  expect(catalog.logLines.join()).not.toContain(FAKE_API_KEY)
})
