import { sumBy } from 'es-toolkit'
import type { RoomDraft } from '../state/room-draft'
import { getRatingKey, type Rating } from '../state/stored-rows'

const POINTS_PER_STAR = 20

export function listCurrentRatings(draft: RoomDraft): Rating[] {
  const entryId = draft.room.currentEntryId
  if (entryId === null) return []
  return draft.members
    .listRows()
    .flatMap(({ userId }) => draft.ratings.get(getRatingKey({ entryId, raterId: userId })) ?? [])
}

/** An entry without ratings keeps a null `score`. */
export function scoreCurrentEntry(draft: RoomDraft): void {
  const entry = draft.findCurrentEntry()
  const ratings = listCurrentRatings(draft)
  if (!entry || ratings.length === 0) return
  const totalPoints = sumBy(ratings, rating => rating.stars * POINTS_PER_STAR)
  draft.entries.putRow({ ...entry, score: Math.round(totalPoints / ratings.length) })
}
