import type { App } from './app'

const SHUTDOWN_TIMEOUT_MS = 10_000

/** Closes `app` on SIGINT or SIGTERM. Exits with status 1 when that exceeds the timeout. */
export function closeOnSignals(app: App): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      app.context.logger.info({ signal }, 'Server stopping')
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS)
      await app.close()
      process.exit(0)
    })
  }
}
