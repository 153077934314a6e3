import { expect, type Page } from '@playwright/test'
import {
  PLAYER_STATES,
  type PlayerCommand,
  type PlayerInfo,
  type PlayerScenario
} from '../../../dev/player/messages'

/** Inspects and steers the fake IFrame player on a display's page. */
export class PlayerDriver {
  constructor(private readonly page: Pick<Page, 'evaluate'>) {}

  /** Null until the player is ready. */
  readInfo(): Promise<PlayerInfo | null> {
    return this.page.evaluate(() => window.fakePlayers?.slice(-1)[0]?.info ?? null)
  }

  async readPositionSec() {
    return (await this.readInfo())!.positionSec
  }

  /** The commands of `type` that the page has sent. `open` is `cueVideoById` or `loadVideoById`. */
  async listCommands<Type extends PlayerCommand['type']>(type: Type) {
    const commands = await this.page.evaluate(
      () => window.fakePlayers?.slice(-1)[0]?.commands ?? []
    )
    return commands.filter(command => command.type === type) as (PlayerCommand & { type: Type })[]
  }

  countInstances() {
    return this.page.evaluate(() => window.fakePlayers.length)
  }

  async waitForInfo(expectedInfo: Partial<PlayerInfo>) {
    await expect.poll(() => this.readInfo(), { intervals: [20] }).toMatchObject(expectedInfo)
  }

  waitUntilPlaying(expectedInfo: Partial<PlayerInfo> = {}) {
    return this.waitForInfo({ state: PLAYER_STATES.PLAYING, ...expectedInfo })
  }

  waitUntilPaused() {
    return this.waitForInfo({ state: PLAYER_STATES.PAUSED })
  }

  async waitForPosition(minPositionSec: number) {
    await expect
      .poll(() => this.readPositionSec(), { intervals: [50] })
      .toBeGreaterThan(minPositionSec)
  }

  /** Applies to the videos that are requested from now until the page reloads. */
  async setScenario(scenario: PlayerScenario) {
    await this.page.evaluate(value => void (window.fakePlayerScenario = value), scenario)
  }

  async sendCommand(command: PlayerCommand) {
    await this.page.evaluate(value => window.fakePlayers.slice(-1)[0].sendCommand(value), command)
  }

  /** Waits until a video or an advert is playing, then plays it to its end. */
  async finishVideo() {
    await this.waitUntilPlaying()
    await this.sendCommand({ type: 'finish' })
  }
}
