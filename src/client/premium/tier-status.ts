import type { i18n as I18n } from 'i18next'
import type { User } from '../../shared/protocol/accounts'

/** Such as "You have Premium until January 7, 2028". Null on the free tier. */
export function formatPremiumStatus(i18n: I18n, user: User | null): string | null {
  if (!user || user.premium === 'none') return null
  if (user.premium === 'lifetime') return i18n.t('premium.status.lifetime')
  if (user.premiumUntil === null) return i18n.t('premium.status.active')
  const date = new Date(user.premiumUntil).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric'
  })
  return i18n.t('premium.status.yearly', { date })
}
