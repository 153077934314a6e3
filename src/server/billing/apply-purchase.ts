import type { BillingContext } from './billing-context'
import type { PurchaseRow } from './purchase-store'
import type { PurchaseState } from './receipt-verifier'

/** Returns the account that the store names as the buyer, unless that account was deleted. */
export async function findBuyerId(
  { sessions }: BillingContext,
  { accountId }: PurchaseState
): Promise<string | undefined> {
  return accountId ? (await sessions.findUser(accountId))?.id : undefined
}

/** Recomputes the user's tier and applies it to the user's open rooms. */
export async function updateTier(
  { purchases, rooms }: BillingContext,
  userId: string
): Promise<void> {
  const user = await purchases.recomputeTier(userId)
  if (user) await rooms.applyUserChange(user)
}

/** The app also acknowledges, but it can be closed first. The next check repeats a failed call. */
async function acknowledgePurchase(
  { logger, receiptVerifier }: BillingContext,
  row: PurchaseRow
): Promise<void> {
  await receiptVerifier[row.store]
    ?.acknowledgePurchase?.(row)
    .catch(error => logger.warn({ error, purchaseId: row.id }, 'Purchase acknowledgement failed'))
}

/**
 * Stores `state` and returns the id of the purchase's owner. The owner changes only when the store
 * names another buyer: Apple keeps the transaction id when one Apple ID subscribes again.
 */
export async function applyPurchaseState(
  context: BillingContext,
  row: PurchaseRow,
  state: PurchaseState,
  verifiedAt: number
): Promise<string> {
  const ownerId = (await findBuyerId(context, state)) ?? row.userId
  await context.purchases.updatePurchase(row, state, ownerId, verifiedAt)
  for (const userId of new Set([row.userId, ownerId])) await updateTier(context, userId)
  if (state.status === 'active' && state.needsAcknowledgement) {
    await acknowledgePurchase(context, row)
  }
  return ownerId
}
