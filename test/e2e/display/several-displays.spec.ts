import { MAX_DRIFT_SEC } from '../../../src/display/playback/drift-corrector'
import { MINUTE_MS, PRIMARY_FAILOVER_TIMEOUT_MS } from '../../../src/shared/limits'
import {
  expect as baseExpect,
  fastForward,
  FIRST_VIDEO,
  listEntryStatuses,
  SECOND_VIDEO,
  test as base
} from './fixtures'
import { interceptSockets } from '../support/display-network'
import type { DisplayPage } from '../support/display-page'

interface Displays {
  /** The primary display, 100 seconds into the first song. */
  tv: DisplayPage
  /** The first secondary display. Its clock is 5 minutes ahead. */
  tablet: DisplayPage
  projector: DisplayPage
  tvNetwork: Awaited<ReturnType<typeof interceptSockets>>
}

/** A secondary seeks at most once in 5 seconds, and a slow machine needs several seeks. */
const expect = baseExpect.configure({ timeout: 30_000 })

function shiftClock(offsetMs: number) {
  const getSystemTime = Date.now
  Date.now = () => getSystemTime() + offsetMs
}

const test = base.extend<{ displays: Displays }>({
  displays: async ({ openPlayingDisplay, openPairedDisplay, browser, context, host }, use) => {
    const tvNetwork = await interceptSockets(context)
    const tv = await openPlayingDisplay({ context })
    await fastForward(tv, host, 100)
    const tabletContext = await browser.newContext()
    await tabletContext.addInitScript(shiftClock, 5 * MINUTE_MS)
    const tablet = await openPairedDisplay({ context: tabletContext })
    const projector = await openPairedDisplay()
    await tablet.player.waitUntilPlaying()
    await projector.player.waitUntilPlaying()
    await use({ tv, tablet, projector, tvNetwork })
  }
})

async function measureDriftSec(first: DisplayPage, second: DisplayPage) {
  const [firstSec, secondSec] = await Promise.all(
    [first, second].map(({ player }) => player.readPositionSec())
  )
  return Math.abs(firstSec - secondSec)
}

test('displays that join mid-song start muted at the current position', async ({
  displays: { tv, tablet, projector }
}) => {
  for (const secondary of [tablet, projector]) {
    const [{ startSec }] = await secondary.player.listCommands('open')
    expect(startSec).toBeGreaterThan(100)
    await secondary.player.waitUntilPlaying({ isMuted: true })
    await expect.poll(() => measureDriftSec(tv, secondary)).toBeLessThan(MAX_DRIFT_SEC)
  }
})

test('a secondary with a wrong clock seeks back in step after it drifts', async ({
  displays: { tv, tablet }
}) => {
  await tablet.player.sendCommand({ type: 'seek', positionSec: 50 })

  await expect
    .poll(async () => (await tablet.player.listCommands('seek')).at(-1).positionSec)
    .toBeGreaterThan(100)
  await expect.poll(() => measureDriftSec(tv, tablet)).toBeLessThan(MAX_DRIFT_SEC)
})

test('a secondary that fails or ends early skips nothing', async ({
  displays: { tv, tablet, projector },
  host
}) => {
  await projector.player.finishVideo()
  await tablet.player.setScenario({ errorCodes: { [FIRST_VIDEO.videoId]: [150, 150, 150] } })
  await tablet.player.sendCommand({ type: 'fail', errorCode: 150 })
  await expect(tablet.heading).toHaveText('This screen cannot play the video')
  expect(await listEntryStatuses(host)).toEqual(['playing', 'queued'])

  await tv.player.finishVideo()

  await expect(tablet.heading).toHaveText(`Up next: Host – ${SECOND_VIDEO.title}`)
})

test('switching the primary moves the sound and keeps the position', async ({
  displays: { tv, tablet, projector },
  host
}) => {
  await host.runCommand('tv:set-primary', { displayId: tablet.displayId })

  await tablet.player.waitUntilPlaying({ isMuted: false })
  await tv.player.waitUntilPlaying({ isMuted: true })
  await projector.player.waitUntilPlaying({ isMuted: true })
  await expect.poll(() => measureDriftSec(tv, tablet)).toBeLessThan(1)
  expect(await tablet.player.readPositionSec()).toBeGreaterThan(100)
  expect(await tablet.player.listCommands('open')).toHaveLength(1)
})

test('a secondary takes over from an offline primary, which returns muted', async ({
  displays: { tv, tablet, tvNetwork },
  server,
  host
}) => {
  await tvNetwork.goOffline()
  await expect
    .poll(async () => (await host.fetchSnapshot()).displays)
    .toContainEqual(expect.objectContaining({ id: tv.displayId, connected: false }))

  await server.advanceClock(PRIMARY_FAILOVER_TIMEOUT_MS)
  await tablet.player.waitUntilPlaying({ isMuted: false })
  tvNetwork.goOnline()
  await tv.player.waitUntilPlaying({ isMuted: true })
  await tablet.player.finishVideo()

  await expect(tv.page.getByText('Sound is on another screen')).toBeVisible()
  expect(await listEntryStatuses(host)).toEqual(['played', 'playing'])
})
