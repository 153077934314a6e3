import { APIError, Status } from '@apple/app-store-server-library'
import { jwtVerify } from 'jose'
import { DAY_MS } from '../../src/shared/limits'
import type { createAppStoreSigner } from './app-store-signer'
import { exportPrivateKey, generateEcKeyPair } from './key-pairs'
import { LocalHttpService } from './local-http-service'
import type { StorePurchase } from './store-purchase'

const GRACE_PERIOD_MS = 16 * DAY_MS

const ENVIRONMENT_BY_HOST = {
  'api.storekit.apple.com': 'Production',
  'api.storekit-sandbox.apple.com': 'Sandbox'
}

const STATUS_BY_STATE = {
  paid: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  billingRetry: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED
}

/** The two App Store Server API endpoints that the server calls. */
export class FakeAppStore extends LocalHttpService {
  readonly purchasesById = new Map<string, StorePurchase>()
  /** The parsed settings that this store accepts. */
  readonly config
  private readonly clientKeyPair = generateEcKeyPair()

  constructor(private readonly signer: Awaited<ReturnType<typeof createAppStoreSigner>>) {
    super()
    this.config = {
      APP_STORE_ISSUER_ID: 'test-issuer',
      APP_STORE_KEY_ID: 'KEY1234567',
      APP_STORE_KEY_FILE: exportPrivateKey(this.clientKeyPair),
      APP_STORE_APP_APPLE_ID: 1234567890,
      APP_STORE_ROOT_CERTIFICATE_FILES: [signer.rootCertificate]
    }
    this.addPurchaseRoute('transactions', async (transactionId, purchase) => ({
      signedTransactionInfo: await this.signTransaction(transactionId, purchase)
    }))
    this.addPurchaseRoute('subscriptions', async (transactionId, purchase) => {
      const lastTransaction = {
        originalTransactionId: transactionId,
        status: STATUS_BY_STATE[purchase.state],
        signedTransactionInfo: await this.signTransaction(transactionId, purchase),
        signedRenewalInfo: await signer.signPayload({
          environment: purchase.environment,
          gracePeriodExpiresDate: purchase.state === 'gracePeriod' ? purchase.expiresAt : undefined
        })
      }
      return { data: [{ lastTransactions: [lastTransaction] }] }
    })
  }

  async createPurchase(fields: Omit<StorePurchase, 'receipt'>) {
    const transactionId = String(2_000_000_000 + this.purchasesById.size)
    const purchase = { environment: 'Production', ...fields } as StorePurchase
    const token = await this.signTransaction(transactionId, purchase)
    purchase.receipt = { store: 'apple', productId: fields.productId, token }
    this.purchasesById.set(transactionId, purchase)
    return purchase
  }

  private signTransaction(transactionId: string, purchase: StorePurchase) {
    const termEndsAt = purchase.expiresAt - (purchase.state === 'gracePeriod' ? GRACE_PERIOD_MS : 0)
    return this.signer.signPayload({
      transactionId,
      originalTransactionId: transactionId,
      bundleId: purchase.appId,
      productId: purchase.productId,
      environment: purchase.environment,
      appAccountToken: purchase.accountId,
      expiresDate: purchase.productId === 'premium_yearly' ? termEndsAt : undefined,
      revocationDate: purchase.state === 'refunded' ? Date.now() : undefined
    })
  }

  private addPurchaseRoute(resourceName: string, createResponse) {
    this.router.get(
      `/:host/inApps/v1/${resourceName}/:transactionId`,
      async (request, response) => {
        const bearerToken = request.get('Authorization').replace('Bearer ', '')
        await jwtVerify(bearerToken, this.clientKeyPair.publicKey, {
          issuer: this.config.APP_STORE_ISSUER_ID,
          audience: 'appstoreconnect-v1'
        })
        const { host, transactionId } = request.params
        const purchase = this.purchasesById.get(transactionId)
        if (!purchase || purchase.environment !== ENVIRONMENT_BY_HOST[host]) {
          return response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND })
        }
        response.json(await createResponse(transactionId, purchase))
      }
    )
  }
}
