import { HOUR_MS, PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { waitForRoom } from '../support/display-fixtures'
import { addSongs, expect, FIRST_VIDEO, SECOND_VIDEO, test, THIRD_VIDEO } from './fixtures'

test("a guest's controls drive the TV's player", async ({
  guest,
  openRoom,
  openPlayingDisplay
}) => {
  const tv = await openPlayingDisplay()
  const room = await openRoom(guest)

  await room.getButton('Pause').click()
  await tv.player.waitUntilPaused()
  await expect(room.dock).toContainText('Paused by An')
  await room.getButton('Play').click()
  for (const volume of ['10', '20', '35']) await room.dock.getByLabel('Volume').fill(volume)
  await tv.player.waitUntilPlaying({ volume: 35 })
  await room.getButton('Skip').click()
  await expect(tv.heading).toContainText(SECOND_VIDEO.title)
  await expect(room.dock).toContainText('Skipped by An')
})

test('Replay returns the progress to the start', async ({ server, host, guest, openRoom }) => {
  await addSongs(host, FIRST_VIDEO)
  const room = await openRoom(guest)
  const tv = await server.pairDisplay(host)
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  await tv.reportPlayback('playing', { positionSec: 120 })
  await expect(room.dock.getByText(/^2:\d\d$/)).toBeVisible()

  await room.getButton('Replay').click()

  await expect(room.dock.getByText(/^0:\d\d$/)).toBeVisible()
})

test('Skip is inactive for 1.5 seconds after the song changes', async ({
  server,
  host,
  guest,
  openRoom
}) => {
  await addSongs(host, FIRST_VIDEO, SECOND_VIDEO)
  await server.pairDisplay(host)
  const room = await openRoom(guest)
  await room.page.clock.install()
  await room.page.clock.pauseAt(Date.now() + HOUR_MS)

  await host.controlPlayback('skip')
  await expect(room.dock).toContainText(SECOND_VIDEO.title)

  await room.page.clock.runFor(1400)
  await expect(room.getButton('Skip')).toBeDisabled()
  await room.page.clock.runFor(200)
  await expect(room.getButton('Skip')).toBeEnabled()
})

test('the next singer sees "You\'re next" and feels one vibration', async ({
  server,
  host,
  guest,
  openRoom
}) => {
  await addSongs(host, FIRST_VIDEO)
  await server.pairDisplay(host)
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  const room = await openRoom(guest)
  await room.page.evaluate('vibrationCount = 0; navigator.vibrate = () => vibrationCount++; null')

  await addSongs(guest, SECOND_VIDEO, THIRD_VIDEO)

  await expect(room.queuedRows).toHaveText([/In about 4 min/, /In about 8 min/])
  await expect(room.dock).toContainText("You're next")
  expect(await room.page.evaluate('vibrationCount')).toBe(1)
})

test('the singer of an unavailable video can find another version', async ({
  server,
  host,
  guest,
  openRoom
}) => {
  await addSongs(guest, FIRST_VIDEO)
  const tv = await server.pairDisplay(host)
  const room = await openRoom(guest)

  await tv.reportPlayback('error', { errorCode: 150 })
  await room.getButton('Find another version').click()

  await expect(room.searchField).toHaveValue('Paper Lanterns – Mira Vale')
})

test('a player fault names its cause and offers Retry', async ({
  server,
  host,
  guest,
  openRoom
}) => {
  const entryId = await guest.addSong(FIRST_VIDEO.videoId)
  const tv = await server.pairDisplay(host)
  await tv.reportPlayback('error', { errorCause: 'scriptLoad' })
  const room = await openRoom(guest)

  await expect(room.page.getByText('could not load the YouTube player')).toBeVisible()
  await room.getButton('Retry').click()

  await waitForRoom(host, { playback: 'playing', currentEntryId: entryId })
})
