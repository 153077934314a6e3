import getPort from 'get-port'
import { BUILD_DIRECTORY } from '../../build-directory.config'
import { dropDatabase } from '../../dev/database'
import { createDevApp, type DevApp } from '../../dev/dev-app'
import type { AppDependencies } from '../../src/server/app'
import type { Environment } from '../../src/server/config'
import { ServerDriver } from './server-driver'
import { generateTestDatabaseUrl } from './test-database'

export interface TestServerOptions {
  environment?: Environment
  dependencies?: Partial<AppDependencies>
}

/** The dev app in this process, on a free loopback port and a database of its own. */
export class TestServer extends ServerDriver {
  app: DevApp
  readonly databaseUrl = generateTestDatabaseUrl()

  constructor(
    readonly port: number,
    private readonly options: TestServerOptions
  ) {
    super(`http://localhost:${port}`)
  }

  async start() {
    const environment = {
      DATABASE_URL: this.databaseUrl,
      PUBLIC_URL: this.url,
      PORT: String(this.port),
      LOG_LEVEL: 'error',
      ...this.options.environment
    }
    this.app = await createDevApp(environment, {
      buildDirectory: BUILD_DIRECTORY,
      ...this.options.dependencies
    })
    await this.app.listen()
  }

  /** Stops the app, awaits `runWhileStopped`, then starts it with the same port, database and time. */
  async restart(runWhileStopped?: () => Promise<unknown>) {
    const clockOffsetMs = this.app.clock.getTime() - Date.now()
    await this.app.close()
    await runWhileStopped?.()
    await this.start()
    this.app.clock.advanceTime(clockOffsetMs)
  }

  /** Stops the app and drops its database. */
  async close() {
    this.disconnectClients()
    await this.app.close()
    await dropDatabase(this.databaseUrl)
  }
}

export async function startTestServer(options: TestServerOptions = {}) {
  const server = new TestServer(await getPort({ host: '127.0.0.1' }), options)
  await server.start()
  return server
}
