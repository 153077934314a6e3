import { once } from 'es-toolkit'
import type { App } from './app'

const SHUTDOWN_TIMEOUT_MS = 10_000

/** Closes `app` on SIGINT or SIGTERM. Exits with status 1 when that exceeds the timeout. */
export function closeOnSignals(app: App): void {
  // Under `npm start` a signal arrives twice: for the process group, and forwarded by npm.
  const closeApp = once(async (signal: NodeJS.Signals) => {
    app.context.logger.info({ signal }, 'Server stopping')
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS)
    await app.close()
    process.exit(0)
  })
  process.on('SIGINT', closeApp).on('SIGTERM', closeApp)
}
