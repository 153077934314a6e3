import { pino, type Logger } from 'pino'
import { DatabaseError } from 'sequelize'

export type { Logger }

/** MySQL's own message can quote a value of the statement, so its error code replaces it. */
function getSafeMessage(error: Error): string {
  const cause = error instanceof DatabaseError ? error.original : error
  return 'sqlMessage' in cause && 'code' in cause ? String(cause.code) : error.message
}

/** Omits an error's own properties, which can hold SQL parameters, API keys and addresses. */
export function serializeError(error: Error): object {
  const message = getSafeMessage(error)
  return { name: error.name, message, stack: error.stack?.replace(error.message, () => message) }
}

/** Writes JSON lines to standard output. Pass an error as `{ error }`. */
export function createLogger(level: string): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } })
}
