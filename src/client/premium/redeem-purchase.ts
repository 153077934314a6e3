import { billingRoutes } from '../../shared/protocol/billing'
import type { Client } from '../create-client'
import { redeemTransaction, type Billing, type StoreTransaction } from './billing'

/** Has the server verify `transaction`, and adopts the tier that the server grants. */
export function redeemPurchase(
  { sessions, platform, languages }: Client,
  billing: Billing,
  transaction: StoreTransaction
): Promise<void> {
  return redeemTransaction(billing, transaction, async receipt => {
    const { user } = await sessions.sendRequest(billingRoutes.verifyPurchase, receipt)
    const previousUser = sessions.getSession()?.user
    await sessions.updateUser(user)
    if (previousUser?.id === user.id && previousUser.premium !== user.premium) {
      platform.showToast(languages.i18n.t('premium.activated'), 'success')
    }
  })
}
