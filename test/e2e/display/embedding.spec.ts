import type { BrowserContext, Page } from '@playwright/test'
import type { DisplayMessage, EmbedderMessage } from '../../../src/shared/protocol/embedded-display'
import { expect, QUEUE_EMPTY_TEXT, FIRST_VIDEO, test, waitForRoom } from './fixtures'
import { DisplayPage } from '../support/display-page'

/** Installs the page side of react-native-webview's bridge and returns what the page posts to it. */
async function installWebViewBridge(context: BrowserContext) {
  const messages: DisplayMessage[] = []
  await context.exposeFunction('postToApp', (text: string) => messages.push(JSON.parse(text)))
  await context.addInitScript(
    'window.ReactNativeWebView = { postMessage: text => postToApp(text) }'
  )
  return messages
}

/** react-native-webview dispatches on `window` on iOS and on `document` on Android. */
function postToPage(page: Page, targetName: 'window' | 'document', message: EmbedderMessage) {
  return page.evaluate(
    ([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
    [targetName, JSON.stringify(message)]
  )
}

async function waitForPairCode(messages: DisplayMessage[]) {
  await expect.poll(() => messages[0]).toMatchObject({ type: 'pairCode' })
  return messages[0].pairCode
}

test('an in-app display answers getPairCode over the iOS bridge', async ({
  openDisplay,
  context
}) => {
  const messages = await installWebViewBridge(context)
  const { page } = await openDisplay({ context, path: '/tv?kind=in-app' })
  const pairCode = await waitForPairCode(messages)

  await postToPage(page, 'window', { type: 'getPairCode' })

  await expect.poll(() => messages[1]).toEqual({ type: 'pairCode', pairCode })
})

test('a backgrounded in-app display pauses and says why', async ({
  openDisplay,
  context,
  server,
  host
}) => {
  const messages = await installWebViewBridge(context)
  const tv = await openDisplay({ context, path: '/tv?kind=in-app' })
  await host.addSong(FIRST_VIDEO.videoId)
  const { display } = await host.runCommand('tv:pair', {
    pairCode: await waitForPairCode(messages)
  })
  await tv.skipCountdown(server)

  await host.runCommand('tv:set-backgrounded', { displayId: display.id, backgrounded: true })
  await tv.player.waitUntilPaused()
  await expect(tv.page.getByText('The device with the sound has left Songround')).toBeVisible()

  await host.runCommand('tv:set-backgrounded', { displayId: display.id, backgrounded: false })
  await tv.player.waitUntilPlaying()
})

test('Android TV forwards its media keys, and a second Back exits', async ({
  openPlayingDisplay,
  context,
  host
}) => {
  const messages = await installWebViewBridge(context)
  const { page, heading } = await openPlayingDisplay({ context, path: '/tv?kind=android-tv' })

  await postToPage(page, 'document', { type: 'remoteKey', key: 'playPause' })
  await waitForRoom(host, { playback: 'paused' })
  await postToPage(page, 'document', { type: 'remoteKey', key: 'back' })
  await expect(heading).toHaveText('Disconnect this TV?')
  await postToPage(page, 'document', { type: 'remoteKey', key: 'back' })

  await expect.poll(() => messages.at(-1)).toEqual({ type: 'exit' })
})

test('a Stage window sends its pair code to the page that opened it', async ({ page, host }) => {
  const messages: DisplayMessage[] = []
  await page.exposeFunction('recordMessage', message => messages.push(message))
  await page.goto('/api/health')
  const popup = page.waitForEvent('popup')

  await page.evaluate(() => {
    window.addEventListener('message', event => window.recordMessage(event.data))
    window.open('/tv?embedded=1')
  })
  await host.runCommand('tv:pair', { pairCode: await waitForPairCode(messages) })

  const stage = new DisplayPage(await popup)
  await expect(stage.heading).toHaveText(QUEUE_EMPTY_TEXT)
  await expect(stage.page.getByText('Drag this window to the TV')).toBeVisible()
})
