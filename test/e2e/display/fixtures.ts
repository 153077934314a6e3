import { startTestServer, type TestServer } from '../../support/test-server'
import { test as base } from '../support/display-fixtures'

export * from '../support/display-fixtures'

/** The tests of one worker share a server. Each has its own room, and they run one at a time. */
export const test = base.extend<object, { workerServer: TestServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern.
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
  }
})
