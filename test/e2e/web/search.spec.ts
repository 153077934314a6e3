import { catalogRoutes } from '../../../src/shared/protocol/catalog'
import { createProtocolError } from '../../../src/shared/protocol/errors'
import type { RoomPage } from '../support/web-room-page'
import { expect, FIRST_VIDEO, SECOND_VIDEO, test as base, THIRD_VIDEO } from './fixtures'

const test = base.extend<{ room: RoomPage }>({
  room: async ({ guest, openRoom }, use) => {
    const room = await openRoom(guest)
    await room.openTab('Search')
    await expect(room.page.getByText('Videos from YouTube')).toBeVisible()
    await use(room)
  }
})

test('typing searches with "karaoke" added, and shows the title unaltered', async ({ room }) => {
  const searchRequest = room.page.waitForRequest(/\/api\/videos\?q=/)

  await room.searchField.fill('do chieu ben say')

  expect(new URL((await searchRequest).url()).searchParams.get('q')).toBe(
    'do chieu ben say karaoke'
  )
  await expect(room.getRows('Search')).toHaveText([/^Karaoke Đò Chiều Bến Sậy – Lâm Hoài Phố/])
})

test('a query of one character names the allowed length', async ({ room }) => {
  await room.searchField.fill('a')

  await expect(room.searchField).toHaveAccessibleDescription('Search with 2 to 100 characters')
})

test('a genre chip browses alone and narrows a query', async ({ room }) => {
  await room.getButton('Bolero').click()
  await expect(room.getRows('Search').first()).toContainText('Đò Chiều Bến Sậy')

  await room.searchField.fill('paper lanterns')

  await expect(room.page.getByText('No songs found')).toBeVisible()
})

test('a slow earlier response does not replace a later one', async ({ room }) => {
  const delayedRoutes = []
  await room.page.route(/q=paper/, route => void delayedRoutes.push(route))
  await room.searchField.fill('paper')
  await expect.poll(() => delayedRoutes.length).toBe(1)
  await room.searchField.fill('neon orchard')
  await expect(room.getRows('Search')).toHaveCount(1)

  await Promise.all([room.page.waitForResponse(/q=paper/), delayedRoutes[0].continue()])
  await room.getButton(`Add ${THIRD_VIDEO.title}`).click()

  await expect(room.getRows('Search')).toHaveText([/Neon Orchard.*Already queued/])
})

test('the end of the list loads the next page', async ({ server, room }) => {
  server.app.fakeVideoSearch.pageSize = 1

  await room.searchField.fill('mira vale')

  await expect(room.getRows('Search')).toHaveText([/Paper Lanterns/, /Saturday Satellites/])
})

test('a failed search offers Retry', async ({ server, room }) => {
  server.app.fakeVideoSearch.isReachable = false
  // The tab's initial empty query can show the same alert before the debounced query is sent.
  const failedResponse = room.page.waitForResponse(/q=neon/)
  await room.searchField.fill('neon orchard')
  await failedResponse
  await expect(room.page.getByRole('alert')).toHaveText('Search is unavailable right now')
  server.app.fakeVideoSearch.isReachable = true

  await room.getButton('Retry').click()

  await expect(room.getRows('Search')).toHaveText([/Neon Orchard/])
})

test('a pasted link resolves to its video or says why it cannot play', async ({ room }) => {
  await room.searchField.fill(`https://youtu.be/${THIRD_VIDEO.videoId}?si=share`)
  await expect(room.getRows('Search')).toHaveText([/Neon Orchard/])

  await room.searchField.fill('https://www.youtube.com/watch?v=missing0000')
  await expect(room.page.getByRole('alert')).toContainText('private, removed or does not exist')
})

test('"Search YouTube for more" finds a song that the catalogue lacks', async ({
  server,
  room
}) => {
  server.app.fakeVideoSearch.addLiveVideos([
    { videoId: 'liveVideo01', title: 'Zeppelin Lullaby (Karaoke)', durationSec: 180 }
  ])
  await room.searchField.fill('zeppelin lullaby')

  await room.getButton('Search YouTube for more').click()

  await expect(room.getRows('Search')).toHaveText([/Zeppelin Lullaby/])
})

test('with the quota spent, the catalogue results stay and a message says so', async ({ room }) => {
  const error = createProtocolError('youtubeQuotaExceeded')
  await room.page.route(`**${catalogRoutes.searchVideosLive.path}`, route =>
    route.fulfill({ status: 429, json: { error } })
  )
  await room.searchField.fill('neon orchard')

  await room.getButton('Search YouTube for more').click()

  await expect(room.page.getByText('limit for today is used up')).toBeVisible()
  await expect(room.getRows('Search')).toHaveText([/Neon Orchard/])
})

test('a double-tapped Add makes one entry', async ({ room }) => {
  await room.getButton(`Add ${FIRST_VIDEO.title}`).dblclick()

  await expect(room.page.getByText('Added to the queue')).toBeVisible()
  await room.openTab('Queue')
  await room.expectQueueOrder(FIRST_VIDEO)
})

test("after adding for a grandparent, the next add is under the guest's name", async ({ room }) => {
  await room.getButton('Add for someone else').click()
  const singerField = room.page.getByLabel('Singer of the next song')
  await singerField.fill('Bà Ngoại')
  await room.getButton(`Add ${FIRST_VIDEO.title}`).click()
  await expect(singerField).toBeEmpty()

  await room.getButton(`Add ${SECOND_VIDEO.title}`).click()

  await room.openTab('Queue')
  await expect(room.queuedRows).toHaveText([/Bà Ngoại/, /AnYou/])
})
