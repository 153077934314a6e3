import { expect, test, vi } from 'vitest'
import { redeemTransaction } from '../../../src/client/premium/billing'
import { createRefusal } from '../../../src/shared/protocol/errors'
import { createFakeBilling } from '../../fakes/fake-billing'

async function createPurchase() {
  const billing = createFakeBilling()
  const { transaction } = await billing.purchase('premium_yearly', 'user-1')
  return { billing, transaction }
}

test('finishes the transaction once the server has stored its receipt', async () => {
  const { billing, transaction } = await createPurchase()
  const verifyReceipt = vi.fn().mockResolvedValue({})

  await redeemTransaction(billing, transaction, verifyReceipt)

  expect(verifyReceipt).toHaveBeenCalledExactlyOnceWith(transaction.receipt)
  expect(await billing.getUnfinishedTransactions()).toEqual([])
})

test('leaves the transaction unfinished while the server has not responded', async () => {
  const { billing, transaction } = await createPurchase()

  void redeemTransaction(billing, transaction, () => new Promise(() => {}))

  expect(await billing.getUnfinishedTransactions()).toEqual([transaction])
})

test.each(['storeUnavailable', 'purchasePending', 'purchaseOwnedByOtherAccount'])(
  'leaves the transaction unfinished after the refusal %s',
  async code => {
    const { billing, transaction } = await createPurchase()
    const refusal = createRefusal(code)

    await expect(
      redeemTransaction(billing, transaction, () => Promise.reject(refusal))
    ).rejects.toBe(refusal)
    expect(await billing.getUnfinishedTransactions()).toEqual([transaction])
  }
)

test.each(['purchaseExpired', 'purchaseRevoked'])(
  'finishes the transaction after the final refusal %s',
  async code => {
    const { billing, transaction } = await createPurchase()
    const refusal = createRefusal(code)

    await expect(
      redeemTransaction(billing, transaction, () => Promise.reject(refusal))
    ).rejects.toBe(refusal)
    expect(await billing.getUnfinishedTransactions()).toEqual([])
  }
)
