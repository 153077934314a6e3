import { MINUTE_MS } from '../../shared/limits'
import type { PeriodicJob } from '../job-scheduler'
import { applyPurchaseState, updateTier } from './apply-purchase'
import type { BillingContext } from './billing-context'
import type { PurchaseRow } from './purchase-store'

/** When the store gives no answer, the stored state stays until the retry. */
async function checkPurchase(context: BillingContext, row: PurchaseRow): Promise<void> {
  const { clock, logger, purchases, receiptVerifier } = context
  if (!(await purchases.claimCheck(row))) return
  const verifiedAt = clock.getTime()
  const state = await receiptVerifier[row.store]
    ?.fetchPurchaseState(row)
    .catch(error => logger.warn({ error, purchaseId: row.id }, 'Purchase check failed'))
  if (state) await applyPurchaseState(context, row, state, verifiedAt)
}

/** Asks the stores about due purchases first, so that a renewed subscription is not lapsed. */
export function createBillingJob(context: BillingContext): PeriodicJob {
  return {
    name: 'billing',
    intervalMs: MINUTE_MS,
    async run(signal) {
      for (const row of await context.purchases.listDuePurchases()) {
        if (signal.aborted) return
        await checkPurchase(context, row)
      }
      for (const userId of await context.purchases.listLapsedUserIds()) {
        if (signal.aborted) return
        await updateTier(context, userId)
      }
    }
  }
}
