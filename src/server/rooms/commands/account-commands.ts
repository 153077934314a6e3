import { hasPremium, type User } from '../../../shared/protocol/accounts'
import type { Member, Role } from '../../../shared/protocol/room-state'
import type { RoomDraft } from '../state/room-draft'
import { getRatingKey } from '../state/stored-rows'
import { cancelWaitingEntries } from '../transitions/cancellation'
import { closeRoom } from '../transitions/close-room'
import { applyHostTier } from '../transitions/host-tier'
import { skipEntry } from '../transitions/phases'
import { refreshRecapText } from '../transitions/recap'
import { listCurrentRatings } from '../transitions/scoring'
import { defineCommand } from './define-command'

/** Replaces the name of a deleted account. It needs no translation. */
const ERASED_SINGER_NAME = '—'
const ROLE_RANKS: Record<Role, number> = { guest: 0, moderator: 1, host: 2 }

/** Makes `member` and its entries those of `user`. A `singerName` that the adder typed is kept. */
function assignIdentity(draft: RoomDraft, member: Member, user: User): Member {
  // A removed member must not be able to show new text to the room, and a recap keeps its names.
  const name = member.removed || draft.room.state === 'ended' ? member.name : user.displayName
  for (const entry of draft.listUserEntries(member.userId)) {
    const singerName = entry.singerName === member.name ? name : entry.singerName
    draft.entries.putRow({ ...entry, addedBy: user.id, singerName })
  }
  return { ...member, userId: user.id, name, isAnonymous: user.isAnonymous }
}

function mergeMembers(account: Member, guest: Member): Member {
  return {
    ...account,
    role: ROLE_RANKS[guest.role] > ROLE_RANKS[account.role] ? guest.role : account.role,
    joinedAt: Math.min(account.joinedAt, guest.joinedAt),
    removed: account.role !== 'host' && (account.removed || guest.removed),
    leftAt: guest.leftAt === null ? null : account.leftAt,
    lastFinishedAt: Math.max(account.lastFinishedAt ?? 0, guest.lastFinishedAt ?? 0) || null
  }
}

/** Keeps one rating per rater and entry, and none by the singer in an open rating window. */
function transferRatings(draft: RoomDraft, guestId: string, accountId: string): void {
  for (const rating of draft.ratings.listRows().filter(({ raterId }) => raterId === guestId)) {
    const accountRating = { ...rating, raterId: accountId }
    draft.ratings.deleteRow(rating)
    if (!draft.ratings.get(getRatingKey(accountRating))) draft.ratings.putRow(accountRating)
  }
  if (draft.room.phase !== 'rating') return
  const singerId = draft.findCurrentEntry()?.addedBy
  const singerRating = listCurrentRatings(draft).find(rating => rating.raterId === singerId)
  if (singerRating) draft.ratings.deleteRow(singerRating)
}

function recountOpenRatings(draft: RoomDraft): void {
  if (draft.room.phase !== 'rating') return
  draft.updateRoom({ ratingCount: listCurrentRatings(draft).length })
}

export const applyUserChange = defineCommand('room:update', (draft, user: User) => {
  const member = draft.members.get(user.id)
  if (!member || draft.room.state === 'ended') return
  draft.members.putRow(assignIdentity(draft, member, user))
  if (member.role === 'host') applyHostTier(draft, hasPremium(user))
})

export const mergeGuest = defineCommand(
  'room:update',
  (draft, { guestId, account }: { guestId: string; account: User }) => {
    const guestMember = draft.members.get(guestId)
    if (!guestMember) return
    draft.members.deleteRow(guestMember)
    const transferredMember = assignIdentity(draft, guestMember, account)
    const accountMember = draft.members.get(account.id)
    const member = accountMember
      ? mergeMembers(accountMember, transferredMember)
      : transferredMember
    draft.members.putRow(member)
    if (member.removed) cancelWaitingEntries(draft, draft.listUserEntries(account.id))
    transferRatings(draft, guestId, account.id)
    recountOpenRatings(draft)
  }
)

export const eraseUser = defineCommand('room:update', (draft, userId: string) => {
  const member = draft.members.get(userId)
  if (!member) return
  if (member.role === 'host') closeRoom(draft)
  cancelWaitingEntries(draft, draft.listUserEntries(userId))
  const playingEntry = draft.findPlayingEntry()
  if (playingEntry?.addedBy === userId) skipEntry(draft, playingEntry)

  for (const entry of draft.listUserEntries(userId)) {
    draft.entries.putRow({ ...entry, singerName: ERASED_SINGER_NAME })
  }
  for (const rating of draft.ratings.listRows()) {
    if (rating.raterId === userId) draft.ratings.deleteRow(rating)
  }
  draft.members.deleteRow(member)
  recountOpenRatings(draft)
  refreshRecapText(draft)
})
