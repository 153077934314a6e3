import { test as base } from '@playwright/test'
import { startTestServer, type TestServer, type TestServerOptions } from '../support/test-server'

export { expect } from '@playwright/test'

/** Gives each test its own server, database and clock. Configure it with `test.use({ serverOptions })`. */
export const test = base.extend<{ serverOptions: TestServerOptions; server: TestServer }>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions)
    await use(server)
    await server.close()
  },
  baseURL: ({ server }, use) => use(server.url)
})
