import { POSITION_REPORT_INTERVAL_MS, SECOND_MS } from '../limits'
import type { Room } from '../protocol/room-state'

/** After two missed reports the primary display is stalled or offline, so the estimate stops. */
const MAX_EXTRAPOLATION_MS = 3 * POSITION_REPORT_INTERVAL_MS

/** Estimates the primary display's position at `serverTime` from its latest report. */
export function estimatePositionSec(
  room: Pick<Room, 'phase' | 'playback' | 'positionSec' | 'positionUpdatedAt'>,
  serverTime: number
): number {
  if (room.phase !== 'video' || room.playback !== 'playing' || room.positionUpdatedAt === null) {
    return room.positionSec
  }
  const elapsedMs = Math.min(Math.max(serverTime - room.positionUpdatedAt, 0), MAX_EXTRAPOLATION_MS)
  return room.positionSec + elapsedMs / SECOND_MS
}
