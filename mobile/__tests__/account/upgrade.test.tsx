import { act, screen, waitFor } from '@testing-library/react-native'
import { createFakeBilling, type FakeBilling } from '../../../test/fakes/fake-billing'
import { launchApp, pressButton, pressControl, server } from '../support/app'

let session, billing: FakeBilling

beforeEach(async () => {
  session = await server.createAccountSession('Chi')
  billing = createFakeBilling()
})

function openUpgrade() {
  return launchApp({ session, path: '/upgrade', services: { billing } })
}

async function fetchTier() {
  return (await server.fetchJson('GET', '/api/account', session)).user.premium
}

function expectAllTransactionsFinished() {
  return waitFor(async () => expect(await billing.getUnfinishedTransactions()).toEqual([]))
}

test('nothing is offered when the server cannot verify receipts', async () => {
  await openUpgrade()

  await screen.findByText('Premium cannot be bought from this store yet')
  expect(screen.queryByLabelText('Subscribe')).toBeNull()
})

describe('with a configured store', () => {
  beforeAll(() => server.runCommand('configurePlatformServices'))
  beforeEach(() => server.runCommand('setStoreReachable', true))

  test("Upgrade shows the store's prices and both tiers", async () => {
    await openUpgrade()

    expect(await screen.findByText('$9.99 a year')).toBeVisible()
    expect(screen.getByText('$24.99 once')).toBeVisible()
    expect(screen.getByLabelText('Playlists. Free: 5. Premium: 50')).toBeVisible()
  })

  test.each([
    ['yearly', /Yearly/, 'Subscribe'],
    ['lifetime', /Lifetime/, 'Buy lifetime']
  ])('a %s purchase grants its tier', async (expectedTier, offerName, buyLabel) => {
    await openUpgrade()

    await pressControl('radio', offerName)
    await pressButton(buyLabel)

    await screen.findByText(/^You have Premium/)
    expect(await fetchTier()).toBe(expectedTier)
    await expectAllTransactionsFinished()
  })

  test('a cancelled purchase changes nothing', async () => {
    billing.purchaseStatus = 'cancelled'
    await openUpgrade()

    await pressButton('Subscribe')

    await screen.findByRole('button', { name: 'Subscribe', disabled: false })
    expect(screen.queryByText(/use Restore purchases/i)).toBeNull()
    expect(await fetchTier()).toBe('none')
  })

  test('a pending purchase grants Premium only when the store completes it', async () => {
    billing.purchaseStatus = 'pending'
    await openUpgrade()

    await pressButton('Subscribe')
    await screen.findByText(/still pending\. Use Restore purchases/)
    expect(await fetchTier()).toBe('none')
    act(() => billing.deliverTransaction('premium_yearly', session.user.id))

    await screen.findByText(/^You have Premium until/)
    expect(screen.queryByText(/still pending/)).toBeNull()
  })

  test('a failed verification keeps the tier and the unfinished transaction', async () => {
    await server.runCommand('setStoreReachable', false)
    await openUpgrade()

    await pressButton('Subscribe')

    await screen.findByText(/could not confirm your purchase yet\. Use Restore purchases/)
    expect(await fetchTier()).toBe('none')
    expect(await billing.getUnfinishedTransactions()).toHaveLength(1)
  })

  test('Restore purchases verifies a past purchase', async () => {
    const { transaction } = await billing.purchase('premium_lifetime', session.user.id)
    await billing.finishTransaction(transaction)
    await openUpgrade()

    await pressButton('Restore purchases')

    expect(await screen.findByText('You have Premium for life')).toBeVisible()
  })

  test('Restore purchases names a purchase of another account as the cause', async () => {
    const { user: buyer } = await server.createAccountSession('An')
    await billing.purchase('premium_lifetime', buyer.id)
    await openUpgrade()

    await pressButton('Restore purchases')

    await screen.findByText('This purchase belongs to another Songround account')
    expect(await fetchTier()).toBe('none')
  })

  test('an unfinished transaction is redeemed at launch', async () => {
    await billing.purchase('premium_lifetime', session.user.id)

    await launchApp({ session, services: { billing } })

    expect(await screen.findByText('Premium')).toBeVisible()
    await expectAllTransactionsFinished()
  })

  test('Retry loads the prices once the store is reachable', async () => {
    billing.isReachable = false
    await openUpgrade()
    await screen.findByText(/^The store did not answer/)

    billing.isReachable = true
    await pressButton('Retry')

    expect(await screen.findByText('$9.99 a year')).toBeVisible()
  })
})
