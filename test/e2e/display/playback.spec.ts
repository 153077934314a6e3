import { PLAYER_STATES } from '../../../dev/player/messages'
import {
  expect,
  fastForward,
  FIRST_VIDEO,
  listEntryStatuses,
  QUEUE_EMPTY_TEXT,
  SECOND_VIDEO,
  test,
  waitForRoom
} from './fixtures'

test('announces, cues and plays each song with one player', async ({
  openPlayingDisplay,
  server,
  host
}) => {
  const tv = await openPlayingDisplay()
  await tv.player.finishVideo()

  await expect(tv.heading).toHaveText(`Up next: Host – ${SECOND_VIDEO.title}`)
  await tv.player.waitForInfo({ videoId: SECOND_VIDEO.videoId, state: PLAYER_STATES.CUED })
  await expect(tv.playerFrame).toBeHidden()

  await tv.skipCountdown(server)
  expect(await tv.playerFrame.boundingBox()).toEqual({ x: 0, y: 0, ...tv.page.viewportSize() })
  await expect(tv.page.getByRole('main')).toHaveText('')
  await tv.player.finishVideo()

  await expect(tv.heading).toHaveText(QUEUE_EMPTY_TEXT)
  expect(await listEntryStatuses(host)).toEqual(['played', 'played'])
  expect(await tv.player.countInstances()).toBe(1)
})

test('follows pause, play, volume, replay and skip from a phone', async ({
  openPlayingDisplay,
  server,
  host
}) => {
  const guest = await server.joinAsGuest(host.roomCode, 'An')
  const tv = await openPlayingDisplay()
  await fastForward(tv, host, 100)

  await guest.controlPlayback('pause')
  await tv.player.waitUntilPaused()
  await expect(tv.heading).toHaveText('Paused by An')

  await guest.controlPlayback('play')
  await guest.runCommand('playback:command', { action: 'volume', volume: 35 })
  await tv.player.waitUntilPlaying({ volume: 35, isMuted: false })

  await guest.controlPlayback('replay')
  await expect.poll(() => tv.player.readPositionSec()).toBeLessThan(100)

  await guest.controlPlayback('skip')
  await tv.player.waitForInfo({ videoId: SECOND_VIDEO.videoId, state: PLAYER_STATES.CUED })
})

test('plays the same video twice in a row', async ({ openPairedDisplay, server, host }) => {
  await host.addSong(FIRST_VIDEO.videoId)
  await host.addSong(FIRST_VIDEO.videoId)
  const tv = await openPairedDisplay()
  await tv.skipCountdown(server)
  await tv.player.finishVideo()

  await tv.skipCountdown(server)

  expect(await listEntryStatuses(host)).toEqual(['played', 'playing'])
  expect(await tv.player.listCommands('open')).toMatchObject([{ startSec: 0 }, { startSec: 0 }])
})

test('an advert does not cut a song short', async ({ openPlayingDisplay, server, host }) => {
  const tv = await openPlayingDisplay({ scenario: { advertSec: 120 } })

  await server.advanceClock((FIRST_VIDEO.durationSec + 60) * 1000)
  await tv.player.finishVideo()

  await tv.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId, isAdvert: false })
  expect(await listEntryStatuses(host)).toEqual(['playing', 'queued'])
})

test('a click inside the player pauses the room and leaves the keys with the Stage', async ({
  openPlayingDisplay,
  host
}) => {
  const tv = await openPlayingDisplay()
  await tv.player.waitForPosition(1)

  await tv.playerFrame.click()
  await waitForRoom(host, { playback: 'paused' })
  await expect(tv.heading).toHaveText('Paused')

  await tv.page.keyboard.press('Space')
  await waitForRoom(host, { playback: 'playing' })
  await tv.player.waitUntilPlaying()
})
