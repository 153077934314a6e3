import { maxBy } from 'es-toolkit'
import { DAY_MS, HOUR_MS } from '../../shared/limits'
import type { PurchaseKind } from '../../shared/protocol/billing'
import type { UserTier } from '../auth/user-model'
import type { PurchaseState } from './receipt-verifier'

/** Both stores retry a failed renewal payment for up to 60 days. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS

/** Returns when a purchase stops granting Premium, which is null if it never does. */
export function computeExpiryTime(
  { status, expiresAt }: PurchaseState,
  time: number
): number | null {
  return status === 'active' ? expiresAt : Math.min(expiresAt ?? time, time)
}

/** Checks run daily, an hour before the expiry, at the expiry, and hourly for a day after it. */
export function computeNextCheckTime(expiresAt: number | null, time: number): number | null {
  if (expiresAt === null) return time + DAY_MS
  if (time < expiresAt - HOUR_MS) return Math.min(time + DAY_MS, expiresAt - HOUR_MS)
  if (time < expiresAt) return expiresAt
  if (time < expiresAt + DAY_MS) return time + HOUR_MS
  return time < expiresAt + BILLING_RETRY_PERIOD_MS ? time + DAY_MS : null
}

/** A failed check is retried after an hour, unless it was the purchase's last check. */
export function computeRetryTime(expiresAt: number | null, time: number): number | null {
  return computeNextCheckTime(expiresAt, time) === null ? null : time + HOUR_MS
}

/** The purchase that lasts longest sets the tier. */
export function computeTier(
  purchases: { kind: PurchaseKind; expiresAt: Date | null }[],
  time: number
): UserTier {
  const activePurchases = purchases.filter(
    ({ expiresAt }) => !expiresAt || expiresAt.getTime() > time
  )
  const longestPurchase = maxBy(
    activePurchases,
    ({ expiresAt }) => expiresAt?.getTime() ?? Infinity
  )
  return {
    premium: longestPurchase?.kind ?? 'none',
    premiumUntil: longestPurchase?.expiresAt ?? null
  }
}
