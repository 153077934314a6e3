import { useEffect } from 'react'
import { readPreference, writePreference } from '../preferences'
import type { OwnRating } from '../room/room-draft'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

interface SavedRating {
  savedRating: OwnRating | null
  saveRating: (rating: OwnRating) => void
}

/** The user's last acknowledged rating. Snapshots omit ratings, so the device stores it. */
export function useSavedRating(): SavedRating {
  const { platform, roomDraft } = useClient()
  const storage = platform.preferenceStorage
  const userId = useUser()?.id
  const savedRating = useStore(roomDraft, draft => draft.rating)

  useEffect(() => {
    void readPreference(storage, 'lastRating').then(rating => {
      if (!rating || rating.userId !== userId || roomDraft.getState().rating) return
      roomDraft.updateState({ rating })
    })
  }, [roomDraft, storage, userId])

  function saveRating(rating: OwnRating): void {
    roomDraft.updateState({ rating })
    if (userId) void writePreference(storage, 'lastRating', { ...rating, userId })
  }

  return { savedRating, saveRating }
}
