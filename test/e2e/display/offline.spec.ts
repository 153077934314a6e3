import { PLAYER_STATES } from '../../../dev/player/messages'
import {
  expect,
  fastForward,
  FIRST_VIDEO,
  listEntryStatuses,
  SECOND_VIDEO,
  test,
  waitForRoom
} from './fixtures'
import { interceptSockets } from '../support/display-network'

test('keeps playing through a server restart and does not reload the video', async ({
  openPlayingDisplay,
  server,
  host
}) => {
  const tv = await openPlayingDisplay()

  await server.restart(async () => tv.player.waitForPosition(await tv.player.readPositionSec()))
  await host.connect()
  await host.runCommand('playback:command', { action: 'volume', volume: 35 })

  await tv.player.waitUntilPlaying({ volume: 35 })
  expect(await tv.player.listCommands('open')).toHaveLength(1)
  expect(await tv.player.listCommands('pause')).toEqual([])
})

test('reports the end of a song once it has reconnected', async ({
  openPlayingDisplay,
  context,
  host
}) => {
  const network = await interceptSockets(context)
  const tv = await openPlayingDisplay({ context })

  await network.goOffline()
  await tv.player.finishVideo()
  await expect(tv.heading).toHaveText('Reconnecting…')
  network.goOnline()

  await expect.poll(() => listEntryStatuses(host)).toEqual(['played', 'playing'])
})

test('a Skip made while it was offline wins over its late report', async ({
  openPlayingDisplay,
  context,
  host
}) => {
  const network = await interceptSockets(context)
  const tv = await openPlayingDisplay({ context })

  await network.goOffline()
  await tv.player.finishVideo()
  await host.controlPlayback('skip')
  network.goOnline()

  await tv.player.waitForInfo({ videoId: SECOND_VIDEO.videoId, state: PLAYER_STATES.CUED })
  expect(await listEntryStatuses(host)).toEqual(['skipped', 'playing'])
})

test('a player error while offline keeps the entry and names the network', async ({
  openPlayingDisplay,
  context,
  host
}) => {
  const network = await interceptSockets(context)
  const tv = await openPlayingDisplay({ context })

  await network.goOffline()
  await tv.player.sendCommand({ type: 'fail', errorCode: 150 })
  await expect(tv.heading).toHaveText('Reconnecting…')
  network.goOnline()

  await expect.poll(() => host.updates.map(update => update.room?.pauseReason)).toContain('network')
  await host.controlPlayback('play')
  await tv.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId })
})

test('a reload resumes at the position that the display last reported', async ({
  openPlayingDisplay,
  host
}) => {
  const tv = await openPlayingDisplay()
  await fastForward(tv, host, 100)

  await tv.page.reload()

  await tv.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId })
  const [{ startSec }] = await tv.player.listCommands('open')
  expect(startSec).toBeGreaterThanOrEqual(100)
})

test('a reload in a paused room stays paused', async ({ openPlayingDisplay, host }) => {
  const tv = await openPlayingDisplay()
  await fastForward(tv, host, 100)
  await host.controlPlayback('pause')
  const { positionSec } = (await host.fetchSnapshot()).room

  await tv.page.reload()

  await tv.player.waitForInfo({ state: PLAYER_STATES.CUED, positionSec })
  await waitForRoom(host, { playback: 'paused' })
})
