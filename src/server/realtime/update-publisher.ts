import type { RoomUpdate } from '../../shared/protocol/room-state'
import { isActiveMember } from '../../shared/room/members'
import type { TvStatePublisher } from '../displays/tv-state-publisher'
import type { UpdatePublisher } from '../rooms/command-runner'
import { getActorChannel, getRoomChannel } from './channels'
import type { SocketServer } from './socket-types'
import type { TaskTracker } from './task-tracker'

function listRevokedChannels(update: RoomUpdate): string[] {
  const { members = [], deletedUserIds = [], removedDisplayIds = [] } = update
  const formerMemberIds = members
    .filter(member => !isActiveMember(member))
    .map(member => member.userId)
  return [
    ...[...formerMemberIds, ...deletedUserIds].map(id => getActorChannel({ kind: 'user', id })),
    ...removedDisplayIds.map(id => getActorChannel({ kind: 'display', id }))
  ]
}

/** Whoever loses access through an update receives that update and no later one. */
export function createUpdatePublisher(
  io: SocketServer,
  tvStates: TvStatePublisher,
  tasks: TaskTracker
): UpdatePublisher {
  return (roomId, eventName, update) => {
    const roomChannel = getRoomChannel(roomId)
    io.to(roomChannel).emit(eventName, update)
    for (const channel of listRevokedChannels(update)) {
      // The Redis adapter applies `socketsLeave` to local sockets only after a round trip.
      io.local.in(channel).socketsLeave(roomChannel)
      io.in(channel).socketsLeave(roomChannel)
    }
    for (const displayId of update.removedDisplayIds ?? []) {
      tasks.trackTask(tvStates.publishTvState(displayId))
    }
  }
}
