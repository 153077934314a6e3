import type { ProductId, Receipt, StoreName } from '../../shared/protocol/billing'
import { hasErrorCode } from '../../shared/protocol/errors'

export interface Product {
  productId: ProductId
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string
}

export interface StoreTransaction {
  transactionId: string
  receipt: Receipt
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  /** Awaits approval or payment; `subscribeToTransactions` delivers the transaction later. */
  | { status: 'pending' }
  | { status: 'cancelled' }

/** The device's app store. Each method rejects when the store is unreachable or refuses. */
export interface Billing {
  readonly store: StoreName
  /** Omits the products that the store does not offer to this buyer. */
  getProducts(): Promise<Product[]>
  /** Shows the store's payment sheet. The store records `userId`, a UUID, in the transaction. */
  purchase(productId: ProductId, userId: string): Promise<PurchaseResult>
  /** Returns the active purchases. It can prompt for a password, so call it only on a tap. */
  restore(): Promise<StoreTransaction[]>
  /** Never prompts. Call it after sign-in and whenever the app enters the foreground. */
  getUnfinishedTransactions(): Promise<StoreTransaction[]>
  /** Idempotent. Call it through `redeemTransaction`. */
  finishTransaction(transaction: StoreTransaction): Promise<void>
  /**
   * Delivers the transactions that complete outside a `purchase` call, such as an approved
   * pending purchase. Returns the function that unsubscribes.
   */
  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void
}

/**
 * Finishes `transaction` only after `verifyReceipt` has stored it on the server. Until then it
 * stays in `getUnfinishedTransactions`, so a payment is never lost.
 */
export async function redeemTransaction(
  billing: Billing,
  transaction: StoreTransaction,
  verifyReceipt: (receipt: Receipt) => Promise<unknown>
): Promise<void> {
  try {
    await verifyReceipt(transaction.receipt)
  } catch (error) {
    // The server stores these before it refuses. Unfinished, they would be redelivered forever.
    if (hasErrorCode(error, 'purchaseExpired', 'purchaseRevoked')) {
      await billing.finishTransaction(transaction)
    }
    throw error
  }
  await billing.finishTransaction(transaction)
}
