import { createRefusal, type ErrorCode } from '../../shared/protocol/errors'
import type { Member } from '../../shared/protocol/room-state'
import { hasPermission, type ActorRole, type Permission } from '../../shared/room/permissions'
import type { RoomDraft } from './state/room-draft'
import type { RoomState } from './state/room-state'

/** The sender of a request. `id` is a user id or a display id. */
export interface Actor {
  kind: 'user' | 'display'
  id: string
}

type RoomView = RoomState | RoomDraft

/** Returns the member row of a user who has joined, may have left, and has not been removed. */
export function requireMembership(view: RoomView, userId: string): Member {
  const member = view.members.get(userId)
  if (!member) throw createRefusal('notMember')
  if (member.removed) throw createRefusal('removedFromRoom')
  return member
}

/** Returns null for a current member or a paired display, and otherwise why `actor` is refused. */
export function findAccessErrorCode(view: RoomView, actor: Actor): ErrorCode | null {
  if (actor.kind === 'display') return view.displays.get(actor.id) ? null : 'notMember'
  const member = view.members.get(actor.id)
  if (!member) return 'notMember'
  if (member.removed) return 'removedFromRoom'
  return member.leftAt !== null && view.room.state === 'open' ? 'notMember' : null
}

/** Returns the role of a current member or a paired display, and refuses any other `actor`. */
export function requireRole(view: RoomView, actor: Actor): ActorRole {
  const errorCode = findAccessErrorCode(view, actor)
  if (errorCode) throw createRefusal(errorCode)
  return actor.kind === 'display' ? 'display' : requireMembership(view, actor.id).role
}

/** Refuses `actor` unless the room is open and the actor's role has `permission`. */
export function requirePermission(view: RoomView, actor: Actor, permission: Permission): ActorRole {
  const role = requireRole(view, actor)
  if (view.room.state === 'ended') throw createRefusal('roomEnded')
  if (!hasPermission(role, permission)) throw createRefusal('forbidden')
  return role
}

export function requirePairingPermission(view: RoomView, actor: Actor): void {
  if (!hasPermission(requireRole(view, actor), 'manageDisplays')) {
    throw createRefusal('pairingRequiresHost')
  }
  requirePermission(view, actor, 'manageDisplays')
}
