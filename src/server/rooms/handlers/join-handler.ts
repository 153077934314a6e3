import { createRefusal, type ErrorCode } from '../../../shared/protocol/errors'
import { isAdmittedMember, joinRoom } from '../commands/join-room'
import { verifyPassword } from '../passwords'
import type { RoomContext } from '../room-context'
import type { StoredRoom } from '../state/stored-rows'
import { fetchHasPremium, type RequestHandler } from './request-handler'
import { handleSync } from './sync-handlers'

interface JoinTarget {
  room: StoredRoom
  isAdmitted: boolean
}

async function findJoinTarget(
  { roomStore, runner }: RoomContext,
  code: string,
  userId: string
): Promise<JoinTarget | null> {
  const roomId = await roomStore.findOpenRoomId(code)
  if (roomId === null) return null
  return runner.readRoom(roomId, ({ room, members }) => ({
    room,
    isAdmitted: isAdmittedMember(members.get(userId))
  }))
}

/** Returns the room's id. The password is verified before the room is locked. */
async function admitUser(
  context: RoomContext,
  room: StoredRoom | undefined,
  userId: string,
  password?: string | null
): Promise<string> {
  if (!room) throw createRefusal('roomNotFound')
  const { passwordHash } = room
  const isVerified = password && passwordHash && (await verifyPassword(password, passwordHash))
  const user = await context.sessions.findUser(userId)
  if (!user) throw createRefusal('unauthorized')
  await context.runner.runCommand(room.id, joinRoom, {
    user,
    hostHasPremium: await fetchHasPremium(context, room.hostId),
    verifiedPasswordHash: isVerified ? passwordHash : null
  })
  return room.id
}

export const handleJoin: RequestHandler<'room:join'> = async (context, socket, payload) => {
  const { actor } = socket.data
  if (actor.kind === 'display') throw createRefusal('forbidden')
  const target = await findJoinTarget(context, payload.code, actor.id)
  // A join without a password is how a client learns that one is needed, so it is not a guess.
  const failureCodes: ErrorCode[] = payload.password
    ? ['roomNotFound', 'wrongPassword']
    : ['roomNotFound']
  const roomId = target?.isAdmitted
    ? await admitUser(context, target.room, actor.id)
    : await context.attempts.limitAttempt(socket.data, failureCodes, () =>
        admitUser(context, target?.room, actor.id, payload.password)
      )
  return handleSync(context, socket, { roomId })
}
