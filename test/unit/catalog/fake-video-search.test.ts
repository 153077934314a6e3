import { expect, test } from 'vitest'
import { FakeVideoSearch } from '../../../dev/catalog/fake-video-search'
import { FAKE_VIDEOS } from '../../../dev/catalog/fake-videos'
import { GENRES } from '../../../src/shared/protocol/catalog'

function createSearch() {
  return new FakeVideoSearch('http://localhost:3000')
}

test('the query "karaoke" lists every record', async () => {
  expect((await createSearch().searchVideos({ q: 'karaoke' })).videos).toHaveLength(
    FAKE_VIDEOS.length
  )
})

test.each(GENRES)('the genre %s has records', async genre => {
  expect((await createSearch().searchVideos({ genre })).videos).not.toEqual([])
})

test('a query without matches returns an empty list', async () => {
  expect((await createSearch().searchVideos({ q: 'zzzz' })).videos).toEqual([])
})

test('an unreachable fake refuses a search', async () => {
  const search = createSearch()
  search.isReachable = false
  await expect(search.searchVideos({})).rejects.toThrow('Search is unavailable right now')
})
