import { customAlphabet } from 'nanoid'
import { CODE_ALPHABET, ROOM_CODE_LENGTH } from '../../shared/limits'
import { roomRoutes } from '../../shared/protocol/rooms'
import { generateId } from '../tokens'
import { createRoomRow } from './commands/create-room'
import { createMemberRow } from './commands/join-room'
import { hashPassword } from './passwords'
import { readRecap } from './read-recap'
import type { RoomContext } from './room-context'
import { serializeRoom, serializeRoomSummary } from './state/serialization'

const RECENT_ROOM_COUNT = 20

const generateRoomCode = customAlphabet(CODE_ALPHABET, ROOM_CODE_LENGTH)

export function addRoomRoutes({ api, clock, roomStore, runner }: RoomContext): void {
  api.addRoute(roomRoutes.createRoom, async ({ input, session: { user } }) => {
    const room = createRoomRow(user, {
      id: generateId(),
      code: generateRoomCode(),
      name: input.name,
      passwordHash: input.password ? await hashPassword(input.password) : null,
      requireApproval: input.requireApproval ?? false,
      perPersonLimit: input.perPersonLimit ?? null,
      rotation: input.rotation ?? false,
      createdAt: clock.getTime()
    })
    const host = createMemberRow(room, user, room.createdAt)
    while (!(await roomStore.insertRoom(room, host))) room.code = generateRoomCode()
    return { room: serializeRoom(room) }
  })

  api.addRoute(roomRoutes.listRooms, async ({ session }) => {
    const rooms = await roomStore.listRecentRooms(session.user.id, RECENT_ROOM_COUNT)
    return { rooms: rooms.map(serializeRoomSummary) }
  })

  api.addRoute(roomRoutes.getRecap, ({ input, session }) =>
    readRecap(runner, input.roomId, session.user.id)
  )
}
