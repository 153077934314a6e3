import { describe, expect, test } from 'vitest'
import { DEFAULT_SOURCES } from '../../../src/server/catalog/import/default-sources'
import { MAX_QUERY_PAGE_COUNT } from '../../../src/server/catalog/import/source-pages'
import {
  BACKGROUND_POLICY,
  MAX_RESULT_COUNT
} from '../../../src/server/catalog/youtube/youtube-client'
import { GENRES } from '../../../src/shared/protocol/catalog'
import {
  CHANNEL_ID,
  createVideo,
  createVideos,
  listVideoIds,
  setUpCatalog
} from './catalog-fixture'

const catalog = setUpCatalog()
const { api } = catalog

describe('sources', () => {
  test.each([CHANNEL_ID, '@songs', 'https://www.youtube.com/user/legacy'])(
    'imports the uploads of the channel %s',
    async channel => {
      const videos = createVideos(3)
      api.addChannel({ channelId: CHANNEL_ID, handle: '@songs', username: 'legacy' }, videos)
      await catalog.runImport('--channel', channel)
      expect(await catalog.searchAllVideoIds()).toEqual(listVideoIds(videos))
    }
  )

  test('continues after a short page of a playlist', async () => {
    const videos = createVideos(20)
    api.addPlaylist('PL1', videos)
    api.pageSize = 7
    await catalog.runImport('--playlist', 'PL1')
    expect(await catalog.searchAllVideoIds()).toEqual(listVideoIds(videos))
  })

  test('stores a video once when playlists repeat it', async () => {
    const video = createVideo('Song')
    api.addPlaylist('PL1', [video, video])
    api.addPlaylist('PL2', [video])
    await catalog.runImport('--playlist', 'PL1', '--playlist', 'PL2')
    expect(await catalog.searchTitles()).toEqual(['Song'])
  })

  test('stores ids that differ only in case as two videos', async () => {
    api.addPlaylist('PL1', [
      { videoId: 'abcdefghij1', title: 'Lower' },
      { videoId: 'ABCDEFGHIJ1', title: 'Upper' }
    ])
    await catalog.runImport('--playlist', 'PL1')
    expect(await catalog.searchTitles()).toEqual(['Lower', 'Upper'])
  })

  test('stores the titles of a query unescaped and unaltered', async () => {
    const titles = [
      `Rock & Roll "Don't" <Live> karaoke`,
      'Rock &amp; Roll \\ :rows $1 ? 🎤 karaoke'
    ]
    api.addVideos(titles.map(title => createVideo(title)))
    await catalog.runImport('--query', 'rock')
    expect(await catalog.searchTitles()).toEqual(titles)
  })

  test('spends at most four searches on a query', async () => {
    api.addVideos(createVideos(20))
    api.pageSize = 2
    await catalog.runImport('--query', 'song')
    expect(api.listRequests('search')).toHaveLength(4)
  })

  test('adds a new genre to the videos of an earlier import', async () => {
    const videos = createVideos(4)
    api.addChannel({ channelId: CHANNEL_ID }, videos)
    api.pageSize = 2
    await catalog.runImport('--channel', CHANNEL_ID, '--genre', 'pop')
    await catalog.runImport('--channel', CHANNEL_ID, '--genre', 'rock')

    expect(await catalog.searchAllVideoIds({ genre: 'pop' })).toEqual(listVideoIds(videos))
    expect(await catalog.searchAllVideoIds({ genre: 'rock' })).toEqual(listVideoIds(videos))
  })
})

describe('filtering', () => {
  test.each([
    ['not embeddable', { isEmbeddable: false }],
    ['live', { liveBroadcastContent: 'live', duration: 'P0D' }],
    ['an upcoming premiere', { liveBroadcastContent: 'upcoming' }],
    ['age-restricted', { isAgeRestricted: true }],
    ['allowed in no region', { regionRestriction: { allowed: [] } }]
  ])('omits a video that is %s', async (_name, fields) => {
    api.addPlaylist('PL1', [createVideo('Omitted', fields), createVideo('Kept')])
    await catalog.runImport('--playlist', 'PL1')
    expect(await catalog.searchTitles()).toEqual(['Kept'])
  })

  test('keeps a video that is blocked in some regions', async () => {
    api.addPlaylist('PL1', [createVideo('Kept', { regionRestriction: { blocked: ['DE'] } })])
    await catalog.runImport('--playlist', 'PL1')
    expect(await catalog.searchTitles()).toEqual(['Kept'])
  })
})

describe('default sources', () => {
  test('fill all seven genres', async () => {
    for (const { kind, reference } of DEFAULT_SOURCES) {
      if (kind === 'query') api.addVideos([createVideo(reference)])
      else api.addChannel({ channelId: reference }, [createVideo('Upload')])
    }
    expect((await catalog.runImport()).hasSucceeded).toBe(true)
    for (const genre of GENRES) {
      expect(await catalog.searchAllVideoIds({ genre }), genre).not.toEqual([])
    }
  })

  test("fit one day's quota when every channel lists the maximum of 20,000 uploads", () => {
    const { YOUTUBE_DAILY_UNITS, YOUTUBE_DAILY_SEARCHES } = catalog.context.config
    const queryCount = DEFAULT_SOURCES.filter(source => source.kind === 'query').length
    const searchCount = queryCount * MAX_QUERY_PAGE_COUNT
    const unitsPerChannel = 1 + 2 * (20_000 / MAX_RESULT_COUNT)
    const unitCount = searchCount + (DEFAULT_SOURCES.length - queryCount) * unitsPerChannel

    expect(searchCount).toBeLessThan(YOUTUBE_DAILY_SEARCHES * BACKGROUND_POLICY.quotaShare)
    expect(unitCount).toBeLessThan(YOUTUBE_DAILY_UNITS * BACKGROUND_POLICY.quotaShare)
  })
})

describe('output', () => {
  test('shows the progress and the quota used', async () => {
    const videos = createVideos(60)
    api.addPlaylist('PL1', videos)
    api.videos.delete(videos[0].videoId)

    expect((await catalog.runImport('--playlist', 'PL1')).output.split('\n')).toEqual([
      'playlist "PL1": page 1, 49 added, 0 known, 1 unplayable. Quota used today: 2/10000 units, 0/100 searches.',
      'playlist "PL1": page 2, 10 added, 0 known, 0 unplayable. Quota used today: 4/10000 units, 0/100 searches.',
      'playlist "PL1": complete.',
      'Videos added: 59. Quota used today: 4/10000 units, 0/100 searches.'
    ])
  })

  test.each([
    ['--channel', '@missing'],
    ['--playlist', 'PLmissing']
  ])('reports that %s %s is missing and imports the next source', async (option, reference) => {
    api.addPlaylist('PL1', [createVideo('Song')])
    const { hasSucceeded, output } = await catalog.runImport(option, reference, '--playlist', 'PL1')

    expect(hasSucceeded).toBe(false)
    expect(output).toMatch(
      new RegExp(`"${reference}": failed.*\nCheck that it exists and is public`)
    )
    expect(await catalog.searchTitles()).toEqual(['Song'])
  })

  test('names YOUTUBE_API_KEY and stops when the key is invalid', async () => {
    catalog.context.config.YOUTUBE_API_KEY = 'wrong-key'
    expect((await catalog.runImport()).output).toContain('Check YOUTUBE_API_KEY')
    expect(api.requests).toHaveLength(1)
  })
})
