import type {
  PurchaseReference,
  PurchaseState,
  ReceiptVerifier,
  StoreVerifier
} from '../../src/server/billing/receipt-verifier'
import { DAY_MS } from '../../src/shared/limits'
import type { Receipt } from '../../src/shared/protocol/billing'
import { createRefusal } from '../../src/shared/protocol/errors'
import { CANNED_TOKEN_PREFIX } from './canned-receipt'

/** Both stores. It reports every canned receipt as paid, and a subscription as lasting a year. */
export class FakeReceiptVerifier implements ReceiptVerifier, StoreVerifier {
  readonly apple = this
  readonly google = this
  isReachable = true
  subscriptionExpiresAt = Date.now() + 365 * DAY_MS
  private readonly stateOverridesByToken = new Map<string, Partial<PurchaseState>>()

  /** Changes what the store reports for `receipt`, as a renewal or a refund does. */
  setPurchaseState(receipt: Receipt, state: Partial<PurchaseState>) {
    this.stateOverridesByToken.set(receipt.token, state)
  }

  async verifyReceipt({ store, productId, token }: Receipt) {
    const reference = { store, productId, transactionId: token, isSandbox: false }
    return { ...reference, ...(await this.fetchPurchaseState(reference)) }
  }

  async fetchPurchaseState({
    productId,
    transactionId
  }: PurchaseReference): Promise<PurchaseState> {
    if (!this.isReachable) throw new Error('FakeReceiptVerifier.isReachable is false')
    const [prefix, purchasedProductId, accountId] = transactionId.split(':')
    if (prefix !== CANNED_TOKEN_PREFIX || purchasedProductId !== productId) {
      throw createRefusal('receiptInvalid')
    }
    return {
      status: 'active',
      expiresAt: productId === 'premium_yearly' ? this.subscriptionExpiresAt : null,
      accountId,
      ...this.stateOverridesByToken.get(transactionId)
    }
  }
}
