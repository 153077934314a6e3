import { createRefusal } from '../../../shared/protocol/errors'
import { requirePermission } from '../authorization'
import { getRatingKey } from '../state/stored-rows'
import { defineCommand, type RequestInput } from './define-command'

export const submitRating = defineCommand(
  'room:update',
  (draft, { actor, entryId, stars }: RequestInput<'rating:submit'>) => {
    requirePermission(draft, actor, 'rateSongs')
    const { room, now } = draft
    const entry = draft.findCurrentEntry()
    const isWindowOpen = room.phase === 'rating' && now < (room.phaseEndsAt ?? 0)
    if (!isWindowOpen || entry?.id !== entryId) throw createRefusal('ratingClosed')
    if (entry.addedBy === actor.id) throw createRefusal('ownSongRating')

    const rating = { roomId: room.id, entryId, raterId: actor.id, stars }
    const previousRating = draft.ratings.get(getRatingKey(rating))
    draft.ratings.putRow({ ...rating, createdAt: previousRating?.createdAt ?? now })
    if (!previousRating) draft.updateRoom({ ratingCount: room.ratingCount + 1 })
  }
)
