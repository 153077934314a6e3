import type { Member, RoomSnapshot } from '../../shared/protocol/room-state'
import { isActiveMember } from '../../shared/room/members'
import { hasPermission, type Permission } from '../../shared/room/permissions'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

/** Returns undefined outside a room. `selectValue` must not create a new object. */
export function useSnapshot<Value>(
  selectValue: (snapshot: RoomSnapshot) => Value
): Value | undefined {
  return useStore(useClient().connection.store, ({ snapshot }) =>
    snapshot ? selectValue(snapshot) : undefined
  )
}

/** False while the room shows "Reconnecting…" and its controls are disabled. */
export function useIsOnline(): boolean {
  return useStore(useClient().connection.store, state => state.isOnline)
}

export function useOwnMember(): Member | undefined {
  const userId = useUser()?.id
  return useSnapshot(({ members }) => members.find(member => member.userId === userId))
}

/** False once the user has left, was removed or is refused, although the last snapshot remains. */
export function useIsInRoom(): boolean {
  const userId = useUser()?.id
  return useStore(useClient().connection.store, ({ snapshot, accessError }) => {
    const member = snapshot?.members.find(candidate => candidate.userId === userId)
    return accessError === null && member !== undefined && isActiveMember(member)
  })
}

export function usePermission(permission: Permission): boolean {
  const member = useOwnMember()
  return member !== undefined && hasPermission(member.role, permission)
}
