import { describe, expect, test } from 'vitest'
import {
  BACKGROUND_POLICY,
  INTERACTIVE_POLICY,
  YoutubeClient
} from '../../../src/server/catalog/youtube/youtube-client'
import { API_FAILURES } from '../../fakes/youtube-data-api-resources'
import { createVideo, createVideos, listVideoIds, setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()
const { api } = catalog

function createClient(policy = INTERACTIVE_POLICY) {
  return new YoutubeClient(catalog.context.config, catalog.context.quota, policy)
}

function fetchVideo(fields = {}, policy = INTERACTIVE_POLICY) {
  const video = createVideo('Song', fields)
  api.addVideos([video])
  return createClient(policy).fetchPlayableVideos([video.videoId])
}

describe('responses', () => {
  test('converts a video resource', async () => {
    expect(await fetchVideo({ videoId: 'aB3_dE6-gH9' })).toEqual([
      {
        videoId: 'aB3_dE6-gH9',
        title: 'Song',
        durationSec: 205,
        thumbUrl: 'https://i.ytimg.com/vi/aB3_dE6-gH9/mqdefault.jpg'
      }
    ])
  })

  test('reads a playlist in pages of 50', async () => {
    const videos = createVideos(60)
    api.addPlaylist('PL1', videos)

    const firstPage = await createClient().fetchPlaylistPage('PL1')
    const lastPage = await createClient().fetchPlaylistPage('PL1', firstPage.nextPageToken)

    expect(firstPage.videoIds).toEqual(listVideoIds(videos.slice(0, 50)))
    expect(lastPage).toEqual({ videoIds: listVideoIds(videos.slice(50)), nextPageToken: null })
  })

  test('keeps each title with its id when the response omits an id', async () => {
    const videos = createVideos(3)
    api.addVideos([videos[0], videos[2]])
    expect(await createClient().fetchPlayableVideos(listVideoIds(videos))).toMatchObject([
      videos[0],
      videos[2]
    ])
  })

  test.each([
    ['PT45S', 45],
    ['PT4M', 240],
    ['PT3M25S', 205],
    ['PT2H', 7200],
    ['PT1H2M', 3720],
    ['PT1H5S', 3605],
    ['PT1H2M3S', 3723],
    ['P1D', 86_400],
    ['P1DT2H', 93_600],
    ['P1W2DT3S', 777_603]
  ])('reads the duration %s as %i seconds', async (duration, durationSec) => {
    expect(await fetchVideo({ duration })).toMatchObject([{ durationSec }])
  })

  test.each(['P0D', 'PT0S', '', '3:25'])('omits a video with the duration "%s"', async duration => {
    expect(await fetchVideo({ duration })).toEqual([])
  })
})

describe('failures', () => {
  test.each([
    ['403 quotaExceeded', 'quotaExceeded', API_FAILURES.quotaExceeded],
    ['403 accessNotConfigured', 'rejected', API_FAILURES.accessNotConfigured],
    ['400 for an invalid key', 'rejected', API_FAILURES.keyInvalid],
    ['429 for the daily searches', 'quotaExceeded', API_FAILURES.searchQuotaExceeded]
  ])('reports %s as %s without a retry', async (_name, kind, fault) => {
    api.failNextRequests(fault)
    await expect(fetchVideo({}, BACKGROUND_POLICY)).rejects.toMatchObject({ kind })
    expect(api.requests).toHaveLength(1)
  })

  test.each([
    ['429 for a short-term limit', API_FAILURES.rateLimitExceeded],
    ['500', API_FAILURES.internalError],
    ['503', API_FAILURES.backendError],
    ['a connection reset', 'reset'],
    ['an HTML page', 'html']
  ])('retries a background request after %s', async (_name, fault) => {
    api.failNextRequests(fault)
    expect(await fetchVideo({}, BACKGROUND_POLICY)).toHaveLength(1)
    expect(api.requests).toHaveLength(2)
  })

  test('counts each attempt against the quota and stops after the last retry', async () => {
    api.interceptRequest = () => API_FAILURES.backendError
    await expect(fetchVideo({}, { ...BACKGROUND_POLICY, retryCount: 1 })).rejects.toThrow('503')
    expect(await catalog.context.quota.getUsedCount('units')).toBe(2)
  })

  test('does not read an HTML page as an empty playlist', async () => {
    api.failNextRequests('html')
    await expect(createClient().fetchPlaylistPage('PL1')).rejects.toThrow('is not JSON')
  })

  test('times out when the API does not answer', async () => {
    catalog.context.config.YOUTUBE_API_TIMEOUT_MS = 200
    api.interceptRequest = () => 'timeout'
    await expect(fetchVideo()).rejects.toMatchObject({
      kind: 'transient',
      message: 'The YouTube Data API timed out after 200 ms'
    })
  })
})

describe('quota', () => {
  test('sends no request beyond the daily units, also when requests are simultaneous', async () => {
    catalog.context.config.YOUTUBE_DAILY_UNITS = 3
    const results = await Promise.allSettled(Array.from({ length: 8 }, () => fetchVideo()))
    expect(api.requests).toHaveLength(3)
    expect(results.filter(result => result.reason?.kind === 'quotaExceeded')).toHaveLength(5)
  })

  test('reserves a tenth of the units for interactive requests', async () => {
    catalog.context.config.YOUTUBE_DAILY_UNITS = 10
    for (let count = 0; count < 9; count++) await fetchVideo({}, BACKGROUND_POLICY)

    await expect(fetchVideo({}, BACKGROUND_POLICY)).rejects.toMatchObject({ kind: 'quotaExceeded' })
    expect(await fetchVideo()).toHaveLength(1)
  })

  test('resets at midnight Pacific Time', async () => {
    catalog.context.config.YOUTUBE_DAILY_UNITS = 1
    await fetchVideo()

    catalog.time = Date.parse('2027-01-15T23:59:59-08:00')
    await expect(fetchVideo()).rejects.toMatchObject({ kind: 'quotaExceeded' })
    catalog.time = Date.parse('2027-01-16T00:00:00-08:00')
    expect(await fetchVideo()).toHaveLength(1)
  })
})
