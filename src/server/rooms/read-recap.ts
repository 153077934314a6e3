import type * as z from 'zod/mini'
import { createRefusal } from '../../shared/protocol/errors'
import type { roomRoutes } from '../../shared/protocol/rooms'
import { requireMembership } from './authorization'
import type { CommandRunner } from './command-runner'
import { serializeEntry, serializeRoomSummary } from './state/serialization'
import { selectPlayedEntries } from './transitions/recap'

/** A member who left early can read the recap; a removed member cannot. */
export function readRecap(
  runner: CommandRunner,
  roomId: string,
  userId: string
): Promise<z.output<typeof roomRoutes.getRecap.output>> {
  return runner.readRoom(roomId, state => {
    requireMembership(state, userId)
    if (state.room.recap === null) throw createRefusal('roomNotEnded')
    return {
      room: serializeRoomSummary(state.room),
      recap: state.room.recap,
      playedEntries: selectPlayedEntries([...state.entries.byId.values()]).map(serializeEntry)
    }
  })
}
