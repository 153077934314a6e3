import { SECOND_MS } from '../../shared/limits'
import type { PeriodicJob } from '../job-scheduler'
import { findAccessErrorCode } from '../rooms/authorization'
import type { RoomContext } from '../rooms/room-context'
import { getRoomChannel, listFollowedRoomIds } from './channels'

const AUDIT_INTERVAL_MS = 30 * SECOND_MS

async function closeRevokedSessions(
  { io, sessions }: RoomContext,
  signal: AbortSignal
): Promise<void> {
  for (const socket of [...io.sockets.sockets.values()]) {
    if (signal.aborted) return
    if (socket.data.actor.kind === 'display') continue
    if (!(await sessions.findSession(socket.handshake.auth.token))) socket.disconnect(true)
  }
}

async function unsubscribeFormerMembers({ io, runner }: RoomContext): Promise<void> {
  for (const roomId of listFollowedRoomIds(io)) {
    const channel = getRoomChannel(roomId)
    const sockets = await io.local.in(channel).fetchSockets()
    await runner.readRoom(roomId, state => {
      for (const socket of sockets) {
        if (findAccessErrorCode(state, socket.data.actor)) socket.leave(channel)
      }
    })
  }
}

/** Applies a committed sign-out or removal whose broadcast was lost in a crash or an outage. */
export function createAccessAuditJob(context: RoomContext): PeriodicJob {
  return {
    name: 'access-audit',
    intervalMs: AUDIT_INTERVAL_MS,
    async run(signal) {
      await closeRevokedSessions(context, signal)
      await unsubscribeFormerMembers(context)
    }
  }
}
