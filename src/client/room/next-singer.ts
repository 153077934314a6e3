import type { QueueEntry, RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import { computePlaybackOrder } from '../../shared/room/playback-order'

/** The entry whose video starts next. An idle room has none, because it is waiting for a TV. */
export function findNextEntry(snapshot: RoomSnapshot): QueueEntry | undefined {
  const { room, members, entries } = snapshot
  if (room.phase === 'idle') return undefined
  if (room.phase === 'upNext') return findCurrentEntry(snapshot)
  return computePlaybackOrder({ rotation: room.rotation, members, entries })[0]
}
