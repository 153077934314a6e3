import { createRefusal, RefusalError, type ErrorCode } from '../../shared/protocol/errors'
import type { Logger } from '../logger'

/** Shorter than a client's request timeout, so that the client receives the refusal. */
export const EXTERNAL_REQUEST_TIMEOUT_MS = 5000

/** Returns `error` if it is a refusal. Logs any other error and returns the refusal `code`. */
export function convertServiceError(error: unknown, code: ErrorCode, logger: Logger): RefusalError {
  if (error instanceof RefusalError) return error
  logger.warn({ error, code }, 'External service failed')
  return createRefusal(code)
}
