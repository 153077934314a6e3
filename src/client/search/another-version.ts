import { TEXT_LENGTHS } from '../../shared/limits'
import type { QueueEntry } from '../../shared/protocol/room-state'
import { normalizeText } from '../../shared/protocol/validation'
import type { RoomDraft } from '../room/room-draft'
import type { Store } from '../store'

/** Bracketed text names the version or the channel, which another version does not share. */
const BRACKETED_TEXT = /\([^)]*\)|\[[^\]]*\]/g

/** Fills the search with the title of `entry` and dismisses that entry's notice. */
export function searchForAnotherVersion(
  roomDraft: Store<RoomDraft>,
  { id, title }: Pick<QueueEntry, 'id' | 'title'>
): void {
  const songName = normalizeText(title.replace(BRACKETED_TEXT, ' ')) || title
  const searchText = Array.from(songName).slice(0, TEXT_LENGTHS.searchQuery.max).join('')
  roomDraft.updateState({ searchText, genre: null, dismissedUnavailableEntryId: id })
}
