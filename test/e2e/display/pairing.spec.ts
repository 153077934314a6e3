import { PAIR_CODE_LIFETIME_MS } from '../../../src/shared/limits'
import { findPairLinkCode } from '../../../src/shared/links'
import { expect, FIRST_VIDEO, QUEUE_EMPTY_TEXT, test } from './fixtures'
import { PLAYER_STATES } from '../../../dev/player/messages'

const PAIR_HEADING = 'Bring the party to this screen'

test('pairs with the QR code that is decoded from a screenshot', async ({
  openDisplay,
  server,
  host
}) => {
  await host.addSong(FIRST_VIDEO.videoId)
  const tv = await openDisplay()
  const printedCode = await tv.readPairCode()

  const scannedUrl = await tv.scanQrCode()
  await host.runCommand('tv:pair', { pairCode: findPairLinkCode(scannedUrl) })

  expect(scannedUrl).toBe(`${server.url}/pair/${printedCode}`)
  await expect(tv.heading).toHaveText(`Up next: Host – ${FIRST_VIDEO.title}`)
})

test('renews an expired pair code on the screen', async ({ openDisplay, server, host }) => {
  const tv = await openDisplay()
  const expiredCode = await tv.readPairCode()

  await server.advanceClock(PAIR_CODE_LIFETIME_MS)

  await expect.poll(() => tv.readPairCode()).not.toBe(expiredCode)
  await tv.pairWith(host)
  await expect(tv.heading).toHaveText(QUEUE_EMPTY_TEXT)
})

test('stays paired when the browser restarts after a power cut', async ({
  openPairedDisplay,
  openDisplay,
  context
}) => {
  const { page } = await openPairedDisplay({ context })
  const storageState = await context.storageState()
  await page.close()

  const tv = await openDisplay({ contextOptions: { storageState } })

  await expect(tv.heading).toHaveText(QUEUE_EMPTY_TEXT)
})

test('stops the song and shows a new code when the host disconnects it', async ({
  openPlayingDisplay,
  host
}) => {
  const tv = await openPlayingDisplay()

  await host.runCommand('tv:unpair', { displayId: tv.displayId })

  await expect(tv.heading).toHaveText(PAIR_HEADING)
  await tv.player.waitForInfo({ state: PLAYER_STATES.CUED })
  await tv.pairWith(host)
  await tv.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId })
})

test('registers by itself once the server is reachable', async ({ openDisplay, context }) => {
  await context.clock.install()
  await context.route('**/api/displays', route => route.abort())
  const failedRequest = context.waitForEvent('requestfailed')
  const tv = await openDisplay({ context })
  await failedRequest
  await expect(tv.heading).toHaveText('Connecting…')

  await context.unroute('**/api/displays')
  await context.clock.fastForward(2000)

  await expect(tv.heading).toHaveText(PAIR_HEADING)
})

test('registers again when the server no longer knows its token', async ({
  openDisplay,
  context
}) => {
  await context.addInitScript(() => {
    localStorage['songround.display.browser'] = JSON.stringify({
      displayId: 'deleted',
      token: 'deleted'
    })
  })

  const tv = await openDisplay({ context })

  await expect(tv.heading).toHaveText(PAIR_HEADING)
})

test('of two tabs with one token, the newer plays and the older says so', async ({
  openPlayingDisplay,
  openDisplay,
  context
}) => {
  const olderTab = await openPlayingDisplay({ context })

  const newerTab = await openDisplay({ context })

  await newerTab.player.waitUntilPlaying({ isMuted: false })
  await expect(olderTab.heading).toHaveText('Playing in another tab')
  await olderTab.player.waitForInfo({ state: PLAYER_STATES.CUED })

  await olderTab.page.getByRole('button', { name: 'Play here instead' }).click()

  await olderTab.player.waitUntilPlaying({ isMuted: false })
  await expect(newerTab.heading).toHaveText('Playing in another tab')
})
