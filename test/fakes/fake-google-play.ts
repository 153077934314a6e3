import { randomUUID } from 'node:crypto'
import { jwtVerify } from 'jose'
import { exportPrivateKey, generateRsaKeyPair } from './key-pairs'
import { LocalHttpService } from './local-http-service'
import type { StorePurchase } from './store-purchase'

const PURCHASES_PATH =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:packageName/purchases'
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const ACCESS_TOKEN = 'test-access-token'

const SUBSCRIPTION_STATES = {
  paid: 'SUBSCRIPTION_STATE_ACTIVE',
  pending: 'SUBSCRIPTION_STATE_PENDING',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  billingRetry: 'SUBSCRIPTION_STATE_ON_HOLD',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED'
}
const PRODUCT_STATES = { paid: 0, refunded: 1, pending: 2 }

/** Google's token endpoint, and the Play Developer API endpoints that the server calls. */
export class FakeGooglePlay extends LocalHttpService {
  /** Awaited before an acknowledgement takes effect. When it returns false, the status is 503. */
  acceptAcknowledgement = async () => true
  private readonly purchasesByToken = new Map<string, StorePurchase>()
  private readonly clientKeyPair = generateRsaKeyPair()
  /** The parsed settings that this store accepts. */
  readonly config = {
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: {
      client_email: 'billing@songround.test',
      private_key: exportPrivateKey(this.clientKeyPair)
    }
  }

  constructor() {
    super()
    this.router.post('/oauth2.googleapis.com/token', async ({ body }, response) => {
      const assertion = await jwtVerify(body.assertion, this.clientKeyPair.publicKey).catch(
        () => null
      )
      if (assertion?.payload.scope !== SCOPE) {
        return response.status(400).json({ error: 'invalid_grant' })
      }
      response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 })
    })
    this.addPurchaseRoute('get', 'subscriptionsv2/tokens/:token', (purchase, response) => {
      const expiryTime = purchase.state === 'pending' ? undefined : new Date(purchase.expiresAt)
      response.json({
        subscriptionState: SUBSCRIPTION_STATES[purchase.state],
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountId },
        lineItems: [{ productId: purchase.productId, expiryTime }]
      })
    })
    this.addPurchaseRoute('get', 'products/:productId/tokens/:token', (purchase, response) => {
      response.json({
        purchaseState: PRODUCT_STATES[purchase.state],
        acknowledgementState: purchase.isAcknowledged ? 1 : 0,
        obfuscatedExternalAccountId: purchase.accountId
      })
    })
    this.addAcknowledgementRoute('subscriptions/premium_yearly')
    this.addAcknowledgementRoute('products/premium_lifetime')
  }

  async createPurchase(fields: Omit<StorePurchase, 'receipt'>) {
    const token = `purchase.${randomUUID()}`
    const purchase: StorePurchase = {
      isAcknowledged: false,
      ...fields,
      receipt: { store: 'google', productId: fields.productId, token }
    }
    this.purchasesByToken.set(token, purchase)
    return purchase
  }

  private addAcknowledgementRoute(productPath: string) {
    const path = `${productPath}/tokens/:token\\:acknowledge`
    this.addPurchaseRoute('post', path, async (purchase, response) => {
      purchase.isAcknowledged = await this.acceptAcknowledgement()
      response.sendStatus(purchase.isAcknowledged ? 204 : 503)
    })
  }

  private addPurchaseRoute(method: 'get' | 'post', path: string, sendResponse) {
    this.router[method](`${PURCHASES_PATH}/${path}`, (request, response) => {
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) return response.sendStatus(401)
      const purchase = this.purchasesByToken.get(request.params.token)
      const { packageName, productId = purchase?.productId } = request.params
      if (purchase?.appId !== packageName || purchase.productId !== productId) {
        return response.status(400).json({ error: { code: 400, message: 'Invalid Value' } })
      }
      return sendResponse(purchase, response)
    })
  }
}
