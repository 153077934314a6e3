import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { getChromiumLaunchOptions } from '../../support/chromium'
import type { UserDriver } from '../../support/socket-driver'
import { createDevtoolsEvaluator } from '../support/display-devtools'
import { expect, FIRST_VIDEO, listEntryStatuses, test, waitForRoom } from './fixtures'
import type { DisplayPage } from '../support/display-page'
import { PlayerDriver } from '../support/display-player'
import { PLAYER_STATES } from '../../../dev/player/messages'

test.use({
  launchOptions: getChromiumLaunchOptions(['--autoplay-policy=document-user-activation-required'])
})

/** Avoids Playwright's locators and `evaluate`, which would activate the page. */
async function pairWithoutGesture({ page }: DisplayPage, host: UserDriver) {
  const devtools = await createDevtoolsEvaluator(page)
  const readPairCode = () => devtools.evaluate(() => document.querySelector('output')?.value)
  await expect.poll(readPairCode).toBeDefined()
  const { display } = await host.runCommand('tv:pair', { pairCode: await readPairCode() })
  return {
    displayId: display.id,
    keyboard: page.keyboard,
    player: new PlayerDriver(devtools),
    readText: () => devtools.evaluate(() => document.body.innerText)
  }
}

test('a blocked song waits for OK and is neither skipped nor muted', async ({
  openDisplay,
  server,
  host
}) => {
  await host.addSong(FIRST_VIDEO.videoId)
  const tv = await pairWithoutGesture(await openDisplay(), host)
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)

  await expect.poll(tv.readText).toContain('Press OK on the remote')
  await waitForRoom(host, { autoplayBlocked: true })
  await server.advanceClock(2 * FIRST_VIDEO.durationSec * 1000)
  expect(await listEntryStatuses(host)).toEqual(['playing'])
  expect(await tv.player.readInfo()).toMatchObject({
    state: PLAYER_STATES.UNSTARTED,
    positionSec: 0,
    isMuted: false
  })

  await tv.keyboard.press('Enter')

  await tv.player.waitUntilPlaying({ isMuted: false })
  await waitForRoom(host, { autoplayBlocked: false, playback: 'playing' })
})

test('the press that the display invites lets the first song start by itself', async ({
  openDisplay,
  server,
  host
}) => {
  const tv = await pairWithoutGesture(await openDisplay(), host)
  await expect.poll(tv.readText).toContain('Press OK or click once now')

  await tv.keyboard.press('Enter')
  await expect.poll(tv.readText).toContain('Sound is ready')
  await host.addSong(FIRST_VIDEO.videoId)
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)

  await tv.player.waitUntilPlaying({ isMuted: false })
})

test('a secondary that never had a gesture asks for OK when it gets the sound', async ({
  openPlayingDisplay,
  openDisplay,
  host
}) => {
  await openPlayingDisplay()
  const tablet = await pairWithoutGesture(await openDisplay(), host)
  await tablet.player.waitUntilPlaying({ isMuted: true })

  await host.runCommand('tv:set-primary', { displayId: tablet.displayId })
  await waitForRoom(host, { autoplayBlocked: true, playback: 'playing' })
  await expect.poll(tablet.readText).toContain('Press OK on the remote')
  await tablet.keyboard.press('Enter')

  await tablet.player.waitUntilPlaying({ isMuted: false })
})
