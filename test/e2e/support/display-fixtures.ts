import type { BrowserContext, BrowserContextOptions } from '@playwright/test'
import { FAKE_VIDEOS } from '../../../dev/catalog/fake-videos'
import type { PlayerScenario } from '../../../dev/player/messages'
import type { Room } from '../../../src/shared/protocol/room-state'
import type { UserDriver } from '../../support/socket-driver'
import { expect, test as base } from '../fixtures'
import { openDisplayPage, type DisplayPage } from './display-page'

export { expect }
export const [FIRST_VIDEO, SECOND_VIDEO, THIRD_VIDEO] = FAKE_VIDEOS
export const QUEUE_EMPTY_TEXT = 'Queue empty – add songs from your phone'
/** Stays below the server's rate limit for one token. */
const POLL_OPTIONS = { intervals: [20, 50, 100] }

interface DisplayOptions {
  path?: string
  scenario?: PlayerScenario
  /** By default the display gets a new context, and so its own token. */
  context?: BrowserContext
  contextOptions?: BrowserContextOptions
}

interface DisplayFixtures {
  /** The Premium host of the room "Friday". */
  host: UserDriver
  openDisplay(options?: DisplayOptions): Promise<DisplayPage>
  openPairedDisplay(options?: DisplayOptions): Promise<DisplayPage>
  /** Queues `FIRST_VIDEO` and `SECOND_VIDEO`, and returns a primary display that plays the first. */
  openPlayingDisplay(options?: DisplayOptions): Promise<DisplayPage>
}

export const test = base.extend<DisplayFixtures>({
  host: async ({ server }, use) => use(await server.createRoom({ premium: 'lifetime' })),
  openDisplay: async ({ browser, server }, use) => {
    const contexts = new Set<BrowserContext>()
    await use(async ({ path = '/tv', scenario, context, contextOptions } = {}) => {
      context ??= await browser.newContext(contextOptions)
      contexts.add(context)
      return openDisplayPage(context, server.url + path, scenario)
    })
    await Promise.all([...contexts].map(context => context.close()))
  },
  openPairedDisplay: ({ openDisplay, host }, use) =>
    use(async options => {
      const tv = await openDisplay(options)
      await tv.pairWith(host)
      return tv
    }),
  openPlayingDisplay: ({ openPairedDisplay, host, server }, use) =>
    use(async options => {
      await host.addSong(FIRST_VIDEO.videoId)
      await host.addSong(SECOND_VIDEO.videoId)
      const tv = await openPairedDisplay(options)
      await tv.skipCountdown(server)
      return tv
    })
})

/** Waits until the room, as the phones see it, has `expectedFields`. */
export async function waitForRoom(user: UserDriver, expectedFields: Partial<Room>) {
  await expect
    .poll(async () => (await user.fetchSnapshot()).room, POLL_OPTIONS)
    .toMatchObject(expectedFields)
}

/** Moves the primary display's video to `positionSec` and waits for its report. */
export async function fastForward(tv: DisplayPage, user: UserDriver, positionSec: number) {
  await tv.player.sendCommand({ type: 'seek', positionSec })
  await expect
    .poll(async () => (await user.fetchSnapshot()).room.positionSec, POLL_OPTIONS)
    .toBeGreaterThanOrEqual(positionSec)
}

/** The statuses of the room's entries, in queue order. */
export async function listEntryStatuses(user: UserDriver) {
  const { entries } = await user.fetchSnapshot()
  return entries.sort((left, right) => left.position - right.position).map(entry => entry.status)
}
