import { omitBy } from 'es-toolkit'
import { Router, type Request } from 'express'
import type * as z from 'zod/mini'
import { createRefusal } from '../../shared/protocol/errors'
import type { Route } from '../../shared/protocol/route'
import { parseInput } from '../../shared/protocol/validation'
import type { AuthenticatedSession, SessionStore } from '../auth/session-store'
import type { RateLimits } from '../rate-limits'

export interface RouteRequest<Definition extends Route> {
  input: z.output<Definition['input']>
  session: Definition['access'] extends 'public'
    ? AuthenticatedSession | null
    : AuthenticatedSession
  ipAddress: string
}

/** An empty query parameter, such as `genre` in `?q=love&genre=`, counts as omitted. */
function getQueryFields(request: Request): object {
  return omitBy(request.query, value => value === '')
}

/** Serves the routes of `src/shared/protocol`: authenticates, validates, then calls the handler. */
export class ApiRouter {
  readonly expressRouter = Router()

  constructor(
    private readonly sessions: SessionStore,
    private readonly rateLimits: RateLimits
  ) {}

  addRoute<Definition extends Route>(
    route: Definition,
    handleRequest: (request: RouteRequest<Definition>) => Promise<z.output<Definition['output']>>
  ): void {
    this.expressRouter[route.method](route.path, async (request, response) => {
      const session = await this.authenticateRequest(request, route.access)
      const fields: object = route.method === 'get' ? getQueryFields(request) : request.body
      const input = parseInput(route.input, { ...fields, ...request.params })
      const routeRequest = {
        input,
        session,
        ipAddress: request.ip ?? ''
      } as RouteRequest<Definition>
      response.set('Cache-Control', 'no-store').json(await handleRequest(routeRequest))
    })
  }

  private async authenticateRequest(
    request: Request,
    access: Route['access']
  ): Promise<AuthenticatedSession | null> {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1]
    const session = token ? await this.sessions.findSession(token) : null
    if (session) await this.rateLimits.requestsPerToken.consumePoint(session.tokenHash)
    if (access === 'public') return session
    if (!session) throw createRefusal('unauthorized')
    if (access === 'account' && session.user.isAnonymous) throw createRefusal('signInRequired')
    return session
  }
}
