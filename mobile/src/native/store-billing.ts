import { Platform } from 'react-native'
import { PRODUCT_IDS, receiptSchema, type StoreName } from '../../../src/shared/protocol/billing'
import type { Billing, StoreTransaction } from '../../../src/client/premium/billing'
import NativeBilling, { type NativeTransaction } from './specs/NativeBilling'

const store: StoreName = Platform.OS === 'ios' ? 'apple' : 'google'

function hasKnownProductId(transaction: NativeTransaction): boolean {
  return PRODUCT_IDS.some(productId => productId === transaction.productId)
}

function convertTransaction(transaction: NativeTransaction): StoreTransaction {
  const { transactionId, productId, token } = transaction
  return { transactionId, receipt: receiptSchema.parse({ store, productId, token }) }
}

/** StoreKit 2 on iOS and Play Billing on Android. */
export const storeBilling: Billing = {
  store,

  async getProducts() {
    const products = await NativeBilling.getProducts(PRODUCT_IDS)
    // The stores return products in no defined order.
    return PRODUCT_IDS.flatMap(productId => {
      const product = products.find(candidate => candidate.productId === productId)
      return product ? [{ productId, displayPrice: product.displayPrice }] : []
    })
  },

  async purchase(productId, userId) {
    const { status, transaction } = await NativeBilling.purchase(productId, userId)
    if (status !== 'purchased') return { status }
    if (!transaction) throw new Error(`The purchase of ${productId} returned no transaction.`)
    return { status, transaction: convertTransaction(transaction) }
  },

  async restore() {
    const transactions = await NativeBilling.restore()
    return transactions.filter(hasKnownProductId).map(convertTransaction)
  },

  async getUnfinishedTransactions() {
    const transactions = await NativeBilling.getUnfinishedTransactions()
    return transactions.filter(hasKnownProductId).map(convertTransaction)
  },

  finishTransaction(transaction) {
    return NativeBilling.finishTransaction(transaction.transactionId)
  },

  subscribeToTransactions(listener) {
    const subscription = NativeBilling.onTransaction(transaction => {
      if (hasKnownProductId(transaction)) listener(convertTransaction(transaction))
    })
    return () => subscription.remove()
  }
}
