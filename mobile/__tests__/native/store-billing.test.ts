import NativeBilling from '../../src/native/specs/NativeBilling'
import { storeBilling } from '../../src/native/store-billing'

jest.mock('../../src/native/specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  getUnfinishedTransactions: jest.fn(),
  finishTransaction: jest.fn(),
  onTransaction: jest.fn()
}))

const nativeBilling = jest.mocked(NativeBilling)
const nativeTransaction = { transactionId: '7', productId: 'premium_yearly', token: 'signed' }
const unknownTransaction = { transactionId: '8', productId: 'unknown', token: 'signed' }
const expectedTransaction = {
  transactionId: '7',
  receipt: { store: 'apple', productId: 'premium_yearly', token: 'signed' }
} as const

beforeEach(() => jest.clearAllMocks())

test('getProducts orders yearly before lifetime', async () => {
  const yearly = { productId: 'premium_yearly', displayPrice: '249.000 ₫' }
  const lifetime = { productId: 'premium_lifetime', displayPrice: '599.000 ₫' }
  nativeBilling.getProducts.mockResolvedValue([lifetime, yearly])

  expect(await storeBilling.getProducts()).toEqual([yearly, lifetime])
})

test('getProducts omits a product that the store does not offer', async () => {
  const lifetime = { productId: 'premium_lifetime', displayPrice: '$24.99' }
  nativeBilling.getProducts.mockResolvedValue([lifetime])

  expect(await storeBilling.getProducts()).toEqual([lifetime])
})

test('purchase returns an unfinished transaction for the user', async () => {
  nativeBilling.purchase.mockResolvedValue({ status: 'purchased', transaction: nativeTransaction })

  const result = await storeBilling.purchase('premium_yearly', 'user-1')

  expect(result).toEqual({ status: 'purchased', transaction: expectedTransaction })
  expect(nativeBilling.purchase).toHaveBeenCalledWith('premium_yearly', 'user-1')
  expect(nativeBilling.finishTransaction).not.toHaveBeenCalled()
})

test.each(['pending', 'cancelled'] as const)('a %s purchase has no transaction', async status => {
  nativeBilling.purchase.mockResolvedValue({ status })

  expect(await storeBilling.purchase('premium_yearly', 'user-1')).toEqual({ status })
})

test.each(['restore', 'getUnfinishedTransactions'] as const)(
  '%s omits unknown products',
  async methodName => {
    nativeBilling[methodName].mockResolvedValue([unknownTransaction, nativeTransaction])

    expect(await storeBilling[methodName]()).toEqual([expectedTransaction])
  }
)

test('finishTransaction passes the transaction id to the store', async () => {
  await storeBilling.finishTransaction(expectedTransaction)

  expect(nativeBilling.finishTransaction).toHaveBeenCalledWith('7')
})

test('a subscriber receives the transactions of known products', () => {
  const listener = jest.fn()
  storeBilling.subscribeToTransactions(listener)
  const [emitTransaction] = nativeBilling.onTransaction.mock.lastCall

  emitTransaction(unknownTransaction)
  emitTransaction(nativeTransaction)

  expect(listener.mock.calls).toEqual([[expectedTransaction]])
})

test('unsubscribing removes the native subscription', () => {
  const subscription = { remove: jest.fn() }
  nativeBilling.onTransaction.mockReturnValue(subscription)
  const unsubscribe = storeBilling.subscribeToTransactions(jest.fn())

  unsubscribe()

  expect(subscription.remove).toHaveBeenCalledTimes(1)
})
