import type { DefaultEventsMap, Server, Socket } from 'socket.io'
import type { ClientToServerEvents, ServerToClientEvents } from '../../shared/protocol/events'
import type { FailFastMutex } from '../fail-fast-mutex'
import type { Actor } from '../rooms/authorization'

export interface SocketData {
  actor: Actor
  tokenHash: string
  ipAddress: string
  /** Runs the socket's requests in arrival order. */
  requestMutex: FailFastMutex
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
