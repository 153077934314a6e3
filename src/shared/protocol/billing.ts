import * as z from 'zod/mini'
import { userSchema, type PremiumKind } from './accounts'
import { emptySchema } from './fields'
import type { RouteTable } from './route'

export const STORE_NAMES = ['apple', 'google'] as const
export type StoreName = (typeof STORE_NAMES)[number]

/** The product ids in both App Store Connect and Play Console. */
export const PRODUCT_IDS = ['premium_yearly', 'premium_lifetime'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

export type PurchaseKind = Exclude<PremiumKind, 'none'>

export const PURCHASE_KIND_BY_PRODUCT_ID: Record<ProductId, PurchaseKind> = {
  premium_yearly: 'yearly',
  premium_lifetime: 'lifetime'
}

export function isSubscription(productId: ProductId): boolean {
  return PURCHASE_KIND_BY_PRODUCT_ID[productId] === 'yearly'
}

export const receiptSchema = z.object({
  store: z.enum(STORE_NAMES),
  productId: z.enum(PRODUCT_IDS),
  /** StoreKit's `jwsRepresentation`, or Play Billing's `purchaseToken`. */
  token: z.string().check(z.minLength(1), z.maxLength(16_384))
})
export type Receipt = z.infer<typeof receiptSchema>

export const billingRoutes = {
  /** The stores whose receipts this server can verify. An app offers no purchase in any other. */
  listStores: {
    method: 'get',
    path: '/api/stores',
    access: 'public',
    input: emptySchema,
    output: z.object({ stores: z.array(z.string()) })
  },
  /** Idempotent. The app finishes or acknowledges a purchase only after this has succeeded. */
  verifyPurchase: {
    method: 'post',
    path: '/api/purchases',
    access: 'account',
    input: receiptSchema,
    output: z.object({ user: userSchema })
  }
} as const satisfies RouteTable
