import { afterAll, afterEach, beforeAll } from 'vitest'
import { createReceiptVerifier } from '../../../src/server/billing/receipt-verifier'
import { DAY_MS } from '../../../src/shared/limits'
import { createAppStoreSigner } from '../../fakes/app-store-signer'
import { FakeAppStore } from '../../fakes/fake-app-store'
import { FakeGooglePlay } from '../../fakes/fake-google-play'
import { startTestServer, type TestServer } from '../../support/test-server'

export const APP_ID = 'app.songround'
export const YEAR_MS = 365 * DAY_MS

/** A server with the production verifiers, connected to a local fake of each store. */
class BillingDriver {
  server: TestServer
  stores: { apple: FakeAppStore; google: FakeGooglePlay }

  async start() {
    const apple = new FakeAppStore(await createAppStoreSigner())
    this.stores = { apple, google: new FakeGooglePlay() }
    const receiptVerifier = {
      apple: await this.createStoreVerifier('apple'),
      google: await this.createStoreVerifier('google')
    }
    this.server = await startTestServer({ dependencies: { receiptVerifier } })
  }

  async close() {
    await this.server.close()
    await this.stores.apple.close()
    await this.stores.google.close()
  }

  resetStores() {
    this.stores.apple.isAvailable = true
    this.stores.google.isAvailable = true
    this.stores.google.acceptAcknowledgement = async () => true
  }

  async createStoreVerifier(storeName, settings = {}) {
    const { config, fetchResource } = this.stores[storeName]
    const verifier = await createReceiptVerifier({ APP_ID, ...config, ...settings }, fetchResource)
    return verifier[storeName]
  }

  /** Records a paid yearly subscription in the store only. `fields` overrides its fields. */
  createPurchase(storeName, buyer, fields = {}) {
    return this.stores[storeName].createPurchase({
      appId: APP_ID,
      productId: 'premium_yearly',
      accountId: buyer.user.id,
      state: 'paid',
      expiresAt: this.server.app.clock.getTime() + YEAR_MS,
      ...fields
    })
  }

  /** Creates a purchase and sends its receipt. */
  async completePurchase(storeName, buyer, fields = {}) {
    const purchase = await this.createPurchase(storeName, buyer, fields)
    await this.sendReceipt(buyer, purchase.receipt)
    return purchase
  }

  sendReceipt({ token }, receipt) {
    return this.server.fetchJson('POST', '/api/purchases', { token, body: receipt })
  }

  async fetchUser({ token }) {
    return (await this.server.fetchJson('GET', '/api/account', { token })).user
  }

  async fetchTier(session) {
    return (await this.fetchUser(session)).premium
  }

  listPurchaseRows({ user }) {
    const { models } = this.server.app.context.sequelize
    return models.purchase.findAll({ where: { userId: user.id }, raw: true })
  }
}

/** Returns a driver that lasts for the calling test file. */
export function setUpBilling() {
  const billing = new BillingDriver()
  beforeAll(() => billing.start())
  afterEach(() => billing.resetStores())
  afterAll(() => billing.close())
  return billing
}
