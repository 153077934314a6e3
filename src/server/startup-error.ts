/** A configuration or connection fault that an entry point reports in one line, without a stack. */
export class StartupError extends Error {}

/** Names the variable and its URL, without the password and the query string. */
export function createConnectionError(
  variableName: string,
  url: string,
  cause: Error
): StartupError {
  const redactedUrl = Object.assign(new URL(url), { password: '', search: '', hash: '' })
  return new StartupError(
    `Cannot connect to ${variableName} (${redactedUrl.href}): ${cause.message || cause.name}`
  )
}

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
