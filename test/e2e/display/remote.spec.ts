import type { Page } from '@playwright/test'
import { expect, QUEUE_EMPTY_TEXT, test, waitForRoom } from './fixtures'

const KEY_CODES = { webOsPause: 19, webOsPlay: 415, tizenPlayPause: 10252, tizenBack: 10009 }

/** Playwright's keyboard has no TV keys. */
function pressRemoteKey(page: Page, keyCode: number) {
  return page.locator('body').dispatchEvent('keydown', { keyCode })
}

test('OK and the media keys pause and resume through the server', async ({
  openPlayingDisplay,
  host
}) => {
  const tv = await openPlayingDisplay()

  await tv.page.keyboard.press('Enter')
  await waitForRoom(host, { playback: 'paused' })
  await tv.player.waitUntilPaused()
  await pressRemoteKey(tv.page, KEY_CODES.webOsPlay)
  await tv.player.waitUntilPlaying()
  await pressRemoteKey(tv.page, KEY_CODES.webOsPause)
  await tv.player.waitUntilPaused()
  await pressRemoteKey(tv.page, KEY_CODES.tizenPlayPause)
  await waitForRoom(host, { playback: 'playing' })
})

test('Back, Down and OK disconnect the TV', async ({ openPairedDisplay, host }) => {
  const tv = await openPairedDisplay()
  await expect(tv.heading).toHaveText(QUEUE_EMPTY_TEXT)

  await pressRemoteKey(tv.page, KEY_CODES.tizenBack)
  await expect(tv.page.getByRole('button', { name: 'Stay connected' })).toBeFocused()
  await tv.page.keyboard.press('ArrowDown')
  await tv.page.keyboard.press('Enter')

  await expect(tv.page.getByLabel('Pair code')).toBeVisible()
  expect((await host.fetchSnapshot()).displays).toEqual([])
})

test('the OK that the Pair screen invites enters full screen', async ({ openDisplay }) => {
  const { page } = await openDisplay()
  await expect(page.getByText('Press OK or click once now')).toBeVisible()

  await page.keyboard.press('Enter')

  await expect(page.locator('html:fullscreen')).toBeAttached()
})
