import type { RequestName } from '../../../shared/protocol/events'
import { handlePair } from '../../displays/pair-handler'
import type { ClientSocket } from '../../realtime/socket-types'
import { requirePermission, type Actor } from '../authorization'
import { controlPlayback } from '../commands/control-playback'
import type { Command } from '../commands/define-command'
import {
  setDisplayBackgrounded,
  setPrimaryDisplay,
  unpairDisplay
} from '../commands/display-commands'
import { approveEntry, removeEntry } from '../commands/entry-commands'
import { leaveRoom, removeMember, setMemberRole } from '../commands/member-commands'
import { reorderEntry } from '../commands/reorder-entry'
import { reportPlayback } from '../commands/report-playback'
import { configureRoom, endRoom } from '../commands/room-commands'
import { submitRating } from '../commands/submit-rating'
import { hashPassword } from '../passwords'
import type { RoomContext } from '../room-context'
import { handleAdd } from './add-handler'
import { handleJoin } from './join-handler'
import { fetchHasPremium, type RequestHandler } from './request-handler'
import { handlePing, handleSync } from './sync-handlers'

/** The handler of a command whose whole input is the payload and its sender. */
function createCommandHandler<Payload extends { roomId: string }>(
  command: NoInfer<Command<Payload & { actor: Actor }>>
): (context: RoomContext, socket: ClientSocket, payload: Payload) => Promise<null> {
  return async ({ runner }, socket, payload) => {
    await runner.runCommand(payload.roomId, command, { ...payload, actor: socket.data.actor })
    return null
  }
}

const handleConfigure: RequestHandler<'room:configure'> = async (context, socket, payload) => {
  const { roomId, password, ...settings } = payload
  const { actor } = socket.data
  // Hashing is expensive, so the permission is checked first.
  await context.runner.readRoom(roomId, state => requirePermission(state, actor, 'configureRoom'))
  await context.runner.runCommand(roomId, configureRoom, {
    actor,
    settings: { ...settings, passwordHash: password && (await hashPassword(password)) },
    actorHasPremium: await fetchHasPremium(context, actor.id)
  })
  return null
}

const handleReorder: RequestHandler<'entry:reorder'> = async (context, socket, payload) => {
  const { actor } = socket.data
  const actorHasPremium = 'toTop' in payload && (await fetchHasPremium(context, actor.id))
  await context.runner.runCommand(payload.roomId, reorderEntry, {
    ...payload,
    actor,
    actorHasPremium
  })
  return null
}

const handleReport: RequestHandler<'playback:report'> = async (context, socket, payload) => {
  const { runner, tasks, videoSearch } = context
  const report = { ...payload, actor: socket.data.actor }
  const unavailableVideoId = await runner.runCommand(payload.roomId, reportPlayback, report)
  if (unavailableVideoId !== null) {
    tasks.trackTask(videoSearch.recordPlaybackFailure(unavailableVideoId, payload.roomId))
  }
  return null
}

export const requestHandlers: { [Name in RequestName]: RequestHandler<Name> } = {
  'room:join': handleJoin,
  'room:sync': handleSync,
  'room:ping': handlePing,
  'room:leave': createCommandHandler(leaveRoom),
  'room:end': createCommandHandler(endRoom),
  'room:configure': handleConfigure,
  'queue:add': handleAdd,
  'entry:approve': createCommandHandler(approveEntry),
  'entry:reorder': handleReorder,
  'entry:remove': createCommandHandler(removeEntry),
  'playback:command': createCommandHandler(controlPlayback),
  'playback:report': handleReport,
  'member:remove': createCommandHandler(removeMember),
  'member:set-role': createCommandHandler(setMemberRole),
  'rating:submit': createCommandHandler(submitRating),
  'tv:pair': handlePair,
  'tv:unpair': createCommandHandler(unpairDisplay),
  'tv:set-primary': createCommandHandler(setPrimaryDisplay),
  'tv:set-backgrounded': createCommandHandler(setDisplayBackgrounded)
}
