import { MAX_MESSAGE_BYTES } from '../../shared/limits'
import { createRefusal } from '../../shared/protocol/errors'
import { requestSchemas, type RequestName, type RequestPayload } from '../../shared/protocol/events'
import { parseInput } from '../../shared/protocol/validation'
import { convertError } from '../convert-error'
import { requestHandlers } from '../rooms/handlers'
import type { RoomContext } from '../rooms/room-context'
import type { ClientSocket } from './socket-types'

function isRequestName(eventName: string): eventName is RequestName {
  return Object.hasOwn(requestSchemas, eventName)
}

function countMessageBytes(eventArguments: unknown[]): number {
  try {
    return Buffer.byteLength(JSON.stringify(eventArguments))
  } catch {
    // Deep nesting overflows the stack in `JSON.stringify`, but not in `JSON.parse`.
    throw createRefusal('invalidRequest', { field: 'payload' })
  }
}

function callHandler<Name extends RequestName>(
  context: RoomContext,
  socket: ClientSocket,
  name: Name,
  payload: unknown
): Promise<unknown> {
  const input = parseInput(requestSchemas[name], payload) as RequestPayload<Name>
  return requestHandlers[name](context, socket, input)
}

async function dispatchRequest(
  context: RoomContext,
  socket: ClientSocket,
  eventName: string,
  eventArguments: unknown[]
): Promise<unknown> {
  if (context.tasks.isDraining) throw createRefusal('serviceUnavailable')
  // Counting starts at once, so a flood is refused without waiting in the socket's queue.
  const pointConsumed = context.rateLimits.requestsPerToken.consumePoint(socket.data.tokenHash)
  const response = socket.data.requestMutex.runExclusive(async () => {
    await pointConsumed
    if (countMessageBytes(eventArguments) > MAX_MESSAGE_BYTES) {
      throw createRefusal('requestTooLarge', { limit: MAX_MESSAGE_BYTES / 1024 })
    }
    if (!isRequestName(eventName)) throw createRefusal('notFound')
    return callHandler(context, socket, eventName, eventArguments[0])
  })
  const [data] = await Promise.all([response, pointConsumed])
  return data
}

/** Serves every event of `socket`. A request without a callback runs and is not acknowledged. */
export function serveRequests(context: RoomContext, socket: ClientSocket): void {
  socket.onAny((eventName: string, ...eventArguments: unknown[]) => {
    const acknowledge = eventArguments.find(argument => typeof argument === 'function')
    context.tasks.trackTask(
      dispatchRequest(context, socket, eventName, eventArguments)
        .then(
          data => ({ ok: true, data }),
          error => ({ ok: false, error: convertError(error, context.logger) })
        )
        .then(result => acknowledge?.(result))
    )
  })
}
