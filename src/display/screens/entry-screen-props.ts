import type { QueueEntry, RoomSnapshot } from '../../shared/protocol/room-state'
import type { Singer } from '../ui/singer'

/** The props of a screen about the room's current entry. */
export interface EntryScreenProps {
  snapshot: RoomSnapshot
  entry: QueueEntry
  singer: Singer
}
