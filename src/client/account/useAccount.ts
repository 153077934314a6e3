import { useEffect } from 'react'
import { accountRoutes, type User } from '../../shared/protocol/accounts'
import { useApiQuery } from '../api/useApiQuery'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { formatPremiumStatus } from '../premium/tier-status'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'

/** It renders from the stored user, so the language and the legal pages stay usable offline. */
export interface Account {
  /** Null without a session. */
  user: User | null
  isSignedIn: boolean
  /** The email address, or the kind of session when there is none. */
  identityLabel: string
  tierDescription: string
  refreshError: string | null
  retryLoad: () => void
}

export function useAccount(): Account {
  const { sessions, languages } = useClient()
  const translate = useTranslate()
  const user = useUser()
  const { data, error, isLoading, refetch } = useApiQuery(accountRoutes.getAccount, {})

  // A renewal, a refund or a purchase on another device changes the tier.
  useEffect(() => void sessions.refreshUser(), [sessions])

  function getIdentityLabel(): string {
    if (user?.isAnonymous) return translate('account.guest')
    return data?.email ?? translate(isLoading ? 'common.loading' : 'account.signedIn')
  }

  return {
    user,
    isSignedIn: user?.isAnonymous === false,
    identityLabel: getIdentityLabel(),
    tierDescription: formatPremiumStatus(languages.i18n, user) ?? translate('premium.status.free'),
    refreshError: error && translateError(translate, error),
    retryLoad: () => void refetch()
  }
}
