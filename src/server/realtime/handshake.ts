import proxyAddress from 'proxy-addr'
import type { ExtendedError } from 'socket.io'
import { createProtocolError, type ErrorCode } from '../../shared/protocol/errors'
import { FailFastMutex } from '../fail-fast-mutex'
import type { Actor } from '../rooms/authorization'
import type { RoomContext } from '../rooms/room-context'
import { hashToken } from '../tokens'
import type { ClientSocket } from './socket-types'

type Middleware = (socket: ClientSocket, next: (error?: ExtendedError) => void) => Promise<void>

function createHandshakeError(code: ErrorCode): ExtendedError {
  const data = createProtocolError(code)
  return Object.assign(new Error(data.message), { data })
}

async function findActor(
  { roomStore, sessions }: RoomContext,
  token: string
): Promise<Actor | null> {
  const session = await sessions.findSession(token)
  if (session) return { kind: 'user', id: session.user.id }
  const display = await roomStore.displays.findDisplayByTokenHash(hashToken(token))
  return display && { kind: 'display', id: display.id }
}

/** Only a bad token is `unauthorized`, because a client discards its token on that code. */
export function createHandshakeMiddleware(context: RoomContext): Middleware {
  const isTrustedProxy = proxyAddress.compile(context.config.TRUSTED_PROXIES)

  return async (socket, next) => {
    const token: unknown = socket.handshake.auth.token
    if (typeof token !== 'string') return next(createHandshakeError('unauthorized'))
    try {
      const ipAddress = proxyAddress(socket.request, isTrustedProxy)
      const actor = await findActor(context, token)
      if (!actor) return next(createHandshakeError('unauthorized'))
      socket.data = {
        actor,
        tokenHash: hashToken(token),
        ipAddress,
        requestMutex: new FailFastMutex(),
        hostedRoomId: null
      }
      next()
    } catch (error) {
      context.logger.error({ error }, 'Handshake failed')
      next(createHandshakeError('serviceUnavailable'))
    }
  }
}
