import type { Billing, PurchaseResult, StoreTransaction } from '../../src/client/premium/billing'
import type { ProductId, StoreName } from '../../src/shared/protocol/billing'
import { createCannedReceipt } from './canned-receipt'

export interface FakeBilling extends Billing {
  /** The result of each later `purchase` call. */
  purchaseStatus: PurchaseResult['status']
  /** While false, every store request rejects. */
  isReachable: boolean
  /** Completes a purchase outside a `purchase` call, as the approval of a pending one does. */
  deliverTransaction(productId: ProductId, userId: string): void
}

/** A store whose purchases yield the canned receipts that `FakeReceiptVerifier` accepts. */
export function createFakeBilling(store: StoreName = 'apple'): FakeBilling {
  const transactionsById = new Map<string, StoreTransaction>()
  const finishedIds = new Set<string>()
  const listeners = new Set<(transaction: StoreTransaction) => void>()

  function assertReachable(): void {
    if (!billing.isReachable) throw new Error('FakeBilling.isReachable is false.')
  }

  function recordTransaction(productId: ProductId, userId: string): StoreTransaction {
    const receipt = createCannedReceipt(productId, userId, store)
    const transaction = { transactionId: receipt.token, receipt }
    transactionsById.set(transaction.transactionId, transaction)
    return transaction
  }

  const billing: FakeBilling = {
    store,
    purchaseStatus: 'purchased',
    isReachable: true,

    async getProducts() {
      assertReachable()
      return [
        { productId: 'premium_yearly', displayPrice: '$9.99' },
        { productId: 'premium_lifetime', displayPrice: '$24.99' }
      ]
    },

    async purchase(productId, userId) {
      assertReachable()
      if (billing.purchaseStatus !== 'purchased') return { status: billing.purchaseStatus }
      return { status: 'purchased', transaction: recordTransaction(productId, userId) }
    },

    async restore() {
      assertReachable()
      return [...transactionsById.values()]
    },

    async getUnfinishedTransactions() {
      const transactions = await billing.restore()
      return transactions.filter(({ transactionId }) => !finishedIds.has(transactionId))
    },

    async finishTransaction({ transactionId }) {
      assertReachable()
      finishedIds.add(transactionId)
    },

    subscribeToTransactions(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },

    deliverTransaction(productId, userId) {
      const transaction = recordTransaction(productId, userId)
      for (const listener of listeners) listener(transaction)
    }
  }
  return billing
}
