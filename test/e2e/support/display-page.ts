import { expect, type BrowserContext, type Page } from '@playwright/test'
import jsQR from 'jsqr'
import { PNG } from 'pngjs'
import type { PlayerScenario } from '../../../dev/player/messages'
import { normalizeCode } from '../../../src/shared/codes'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import type { ServerDriver } from '../../support/server-driver'
import type { UserDriver } from '../../support/socket-driver'
import { interceptGoogleRequests } from './display-network'
import { PlayerDriver } from './display-player'

/** A display's page. Reading it through Playwright counts as a user gesture and permits sound. */
export class DisplayPage {
  readonly player: PlayerDriver
  /** Set by `pairWith`. */
  displayId = ''

  constructor(readonly page: Page) {
    this.player = new PlayerDriver(page)
  }

  /** The current screen's or notice's heading, such as "Up next: An – Paper Lanterns". */
  get heading() {
    return this.page.getByRole('heading', { level: 1 }).last()
  }

  get playerFrame() {
    return this.page.getByTitle('YouTube video player')
  }

  async readPairCode() {
    return normalizeCode(await this.page.getByLabel(/^(Pair code|Mã ghép nối)$/).innerText())
  }

  /** Decodes the QR code in a screenshot, as a phone's camera would. */
  async scanQrCode() {
    const screenshot = await this.page.screenshot({ animations: 'disabled' })
    const { data, width, height } = PNG.sync.read(screenshot)
    return jsQR(new Uint8ClampedArray(data), width, height)?.data
  }

  async pairWith(host: UserDriver) {
    const { display } = await host.runCommand('tv:pair', { pairCode: await this.readPairCode() })
    this.displayId = display.id
  }

  /** Waits for Up next, ends its countdown and waits until the video is playing. */
  async skipCountdown(server: ServerDriver) {
    await expect(this.page.getByRole('timer')).toBeVisible()
    await server.advanceClock(PHASE_DURATIONS_MS.upNext)
    await this.player.waitUntilPlaying()
  }
}

/** Opens `url`, such as `${server.url}/tv`. Pages of one context share a display token. */
export async function openDisplayPage(
  context: BrowserContext,
  url: string,
  scenario: PlayerScenario = {}
) {
  await interceptGoogleRequests(context)
  const page = await context.newPage()
  await page.addInitScript(value => void (window.fakePlayerScenario = value), scenario)
  await page.goto(url)
  return new DisplayPage(page)
}
