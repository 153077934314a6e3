/** A configuration or connection fault that an entry point reports in one line, without a stack. */
export class StartupError extends Error {}

/** Runs an entry point. A `StartupError` prints its message and exits with status 1. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start()
  } catch (error) {
    if (!(error instanceof StartupError)) throw error
    console.error(error.message)
    process.exit(1)
  }
}
