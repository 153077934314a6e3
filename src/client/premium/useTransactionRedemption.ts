import { noop } from 'es-toolkit'
import { useEffect } from 'react'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import type { Billing, StoreTransaction } from './billing'
import { redeemPurchase } from './redeem-purchase'

/**
 * Redeems unfinished transactions at launch, after sign-in, on entering the foreground, and when
 * the store delivers one. A failure is silent: the transaction stays unfinished for the next time.
 */
export function useTransactionRedemption(billing: Billing): void {
  const client = useClient()
  const user = useUser()
  const accountId = user?.isAnonymous === false ? user.id : null

  useEffect(() => {
    if (accountId === null) return

    function handleTransaction(transaction: StoreTransaction): void {
      redeemPurchase(client, billing, transaction).catch(noop)
    }
    function redeemUnfinishedTransactions(): void {
      billing
        .getUnfinishedTransactions()
        .then(transactions => transactions.forEach(handleTransaction), noop)
    }

    redeemUnfinishedTransactions()
    const unsubscribeFromTransactions = billing.subscribeToTransactions(handleTransaction)
    const unsubscribeFromForeground = client.platform.subscribeToForeground(isForeground => {
      if (isForeground) redeemUnfinishedTransactions()
    })
    return () => {
      unsubscribeFromTransactions()
      unsubscribeFromForeground()
    }
  }, [client, billing, accountId])
}
