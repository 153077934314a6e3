import { createProtocolError, RefusalError, type ProtocolError } from '../shared/protocol/errors'
import type { Logger } from './logger'
import { isOutageError } from './outage'

/** Returns what a client is told about `error`, and logs every error that is not a refusal. */
export function convertError(error: unknown, logger: Logger): ProtocolError {
  if (error instanceof RefusalError) return error.protocolError
  logger.error({ error }, 'Request failed')
  return createProtocolError(isOutageError(error) ? 'serviceUnavailable' : 'internalError')
}
