import { chunk } from 'es-toolkit'
import { HOST_ABSENCE_TIMEOUT_MS, SECOND_MS } from '../../shared/limits'
import type { DisplayPresence } from '../displays/display-presence'
import type { PeriodicJob } from '../job-scheduler'
import type { Logger } from '../logger'
import { getRoomChannel } from '../realtime/channels'
import { processDeadlines } from './commands/room-commands'
import type { RoomContext } from './room-context'

const JOB_INTERVAL_MS = 250
const PRESENCE_RENEWAL_INTERVAL_MS = 5 * SECOND_MS
/** A display whose `lastSeen` is this old was connected to a process that has crashed. */
const PRESENCE_TIMEOUT_MS = 3 * PRESENCE_RENEWAL_INTERVAL_MS
/** Leaves most of the connection pool to requests. */
const BATCH_SIZE = 8

/** Logs the failure of one row and continues. That row is due again in the next run. */
async function processRows<Row extends { id: string }>(
  rows: Row[],
  logger: Logger,
  processRow: (row: Row) => Promise<void>
): Promise<void> {
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await Promise.all(
      batch.map(row =>
        processRow(row).catch(error => logger.error({ error, id: row.id }, 'Deadline failed'))
      )
    )
  }
}

function renewHostPresence({ io, roomStore }: RoomContext, now: number): Promise<void> {
  const roomIds = [...io.sockets.sockets.values()].flatMap(({ data: { hostedRoomId }, rooms }) =>
    hostedRoomId !== null && rooms.has(getRoomChannel(hostedRoomId)) ? hostedRoomId : []
  )
  return roomStore.renewHostPresence(roomIds, now)
}

export function createDeadlineJob(
  context: RoomContext,
  displayPresence: DisplayPresence
): PeriodicJob {
  const { clock, logger, roomStore, runner, tvStates } = context
  let presenceRenewedAt = 0
  /** When renewals started, or resumed after an outage. */
  let renewalsResumedAt = 0

  return {
    name: 'room-deadlines',
    intervalMs: JOB_INTERVAL_MS,
    async run() {
      // One `now` for renewal and expiry: a clock jump cannot expire a connected display or host.
      const now = clock.getTime()
      if (now - presenceRenewedAt >= PRESENCE_RENEWAL_INTERVAL_MS) {
        await displayPresence.renewPresence(now)
        await renewHostPresence(context, now)
        if (now - presenceRenewedAt >= 2 * PRESENCE_RENEWAL_INTERVAL_MS) renewalsResumedAt = now
        presenceRenewedAt = now
      }

      // After a restart or an outage, every display has the full timeout to be renewed again.
      const isRecovering = now - renewalsResumedAt < PRESENCE_TIMEOUT_MS
      const displaySeenCutoff = isRecovering ? 0 : now - PRESENCE_TIMEOUT_MS
      const dueDisplays = await roomStore.displays.listDueDisplays(now, displaySeenCutoff)
      await processRows(dueDisplays, logger, ({ id, connectionId, lastSeen }) =>
        lastSeen <= displaySeenCutoff
          ? displayPresence.recordDisconnection(id, connectionId, lastSeen)
          : tvStates.publishTvState(id)
      )

      const hostSeenCutoff = now - HOST_ABSENCE_TIMEOUT_MS
      const dueRooms = await roomStore.listDueRooms(now, hostSeenCutoff)
      await processRows(dueRooms, logger, ({ id, hostLastSeen }) =>
        runner.runCommand(id, processDeadlines, { isHostAbsent: hostLastSeen <= hostSeenCutoff })
      )
    }
  }
}
