import { createRefusal, RefusalError, type ErrorCode } from '../../shared/protocol/errors'
import type { Logger } from '../logger'

/** Shorter than a client's request timeout, so that the client receives the refusal. */
export const EXTERNAL_REQUEST_TIMEOUT_MS = 5000

/** A rejection handler that passes a refusal on, and logs any other error and refuses with `code`. */
export function createFailureHandler(logger: Logger, code: ErrorCode): (error: unknown) => never {
  return error => {
    if (error instanceof RefusalError) throw error
    logger.warn({ error, code }, 'External service failed')
    throw createRefusal(code)
  }
}
