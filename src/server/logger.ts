import { pino, type Logger } from 'pino'

export type { Logger }

/** Omits an error's own properties, which can hold SQL parameters, API keys and addresses. */
function serializeError(error: Error): object {
  return { name: error.name, message: error.message, stack: error.stack }
}

/** Writes JSON lines to standard output. Pass an error as `{ error }`. */
export function createLogger(level: string): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } })
}
