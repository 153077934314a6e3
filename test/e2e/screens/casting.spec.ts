import { FakeCastReceiver } from '../../fakes/cast-receiver'
import { FakeCastChannel, SENDER_SCRIPT_URL } from '../../fakes/cast-sender'
import { TEST_CAST_APP_ID } from '../../support/cast-app-id'
import {
  expect,
  fastForward,
  FIRST_VIDEO,
  listEntryStatuses,
  SECOND_VIDEO,
  THIRD_VIDEO
} from '../support/display-fixtures'
import { test as base, openScreensSheet } from './screens-fixtures'

const CAST_BUTTON = { name: /^Cast Chromecast/ }
const LAUNCH_FAILURE_TEXT = 'Songround did not start on the TV'
const CASTING_LABEL = "Casting to An's TV"

const test = base.extend<{ castChannel: FakeCastChannel }>({
  castChannel: async ({ browser, hostPage, server }, use) => {
    const deviceContext = await browser.newContext()
    const castChannel = new FakeCastChannel(
      hostPage,
      new FakeCastReceiver(deviceContext),
      server.url
    )
    await castChannel.installFramework()
    await use(castChannel)
    await deviceContext.close()
  }
})
test.use({ serverOptions: { environment: { CAST_APP_ID: TEST_CAST_APP_ID } } })

function pressCastButton(sheet) {
  return sheet.getByRole('button', CAST_BUTTON).click()
}

async function startCasting(hostPage) {
  const sheet = await openScreensSheet(hostPage)
  await pressCastButton(sheet)
  await expect(sheet.getByRole('button', { name: CASTING_LABEL })).toBeVisible()
  return sheet
}

test('round trip: the receiver plays two songs, loses its sender and plays a third', async ({
  server,
  host,
  hostPage,
  castChannel
}) => {
  for (const { videoId } of [FIRST_VIDEO, SECOND_VIDEO, THIRD_VIDEO]) await host.addSong(videoId)
  await startCasting(hostPage)
  const tv = castChannel.receiver.display
  async function playSong({ videoId }) {
    await tv.skipCountdown(server)
    await tv.player.waitUntilPlaying({ videoId, isMuted: false })
    await tv.player.finishVideo()
  }

  await playSong(FIRST_VIDEO)
  await playSong(SECOND_VIDEO)
  await hostPage.close()
  host.disconnect()
  await playSong(THIRD_VIDEO)

  await host.connect()
  await expect.poll(() => listEntryStatuses(host)).toEqual(['played', 'played', 'played'])
})

test('the sender sends only getPairCode, and repeats it until the receiver listens', async ({
  hostPage,
  castChannel
}) => {
  await startCasting(hostPage)

  expect(castChannel.droppedMessageCount).toBeGreaterThan(0)
  expect(new Set(castChannel.sentTexts)).toEqual(new Set(['{"type":"getPairCode"}']))
})

test('the receiver continues a song in progress and takes the sound', async ({
  host,
  hostPage,
  castChannel,
  openPlayingDisplay
}) => {
  const tv = await openPlayingDisplay()
  await fastForward(tv, host, 60)

  await startCasting(hostPage)

  const { player } = castChannel.receiver.display
  await player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId, isMuted: false })
  await player.waitForPosition(59)
  await tv.player.waitUntilPlaying({ isMuted: true })
})

test('after Stop casting, casting again continues the song', async ({
  server,
  host,
  hostPage,
  castChannel
}) => {
  await host.addSong(FIRST_VIDEO.videoId)
  const sheet = await startCasting(hostPage)
  await castChannel.receiver.display.skipCountdown(server)
  await fastForward(castChannel.receiver.display, host, 60)

  await castChannel.receiver.stopReceiver()
  await expect(sheet.getByText(`${CASTING_LABEL} has stopped`)).toBeVisible()
  await pressCastButton(sheet)

  await expect(sheet.getByRole('button', { name: CASTING_LABEL })).toBeVisible()
  await castChannel.receiver.display.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId })
  await castChannel.receiver.display.player.waitForPosition(59)
})

test('a launch timeout is explained', async ({ hostPage, castChannel }) => {
  castChannel.launchErrorCode = 'timeout'
  const sheet = await openScreensSheet(hostPage)

  await pressCastButton(sheet)

  await expect(sheet.getByText(LAUNCH_FAILURE_TEXT)).toBeVisible()
})

test('closing the device list is not a failure', async ({ hostPage, castChannel }) => {
  const sheet = await openScreensSheet(hostPage)
  await expect(sheet.getByRole('button', CAST_BUTTON)).toBeVisible()

  await castChannel.emitEvent({ type: 'session', sessionState: 'SESSION_STARTING' })
  await expect(sheet.getByText('Connecting…')).toBeVisible()
  await castChannel.emitEvent({
    type: 'session',
    sessionState: 'SESSION_START_FAILED',
    errorCode: 'cancel'
  })

  await expect(sheet.getByRole('button', CAST_BUTTON)).toBeVisible()
  await expect(sheet.getByText(LAUNCH_FAILURE_TEXT)).toBeHidden()
})

test("Google's script is loaded only when the Screens sheet opens", async ({ hostPage }) => {
  const script = hostPage.locator(`script[src="${SENDER_SCRIPT_URL}"]`)
  await expect(script).toHaveCount(0)

  await openScreensSheet(hostPage)

  await expect(script).toHaveCount(1)
})

test('a browser without Cast says so', async ({ hostPage }) => {
  await hostPage.route(SENDER_SCRIPT_URL, route =>
    route.fulfill({ contentType: 'text/javascript', body: '__onGCastApiAvailable(false)' })
  )

  const sheet = await openScreensSheet(hostPage)

  await expect(sheet.getByText('This browser cannot cast')).toBeVisible()
})
