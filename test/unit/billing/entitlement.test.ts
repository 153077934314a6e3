import { expect, test } from 'vitest'
import {
  computeNextCheckTime,
  computeRetryTime,
  computeTier
} from '../../../src/server/billing/entitlement'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/shared/limits'

const TIME = Date.UTC(2030, 0, 1)

test.each([
  ['has no term', null, TIME + DAY_MS],
  ['expires in 30 days', TIME + 30 * DAY_MS, TIME + DAY_MS],
  ['expires in 5 hours', TIME + 5 * HOUR_MS, TIME + 4 * HOUR_MS],
  ['expires in 30 minutes', TIME + 30 * MINUTE_MS, TIME + 30 * MINUTE_MS],
  ['expired an hour ago', TIME - HOUR_MS, TIME + HOUR_MS],
  ['expired 59 days ago', TIME - 59 * DAY_MS, TIME + DAY_MS],
  ['expired 60 days ago', TIME - 60 * DAY_MS, null]
])('the next check of a purchase that %s', (_description, expiresAt, expectedTime) => {
  expect(computeNextCheckTime(expiresAt, TIME)).toBe(expectedTime)
})

test('a failed last check is not retried', () => {
  expect(computeRetryTime(TIME - 60 * DAY_MS, TIME)).toBeNull()
})

test('the later of two subscriptions sets premiumUntil', () => {
  const purchases = [DAY_MS, HOUR_MS].map(offsetMs => ({
    kind: 'yearly',
    expiresAt: new Date(TIME + offsetMs)
  }))
  expect(computeTier(purchases, TIME)).toEqual({
    premium: 'yearly',
    premiumUntil: new Date(TIME + DAY_MS)
  })
})

test('a subscription grants nothing from the moment of its expiry', () => {
  expect(computeTier([{ kind: 'yearly', expiresAt: new Date(TIME) }], TIME)).toEqual({
    premium: 'none',
    premiumUntil: null
  })
})
