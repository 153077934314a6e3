import { createRefusal } from '../../shared/protocol/errors'
import type { Clock } from '../clock'
import type { ServerConfig } from '../config'
import { AppleTokenClient } from './apple-token-client'
import type { IdentityConfig } from './auth-config'
import { createIdentityTokenVerifier, type Identity } from './identity-token'

type VerifierConfig = IdentityConfig & Pick<ServerConfig, 'APP_ID'>

export interface IdentityVerifier {
  hasAppleSignIn: boolean
  googleWebClientId: string | null
  /** Null when Sign in with Apple is not configured. */
  appleTokenClient: AppleTokenClient | null
  /** Throws a refusal for an invalid token and for a provider that is not configured. */
  verifyIdentity(provider: Identity['provider'], identityToken: string): Promise<Identity>
}

function createAppleTokenClient(
  config: VerifierConfig,
  fetchResource: typeof fetch
): AppleTokenClient | null {
  const {
    APP_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_KEY_FILE: privateKey
  } = config
  if (!teamId || !keyId || !privateKey) return null
  return new AppleTokenClient({ teamId, bundleId, keyId, privateKey }, fetchResource)
}

/** Every request to Apple and Google goes through `fetchResource`. */
export function createIdentityVerifier(
  config: VerifierConfig,
  clock: Clock,
  fetchResource: typeof fetch = fetch
): IdentityVerifier {
  const appleTokenClient = createAppleTokenClient(config, fetchResource)
  const googleWebClientId = config.GOOGLE_WEB_CLIENT_ID ?? null
  const tokenVerifiers = {
    apple:
      appleTokenClient && createIdentityTokenVerifier('apple', config.APP_ID, clock, fetchResource),
    google:
      googleWebClientId &&
      createIdentityTokenVerifier('google', googleWebClientId, clock, fetchResource)
  }
  return {
    hasAppleSignIn: appleTokenClient !== null,
    googleWebClientId,
    appleTokenClient,
    async verifyIdentity(provider, identityToken) {
      const verifyToken = tokenVerifiers[provider]
      if (!verifyToken) throw createRefusal('signInMethodNotConfigured')
      return verifyToken(identityToken)
    }
  }
}
