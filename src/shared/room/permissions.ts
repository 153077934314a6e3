import type { Member, QueueEntry, Role } from '../protocol/room-state'
import { isWaitingEntry } from './entries'

export type ActorRole = Role | 'display'

const DISPLAY_PERMISSIONS = ['pausePlayback', 'reportPlayback'] as const

const GUEST_PERMISSIONS = [
  'addSongs',
  'cancelOwnEntry',
  /** Pause and Play. */
  'pausePlayback',
  /** Skip, Replay and volume. */
  'controlPlayback',
  'rateSongs',
  'leaveRoom'
] as const

const MODERATOR_PERMISSIONS = [
  ...GUEST_PERMISSIONS,
  'approveEntries',
  /** Move to top also requires that the same user has Premium. */
  'reorderEntries',
  'cancelAnyEntry',
  'removeGuests'
] as const

const HOST_PERMISSIONS = [
  ...MODERATOR_PERMISSIONS,
  'configureRoom',
  'setRoles',
  'removeModerators',
  'manageDisplays',
  'endRoom'
] as const

export type Permission = (typeof HOST_PERMISSIONS | typeof DISPLAY_PERMISSIONS)[number]

const PERMISSIONS_BY_ROLE: Record<ActorRole, readonly Permission[]> = {
  display: DISPLAY_PERMISSIONS,
  guest: GUEST_PERMISSIONS,
  moderator: MODERATOR_PERMISSIONS,
  host: HOST_PERMISSIONS
}

export function hasPermission(role: ActorRole, permission: Permission): boolean {
  return PERMISSIONS_BY_ROLE[role].includes(permission)
}

/** Nobody can remove the host. */
export function canRemoveMember(role: ActorRole, targetRole: Role): boolean {
  if (targetRole === 'host') return false
  return hasPermission(role, targetRole === 'moderator' ? 'removeModerators' : 'removeGuests')
}

/** Only a pending or queued entry can be cancelled; a playing entry is skipped instead. */
export function canCancelEntry(
  member: Pick<Member, 'userId' | 'role'>,
  entry: Pick<QueueEntry, 'addedBy' | 'status'>
): boolean {
  if (!isWaitingEntry(entry)) return false
  return hasPermission(
    member.role,
    entry.addedBy === member.userId ? 'cancelOwnEntry' : 'cancelAnyEntry'
  )
}
