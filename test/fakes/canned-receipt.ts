import type { ProductId, Receipt, StoreName } from '../../src/shared/protocol/billing'

export const CANNED_TOKEN_PREFIX = 'canned-receipt'

/** The receipt of one purchase by `accountId`, which `FakeReceiptVerifier` reports as paid. */
export function createCannedReceipt(
  productId: ProductId,
  accountId: string,
  store: StoreName = 'apple'
): Receipt {
  return { store, productId, token: [CANNED_TOKEN_PREFIX, productId, accountId].join(':') }
}
