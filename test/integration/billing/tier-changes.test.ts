import { beforeEach, describe, expect, test } from 'vitest'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/shared/limits'
import { expectRefusal } from '../auth/expect-refusal'
import { setUpBilling, YEAR_MS } from './billing-driver'

const billing = setUpBilling()

describe.each(['apple', 'google'])('%s, without the user acting', storeName => {
  let buyer
  beforeEach(async () => {
    buyer = await billing.server.createAccountSession()
  })

  test('a renewal extends Premium before the old term ends', async () => {
    const purchase = await billing.completePurchase(storeName, buyer)
    purchase.expiresAt += YEAR_MS
    await billing.server.advanceClock(YEAR_MS - 30 * MINUTE_MS)
    expect((await billing.fetchUser(buyer)).premiumUntil).toBe(purchase.expiresAt)
  })

  test.each(['premium_yearly', 'premium_lifetime'])(
    'a refund of %s ends Premium within a day',
    async productId => {
      const purchase = await billing.completePurchase(storeName, buyer, { productId })
      purchase.state = 'refunded'
      await billing.server.advanceClock(DAY_MS)
      expect(await billing.fetchTier(buyer)).toBe('none')
    }
  )

  test('a cancelled subscription lasts until the end of its term', async () => {
    const purchase = await billing.completePurchase(storeName, buyer)
    purchase.state = 'cancelled'
    await billing.server.advanceClock(YEAR_MS - DAY_MS)
    expect(await billing.fetchTier(buyer)).toBe('yearly')
    await billing.server.advanceClock(DAY_MS)
    expect(await billing.fetchTier(buyer)).toBe('none')
  })

  test('a grace period keeps Premium past the term', async () => {
    const purchase = await billing.completePurchase(storeName, buyer)
    purchase.state = 'gracePeriod'
    purchase.expiresAt += 16 * DAY_MS
    await billing.server.advanceClock(YEAR_MS + DAY_MS)
    expect((await billing.fetchUser(buyer)).premiumUntil).toBe(purchase.expiresAt)
  })

  test('a payment that succeeds weeks late restores Premium', async () => {
    const purchase = await billing.completePurchase(storeName, buyer)
    purchase.state = 'billingRetry'
    await billing.server.advanceClock(YEAR_MS + 20 * DAY_MS)
    expect(await billing.fetchTier(buyer)).toBe('none')

    purchase.state = 'paid'
    purchase.expiresAt += YEAR_MS
    await billing.server.advanceClock(DAY_MS)
    expect(await billing.fetchTier(buyer)).toBe('yearly')
  })

  test('a check during a store outage changes nothing and is retried after an hour', async () => {
    const purchase = await billing.completePurchase(storeName, buyer)
    purchase.state = 'refunded'
    billing.stores[storeName].isAvailable = false
    await billing.server.advanceClock(DAY_MS)
    expect(await billing.fetchTier(buyer)).toBe('yearly')

    billing.stores[storeName].isAvailable = true
    await billing.server.advanceClock(HOUR_MS)
    expect(await billing.fetchTier(buyer)).toBe('none')
  })

  test('a refunded lifetime purchase leaves the subscription in effect', async () => {
    const purchase = await billing.completePurchase(storeName, buyer, {
      productId: 'premium_lifetime'
    })
    await billing.completePurchase(storeName, buyer)
    expect(await billing.fetchTier(buyer)).toBe('lifetime')

    purchase.state = 'refunded'
    await billing.server.advanceClock(DAY_MS)
    expect(await billing.fetchTier(buyer)).toBe('yearly')
  })
})

describe("the host's open room", () => {
  function joinGuests(host, guestCount) {
    return Promise.all(
      Array.from({ length: guestCount }, () => billing.server.joinAsGuest(host.roomCode))
    )
  }

  test('an upgrade admits an eleventh member at once', async () => {
    const host = await billing.server.createRoom()
    await joinGuests(host, 9)
    await expectRefusal(joinGuests(host, 1), 'roomFull')

    await billing.completePurchase('apple', host)
    await joinGuests(host, 1)
    expect((await host.fetchSnapshot()).members).toHaveLength(11)
  })

  test('a lapse restores the cap, turns scoring off and evicts nobody', async () => {
    const host = await billing.server.createRoom()
    const expiresAt = billing.server.app.clock.getTime() + HOUR_MS
    await billing.completePurchase('apple', host, { expiresAt })
    await host.runCommand('room:configure', { scoringOn: true })
    await joinGuests(host, 10)

    await billing.server.advanceClock(HOUR_MS)
    const { room, members } = await host.fetchSnapshot()
    expect(room).toMatchObject({ maxMembers: 10, scoringOn: false })
    expect(members).toMatchObject(Array(11).fill({ removed: false, leftAt: null }))
  })
})
