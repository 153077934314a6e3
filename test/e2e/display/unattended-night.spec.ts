import { range } from 'es-toolkit'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { isFinishedEntry } from '../../../src/shared/room/entries'
import { expect, QUEUE_EMPTY_TEXT, test } from './fixtures'
import { interceptSockets } from '../support/display-network'

const SONG_COUNT = 100
const FAULTS = ['reloadInUpNext', 'reloadInVideo', 'disconnect', 'endOffline', 'error5', 'error150']

const songs = range(SONG_COUNT).map(index => ({
  videoId: `nightSong${String(index).padStart(2, '0')}`,
  title: `Song ${index}`,
  durationSec: 200,
  fault: index % 5 === 1 ? FAULTS[index % FAULTS.length] : null
}))

// A small viewport keeps software rendering cheap.
test.use({ viewport: { width: 640, height: 360 }, contextOptions: { reducedMotion: 'reduce' } })

test('100 songs with reloads, disconnects and player errors finish once each, in order', async ({
  openPairedDisplay,
  context,
  server,
  host
}) => {
  test.slow()
  server.app.fakeVideoSearch.addVideos(songs)
  for (const { videoId } of songs) await host.addSong(videoId)
  const network = await interceptSockets(context)
  const { page, player, heading } = await openPairedDisplay({ context })

  for (const { videoId, fault } of songs) {
    await player.waitForInfo({ videoId })
    if (fault === 'reloadInUpNext') await page.reload()
    await server.advanceClock(PHASE_DURATIONS_MS.upNext)
    await player.waitUntilPlaying({ videoId })

    if (fault === 'error150') {
      await player.sendCommand({ type: 'fail', errorCode: 150 })
      await expect(heading).toHaveText('Video unavailable')
      await server.advanceClock(PHASE_DURATIONS_MS.unavailable)
      continue
    }
    if (fault === 'error5') {
      const requestCount = (await player.listCommands('open')).length
      await player.sendCommand({ type: 'fail', errorCode: 5 })
      await expect.poll(() => player.listCommands('open')).toHaveLength(requestCount + 1)
    }
    if (fault === 'reloadInVideo') await page.reload()
    if (fault === 'disconnect' || fault === 'endOffline') await network.goOffline()
    if (fault === 'disconnect') network.goOnline()
    await player.finishVideo()
    if (fault === 'endOffline') {
      await expect(heading).toHaveText('Reconnecting…')
      network.goOnline()
    }
  }

  await expect(heading).toHaveText(QUEUE_EMPTY_TEXT)
  const listFinishedEntries = () =>
    host.updates.flatMap(update => update.entries ?? []).filter(isFinishedEntry)
  await expect.poll(listFinishedEntries).toMatchObject(
    songs.map(({ videoId, fault }) => ({
      videoId,
      status: fault === 'error150' ? 'skipped' : 'played'
    }))
  )
})
