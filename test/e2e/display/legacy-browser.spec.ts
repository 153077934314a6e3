import { createDevtoolsEvaluator } from '../support/display-devtools'
import { expect, FIRST_VIDEO, listEntryStatuses, QUEUE_EMPTY_TEXT, test } from './fixtures'
import { deleteApis, listNewerApis } from '../support/display-legacy-apis'
import { PlayerDriver } from '../support/display-player'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'

test('runs a night without the APIs that are newer than Chromium 53', async ({
  openPairedDisplay,
  context,
  server,
  host
}) => {
  const pageErrors: Error[] = []
  context.on('weberror', webError => pageErrors.push(webError.error()))
  await context.addInitScript(deleteApis, listNewerApis())
  await host.runCommand('room:configure', { scoringOn: true, rotation: true })
  const tv = await openPairedDisplay({ context })
  const devtools = await createDevtoolsEvaluator(tv.page)
  const player = new PlayerDriver(devtools)
  expect(
    await devtools.evaluate(() => [typeof BigInt, typeof AbortController, typeof [].at])
  ).toEqual(['undefined', 'undefined', 'undefined'])

  await expect(tv.heading).toHaveText(QUEUE_EMPTY_TEXT)
  await host.addSong(FIRST_VIDEO.videoId)
  await host.addSong(FIRST_VIDEO.videoId)
  await expect(tv.heading).toContainText('Up next')
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  await player.waitUntilPlaying()
  await tv.page.keyboard.press('Enter')
  await expect(tv.heading).toHaveText('Paused')
  await host.controlPlayback('play')
  await player.finishVideo()
  await expect(tv.heading).toHaveText('Rate Host')
  await server.restart()
  await host.connect()
  await server.advanceClock(PHASE_DURATIONS_MS.rating)
  await expect(tv.page.getByText('No ratings')).toBeVisible()
  await host.runCommand('room:end')

  await expect(tv.heading).toHaveText('What a night!')
  expect(pageErrors).toEqual([])
})

test('plays and stays paired without localStorage', async ({ openPlayingDisplay, context }) => {
  await context.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied for this document', 'SecurityError')
      }
    })
  })
  const tv = await openPlayingDisplay({ context })

  await tv.page.reload()

  await tv.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId })
})

test('plays a song over long-polling when the WebSocket handshake fails', async ({
  openPlayingDisplay,
  context,
  host
}) => {
  await context.addInitScript(() => {
    window.WebSocket = new Proxy(WebSocket, {
      construct: (target, [url]) =>
        new target(url.replace('transport=websocket', 'transport=refused'))
    })
  })
  const pollingRequest = context.waitForEvent('request', request =>
    request.url().includes('transport=polling')
  )
  const tv = await openPlayingDisplay({ context })
  await pollingRequest

  await tv.player.finishVideo()

  await expect.poll(() => listEntryStatuses(host)).toEqual(['played', 'playing'])
})
