import type { Fixtures } from '@playwright/test'
import { startTestServer, type TestServer } from '../../support/test-server'

/** The tests of a worker run one at a time in rooms of their own, so they can share a server. */
export const workerServerFixtures: Fixtures<{ server: TestServer }, { workerServer: TestServer }> =
  {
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
      workerServer.app.fakeVideoSearch.resetState()
    }
  }
