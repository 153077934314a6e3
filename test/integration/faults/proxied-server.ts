import type { TestContext } from 'vitest'
import { dropDatabase } from '../../../dev/database'
import type { Environment } from '../../../src/server/config'
import { startTcpProxy } from '../../support/tcp-proxy'
import { generateTestDatabaseUrl } from '../../support/test-database'
import { startTestServer, type TestServer } from '../../support/test-server'

/**
 * Starts a server that reaches the service in `variableName` through a proxy, on a database of its
 * own. `startPeer` starts another server of that deployment, without the proxy.
 */
export async function startProxiedServer(
  { onTestFinished }: TestContext,
  variableName: 'DATABASE_URL' | 'REDIS_URL',
  redisUrl?: string
) {
  const environment = {
    DATABASE_URL: generateTestDatabaseUrl(),
    REDIS_URL: redisUrl,
    LOG_LEVEL: 'silent'
  }
  const proxy = await startTcpProxy(environment[variableName])
  const servers: TestServer[] = []
  onTestFinished(async () => {
    // Every test thereby also stops a server whose service is down.
    proxy.refuseConnections()
    for (const server of servers) {
      server.disconnectClients()
      await server.app.close()
    }
    await dropDatabase(environment.DATABASE_URL)
  })

  async function startServer(overrides?: Environment) {
    const server = await startTestServer({ environment: { ...environment, ...overrides } })
    servers.push(server)
    return server
  }
  return {
    proxy,
    server: await startServer({ [variableName]: proxy.url }),
    startPeer: () => startServer()
  }
}

export async function fetchHealthStatus(server: TestServer) {
  return (await server.sendRequest('GET', '/api/health')).status
}
