import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native'

export type NativeProduct = {
  productId: string
  displayPrice: string
}

export type NativeTransaction = {
  /** StoreKit's `Transaction.id`, or Play Billing's `purchaseToken`. */
  transactionId: string
  productId: string
  /** StoreKit's `jwsRepresentation`, or Play Billing's `purchaseToken`. */
  token: string
}

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled'
  /** Present when `status` is `purchased`. */
  transaction?: NativeTransaction
}

/** Implemented by BillingModule.kt on Android and BillingModule.mm on iOS. */
export interface Spec extends TurboModule {
  getProducts(productIds: ReadonlyArray<string>): Promise<NativeProduct[]>
  purchase(productId: string, userId: string): Promise<NativePurchaseResult>
  restore(): Promise<NativeTransaction[]>
  getUnfinishedTransactions(): Promise<NativeTransaction[]>
  finishTransaction(transactionId: string): Promise<void>
  readonly onTransaction: CodegenTypes.EventEmitter<NativeTransaction>
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing')
