import { accountRoutes, type User } from '../../shared/protocol/accounts'
import { createRefusal } from '../../shared/protocol/errors'
import { hashToken } from '../tokens'
import type { AuthContext } from './auth-context'
import { selectDisplayName } from './display-name'
import { convertServiceError } from './external-service'
import type { Identity } from './identity-token'
import type { AuthenticatedSession } from './session-store'
import { completeSignIn, getGuestName } from './sign-in'

export function addPlatformSignInRoutes(context: AuthContext): void {
  const { accounts, api, identityVerifier, logger, rateLimits, singleUseTokens } = context

  async function verifyIdentity(
    provider: Identity['provider'],
    identityToken: string,
    ipAddress: string
  ): Promise<Identity> {
    await rateLimits.registrationsPerIpAddress.consumePoint(ipAddress)
    return identityVerifier.verifyIdentity(provider, identityToken).catch(error => {
      throw convertServiceError(error, 'signInProviderUnavailable', logger)
    })
  }

  function findOrCreateAccount(
    identity: Identity,
    session: AuthenticatedSession | null
  ): Promise<User> {
    const { givenName, verifiedEmail: email } = identity
    const displayName = selectDisplayName({ givenName, guestName: getGuestName(session), email })
    return accounts.findOrCreateByIdentity(identity, displayName)
  }

  /** The identity is already verified, so a failed exchange does not fail the sign-in. */
  async function saveAppleRefreshToken(
    identity: Identity,
    authorizationCode: string
  ): Promise<void> {
    const refreshToken = await identityVerifier.appleTokenClient
      ?.fetchRefreshToken(authorizationCode)
      .catch(error => logger.warn({ error }, 'Apple authorization code exchange failed'))
    if (refreshToken) await accounts.saveRefreshToken(identity, refreshToken)
  }

  api.addRoute(accountRoutes.createSignInNonce, async ({ ipAddress }) => {
    await rateLimits.registrationsPerIpAddress.consumePoint(ipAddress)
    return { nonce: await singleUseTokens.createToken('appleNonce', {}) }
  })

  api.addRoute(accountRoutes.createAppleSession, async ({ input, session, ipAddress }) => {
    const identity = await verifyIdentity('apple', input.identityToken, ipAddress)
    const isNonceValid =
      identity.nonce === hashToken(input.nonce) &&
      (await singleUseTokens.consumeToken('appleNonce', input.nonce)) !== null
    if (!isNonceValid) throw createRefusal('identityTokenInvalid')
    const account = await findOrCreateAccount(
      { ...identity, givenName: input.displayName },
      session
    )
    if (input.authorizationCode) await saveAppleRefreshToken(identity, input.authorizationCode)
    return completeSignIn(context, account, session)
  })

  api.addRoute(accountRoutes.createGoogleSession, async ({ input, session, ipAddress }) => {
    const identity = await verifyIdentity('google', input.identityToken, ipAddress)
    return completeSignIn(context, await findOrCreateAccount(identity, session), session)
  })
}
