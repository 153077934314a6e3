import { useEffect } from 'react'
import { FREE_MAX_MEMBER_COUNT, PLAYLIST_LIMITS } from '../../shared/limits'
import type { premium } from '../../shared/i18n/en/premium'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { formatPremiumStatus } from './tier-status'

export interface FeatureRow {
  label: string
  freeValue: string
  premiumValue: string
}

export interface Tiers {
  isSignedIn: boolean
  /** Null on the free tier. */
  premiumStatus: string | null
  featureRows: FeatureRow[]
}

/** The part of Upgrade that needs no app store. */
export function useTiers(): Tiers {
  const { sessions, languages } = useClient()
  const translate = useTranslate()
  const user = useUser()

  // A renewal, a refund or a purchase on another device changes the tier.
  useEffect(() => void sessions.refreshUser(), [sessions])

  function createRow(
    feature: keyof typeof premium.features,
    freeValue: string | number,
    premiumValue: string | number
  ): FeatureRow {
    const label = translate(`premium.features.${feature}`)
    return { label, freeValue: String(freeValue), premiumValue: String(premiumValue) }
  }

  const { free: freeLimits, premium: premiumLimits } = PLAYLIST_LIMITS
  const excluded = translate('premium.excluded')
  const included = translate('premium.included')
  return {
    isSignedIn: user?.isAnonymous === false,
    premiumStatus: formatPremiumStatus(languages.i18n, user),
    featureRows: [
      createRow('memberCount', FREE_MAX_MEMBER_COUNT, translate('premium.unlimited')),
      createRow('playlistCount', freeLimits.playlistCount, premiumLimits.playlistCount),
      createRow('songCount', freeLimits.songCount, premiumLimits.songCount),
      createRow('scoring', excluded, included),
      createRow('moveToTop', excluded, included)
    ]
  }
}
