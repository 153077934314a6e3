import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { ServerClock } from '../../../src/client/connection/server-clock'

const OFFSET_MS = -300_000

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** Records a request to a server whose clock is `offsetMs` ahead. */
function addRoundTrip(
  clock: ServerClock,
  { offsetMs = OFFSET_MS, requestMs = 20, responseMs = 20 }
) {
  const sentAt = Date.now()
  vi.advanceTimersByTime(requestMs + responseMs)
  clock.addSample(sentAt, sentAt + requestMs + offsetMs)
}

test('takes the offset from the shortest round trip', () => {
  const clock = new ServerClock()

  addRoundTrip(clock, { requestMs: 900 })
  addRoundTrip(clock, {})
  addRoundTrip(clock, { responseMs: 2000 })

  expect(clock.getTime() - Date.now()).toBe(OFFSET_MS)
})

test('discards its samples when the device corrects its clock', () => {
  const clock = new ServerClock()
  addRoundTrip(clock, {})

  addRoundTrip(clock, { offsetMs: 0, requestMs: 100, responseMs: 100 })

  expect(clock.getTime()).toBe(Date.now())
})

test('is never behind the time of a message that it has received', () => {
  const clock = new ServerClock()
  addRoundTrip(clock, { offsetMs: 0 })

  clock.addLowerBound(Date.now() + 8000)

  expect(clock.getTime()).toBe(Date.now() + 8000)
})
