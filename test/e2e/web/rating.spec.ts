import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import type { DisplayDriver } from '../../support/socket-driver'
import { addSongs, expect, finishSong, FIRST_VIDEO, SECOND_VIDEO, test as base } from './fixtures'

const test = base.extend<{ tv: DisplayDriver }>({
  /** The display of a room with scoring on, which announces a song of the guest. */
  tv: async ({ server, host, guest }, use) => {
    await host.runCommand('room:configure', { scoringOn: true })
    await addSongs(guest, FIRST_VIDEO)
    await use(await server.pairDisplay(host))
  }
})

test('a page that opens mid-window can rate and change the rating', async ({
  server,
  host,
  tv,
  openRoom
}) => {
  await finishSong(server, tv)
  const room = await openRoom(host)
  await room.getButton('2 stars').click()
  await expect(room.page.getByText('Rating sent')).toBeVisible()
  const { version } = await host.fetchSnapshot()

  await room.getButton('5 stars').click()
  await expect.poll(async () => (await host.fetchSnapshot()).version).toBeGreaterThan(version)
  await server.advanceClock(PHASE_DURATIONS_MS.rating)

  await expect(room.dock).toContainText('Score: 100')
  await expect(room.page.getByRole('dialog')).toBeHidden()
})

test('the singer cannot rate', async ({ server, guest, tv, openRoom }) => {
  const room = await openRoom(guest)

  await finishSong(server, tv)

  await expect(room.page.getByText('This was your song')).toBeVisible()
  await expect(room.getButton('5 stars')).toBeDisabled()
})

test('the sheet keeps a half-typed search and returns the focus to it', async ({
  server,
  host,
  tv,
  openRoom
}) => {
  const room = await openRoom(host)
  await room.openTab('Search')
  await room.searchField.fill('neon orch')
  await finishSong(server, tv)

  await room.getButton('Close').click()

  await expect(room.searchField).toHaveValue('neon orch')
  await expect(room.searchField).toBeFocused()
  await expect(room.getButton('Rate the singer')).toBeVisible()
})

test('a reload mid-window keeps the chosen stars', async ({ server, host, tv, openRoom }) => {
  const room = await openRoom(host)
  await finishSong(server, tv)
  await room.getButton('4 stars').click()
  await expect(room.page.getByText('Rating sent')).toBeVisible()

  await room.page.reload()

  await expect(room.getButton('4 stars')).toHaveAttribute('aria-pressed', 'true')
})

test('"You\'re next" and the sheet reach a member on another page', async ({
  server,
  host,
  tv,
  openRoom
}) => {
  const room = await openRoom(host)
  const { page } = room
  await page.evaluate('vibrationCount = 0; navigator.vibrate = () => vibrationCount++; null')
  await room.getButton('Room menu').click()
  await page.getByRole('link', { name: 'Playlists' }).click()
  await expect(page.getByRole('heading', { name: 'Playlists', level: 1 })).toBeVisible()

  await addSongs(host, SECOND_VIDEO)
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  await expect(page.getByRole('strong').getByText("You're next")).toBeInViewport()
  expect(await page.evaluate('vibrationCount')).toBe(1)

  await tv.reportPlayback('ended')
  await room.getButton('4 stars').click()
  await expect(page.getByText('Rating sent')).toBeVisible()
})
