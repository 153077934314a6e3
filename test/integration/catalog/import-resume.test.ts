import { describe, expect, test } from 'vitest'
import { DEFAULT_SOURCES } from '../../../src/server/catalog/import/default-sources'
import { DAY_MS } from '../../../src/shared/limits'
import { API_FAILURES } from '../../fakes/youtube-data-api-resources'
import { createVideos, listVideoIds, setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()
const { api } = catalog
const DEFAULT_CHANNEL_ID = DEFAULT_SOURCES.find(source => source.kind === 'channel').reference

/** Gives a default channel three pages of uploads, and returns their ids. */
function addDefaultChannel() {
  const videos = createVideos(6)
  api.addChannel({ channelId: DEFAULT_CHANNEL_ID }, videos)
  api.pageSize = 2
  return listVideoIds(videos)
}

function importChannel(...options: string[]) {
  return catalog.runImport('--channel', DEFAULT_CHANNEL_ID, ...options)
}

function listPageTokens() {
  return api.listRequests('playlistItems').map(request => request.params.pageToken ?? 'first')
}

/** Calls `interceptPage` for the first request for the second page. */
function interceptSecondPage(interceptPage) {
  api.interceptRequest = request => {
    if (request.params.pageToken !== 'offset-2') return
    api.interceptRequest = () => {}
    return interceptPage()
  }
}

describe('resuming', () => {
  test('continues at the refused page after YouTube reports an exhausted quota', async () => {
    const videoIds = addDefaultChannel()
    interceptSecondPage(() => API_FAILURES.quotaExceeded)
    expect(await importChannel()).toEqual({
      hasSucceeded: false,
      output: expect.stringContaining('run the command again to resume')
    })

    await importChannel()

    expect(listPageTokens()).toEqual(['first', 'offset-2', 'offset-2', 'offset-4'])
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds)
  })

  test("the server completes a manual import with the next day's quota", async () => {
    const videoIds = addDefaultChannel()
    catalog.context.config.YOUTUBE_DAILY_UNITS = 5
    await importChannel()
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds.slice(0, 4))

    catalog.time += DAY_MS
    await catalog.runMaintenance()

    expect(listPageTokens()).toEqual(['first', 'offset-2', 'offset-4'])
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds)
  })

  test('continues at the unsaved page after a shutdown', async () => {
    const videoIds = addDefaultChannel()
    const shutdown = new AbortController()
    interceptSecondPage(() => shutdown.abort())
    await catalog.runMaintenance({ signal: shutdown.signal })

    await catalog.runMaintenance()

    expect(listPageTokens()).toEqual(['first', 'offset-2', 'offset-2', 'offset-4'])
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds)
  })

  test('restarts a source whose page token has expired', async () => {
    const videoIds = addDefaultChannel()
    interceptSecondPage(() => API_FAILURES.invalidPageToken)

    await importChannel()

    expect(listPageTokens()).toEqual(['first', 'offset-2', 'first', 'offset-2', 'offset-4'])
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds)
  })

  test('imports the channels when only the search quota is exhausted', async () => {
    const videoIds = addDefaultChannel()
    api.failNextRequests(API_FAILURES.searchQuotaExceeded)

    await catalog.runImport()

    expect(api.listRequests('search')).toHaveLength(1)
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds)
  })
})

describe('self-started import', () => {
  test('fills an empty catalogue from the default sources', async () => {
    const videoIds = addDefaultChannel()
    await catalog.runMaintenance()
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds)
  })

  test('does not start when the catalogue has videos', async () => {
    await catalog.saveTitles(['Song'])
    await catalog.runMaintenance()
    expect(api.requests).toEqual([])
  })

  test('reads each page once when two servers start together', async () => {
    addDefaultChannel()
    await Promise.all([catalog.runMaintenance(), catalog.runMaintenance()])
    expect(listPageTokens()).toEqual(['first', 'offset-2', 'offset-4'])
  })

  test('runs beside a manual import of another source with the same videos', async () => {
    const videoIds = addDefaultChannel()
    api.playlists.set('PL1', videoIds)
    let manualImport
    interceptSecondPage(async () => {
      manualImport = await catalog.runImport('--playlist', 'PL1')
    })

    await catalog.runMaintenance()

    expect(manualImport.output).toContain('Videos added: 4.')
    expect(await catalog.searchAllVideoIds()).toEqual(videoIds)
  })

  test('makes a manual import of the same source wait, which then applies its genre', async () => {
    const videoIds = addDefaultChannel()
    let manualImport
    interceptSecondPage(async () => {
      manualImport = importChannel('--genre', 'kids')
      await expect.poll(() => catalog.logLines.join()).toContain('waiting for another process')
    })

    await catalog.runMaintenance()

    expect((await manualImport).hasSucceeded).toBe(true)
    expect(await catalog.searchAllVideoIds({ genre: 'kids' })).toEqual(videoIds)
  })
})
