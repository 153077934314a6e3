import type { ProductId, Receipt } from '../../src/shared/protocol/billing'

/** A purchase in `FakeAppStore` or `FakeGooglePlay`. Assigning a field changes what the store reports. */
export interface StorePurchase {
  appId: string
  productId: ProductId
  accountId?: string
  /** `cancelled` is paid until `expiresAt` and does not renew. Only Google reports `pending`. */
  state: 'paid' | 'pending' | 'cancelled' | 'gracePeriod' | 'billingRetry' | 'expired' | 'refunded'
  /** The end of a subscription's term, or of its grace period. */
  expiresAt: number
  /** What the app receives from the store at the time of the purchase. */
  receipt: Receipt
  /** Apple only. */
  environment?: 'Production' | 'Sandbox' | 'Xcode' | 'LocalTesting'
  /** Google only. */
  isAcknowledged?: boolean
}
