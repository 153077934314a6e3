import type { Actor } from '../rooms/authorization'
import type { ClientSocket, SocketServer } from './socket-types'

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

/** The rooms to which a socket of this process is subscribed. */
export function listFollowedRoomIds(io: SocketServer): string[] {
  return [...io.sockets.adapter.rooms.keys()]
    .filter(channel => channel.startsWith(ROOM_CHANNEL_PREFIX))
    .map(channel => channel.slice(ROOM_CHANNEL_PREFIX.length))
}

/** Subscribes `socket` to `roomId` and to no other room. */
export function followRoom(socket: ClientSocket, roomId: string): void {
  for (const channel of socket.rooms) {
    if (channel.startsWith(ROOM_CHANNEL_PREFIX)) void socket.leave(channel)
  }
  void socket.join(getRoomChannel(roomId))
}
