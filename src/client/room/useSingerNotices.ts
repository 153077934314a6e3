import { MINUTE_MS } from '../../shared/limits'
import type { QueueEntry, RoomSnapshot } from '../../shared/protocol/room-state'
import { selectRecentlyFinishedEntries } from '../../shared/room/entries'
import type { Notice } from '../action'
import { useTranslate } from '../i18n/useTranslate'
import { searchForAnotherVersion } from '../search/another-version'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { useStore } from '../useStore'
import { useSnapshot } from './useSnapshot'

const UNAVAILABLE_NOTICE_DURATION_MS = 5 * MINUTE_MS

export interface SingerNotices {
  /** Offers "Find another version" after the user's video could not be played. */
  unavailableNotice: Notice | null
}

function findUnavailableEntry(
  { entries, serverTime }: RoomSnapshot,
  userId?: string
): QueueEntry | undefined {
  return selectRecentlyFinishedEntries(entries).find(
    ({ unavailable, addedBy, endedAt }) =>
      unavailable &&
      addedBy === userId &&
      serverTime - (endedAt ?? 0) < UNAVAILABLE_NOTICE_DURATION_MS
  )
}

export function useSingerNotices({ onOpenSearch }: { onOpenSearch: () => void }): SingerNotices {
  const { roomDraft } = useClient()
  const translate = useTranslate()
  const userId = useUser()?.id
  const unavailableEntry = useSnapshot(snapshot => findUnavailableEntry(snapshot, userId))
  const dismissedEntryId = useStore(roomDraft, draft => draft.dismissedUnavailableEntryId)

  function createUnavailableNotice(entry: QueueEntry): Notice {
    const findVersion = (): void => {
      searchForAnotherVersion(roomDraft, entry)
      onOpenSearch()
    }
    const dismissNotice = (): void =>
      roomDraft.updateState({ dismissedUnavailableEntryId: entry.id })
    return {
      message: translate('room.alerts.unavailable', { title: entry.title }),
      actions: [
        { label: translate('room.queue.actions.findVersion'), onSelect: findVersion },
        { label: translate('common.dismiss'), onSelect: dismissNotice }
      ]
    }
  }

  const hasNotice = unavailableEntry && unavailableEntry.id !== dismissedEntryId
  return {
    unavailableNotice: hasNotice ? createUnavailableNotice(unavailableEntry) : null
  }
}
