import type { QueueEntry, RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import { useStableCallback } from '../hooks/useStableCallback'
import { useIsInRoom, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

export interface RatingSheetState {
  /** True during the rating window, until the user dismisses the sheet. */
  isOpen: boolean
  /** True while a dismissed sheet's window is still open. */
  canReopen: boolean
  /** Keeps its identity. */
  openSheet: () => void
  /** Keeps its identity. */
  dismissSheet: () => void
}

export function findRatedEntry(snapshot: RoomSnapshot): QueueEntry | undefined {
  return snapshot.room.phase === 'rating' ? findCurrentEntry(snapshot) : undefined
}

/** Follows the room's phase instead of an event, so a phone that wakes mid-window opens it too. */
export function useRatingSheet(): RatingSheetState {
  const { roomDraft } = useClient()
  const entryId = useSnapshot(snapshot => findRatedEntry(snapshot)?.id) ?? null
  const isDismissed = useStore(roomDraft, draft => draft.dismissedRatingEntryId === entryId)
  const isWindowOpen = useIsInRoom() && entryId !== null
  return {
    isOpen: isWindowOpen && !isDismissed,
    canReopen: isWindowOpen && isDismissed,
    openSheet: useStableCallback(() => roomDraft.updateState({ dismissedRatingEntryId: null })),
    dismissSheet: useStableCallback(() =>
      roomDraft.updateState({ dismissedRatingEntryId: entryId })
    )
  }
}
