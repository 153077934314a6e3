import { useMemo } from 'react'
import type { Video } from '../../shared/protocol/catalog'
import { isActiveEntry } from '../../shared/room/entries'
import { formatClockDuration, formatSongTitle } from '../format'
import { useStableRows } from '../hooks/useStableRows'
import { useTranslate } from '../i18n/useTranslate'
import type { AddState } from '../queue/queue-adder'
import { useIsOnline, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

export interface SearchRow {
  /** The video id. */
  id: string
  title: string
  thumbUrl: string
  durationLabel: string
  /** "Already queued"; the song can still be added again. */
  queuedLabel: string | null
  addState: AddState
  /** "Add" or "Added" with the title, for screen readers. */
  addAccessibilityLabel: string
  canAdd: boolean
}

export function useSearchRows(videos: Video[]): SearchRow[] {
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const entries = useSnapshot(snapshot => snapshot.entries)
  const addStates = useStore(useClient().queueAdder.store, state => state)

  const rows = useMemo(() => {
    const queuedVideoIds = new Set(entries?.filter(isActiveEntry).map(entry => entry.videoId))
    return videos.map(({ videoId, title, thumbUrl, durationSec }) => {
      const addState = addStates[videoId] ?? 'idle'
      const addLabel = translate(addState === 'added' ? 'room.search.added' : 'room.search.add')
      return {
        id: videoId,
        title: formatSongTitle(translate, title),
        thumbUrl,
        durationLabel: formatClockDuration(durationSec),
        queuedLabel: queuedVideoIds.has(videoId) ? translate('room.search.alreadyQueued') : null,
        addState,
        addAccessibilityLabel: `${addLabel} ${title}`,
        canAdd: isOnline && addState === 'idle'
      }
    })
  }, [translate, videos, entries, addStates, isOnline])
  return useStableRows(rows)
}
