import type { Session, User } from '../../shared/protocol/accounts'
import type { AuthContext } from './auth-context'
import type { AuthenticatedSession } from './session-store'

export function getGuestName(session: AuthenticatedSession | null): string | undefined {
  return session?.user.isAnonymous ? session.user.displayName : undefined
}

/** Starts a session for `account`. A guest in `previousSession` is merged into it and deleted. */
export async function completeSignIn(
  { accounts, rooms, sessions }: AuthContext,
  account: User,
  previousSession: AuthenticatedSession | null
): Promise<Session> {
  const session = await sessions.createSession(account)
  if (previousSession?.user.isAnonymous) {
    await rooms.mergeGuest(previousSession.user.id, account)
    await accounts.deleteUser(previousSession.user.id)
    rooms.disconnectSessions([previousSession.tokenHash])
  }
  return session
}
