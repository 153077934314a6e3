import { createSignInUrl } from '../../shared/links'
import { accountRoutes } from '../../shared/protocol/accounts'
import { createRefusal } from '../../shared/protocol/errors'
import type { AuthContext } from './auth-context'
import { selectDisplayName } from './display-name'
import { convertServiceError } from './external-service'
import { completeSignIn, getGuestName } from './sign-in'
import { createSignInEmail } from './sign-in-email'

export function addEmailSignInRoutes(context: AuthContext): void {
  const { accounts, api, config, logger, mailer, rateLimits, singleUseTokens } = context

  api.addRoute(accountRoutes.sendSignInLink, async ({ input, session, ipAddress }) => {
    const { email, returnPath, language = 'en', displayName = getGuestName(session) } = input
    await rateLimits.signInEmailsPerIpAddress.consumePoint(ipAddress)
    await rateLimits.signInEmailsPerAddress.consumePoint(email)
    const token = await singleUseTokens.createToken('signInLink', {
      email,
      displayName,
      returnPath
    })
    await mailer
      .sendMail(createSignInEmail(email, createSignInUrl(config.PUBLIC_URL, token), language))
      .catch(async error => {
        await rateLimits.signInEmailsPerAddress.refundPoint(email)
        throw convertServiceError(error, 'emailUnavailable', logger)
      })
    return {}
  })

  api.addRoute(accountRoutes.createEmailSession, async ({ input, session }) => {
    const link = await singleUseTokens.consumeToken('signInLink', input.signInToken)
    if (!link) throw createRefusal('signInLinkInvalid')
    const { email, displayName: givenName, returnPath = null } = link
    const displayName = selectDisplayName({ givenName, guestName: getGuestName(session), email })
    const account = await accounts.findOrCreateByEmail(email, displayName)
    return { ...(await completeSignIn(context, account, session)), returnPath }
  })
}
