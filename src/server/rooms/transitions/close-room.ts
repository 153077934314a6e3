import type { RoomDraft } from '../state/room-draft'
import { cancelWaitingEntries } from './cancellation'
import { IDLE_PLAYBACK_FIELDS, skipEntry } from './phases'
import { releaseDisplay } from './primary-display'
import { computeRecap } from './recap'
import { scoreCurrentEntry } from './scoring'

/** Ends an open room: empties the queue, releases the displays and stores the recap. */
export function closeRoom(draft: RoomDraft): void {
  if (draft.room.state === 'ended') return
  cancelWaitingEntries(draft, draft.entries.listRows())
  for (const display of draft.displays.listRows()) releaseDisplay(draft, display)
  if (draft.room.phase === 'rating') scoreCurrentEntry(draft)
  const playingEntry = draft.findPlayingEntry()
  if (playingEntry) skipEntry(draft, playingEntry)
  draft.updateRoom({
    ...IDLE_PLAYBACK_FIELDS,
    state: 'ended',
    endedAt: draft.now,
    recap: computeRecap(draft)
  })
}
