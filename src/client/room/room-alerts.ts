import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import type { Client } from '../create-client'
import { findNextEntry } from './next-singer'

interface RoomChange {
  previous: RoomSnapshot
  current: RoomSnapshot
  userId: string
}

function reportApprovals(
  { platform, languages }: Client,
  { previous, current, userId }: RoomChange
): void {
  if (previous.entries === current.entries) return
  const translate = languages.i18n.t
  const ownPendingIds = new Set(
    previous.entries
      .filter(entry => entry.addedBy === userId && entry.status === 'pending')
      .map(entry => entry.id)
  )
  for (const { status, title } of current.entries.filter(entry => ownPendingIds.has(entry.id))) {
    if (status === 'rejected') {
      platform.showToast(translate('room.alerts.rejected', { title }), 'info')
    } else if (status === 'queued' || status === 'playing') {
      platform.showToast(translate('room.alerts.approved', { title }), 'success')
    }
  }
}

function reportPromotion(
  { platform, languages }: Client,
  { previous, current, userId }: RoomChange
): void {
  const [previousRole, role] = [previous, current].map(
    ({ members }) => members.find(member => member.userId === userId)?.role
  )
  if (previousRole === 'guest' && role === 'moderator') {
    platform.showToast(languages.i18n.t('room.alerts.promoted'), 'info')
  }
}

function announceSongChange(
  { platform, languages }: Client,
  { previous, current }: RoomChange
): void {
  const entry = findCurrentEntry(current)
  if (!entry || entry.id === previous.room.currentEntryId) return
  const { singerName, title } = entry
  platform.announceMessage(languages.i18n.t('room.alerts.songChanged', { singerName, title }))
}

function alertNextSinger(
  { platform, languages, roomDraft }: Client,
  snapshot: RoomSnapshot,
  userId: string
): void {
  const { alertedEntryIds } = roomDraft.getState()
  const entry = findNextEntry(snapshot)
  if (entry?.addedBy !== userId || alertedEntryIds.includes(entry.id)) return
  roomDraft.updateState({ alertedEntryIds: [...alertedEntryIds, entry.id] })
  platform.vibrateDevice()
  platform.announceMessage(languages.i18n.t('room.alerts.youAreNext'))
}

/** Raises the toasts, announcements and vibrations of the followed room, on every screen. */
export function subscribeToRoomAlerts(client: Client): void {
  const { connection, sessions } = client
  let latestSnapshot = connection.store.getState().snapshot

  connection.store.subscribe(() => {
    const previous = latestSnapshot
    const current = connection.store.getState().snapshot
    const userId = sessions.getSession()?.user.id
    latestSnapshot = current
    if (!userId || !current || current === previous) return

    if (previous?.room.id === current.room.id) {
      const change = { previous, current, userId }
      reportApprovals(client, change)
      reportPromotion(client, change)
      announceSongChange(client, change)
    }
    alertNextSinger(client, current, userId)
  })
}
