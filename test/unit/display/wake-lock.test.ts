// @vitest-environment jsdom
import { expect, test, vi } from 'vitest'
import { keepScreenAwake } from '../../../src/display/wake-lock'

test('requests a wake lock at the start and whenever the page becomes visible again', () => {
  const request = vi.fn().mockResolvedValue({})
  vi.stubGlobal('navigator', { wakeLock: { request } })
  keepScreenAwake()

  for (const isHidden of [true, false]) {
    vi.spyOn(document, 'hidden', 'get').mockReturnValue(isHidden)
    document.dispatchEvent(new Event('visibilitychange'))
  }

  expect(request.mock.calls).toEqual([['screen'], ['screen']])
})
