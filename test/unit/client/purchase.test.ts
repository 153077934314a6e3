// @vitest-environment jsdom
import { act } from '@testing-library/react'
import { afterEach, expect, test, vi } from 'vitest'
import {
  SLOW_VERIFICATION_THRESHOLD_MS,
  usePurchase
} from '../../../src/client/premium/usePurchase'
import { createFakeBilling } from '../../fakes/fake-billing'
import { FREE_USER, renderClientHook } from './render-client-hook'

afterEach(() => vi.useRealTimers())

async function buyLifetime(billing, sendRequest) {
  const rendering = await renderClientHook(() => usePurchase(billing), sendRequest)
  vi.useFakeTimers()
  await act(async () => rendering.result.current.buyProduct('premium_lifetime'))
  return rendering
}

test('a slow verification keeps the tier and points to Restore purchases', async () => {
  const { result, client } = await buyLifetime(createFakeBilling(), () => new Promise(() => {}))
  expect(result.current.message).toBeNull()

  await act(() => vi.advanceTimersByTimeAsync(SLOW_VERIFICATION_THRESHOLD_MS))

  expect(result.current.message).toMatch(/taking longer than usual.*Restore purchases/)
  expect(client.sessions.getSession().user.premium).toBe('none')
})

test('a stored purchase shows no failure when the store cannot finish it', async () => {
  const billing = createFakeBilling()
  vi.spyOn(billing, 'finishTransaction').mockRejectedValue(new Error('The store disconnected.'))

  const { result, client } = await buyLifetime(billing, async () => ({
    user: { ...FREE_USER, premium: 'lifetime' }
  }))

  expect(client.sessions.getSession().user.premium).toBe('lifetime')
  expect(result.current).toMatchObject({ isBuying: false, message: null })
})

test('a purchase that the store rejects sends no receipt', async () => {
  const billing = createFakeBilling()
  billing.isReachable = false
  const sendRequest = vi.fn()

  const { result } = await buyLifetime(billing, sendRequest)

  expect(result.current.message).toMatch(/could not complete the purchase/)
  expect(sendRequest).not.toHaveBeenCalled()
})
