import { accountRoutes } from '../../shared/protocol/accounts'
import type { AuthContext } from './auth-context'
import { deleteAccount } from './delete-account'

export function addAccountRoutes(context: AuthContext): void {
  const { accounts, api, rateLimits, rooms, sessions } = context

  api.addRoute(accountRoutes.createGuestSession, async ({ input, ipAddress }) => {
    await rateLimits.registrationsPerIpAddress.consumePoint(ipAddress)
    return sessions.createUserSession({ displayName: input.displayName, isAnonymous: true })
  })

  api.addRoute(accountRoutes.deleteSession, async ({ session }) => {
    await sessions.deleteSession(session.tokenHash)
    rooms.disconnectSessions([session.tokenHash])
    return {}
  })

  api.addRoute(accountRoutes.getAccount, async ({ session: { user } }) => ({
    user,
    email: await accounts.findEmail(user.id)
  }))

  api.addRoute(accountRoutes.updateAccount, async ({ input: { displayName }, session }) => {
    await accounts.renameUser(session.user.id, displayName)
    const user = { ...session.user, displayName }
    await rooms.applyUserChange(user)
    return { user }
  })

  api.addRoute(accountRoutes.deleteAccount, async ({ session }) => {
    await deleteAccount(context, session.user.id)
    return {}
  })
}
