import type { Genre } from '../../shared/protocol/catalog'
import type { RoomConnection } from '../connection/room-connection'
import { Store } from '../store'

export interface OwnRating {
  entryId: string
  stars: number
}

/** This device's own state in the current room. It outlives the tab or sheet that shows it. */
export interface RoomDraft {
  searchText: string
  genre: Genre | null
  singerName: string
  rating: OwnRating | null
  dismissedRatingEntryId: string | null
  dismissedUnavailableEntryId: string | null
  /** The entries for which "You're next" has already vibrated. */
  alertedEntryIds: string[]
}

const EMPTY_DRAFT: RoomDraft = {
  searchText: '',
  genre: null,
  singerName: '',
  rating: null,
  dismissedRatingEntryId: null,
  dismissedUnavailableEntryId: null,
  alertedEntryIds: []
}

/** The store resets whenever `connection` follows another room. */
export function createRoomDraftStore(connection: RoomConnection): Store<RoomDraft> {
  const store = new Store(EMPTY_DRAFT)
  let draftRoomId: string | null = null
  connection.store.subscribe(() => {
    const { roomId } = connection.store.getState()
    if (roomId === draftRoomId) return
    draftRoomId = roomId
    store.updateState(EMPTY_DRAFT)
  })
  return store
}
