import { createRefusal } from '../../../shared/protocol/errors'
import { isActiveMember } from '../../../shared/room/members'
import { canRemoveMember } from '../../../shared/room/permissions'
import { requireMembership, requirePermission } from '../authorization'
import { cancelWaitingEntries } from '../transitions/cancellation'
import { defineCommand, type RequestInput } from './define-command'

export const leaveRoom = defineCommand(
  'room:update',
  (draft, { actor }: RequestInput<'room:leave'>) => {
    requirePermission(draft, actor, 'leaveRoom')
    draft.members.putRow({ ...requireMembership(draft, actor.id), leftAt: draft.now })
    cancelWaitingEntries(draft, draft.listUserEntries(actor.id))
  }
)

export const removeMember = defineCommand(
  'member:removed',
  (draft, { actor, userId }: RequestInput<'member:remove'>) => {
    const role = requirePermission(draft, actor, 'removeGuests')
    const member = draft.members.get(userId)
    if (!member) throw createRefusal('memberNotFound')
    if (!canRemoveMember(role, member.role)) throw createRefusal('forbidden')
    draft.members.putRow({ ...member, removed: true })
    cancelWaitingEntries(draft, draft.listUserEntries(userId))
  }
)

export const setMemberRole = defineCommand(
  'room:update',
  (draft, { actor, userId, role }: RequestInput<'member:set-role'>) => {
    requirePermission(draft, actor, 'setRoles')
    const member = draft.members.get(userId)
    if (!member || !isActiveMember(member)) throw createRefusal('memberNotFound')
    if (member.role === 'host') throw createRefusal('forbidden')
    draft.members.putRow({ ...member, role })
  }
)
