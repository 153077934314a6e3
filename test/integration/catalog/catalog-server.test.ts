import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { startFakeYoutubeDataApi } from '../../fakes/youtube-data-api'
import { API_FAILURES } from '../../fakes/youtube-data-api-resources'
import { startTestServer } from '../../support/test-server'
import { createVideo } from './catalog-fixture'

const ROCK_VIDEO = createVideo('Thunder - Classic Rock Karaoke')
let api, server, host

beforeAll(async () => {
  api = await startFakeYoutubeDataApi()
  api.addVideos([ROCK_VIDEO])
  server = await startTestServer({ environment: api.environment })
  // Resolves after the import that the server has started.
  await server.advanceClock(0)
})
beforeEach(async () => {
  api.interceptRequest = () => {}
  host = await server.createRoom()
})
afterAll(async () => {
  await server.close()
  await api.close()
})

function sendRequest(method: string, path: string, body?) {
  return server.sendRequest(method, path, { token: host.token, body })
}

async function searchVideos(params) {
  return (await sendRequest('GET', `/api/videos?${new URLSearchParams(params)}`)).body
}

describe('GET /api/videos', () => {
  test('serves the catalogue that the server imported by itself', async () => {
    const thumbUrl = `https://i.ytimg.com/vi/${ROCK_VIDEO.videoId}/mqdefault.jpg`
    expect(await searchVideos({ q: '  THUNDER ', genre: 'rock' })).toEqual({
      videos: [{ ...ROCK_VIDEO, durationSec: 205, thumbUrl }],
      nextCursor: null,
      isApproximate: false
    })
  })

  test.each([
    ['2 characters', 'th'],
    ['100 characters', 'thunder'.padEnd(100, ' xy')],
    ['a link over 100 characters', `https://youtu.be/${ROCK_VIDEO.videoId}?si=${'x'.repeat(100)}`]
  ])('accepts %s', async (_name, q) => {
    expect((await searchVideos({ q })).videos).toMatchObject([ROCK_VIDEO])
  })

  test.each([
    ['1 character', 'invalidSearchQuery', { q: ' a ' }],
    ['101 characters', 'invalidSearchQuery', { q: 'a'.repeat(101) }],
    ['an unknown genre', 'invalidRequest', { genre: 'jazz' }],
    ['a malformed cursor', 'invalidRequest', { cursor: 'page-2' }],
    ['a link to another site', 'invalidVideoLink', { q: 'https://video.example/123' }]
  ])('refuses %s with %s', async (_name, code, params) => {
    expect((await searchVideos(params)).error.code).toBe(code)
  })
})

test('with the quota exhausted, a live search says so and the catalogue still answers', async () => {
  api.interceptRequest = () => API_FAILURES.searchQuotaExceeded

  const { body } = await sendRequest('POST', '/api/videos/live-search', { q: 'thunder' })

  expect(body.error.message).toBe(
    'YouTube’s limit for today is used up. You can still search the songs in the catalogue.'
  )
  expect((await searchVideos({ q: 'thunder' })).videos).toMatchObject([ROCK_VIDEO])
})

test('player errors in two rooms rank a video last', async () => {
  const videos = [createVideo('Duet A'), createVideo('Duet B')]
  api.addVideos(videos)
  for (const { videoId } of videos) await searchVideos({ q: videoId })

  for (const roomHost of [host, await server.createRoom()]) {
    const display = await server.pairDisplay(roomHost)
    await roomHost.addSong(videos[0].videoId)
    const { attemptId } = (await display.fetchSnapshot()).room
    await display.runCommand('playback:report', {
      attemptId,
      state: 'error',
      positionSec: 0,
      errorCode: 150
    })
  }

  await expect
    .poll(() => searchVideos({ q: 'duet' }))
    .toMatchObject({ videos: videos.toReversed() })
})

describe.each([
  ['renamed', video => api.addVideos([{ ...video, title: 'Renamed' }]), { title: 'Renamed' }],
  ['deleted', video => api.videos.delete(video.videoId), { title: '', thumbUrl: '' }]
])('the refresh of a %s video', (_name, changeVideo, expectedFields) => {
  let video

  beforeEach(() => {
    video = createVideo('Original')
    api.addVideos([video])
  })

  test('updates its copy in a playlist', async () => {
    const { playlist } = (await sendRequest('POST', '/api/playlists', { name: 'Mine' })).body
    await sendRequest('POST', `/api/playlists/${playlist.id}/songs`, { videoId: video.videoId })
    changeVideo(video)

    await server.advanceClock(24 * DAY_MS)

    const { body } = await sendRequest('GET', `/api/playlists/${playlist.id}`)
    expect(body.playlist.songs).toMatchObject([{ videoId: video.videoId, ...expectedFields }])
  })

  test('updates its copy in a queue entry', async () => {
    await host.addSong(video.videoId)
    changeVideo(video)

    await server.advanceClock(24 * DAY_MS)

    const { entries } = await host.fetchSnapshot()
    expect(entries).toMatchObject([{ videoId: video.videoId, ...expectedFields }])
  })
})
