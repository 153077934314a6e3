import type { TFunction } from 'i18next'
import { useMemo } from 'react'
import type { Member, Role } from '../../shared/protocol/room-state'
import { compareByJoinOrder, computeMemberLabels, isActiveMember } from '../../shared/room/members'
import { canRemoveMember, hasPermission } from '../../shared/room/permissions'
import { colors } from '../../shared/theme'
import type { RowAction } from '../action'
import { useStableCallback } from '../hooks/useStableCallback'
import { useStableRows } from '../hooks/useStableRows'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { useIsOnline, useOwnMember, usePermission, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { removeMember } from './remove-member'

const ROLE_RANKS: Record<Role, number> = { host: 0, moderator: 1, guest: 2 }

export type MemberActionId = 'promote' | 'demote' | 'remove'

export interface MemberRow {
  /** The user id. */
  id: string
  name: string
  color: string
  role: Role
  roleLabel: string
  isOwn: boolean
  actions: RowAction<MemberActionId>[]
}

export interface Members {
  /** The host, then moderators, then guests. */
  rows: MemberRow[]
  /** Such as "3 of 10 people". */
  countLabel: string
  /** Tells the host of a full room that Premium lifts the limit; it leads to Upgrade. */
  upgradeNote: string | null
  isDisabled: boolean
  /** Keeps its identity. */
  runMemberAction: (userId: string, actionId: MemberActionId) => void
}

function listActionIds(ownRole: Role, targetRole: Role): MemberActionId[] {
  const actionIds: MemberActionId[] = []
  if (hasPermission(ownRole, 'setRoles') && targetRole !== 'host') {
    actionIds.push(targetRole === 'guest' ? 'promote' : 'demote')
  }
  if (canRemoveMember(ownRole, targetRole)) actionIds.push('remove')
  return actionIds
}

function createMemberRows(translate: TFunction, members: Member[], ownMember: Member): MemberRow[] {
  const labels = computeMemberLabels(members)
  return members
    .filter(isActiveMember)
    .sort(
      (left, right) =>
        ROLE_RANKS[left.role] - ROLE_RANKS[right.role] || compareByJoinOrder(left, right)
    )
    .map(({ userId, name, role }) => ({
      id: userId,
      ...(labels.get(userId) ?? { name, color: colors.textSecondary }),
      role,
      roleLabel: translate(`room.roles.${role}`),
      isOwn: userId === ownMember.userId,
      actions: listActionIds(ownMember.role, role).map(id => ({
        id,
        label: translate(`room.members.actions.${id}`),
        isDestructive: id === 'remove'
      }))
    }))
}

export function useMembers(): Members {
  const client = useClient()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const ownMember = useOwnMember()
  const canLock = usePermission('configureRoom')
  const members = useSnapshot(snapshot => snapshot.members)
  const limit = useSnapshot(({ room }) => room.maxMembers)
  const isLocked = useSnapshot(({ room }) => room.locked)
  const rows = useStableRows(
    useMemo(
      () => (members && ownMember ? createMemberRows(translate, members, ownMember) : []),
      [translate, members, ownMember]
    )
  )

  const runMemberAction = useStableCallback((userId: string, actionId: MemberActionId) => {
    if (actionId !== 'remove') {
      const role = actionId === 'promote' ? 'moderator' : 'guest'
      return void sendCommand(client, 'member:set-role', { userId, role })
    }
    const name = rows.find(row => row.id === userId)?.name ?? ''
    const isAnonymous = members?.find(member => member.userId === userId)?.isAnonymous ?? false
    void removeMember(client, {
      userId,
      name,
      shouldOfferLock: isAnonymous && canLock && !isLocked
    })
  })

  const count = rows.length
  const isFull = limit ? count >= limit : false
  return {
    rows,
    countLabel: limit
      ? translate('room.members.countWithLimit', { memberCount: count, limit })
      : translate('room.members.count', { count }),
    upgradeNote:
      isFull && ownMember?.role === 'host' ? translate('room.members.upgradeNote') : null,
    isDisabled: !isOnline,
    runMemberAction
  }
}
