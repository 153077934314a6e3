import { androidpublisher, auth } from '@googleapis/androidpublisher'
import { isSubscription } from '../../shared/protocol/billing'
import { createRefusal } from '../../shared/protocol/errors'
import { EXTERNAL_REQUEST_TIMEOUT_MS } from '../auth/external-service'
import type { ServiceAccount } from './billing-config'
import type { PurchaseReference, PurchaseState, StoreVerifier } from './receipt-verifier'

/** A purchase token becomes a URL path segment and a `transactionId` column value. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,699}$/

/** A cancelled subscription does not renew, but stays paid until its `expiryTime`. */
const STATUS_BY_SUBSCRIPTION_STATE: Record<string, PurchaseState['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending'
}

const STATUS_BY_PURCHASE_STATE: Record<string, PurchaseState['status']> = {
  0: 'active',
  2: 'pending'
}

const UNKNOWN_TOKEN_HTTP_STATUSES = [400, 404, 410]

export function createGooglePlayVerifier(
  serviceAccount: ServiceAccount,
  packageName: string,
  fetchResource: typeof fetch
): StoreVerifier {
  const authClient = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation: fetchResource, timeout: EXTERNAL_REQUEST_TIMEOUT_MS }
  })
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false })

  async function fetchSubscriptionState(token: string, productId: string): Promise<PurchaseState> {
    const { data } = await purchases.subscriptionsv2.get({ packageName, token })
    const lineItem = data.lineItems?.find(item => item.productId === productId)
    if (!lineItem) throw createRefusal('receiptInvalid')
    return {
      status: STATUS_BY_SUBSCRIPTION_STATE[String(data.subscriptionState)] ?? 'expired',
      expiresAt: lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : 0,
      accountId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      needsAcknowledgement: data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
    }
  }

  async function fetchOneTimePurchaseState(
    token: string,
    productId: string
  ): Promise<PurchaseState> {
    const { data } = await purchases.products.get({ packageName, productId, token })
    if (data.productId && data.productId !== productId) throw createRefusal('receiptInvalid')
    return {
      status: STATUS_BY_PURCHASE_STATE[String(data.purchaseState)] ?? 'revoked',
      expiresAt: null,
      accountId: data.obfuscatedExternalAccountId ?? null,
      needsAcknowledgement: data.acknowledgementState === 0
    }
  }

  async function fetchPurchaseState(reference: PurchaseReference): Promise<PurchaseState> {
    const { productId, transactionId } = reference
    // Rejected credentials also have status 400, which must not be reported as an invalid receipt.
    await authClient.getAccessToken()
    const fetchState = isSubscription(productId)
      ? fetchSubscriptionState
      : fetchOneTimePurchaseState
    return fetchState(transactionId, productId).catch(error => {
      const isTokenUnknown = UNKNOWN_TOKEN_HTTP_STATUSES.includes(error.status)
      throw isTokenUnknown ? createRefusal('receiptInvalid') : error
    })
  }

  return {
    fetchPurchaseState,
    async acknowledgePurchase({ productId, transactionId: token }) {
      if (isSubscription(productId)) {
        await purchases.subscriptions.acknowledge({ packageName, subscriptionId: productId, token })
      } else {
        await purchases.products.acknowledge({ packageName, productId, token })
      }
    },
    async verifyReceipt({ store, productId, token }) {
      if (!PURCHASE_TOKEN_PATTERN.test(token)) throw createRefusal('receiptInvalid')
      const reference = { store, isSandbox: false, transactionId: token, productId }
      return { ...reference, ...(await fetchPurchaseState(reference)) }
    }
  }
}
