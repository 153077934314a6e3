import { range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { API_FAILURES } from '../../fakes/youtube-data-api-resources'
import { createVideo, createVideos, setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()
const { api } = catalog

function searchLive(query: string, userId = 'user-1') {
  return catalog.search.searchVideosLive(query, userId)
}

function listSentQueries() {
  return api.listRequests('search').map(request => request.params.q)
}

function expectRefusal(search: Promise<unknown>, code: string) {
  return expect(search).rejects.toMatchObject({ protocolError: { code } })
}

async function exhaustUserBudget() {
  for (const index of range(5)) await searchLive(`query ${index}`)
}

describe('results', () => {
  test("are the playable videos of one search, in YouTube's order", async () => {
    const videos = createVideos(60)
    api.addVideos([createVideo('Song karaoke', { isAgeRestricted: true }), ...videos])

    expect(await searchLive('song')).toMatchObject(videos.slice(0, 49))
    expect(listSentQueries()).toEqual(['song karaoke'])
  })

  test('enter the catalogue', async () => {
    api.addVideos([createVideo('Rare Song karaoke')])
    await searchLive('rare')
    expect(await catalog.searchTitles('rare song')).toEqual(['Rare Song karaoke'])
  })

  test("are requested without YouTube's search operators", async () => {
    await searchLive('"Umbrella" -Rihanna|Jay-Z karaoke')
    expect(listSentQueries()).toEqual(['Umbrella Rihanna Jay-Z karaoke'])
  })

  test('are not requested for a query without words', async () => {
    expect(await searchLive('?? karaoke')).toEqual([])
    expect(api.requests).toEqual([])
  })
})

describe('cache', () => {
  test('serves another spelling of the query to another user', async () => {
    api.addVideos([createVideo('Em Ơi karaoke')])
    await searchLive('Em Ơi karaoke')

    expect(await searchLive('oi, EM', 'user-2')).toMatchObject([{ title: 'Em Ơi karaoke' }])
    expect(listSentQueries()).toHaveLength(1)
  })

  test('serves simultaneous requests with one search, also when it finds nothing', async () => {
    await Promise.all(range(8).map(() => searchLive('song')))
    expect(listSentQueries()).toHaveLength(1)
  })

  test('expires after a week', async () => {
    await searchLive('song')
    catalog.time += 8 * DAY_MS
    await searchLive('song')
    expect(listSentQueries()).toHaveLength(2)
  })

  test('serves a user whose budget is exhausted', async () => {
    api.addVideos([createVideo('Query 0 karaoke')])
    await exhaustUserBudget()
    expect(await searchLive('query 0')).toHaveLength(1)
  })
})

describe('budgets', () => {
  test("refuse a user's sixth search of the day", async () => {
    await exhaustUserBudget()
    await expectRefusal(searchLive('song'), 'liveSearchLimitReached')
  })

  test('are separate for each user', async () => {
    await exhaustUserBudget()
    await searchLive('song', 'user-2')
    expect(listSentQueries()).toHaveLength(6)
  })

  test('reset on the next day', async () => {
    await exhaustUserBudget()
    catalog.time += DAY_MS
    await searchLive('song')
    expect(listSentQueries()).toHaveLength(6)
  })

  test('do not count a failed search against the user', async () => {
    api.failNextRequests(API_FAILURES.backendError)
    await expectRefusal(searchLive('query 0'), 'searchUnavailable')
    await exhaustUserBudget()
    expect(listSentQueries()).toHaveLength(6)
  })

  test('limit all users together to the daily searches', async () => {
    catalog.context.config.YOUTUBE_DAILY_SEARCHES = 1
    await searchLive('first')
    await expectRefusal(searchLive('second', 'user-2'), 'youtubeQuotaExceeded')
    expect(listSentQueries()).toEqual(['first karaoke'])
  })

  test('spend no search when no unit is left for its metadata', async () => {
    catalog.context.config.YOUTUBE_DAILY_UNITS = 0
    await expectRefusal(searchLive('song'), 'youtubeQuotaExceeded')
    expect(api.requests).toEqual([])
  })
})
