import type { ProductId, Receipt, StoreName } from '../../shared/protocol/billing'
import type { ServerConfig } from '../config'
import { hasAppStoreConfig, type BillingConfig } from './billing-config'

/** Identifies a purchase across its renewals. */
export interface PurchaseReference {
  store: StoreName
  isSandbox: boolean
  /** Apple's `originalTransactionId`, or Google's `purchaseToken`. */
  transactionId: string
  productId: ProductId
}

/** What a store reports about a purchase at the time of the request. */
export interface PurchaseState {
  status: 'active' | 'pending' | 'expired' | 'revoked'
  /** Null for a purchase without a term. */
  expiresAt: number | null
  /** The user id that the app gave to the store with the purchase. */
  accountId: string | null
  /** Google refunds a purchase that stays unacknowledged for three days. */
  needsAcknowledgement?: boolean
}

export type VerifiedPurchase = PurchaseReference & PurchaseState

export interface StoreVerifier {
  /** Throws `receiptInvalid` for a forged receipt, and for that of another app or product. */
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase>
  fetchPurchaseState(reference: PurchaseReference): Promise<PurchaseState>
  acknowledgePurchase?(reference: PurchaseReference): Promise<void>
}

/** Holds a verifier for each configured store. */
export type ReceiptVerifier = Partial<Record<StoreName, StoreVerifier>>

/**
 * Imports a store's library only when that store is configured, which saves its memory.
 * Every request to a store goes through `fetchResource`.
 */
export async function createReceiptVerifier(
  config: BillingConfig & Pick<ServerConfig, 'APP_ID'>,
  fetchResource: typeof fetch = fetch
): Promise<ReceiptVerifier> {
  const verifier: ReceiptVerifier = {}
  if (hasAppStoreConfig(config)) {
    const { createAppStoreVerifier } = await import('./app-store-verifier')
    verifier.apple = createAppStoreVerifier(config, fetchResource)
  }
  const serviceAccount = config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE
  if (serviceAccount) {
    const { createGooglePlayVerifier } = await import('./google-play-verifier')
    verifier.google = createGooglePlayVerifier(serviceAccount, config.APP_ID, fetchResource)
  }
  return verifier
}
