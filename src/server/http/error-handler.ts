import type { ErrorRequestHandler } from 'express'
import { MAX_MESSAGE_BYTES } from '../../shared/limits'
import {
  createProtocolError,
  type ErrorCode,
  type ProtocolError
} from '../../shared/protocol/errors'
import { convertError } from '../convert-error'
import type { Logger } from '../logger'

/** A code that ends in `NotFound` has status 404; any other unlisted code has status 400. */
const STATUS_BY_ERROR_CODE: Record<string, number> = {
  unauthorized: 401,
  signInRequired: 403,
  forbidden: 403,
  notMember: 403,
  removedFromRoom: 403,
  premiumRequired: 403,
  notFound: 404,
  requestTooLarge: 413,
  tooManyRequests: 429,
  tooManyAttempts: 429,
  internalError: 500,
  serviceUnavailable: 503,
  searchUnavailable: 503,
  emailUnavailable: 503,
  signInProviderUnavailable: 503,
  storeUnavailable: 503
} satisfies Partial<Record<ErrorCode, number>>

function getHttpStatus({ code }: ProtocolError): number {
  return STATUS_BY_ERROR_CODE[code] ?? (code.endsWith('NotFound') ? 404 : 400)
}

/** Express and its body parser reject a malformed request with an error that has a 4xx `status`. */
function convertClientError(status: number): ProtocolError {
  if (status === 413)
    return createProtocolError('requestTooLarge', { limit: MAX_MESSAGE_BYTES / 1024 })
  if (status === 404) return createProtocolError('notFound')
  return createProtocolError('invalidRequest', { field: 'payload' })
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error)
    const isClientError = (error.expose || error instanceof URIError) && error.status < 500
    const protocolError = isClientError
      ? convertClientError(error.status)
      : convertError(error, logger)
    response.status(getHttpStatus(protocolError)).json({ error: protocolError })
  }
}
