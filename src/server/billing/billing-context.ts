import type { ServerContext } from '../context'
import type { RoomService } from '../rooms/room-service'
import type { PurchaseStore } from './purchase-store'
import type { ReceiptVerifier } from './receipt-verifier'

export interface BillingDependencies {
  receiptVerifier: ReceiptVerifier
  rooms: RoomService
}

export interface BillingContext extends ServerContext, BillingDependencies {
  purchases: PurchaseStore
}
