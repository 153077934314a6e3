import type { Room } from '../../shared/protocol/room-state'
import type { AttemptStatus } from './playback-attempt'
import { getFaultReason } from './playback-target'

export function isPlayerVisible(
  room: Room,
  status: AttemptStatus | null,
  isOnline: boolean
): boolean {
  if (room.phase !== 'video' || getFaultReason(room) || status === 'failed') return false
  // Offline, the room cannot advance, and YouTube's suggestions would stay on the screen.
  return status !== 'ended' || isOnline
}
