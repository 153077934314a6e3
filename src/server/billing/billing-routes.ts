import { MINUTE_MS } from '../../shared/limits'
import { billingRoutes, STORE_NAMES, type Receipt } from '../../shared/protocol/billing'
import { createRefusal } from '../../shared/protocol/errors'
import { convertServiceError } from '../auth/external-service'
import { RateLimit } from '../rate-limits'
import { applyPurchaseState, findBuyerId } from './apply-purchase'
import type { BillingContext } from './billing-context'
import { computeExpiryTime } from './entitlement'
import type { VerifiedPurchase } from './receipt-verifier'

export function addBillingRoutes(context: BillingContext): void {
  const { api, clock, logger, purchases, receiptVerifier, redis, sessions } = context
  const verificationsPerUser = new RateLimit(
    { name: 'verificationsPerUser', limit: 10, windowMs: MINUTE_MS, errorCode: 'tooManyRequests' },
    redis
  )

  async function verifyReceipt(receipt: Receipt, userId: string): Promise<VerifiedPurchase> {
    const storeVerifier = receiptVerifier[receipt.store]
    if (!storeVerifier) throw createRefusal('storeNotConfigured')
    // A valid receipt counts too, because every verification spends the store's API quota.
    await verificationsPerUser.consumePoint(userId)
    return storeVerifier.verifyReceipt(receipt).catch(error => {
      throw convertServiceError(error, 'storeUnavailable', logger)
    })
  }

  api.addRoute(billingRoutes.listStores, async () => ({
    stores: STORE_NAMES.filter(store => receiptVerifier[store])
  }))

  api.addRoute(billingRoutes.verifyPurchase, async ({ input, session }) => {
    const userId = session.user.id
    const verifiedAt = clock.getTime()
    const purchase = await verifyReceipt(input, userId)
    if (purchase.status === 'pending') throw createRefusal('purchasePending')

    const buyerId = (await findBuyerId(context, purchase)) ?? userId
    const row = await purchases.findOrCreatePurchase(purchase, buyerId, verifiedAt)
    const ownerId = await applyPurchaseState(context, row, purchase, verifiedAt)
    if (ownerId !== userId) throw createRefusal('purchaseOwnedByOtherAccount')
    if (purchase.status === 'revoked') throw createRefusal('purchaseRevoked')
    const expiresAt = computeExpiryTime(purchase, verifiedAt)
    if (expiresAt !== null && expiresAt <= verifiedAt) throw createRefusal('purchaseExpired')

    const user = await sessions.findUser(userId)
    if (!user) throw createRefusal('unauthorized')
    return { user }
  })
}
