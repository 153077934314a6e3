import { ConnectionError, DatabaseError } from 'sequelize'
import { SECOND_MS } from '../shared/limits'

/** How long MySQL or Redis may take to answer. A client waits twice as long, so it gets the refusal. */
export const OUTAGE_TIMEOUT_MS = 5 * SECOND_MS

/** MySQL is stopping, is read-only after a failover, or rolled the transaction back. */
const TRANSIENT_MYSQL_CODES = new Set([
  'ER_SERVER_SHUTDOWN',
  'ER_QUERY_INTERRUPTED',
  'ER_CLIENT_INTERACTION_TIMEOUT',
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT'
])

/** An outage that its library reports as a plain `Error`. */
export class OutageError extends Error {
  override name = 'OutageError'
}

/** True when `error` means that MySQL or Redis is unavailable, so that a retry can succeed. */
export function isOutageError(error: unknown): boolean {
  if (error instanceof OutageError || error instanceof ConnectionError) return true
  const cause = error instanceof DatabaseError ? error.original : error
  if (!(cause instanceof Error)) return false
  // mysql2 marks an error that closed the connection as `fatal`.
  return 'fatal' in cause || ('code' in cause && TRANSIENT_MYSQL_CODES.has(String(cause.code)))
}
