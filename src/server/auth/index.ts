import type { ServerContext } from '../context'
import { addAccountRoutes } from './account-routes'
import { AccountStore } from './account-store'
import type { AuthContext, AuthDependencies } from './auth-context'
import { createCleanupJob } from './cleanup-job'
import { addEmailSignInRoutes } from './email-sign-in-routes'
import { addPlatformSignInRoutes } from './platform-sign-in-routes'
import { SingleUseTokenStore } from './single-use-token-store'

export function mountAuth(serverContext: ServerContext, dependencies: AuthDependencies): void {
  const { sequelize, clock, scheduler } = serverContext
  const context: AuthContext = {
    ...serverContext,
    ...dependencies,
    accounts: new AccountStore(sequelize, clock),
    singleUseTokens: new SingleUseTokenStore(sequelize, clock)
  }
  addAccountRoutes(context)
  addEmailSignInRoutes(context)
  addPlatformSignInRoutes(context)
  scheduler.scheduleJob(createCleanupJob(context))
}
