import { createRoomRow } from '../../src/server/rooms/commands/create-room'
import type { StoredDisplay, StoredRoom } from '../../src/server/rooms/state/stored-rows'
import type { User } from '../../src/shared/protocol/accounts'
import type { Video } from '../../src/shared/protocol/catalog'

export function buildUser(id: string, fields = {}): User {
  return {
    id,
    displayName: id,
    isAnonymous: false,
    premium: 'lifetime',
    premiumUntil: null,
    createdAt: 0,
    ...fields
  }
}

export function buildRoom(fields = {}): StoredRoom {
  const room = createRoomRow(buildUser('Host'), {
    id: 'room',
    code: 'ABC234',
    name: 'Friday',
    passwordHash: null,
    requireApproval: false,
    perPersonLimit: null,
    rotation: false,
    createdAt: 1000
  })
  return { ...room, ...fields }
}

export function buildVideo(fields = {}): Video {
  return {
    videoId: 'abc123',
    title: 'Song karaoke',
    durationSec: 215,
    thumbUrl: 'https://example.test/t.jpg',
    ...fields
  }
}

export function buildDisplay(fields = {}): StoredDisplay {
  return {
    id: 'display',
    kind: 'browser',
    name: null,
    supportsVolume: true,
    backgrounded: false,
    connectionId: null,
    pairCode: null,
    pairCodeExpiresAt: null,
    pairedRoomId: null,
    pairedAt: null,
    ...fields
  }
}
