import type { Mutex } from 'async-mutex'
import type { DefaultEventsMap, Server, Socket } from 'socket.io'
import type { ClientToServerEvents, ServerToClientEvents } from '../../shared/protocol/events'
import type { Actor } from '../rooms/authorization'

export interface SocketData {
  actor: Actor
  tokenHash: string
  ipAddress: string
  /** Runs the socket's requests in arrival order. */
  requestMutex: Mutex
  /** The last synced room, if this socket's user is its host. */
  hostedRoomId: string | null
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>

export type ClientSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>
