import { memoize } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { EntryStatus, Member, QueueEntry } from '../../shared/protocol/room-state'
import { compareByPosition, selectRecentlyFinishedEntries } from '../../shared/room/entries'
import { canCancelEntry, hasPermission } from '../../shared/room/permissions'
import type { RowAction } from '../action'
import { formatMinutes, formatSongTitle } from '../format'
import { createSingerLabeler } from '../room/singer-label'

export type EntryActionId =
  'approve' | 'reject' | 'moveToTop' | 'moveUp' | 'moveDown' | 'cancel' | 'findVersion'

/** The actions that a row shows as buttons, as well as in its menu. */
export const BUTTON_ACTION_IDS: EntryActionId[] = ['approve', 'reject', 'findVersion']

export interface QueueRow {
  id: string
  videoId: string
  title: string
  /** Empty when the video no longer exists. */
  thumbUrl: string
  singerName: string
  singerColor: string
  isOwn: boolean
  status: EntryStatus | 'unavailable'
  statusLabel: string
  /** Such as "In about 8 min"; null unless the entry is queued. */
  waitLabel: string | null
  /** What this user may do with the entry. */
  actions: RowAction<EntryActionId>[]
}

interface QueueRowsInput {
  entries: QueueEntry[]
  /** The queued entries in playback order. */
  queuedEntries: QueueEntry[]
  /** The estimated wait of each of `queuedEntries`. */
  waitMinutes: number[]
  members: Member[]
  ownMember: Member
}

function listEntryActionIds(member: Member, entry: QueueEntry): EntryActionId[] {
  const isOwn = entry.addedBy === member.userId
  if (entry.unavailable) return isOwn && entry.title ? ['findVersion'] : []
  if (entry.status === 'pending' && hasPermission(member.role, 'approveEntries')) {
    return isOwn ? ['approve', 'reject', 'cancel'] : ['approve', 'reject']
  }
  return canCancelEntry(member, entry) ? ['cancel'] : []
}

function listMoveActionIds(member: Member, index: number, entryCount: number): EntryActionId[] {
  if (!hasPermission(member.role, 'reorderEntries')) return []
  const actionIds: EntryActionId[] = index > 0 ? ['moveToTop', 'moveUp'] : []
  return index < entryCount - 1 ? [...actionIds, 'moveDown'] : actionIds
}

/** Returns the playing, pending, queued and recently finished rows, in that order. */
export function createQueueRows(
  translate: TFunction,
  { entries, queuedEntries, waitMinutes, members, ownMember }: QueueRowsInput
): QueueRow[] {
  const getSingerLabel = createSingerLabeler(members)
  // A queue can have 2,000 rows, so each label is translated once.
  const getStatusLabel = memoize((status: QueueRow['status']) =>
    translate(`room.queue.statuses.${status}`)
  )
  const getAction = memoize((id: EntryActionId) => ({
    id,
    label: translate(`room.queue.actions.${id}`),
    isDestructive: id === 'reject' || id === 'cancel'
  }))
  const getWaitLabel = memoize((minutes: number) =>
    minutes === 0
      ? translate('room.queue.noWait')
      : translate('room.queue.wait', { duration: formatMinutes(translate, minutes) })
  )

  function createRow(entry: QueueEntry): QueueRow {
    const singer = getSingerLabel(entry)
    const status = entry.unavailable ? 'unavailable' : entry.status
    return {
      id: entry.id,
      videoId: entry.videoId,
      title: formatSongTitle(translate, entry.title),
      thumbUrl: entry.thumbUrl,
      singerName: singer.name,
      singerColor: singer.color,
      isOwn: entry.addedBy === ownMember.userId,
      status,
      statusLabel: getStatusLabel(status),
      waitLabel: null,
      actions: listEntryActionIds(ownMember, entry).map(getAction)
    }
  }

  function createQueuedRow(entry: QueueEntry, index: number): QueueRow {
    const row = createRow(entry)
    const moveActions = listMoveActionIds(ownMember, index, queuedEntries.length).map(getAction)
    const waitLabel = getWaitLabel(waitMinutes[index] ?? 0)
    return { ...row, waitLabel, actions: [...moveActions, ...row.actions] }
  }

  const pendingEntries = entries.filter(entry => entry.status === 'pending').sort(compareByPosition)
  return [
    ...entries.filter(entry => entry.status === 'playing').map(createRow),
    ...pendingEntries.map(createRow),
    ...queuedEntries.map(createQueuedRow),
    ...selectRecentlyFinishedEntries(entries).map(createRow)
  ]
}
