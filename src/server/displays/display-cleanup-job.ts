import { DAY_MS, HOUR_MS } from '../../shared/limits'
import type { PeriodicJob } from '../job-scheduler'
import type { RoomContext } from '../rooms/room-context'

const RETENTION_MS = DAY_MS

/** A deleted display's token is refused as `unauthorized`, after which the display registers again. */
export function createDisplayCleanupJob({ clock, roomStore }: RoomContext): PeriodicJob {
  return {
    name: 'display-cleanup',
    intervalMs: HOUR_MS,
    run: () => roomStore.displays.deleteAbandonedRows(clock.getTime() - RETENTION_MS)
  }
}
