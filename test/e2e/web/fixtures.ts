import { FAKE_VIDEOS } from '../../../dev/catalog/fake-videos'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import type { DisplayDriver, UserDriver } from '../../support/socket-driver'
import type { TestServer } from '../../support/test-server'
import { test as base } from '../support/web-fixtures'
import { workerServerFixtures } from '../support/worker-server'

export { expect } from '@playwright/test'
export const [FIRST_VIDEO, SECOND_VIDEO, THIRD_VIDEO, FOURTH_VIDEO] = FAKE_VIDEOS

export const test = base.extend(workerServerFixtures).extend<{ guest: UserDriver }>({
  /** The guest "An" in the room of `host`. */
  guest: async ({ server, host }, use) => use(await server.joinAsGuest(host.roomCode, 'An'))
})

export async function addSongs(member: UserDriver, ...videos: { videoId: string }[]) {
  for (const { videoId } of videos) await member.addSong(videoId)
}

/** Takes the song that is in Up next to the end of its video. */
export async function finishSong(server: TestServer, tv: DisplayDriver) {
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  await tv.reportPlayback('ended')
}
