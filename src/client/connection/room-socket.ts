import { io, type Socket } from 'socket.io-client'
import { createProtocolError, type Result } from '../../shared/protocol/errors'
import type {
  RequestName,
  RequestPayload,
  ResponseData,
  ServerToClientEvents
} from '../../shared/protocol/events'

const CONNECTION_TIMEOUT_MS = 10_000
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000

export type RoomSocket = Socket<
  ServerToClientEvents,
  Record<RequestName, (payload: object, acknowledge: (result: never) => void) => void>
>

/** Returns a closed socket that, once opened, reconnects with exponential backoff. */
export function createRoomSocket(serverUrl: string): RoomSocket {
  const socket: RoomSocket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelay: 500,
    timeout: CONNECTION_TIMEOUT_MS
  })
  // `tryAllTransports` covers a refused WebSocket handshake, but not one that gets no answer.
  return socket.on('connect_error', ({ message }) => {
    if (message === 'timeout') socket.io.opts.transports = ['polling', 'websocket']
  })
}

/** Refuses with `offline` instead of buffering the request while the socket is down. */
export async function sendSocketRequest<Name extends RequestName>(
  socket: RoomSocket,
  name: Name,
  payload: RequestPayload<Name>
): Promise<Result<ResponseData<Name>>> {
  const offlineResult = { ok: false, error: createProtocolError('offline') } as const
  if (!socket.connected) return offlineResult
  const response = socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<RequestName>(name, payload)
  // Socket.IO also buffers on a connection whose ping expired while the device was asleep.
  socket.sendBuffer = []
  return response.catch(() => offlineResult)
}

/** Resolves when the current connection attempt has succeeded, failed or timed out. */
export function waitForConnectionAttempt(socket: RoomSocket): Promise<void> {
  return new Promise(resolve => {
    if (socket.connected || !socket.active) return resolve()
    const finishWaiting = (): void => {
      clearTimeout(timer)
      socket.off('connect', finishWaiting).off('connect_error', finishWaiting)
      resolve()
    }
    const timer = setTimeout(finishWaiting, CONNECTION_TIMEOUT_MS)
    socket.on('connect', finishWaiting).on('connect_error', finishWaiting)
  })
}
