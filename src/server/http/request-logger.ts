import type { RequestHandler } from 'express'
import type { Logger } from '../logger'

/** Logs the route pattern instead of the URL, which can hold a token, a code or search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now()
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime)
      const route: unknown = request.route?.path
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'Request completed'
      )
    })
    next()
  }
}
