import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import getPort from 'get-port'
import { BUILD_DIRECTORY } from '../../build-directory.config'
import { createSessionStore } from '../../src/server/auth/session-store'
import { systemClock } from '../../src/server/clock'
import type { Environment } from '../../src/server/config'
import { connectDatabase } from '../../src/server/database/connection'
import type { PremiumKind } from '../../src/shared/protocol/accounts'
import { ServerDriver } from './server-driver'

const MAX_LOG_LINE_COUNT = 1000

export interface ProductionServerOptions {
  /** An existing database. The caller creates and drops it. */
  databaseUrl: string
  environment?: Environment
}

/** The production build in a child process, on a free loopback port. */
export class ProductionServer extends ServerDriver {
  process: ChildProcess
  /** The most recent lines of standard output. */
  readonly logLines: string[] = []

  constructor(readonly environment: Environment) {
    super(`http://localhost:${environment.PORT}`)
  }

  /** Resolves once the server listens. The working directory keeps a developer's `.env` out. */
  start(
    command = [process.execPath, join(BUILD_DIRECTORY, 'server/main.js')],
    workingDirectory = tmpdir()
  ) {
    const [executable, ...commandArguments] = command
    this.process = spawn(executable, commandArguments, {
      cwd: workingDirectory,
      env: { PATH: process.env.PATH, ...this.environment },
      stdio: ['ignore', 'pipe', 'inherit']
    })
    return new Promise<this>((resolve, reject) => {
      this.process.once('exit', exitCode =>
        reject(new Error(`The server exited with code ${exitCode}`))
      )
      createInterface(this.process.stdout!).on('line', line => {
        if (this.logLines.push(line) > MAX_LOG_LINE_COUNT) this.logLines.shift()
        if (line.includes('Server listening')) resolve(this)
      })
    })
  }

  /** Returns the exit code, or null when the signal killed the process. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (this.process.exitCode === null && this.process.signalCode === null) {
      this.process.kill(signal)
      await once(this.process, 'exit')
    }
    return this.process.exitCode
  }

  async close() {
    this.disconnectClients()
    await this.stop()
  }

  /** Writes the session to the database, because production has no `/dev/sessions`. */
  override async createAccountSession(displayName = 'Host', premium: PremiumKind = 'none') {
    const sequelize = await connectDatabase(this.environment.DATABASE_URL!)
    try {
      const sessions = createSessionStore(sequelize, systemClock)
      return await sessions.createUserSession({ displayName, isAnonymous: false, premium })
    } finally {
      await sequelize.close()
    }
  }
}

/** Unless `environment` says otherwise, SMTP and the Data API point at an unused loopback port. */
export async function createProductionServer({
  databaseUrl,
  environment
}: ProductionServerOptions) {
  const port = await getPort({ host: '127.0.0.1' })
  const unusedPort = await getPort({ host: '127.0.0.1' })
  return new ProductionServer({
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: `smtp://127.0.0.1:${unusedPort}`,
    MAIL_FROM: 'Songround <sign-in@songround.example>',
    YOUTUBE_API_KEY: 'test-api-key',
    YOUTUBE_API_URL: `http://127.0.0.1:${unusedPort}`,
    ...environment
  })
}

export async function startProductionServer(options: ProductionServerOptions) {
  const server = await createProductionServer(options)
  return server.start()
}
