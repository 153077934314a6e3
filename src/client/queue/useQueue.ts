import { useMemo } from 'react'
import { hasPremium } from '../../shared/protocol/accounts'
import { createRefusal } from '../../shared/protocol/errors'
import type { QueueEntry } from '../../shared/protocol/room-state'
import { confirmDestructiveAction } from '../confirm-action'
import type { Client } from '../create-client'
import { formatSongTitle } from '../format'
import { useStableCallback } from '../hooks/useStableCallback'
import { useStableRows } from '../hooks/useStableRows'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { useIsOnline, useOwnMember, usePermission, useSnapshot } from '../room/useSnapshot'
import { searchForAnotherVersion } from '../search/another-version'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { createQueueRows, type EntryActionId, type QueueRow } from './queue-rows'
import { useQueueOrder } from './useQueueOrder'
import { estimateRemainingMinutes, estimateWaitMinutes } from './wait-estimate'

const ACTIVE_STATUSES = ['playing', 'pending', 'queued']

interface QueueOptions {
  /** Called when a free user chooses Move to top. */
  onUpgrade: () => void
  /** Called by "Find another version", after it has filled in the search. */
  onOpenSearch: () => void
}

export interface Queue {
  playingRow: QueueRow | null
  pendingRows: QueueRow[]
  /** In playback order. */
  queuedRows: QueueRow[]
  /** The most recent first. */
  finishedRows: QueueRow[]
  sectionTitles: Record<'playing' | 'pending' | 'queued' | 'finished', string>
  /** True when no entry is playing, pending or queued. */
  isEmpty: boolean
  canReorder: boolean
  /** True while offline: dragging and row actions are disabled. */
  isDisabled: boolean
  rotationNote: string | null
  /** Keeps its identity. */
  runEntryAction: (entryId: string, actionId: EntryActionId) => void
  /** Completes a drag; `toIndex` is the row's new index in `queuedRows`. Keeps its identity. */
  moveEntry: (entryId: string, toIndex: number) => void
}

async function cancelEntry(client: Client, entry: QueueEntry): Promise<void> {
  const translate = client.languages.i18n.t
  const isConfirmed = await confirmDestructiveAction(client, {
    title: translate('room.queue.cancelTitle'),
    message: `${entry.singerName} – ${formatSongTitle(translate, entry.title)}`,
    confirmLabel: translate('common.remove')
  })
  if (isConfirmed) await sendCommand(client, 'entry:remove', { entryId: entry.id })
}

function useQueueRows(queuedEntries: QueueEntry[]): QueueRow[] {
  const translate = useTranslate()
  const ownMember = useOwnMember()
  const entries = useSnapshot(snapshot => snapshot.entries)
  const members = useSnapshot(snapshot => snapshot.members)
  const scoringOn = useSnapshot(({ room }) => room.scoringOn) ?? false
  const remainingMinutes = useSnapshot(estimateRemainingMinutes) ?? 0

  return useMemo(() => {
    if (!entries || !members || !ownMember) return []
    const waitMinutes = estimateWaitMinutes(queuedEntries, remainingMinutes, scoringOn)
    return createQueueRows(translate, { entries, queuedEntries, waitMinutes, members, ownMember })
  }, [translate, entries, queuedEntries, members, ownMember, remainingMinutes, scoringOn])
}

export function useQueue({ onUpgrade, onOpenSearch }: QueueOptions): Queue {
  const client = useClient()
  const translate = useTranslate()
  const user = useUser()
  const isOnline = useIsOnline()
  const canReorder = usePermission('reorderEntries')
  const rotation = useSnapshot(({ room }) => room.rotation)
  const { queuedEntries, moveEntry, moveEntryToTop } = useQueueOrder()
  const rows = useQueueRows(queuedEntries)
  const [playingRow = null] = useStableRows(rows.filter(row => row.status === 'playing'))
  const pendingRows = useStableRows(rows.filter(row => row.status === 'pending'))
  const queuedRows = useStableRows(rows.filter(row => row.status === 'queued'))
  const finishedRows = useStableRows(rows.filter(row => !ACTIVE_STATUSES.includes(row.status)))

  const runEntryAction = useStableCallback((entryId: string, actionId: EntryActionId) => {
    const entry = client.connection.store
      .getState()
      .snapshot?.entries.find(({ id }) => id === entryId)
    if (!entry) return client.showError(createRefusal('entryNotFound'))
    const index = queuedEntries.findIndex(({ id }) => id === entryId)
    switch (actionId) {
      case 'approve':
      case 'reject':
        return void sendCommand(client, 'entry:approve', {
          entryId,
          approved: actionId === 'approve'
        })
      case 'moveToTop':
        return user && hasPremium(user) ? void moveEntryToTop(entryId) : onUpgrade()
      case 'moveUp':
        return void moveEntry(entryId, index - 1)
      case 'moveDown':
        return void moveEntry(entryId, index + 1)
      case 'cancel':
        return void cancelEntry(client, entry)
      case 'findVersion':
        searchForAnotherVersion(client.roomDraft, entry)
        return onOpenSearch()
    }
  })

  return {
    playingRow,
    pendingRows,
    queuedRows,
    finishedRows,
    sectionTitles: {
      playing: translate('room.queue.sections.playing'),
      pending: translate('room.queue.sections.pending', { songCount: pendingRows.length }),
      queued: translate('room.queue.sections.queued', { songCount: queuedRows.length }),
      finished: translate('room.queue.sections.finished')
    },
    isEmpty: rows.length === finishedRows.length,
    canReorder,
    isDisabled: !isOnline,
    rotationNote: rotation ? translate('room.queue.rotationNote') : null,
    runEntryAction,
    moveEntry
  }
}
