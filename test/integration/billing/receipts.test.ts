import { beforeEach, describe, expect, test } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { expectRefusal } from '../auth/expect-refusal'
import { setUpBilling } from './billing-driver'

const LIFETIME = { productId: 'premium_lifetime' }

const billing = setUpBilling()
let buyer
beforeEach(async () => {
  buyer = await billing.server.createAccountSession()
})

test('the configured stores are listed', async () => {
  expect(await billing.server.fetchJson('GET', '/api/stores')).toEqual({
    stores: ['apple', 'google']
  })
})

test('a guest cannot send a receipt', async () => {
  const guest = await billing.server.createGuestSession()
  await expectRefusal(billing.completePurchase('apple', guest), 'signInRequired')
})

test('the eleventh receipt in a minute is refused, even a valid one', async () => {
  const { receipt } = await billing.createPurchase('google', buyer)
  await Promise.all(Array.from({ length: 10 }, () => billing.sendReceipt(buyer, receipt)))
  await expectRefusal(billing.sendReceipt(buyer, receipt), 'tooManyRequests', { limit: 10 })
})

describe.each(['apple', 'google'])('%s', storeName => {
  test('a subscription grants Premium until the expiry that the store reports', async () => {
    const { receipt, expiresAt } = await billing.createPurchase(storeName, buyer)
    const { user } = await billing.sendReceipt(buyer, receipt)
    expect(user).toMatchObject({ premium: 'yearly', premiumUntil: expiresAt })
  })

  test('a lifetime purchase grants Premium without an expiry', async () => {
    await billing.completePurchase(storeName, buyer, LIFETIME)
    expect(await billing.fetchUser(buyer)).toMatchObject({
      premium: 'lifetime',
      premiumUntil: null
    })
  })

  test('a receipt sent five times at once stores one purchase', async () => {
    const { receipt } = await billing.createPurchase(storeName, buyer, LIFETIME)
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => billing.sendReceipt(buyer, receipt))
    )
    expect(responses.map(({ user }) => user.premium)).toEqual(Array(5).fill('lifetime'))
    expect(await billing.listPurchaseRows(buyer)).toMatchObject([
      { store: storeName, productId: 'premium_lifetime', kind: 'lifetime', expiresAt: null }
    ])
  })

  test.each([
    ['a purchase in another app', { appId: 'app.other' }, 'receiptInvalid'],
    [
      'an expired subscription',
      { state: 'expired', expiresAt: Date.now() - DAY_MS },
      'purchaseExpired'
    ],
    ['a subscription whose payment failed', { state: 'billingRetry' }, 'purchaseExpired'],
    ['a refunded purchase', { ...LIFETIME, state: 'refunded' }, 'purchaseRevoked']
  ])('%s grants nothing', async (_description, fields, expectedCode) => {
    await expectRefusal(billing.completePurchase(storeName, buyer, fields), expectedCode)
    expect(await billing.fetchTier(buyer)).toBe('none')
  })

  test.each([
    ['premium_yearly', 'premium_lifetime'],
    ['other_product', 'premium_yearly']
  ])('a receipt for %s is refused as %s', async (productId, claimedProductId) => {
    const { receipt } = await billing.createPurchase(storeName, buyer, { productId })
    await expectRefusal(
      billing.sendReceipt(buyer, { ...receipt, productId: claimedProductId }),
      'receiptInvalid'
    )
  })

  test('a receipt issued before its refund grants nothing', async () => {
    const purchase = await billing.createPurchase(storeName, buyer, LIFETIME)
    purchase.state = 'refunded'
    await expectRefusal(billing.sendReceipt(buyer, purchase.receipt), 'purchaseRevoked')
    expect(await billing.fetchTier(buyer)).toBe('none')
  })

  test.each([
    ['unknown', 'a.b.c'],
    ['a relative path', '../../voidedpurchases'],
    ['longer than a transaction id', 'a'.repeat(16_000)]
  ])('a token that is %s is invalid', async (_description, token) => {
    await expectRefusal(
      billing.sendReceipt(buyer, { store: storeName, ...LIFETIME, token }),
      'receiptInvalid'
    )
  })

  test('a store outage keeps the tier until the receipt is sent again', async () => {
    const { receipt } = await billing.createPurchase(storeName, buyer)
    billing.stores[storeName].isAvailable = false
    await expectRefusal(billing.sendReceipt(buyer, receipt), 'storeUnavailable')
    expect(await billing.fetchTier(buyer)).toBe('none')

    billing.stores[storeName].isAvailable = true
    await billing.sendReceipt(buyer, receipt)
    expect(await billing.fetchTier(buyer)).toBe('yearly')
  })

  test('a receipt that another account sends first still belongs to its buyer', async () => {
    const otherAccount = await billing.server.createAccountSession()
    const { receipt } = await billing.createPurchase(storeName, buyer)
    await expectRefusal(billing.sendReceipt(otherAccount, receipt), 'purchaseOwnedByOtherAccount')
    expect(await billing.fetchTier(otherAccount)).toBe('none')
    expect(await billing.fetchTier(buyer)).toBe('yearly')
  })

  test('a purchase that names no buyer goes to one of two simultaneous senders', async () => {
    const accounts = [buyer, await billing.server.createAccountSession()]
    const { receipt } = await billing.createPurchase(storeName, buyer, { accountId: undefined })
    await Promise.allSettled(accounts.map(account => billing.sendReceipt(account, receipt)))
    const tiers = await Promise.all(accounts.map(account => billing.fetchTier(account)))
    expect(tiers.sort()).toEqual(['none', 'yearly'])
  })

  test('the purchase of a deleted account can be restored to a new account', async () => {
    const { receipt } = await billing.completePurchase(storeName, buyer, LIFETIME)
    await billing.server.fetchJson('DELETE', '/api/account', { token: buyer.token })
    const newAccount = await billing.server.createAccountSession()
    await billing.sendReceipt(newAccount, receipt)
    expect(await billing.fetchTier(newAccount)).toBe('lifetime')
  })
})
