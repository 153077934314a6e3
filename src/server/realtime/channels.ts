import type { Actor } from '../rooms/authorization'
import type { ClientSocket } from './socket-types'

// A channel is a Socket.IO room. It addresses sockets in every process.

const ROOM_CHANNEL_PREFIX = 'room:'

export function getRoomChannel(roomId: string): string {
  return ROOM_CHANNEL_PREFIX + roomId
}

export function getActorChannel({ kind, id }: Actor): string {
  return `${kind}:${id}`
}

export function getSessionChannel(tokenHash: string): string {
  return `session:${tokenHash}`
}

/** Subscribes `socket` to `roomId` and to no other room. */
export function followRoom(socket: ClientSocket, roomId: string): void {
  for (const channel of socket.rooms) {
    if (channel.startsWith(ROOM_CHANNEL_PREFIX)) void socket.leave(channel)
  }
  void socket.join(getRoomChannel(roomId))
}
