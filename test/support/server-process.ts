import { fork, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { ServerDriver } from './server-driver'
import type { ServerCommands } from './server-process-main'

function receiveMessage(child: ChildProcess) {
  return new Promise<{ result }>((resolve, reject) => {
    const rejectExit = exitCode => reject(new Error(`The test server exited with code ${exitCode}`))
    child.once('exit', rejectExit).once('message', (message: { result }) => {
      child.off('exit', rejectExit)
      resolve(message)
    })
  })
}

/** A test server in a child process, because Jest's React Native environment cannot load it. */
export class ServerProcess extends ServerDriver {
  private readonly child: ChildProcess

  constructor(url: string, child: ChildProcess) {
    super(url)
    this.child = child
  }

  /** Runs a function of server-process-main.ts in the child. Await it before the next call. */
  async runCommand<Name extends keyof ServerCommands>(
    name: Name,
    ...parameters: Parameters<ServerCommands[Name]>
  ): Promise<Awaited<ReturnType<ServerCommands[Name]>>> {
    this.child.send({ name, parameters })
    return (await receiveMessage(this.child)).result
  }

  /** Stops the server, awaits `runWhileStopped`, then starts it with the same port and database. */
  async restart(runWhileStopped: () => Promise<unknown>) {
    await this.runCommand('stopServer')
    await runWhileStopped().finally(() => this.runCommand('startServer'))
  }

  /** Resolves after the child has dropped its database and exited. */
  async close() {
    this.disconnectClients()
    this.child.disconnect()
    await once(this.child, 'exit')
  }
}

export async function startServerProcess() {
  const child = fork(join(__dirname, 'server-process-main.ts'), {
    cwd: join(__dirname, '../..'),
    execArgv: ['--import', 'tsx']
  })
  return new ServerProcess((await receiveMessage(child)).result, child)
}
