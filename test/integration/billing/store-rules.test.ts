import { decodeJwt } from 'jose'
import { beforeEach, describe, expect, test } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { createAppStoreSigner } from '../../fakes/app-store-signer'
import { exportPrivateKey, generateRsaKeyPair } from '../../fakes/key-pairs'
import { expectRefusal } from '../auth/expect-refusal'
import { setUpBilling } from './billing-driver'

const billing = setUpBilling()
let buyer
beforeEach(async () => {
  buyer = await billing.server.createAccountSession()
})

describe('App Store', () => {
  test('a transaction signed under another root certificate is invalid', async () => {
    const { receipt } = await billing.createPurchase('apple', buyer)
    const token = await (await createAppStoreSigner()).signPayload(decodeJwt(receipt.token))
    await expectRefusal(billing.sendReceipt(buyer, { ...receipt, token }), 'receiptInvalid')
  })

  test('a transaction edited after signing is invalid', async () => {
    const { receipt } = await billing.createPurchase('apple', buyer)
    const productId = 'premium_lifetime'
    const [header, , signature] = receipt.token.split('.')
    const payload = Buffer.from(JSON.stringify({ ...decodeJwt(receipt.token), productId }))
    const token = [header, payload.toString('base64url'), signature].join('.')
    await expectRefusal(
      billing.sendReceipt(buyer, { ...receipt, productId, token }),
      'receiptInvalid'
    )
  })

  test.each(['Sandbox', 'Xcode', 'LocalTesting'])(
    'a transaction from the %s environment is invalid by default',
    async environment => {
      await expectRefusal(
        billing.completePurchase('apple', buyer, { environment }),
        'receiptInvalid'
      )
    }
  )

  test('APP_STORE_ACCEPT_SANDBOX verifies a sandbox transaction with the sandbox API', async () => {
    const verifier = await billing.createStoreVerifier('apple', { APP_STORE_ACCEPT_SANDBOX: true })
    const { receipt } = await billing.createPurchase('apple', buyer, { environment: 'Sandbox' })
    expect(await verifier.verifyReceipt(receipt)).toMatchObject({
      isSandbox: true,
      status: 'active'
    })
  })

  test('a stored sandbox purchase is revoked once the sandbox is not accepted', async () => {
    const verifier = await billing.createStoreVerifier('apple')
    const reference = { isSandbox: true, productId: 'premium_lifetime', transactionId: '1' }
    expect(await verifier.fetchPurchaseState(reference)).toMatchObject({ status: 'revoked' })
  })

  test('a signed transaction that the API cannot find yet points to Restore', async () => {
    const { receipt } = await billing.createPurchase('apple', buyer)
    billing.stores.apple.purchasesById.delete(decodeJwt(receipt.token).transactionId)
    await expectRefusal(billing.sendReceipt(buyer, receipt), 'storeUnavailable')
  })

  test('a subscription that one Apple ID buys again for another account moves to it', async () => {
    const purchase = await billing.completePurchase('apple', buyer)
    const secondBuyer = await billing.server.createAccountSession()
    purchase.accountId = secondBuyer.user.id.toUpperCase()
    await billing.sendReceipt(secondBuyer, purchase.receipt)
    expect(await billing.fetchTier(secondBuyer)).toBe('yearly')
    expect(await billing.fetchTier(buyer)).toBe('none')
  })
})

describe('Google Play', () => {
  describe.each(['premium_yearly', 'premium_lifetime'])('%s', productId => {
    test('a pending purchase is neither stored nor acknowledged', async () => {
      const purchase = await billing.createPurchase('google', buyer, {
        productId,
        state: 'pending'
      })
      await expectRefusal(billing.sendReceipt(buyer, purchase.receipt), 'purchasePending')
      expect(await billing.listPurchaseRows(buyer)).toEqual([])
      expect(purchase.isAcknowledged).toBe(false)
    })

    test('a purchase is acknowledged once, after it is stored', async () => {
      const rowCountsAtAcknowledgement = []
      billing.stores.google.acceptAcknowledgement = async () => {
        rowCountsAtAcknowledgement.push((await billing.listPurchaseRows(buyer)).length)
        return true
      }
      const { receipt } = await billing.completePurchase('google', buyer, { productId })
      await billing.sendReceipt(buyer, receipt)
      expect(rowCountsAtAcknowledgement).toEqual([1])
    })
  })

  test('a failed acknowledgement is repeated a day later', async () => {
    billing.stores.google.acceptAcknowledgement = async () => false
    const purchase = await billing.completePurchase('google', buyer)
    expect(purchase.isAcknowledged).toBe(false)

    billing.resetStores()
    await billing.server.advanceClock(DAY_MS)
    expect(purchase.isAcknowledged).toBe(true)
  })

  test('a rejected service account key is not reported as an invalid receipt', async () => {
    const verifier = await billing.createStoreVerifier('google', {
      GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: {
        client_email: 'billing@songround.test',
        private_key: exportPrivateKey(generateRsaKeyPair())
      }
    })
    const { receipt } = await billing.createPurchase('google', buyer)
    await expect(verifier.verifyReceipt(receipt)).rejects.toThrow('invalid_grant')
  })
})
