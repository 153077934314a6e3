import type { User } from '../../../shared/protocol/accounts'
import { createRefusal } from '../../../shared/protocol/errors'
import type { Member } from '../../../shared/protocol/room-state'
import { isActiveMember } from '../../../shared/room/members'
import type { RoomDraft } from '../state/room-draft'
import type { StoredRoom } from '../state/stored-rows'
import { applyHostTier } from '../transitions/host-tier'
import { defineCommand } from './define-command'

interface JoinInput {
  user: User
  hostHasPremium: boolean
  /** The room's password hash if the typed password matched it; otherwise null. */
  verifiedPasswordHash: string | null
}

/** An admitted member counts towards `maxMembers` and skips the join checks. The host always is. */
export function isAdmittedMember(member: Member | undefined): boolean {
  return member !== undefined && (member.role === 'host' || isActiveMember(member))
}

export function createMemberRow(room: StoredRoom, user: User, joinedAt: number): Member {
  return {
    roomId: room.id,
    userId: user.id,
    name: user.displayName,
    role: user.id === room.hostId ? 'host' : 'guest',
    isAnonymous: user.isAnonymous,
    joinedAt,
    removed: false,
    leftAt: null,
    lastFinishedAt: null
  }
}

function assertRoomJoinable(draft: RoomDraft, verifiedPasswordHash: string | null): void {
  const { locked, passwordHash, maxMembers } = draft.room
  if (locked) throw createRefusal('roomLocked')
  if (passwordHash !== null && passwordHash !== verifiedPasswordHash) {
    throw createRefusal('wrongPassword')
  }
  if (
    maxMembers !== null &&
    draft.members.listRows().filter(isAdmittedMember).length >= maxMembers
  ) {
    throw createRefusal('roomFull', { limit: maxMembers })
  }
}

export const joinRoom = defineCommand('member:joined', (draft, input: JoinInput) => {
  const member = draft.members.get(input.user.id)
  if (draft.room.state === 'ended') throw createRefusal('roomNotFound')
  if (member?.removed) throw createRefusal('removedFromRoom')
  applyHostTier(draft, input.hostHasPremium)
  if (!isAdmittedMember(member)) assertRoomJoinable(draft, input.verifiedPasswordHash)
  draft.members.putRow(
    member ? { ...member, leftAt: null } : createMemberRow(draft.room, input.user, draft.now)
  )
})
