import { ConnectionError, DatabaseError } from 'sequelize'
import { createProtocolError, RefusalError, type ProtocolError } from '../shared/protocol/errors'
import type { Logger } from './logger'

function isConnectionFailure(error: unknown): boolean {
  // mysql2 marks an error that closed the connection as `fatal`.
  return (
    error instanceof ConnectionError ||
    (error instanceof DatabaseError && 'fatal' in error.original)
  )
}

/** Returns what a client is told about `error`, and logs every error that is not a refusal. */
export function convertError(error: unknown, logger: Logger): ProtocolError {
  if (error instanceof RefusalError) return error.protocolError
  logger.error({ error }, 'Request failed')
  return createProtocolError(isConnectionFailure(error) ? 'serviceUnavailable' : 'internalError')
}
