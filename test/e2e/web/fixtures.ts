import { FAKE_VIDEOS } from '../../../dev/catalog/fake-videos'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import type { DisplayDriver, UserDriver } from '../../support/socket-driver'
import { startTestServer, type TestServer } from '../../support/test-server'
import { test as base } from '../support/web-fixtures'

export { expect } from '@playwright/test'
export const [FIRST_VIDEO, SECOND_VIDEO, THIRD_VIDEO, FOURTH_VIDEO] = FAKE_VIDEOS

/** The tests of a worker run one at a time in rooms of their own, so they share a server. */
export const test = base.extend<{ guest: UserDriver }, { workerServer: TestServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startTestServer()
      await use(server)
      await server.close()
    },
    { scope: 'worker' }
  ],
  server: async ({ workerServer }, use) => {
    await use(workerServer)
    workerServer.disconnectClients()
    Object.assign(workerServer.app.fakeVideoSearch, { isReachable: true, pageSize: Infinity })
  },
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
