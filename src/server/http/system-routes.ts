import { systemRoutes } from '../../shared/protocol/system'
import type { IdentityVerifier } from '../auth/identity-verifier'
import type { ServerContext } from '../context'
import { pingRedis } from '../redis'

interface SystemDependencies {
  identityVerifier: IdentityVerifier
  playerScriptUrl: string
}

export function addSystemRoutes(
  { api, config, redis, sequelize }: ServerContext,
  { identityVerifier, playerScriptUrl }: SystemDependencies
): void {
  api.addRoute(systemRoutes.getHealth, async () => {
    await Promise.all([sequelize.authenticate(), redis && pingRedis(redis)])
    return { status: 'ok' as const }
  })

  api.addRoute(systemRoutes.getConfig, async () => ({
    publicUrl: config.PUBLIC_URL,
    playerScriptUrl,
    castAppId: config.CAST_APP_ID ?? null,
    hasAppleSignIn: identityVerifier.hasAppleSignIn,
    googleWebClientId: identityVerifier.googleWebClientId,
    contactEmail: config.CONTACT_EMAIL ?? null
  }))
}
