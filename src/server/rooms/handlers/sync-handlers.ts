import { RefusalError } from '../../../shared/protocol/errors'
import { followRoom, getRoomChannel } from '../../realtime/channels'
import { requireRole } from '../authorization'
import { createSnapshot } from '../state/serialization'
import type { RequestHandler } from './request-handler'

export const handleSync: RequestHandler<'room:sync'> = async (context, socket, { roomId }) => {
  const { clock, roomStore, runner } = context
  const { actor } = socket.data
  const isHost = await runner.readRoom(roomId, state => {
    const role = requireRole(state, actor)
    followRoom(socket, roomId)
    return role === 'host' && state.room.state === 'open'
  })
  socket.data.hostedRoomId = isHost ? roomId : null
  if (isHost) await roomStore.renewHostPresence([roomId], clock.getTime())

  // Another process may have committed an update, even a removal, before the socket subscribed.
  try {
    return await runner.readRoom(roomId, state => {
      requireRole(state, actor)
      return createSnapshot(state, clock.getTime())
    })
  } catch (error) {
    if (error instanceof RefusalError) await socket.leave(getRoomChannel(roomId))
    throw error
  }
}

export const handlePing: RequestHandler<'room:ping'> = ({ clock, runner }, socket, { roomId }) =>
  runner.readRoom(roomId, state => {
    requireRole(state, socket.data.actor)
    return { version: state.version, serverTime: clock.getTime() }
  })
