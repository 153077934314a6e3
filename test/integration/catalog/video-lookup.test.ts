import { expect, test } from 'vitest'
import { API_FAILURES } from '../../fakes/youtube-data-api-resources'
import { setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()
const { api } = catalog
const VIDEO = { videoId: 'aB3_dE6-gH9', title: 'Linked Song' }
const LINK = `https://youtu.be/${VIDEO.videoId}?si=tracking`

function expectRefusal(query: string, code: string) {
  return expect(catalog.searchTitles(query)).rejects.toMatchObject({ protocolError: { code } })
}

test.each([LINK, VIDEO.videoId, `${VIDEO.videoId} karaoke`])(
  '"%s" resolves to its video',
  async query => {
    api.addVideos([VIDEO])
    expect(await catalog.searchTitles(query)).toEqual([VIDEO.title])
  }
)

test('a link ignores the selected genre', async () => {
  api.addVideos([VIDEO])
  expect(await catalog.searchTitles(LINK, 'rock')).toEqual([VIDEO.title])
})

test('a linked video enters the catalogue', async () => {
  api.addVideos([VIDEO])
  await catalog.searchTitles(LINK)
  expect(await catalog.searchTitles('linked song')).toEqual([VIDEO.title])
})

test('a link to a video in the catalogue needs no quota', async () => {
  const [{ videoId }] = await catalog.saveTitles(['Song'])
  catalog.context.config.YOUTUBE_DAILY_UNITS = 0
  expect(await catalog.searchTitles(`youtu.be/${videoId}`)).toEqual(['Song'])
})

test('a word of 11 letters is not looked up as a video id', async () => {
  await catalog.searchTitles('Unstoppable karaoke')
  expect(api.requests).toEqual([])
})

test.each([
  ['videoNotEmbeddable', { isEmbeddable: false }],
  ['videoIsLive', { liveBroadcastContent: 'live', duration: 'P0D' }],
  ['videoAgeRestricted', { isAgeRestricted: true }],
  ['videoNotFound', { videoId: 'another-id0' }]
])('a link to an unplayable video is refused with %s', async (code, fields) => {
  api.addVideos([{ ...VIDEO, ...fields }])
  await expectRefusal(LINK, code)
})

test('a repeated link to a missing video costs one unit', async () => {
  await expectRefusal(LINK, 'videoNotFound')
  await expectRefusal(LINK, 'videoNotFound')
  expect(api.requests).toHaveLength(1)
})

test('a link resolves on a retry after an API failure', async () => {
  api.addVideos([VIDEO])
  api.failNextRequests(API_FAILURES.backendError)
  await expectRefusal(LINK, 'searchUnavailable')
  expect(await catalog.searchTitles(LINK)).toEqual([VIDEO.title])
})

test('links spend at most a fifth of the daily units', async () => {
  catalog.context.config.YOUTUBE_DAILY_UNITS = 10
  await expectRefusal('youtu.be/missing0001', 'videoNotFound')
  await expectRefusal('youtu.be/missing0002', 'videoNotFound')
  await expectRefusal('youtu.be/missing0003', 'youtubeQuotaExceeded')
})
