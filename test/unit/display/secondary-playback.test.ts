import { expect, test, vi } from 'vitest'
import { DISPLAY_ID, OTHER_DISPLAY_ID, startDisplayHarness } from './display-harness'

/** A playing secondary that is `lagSec` behind, and loses `seekLatencySec` in each seek. */
function startSecondary({ lagSec = 0, seekLatencySec = 0 } = {}) {
  const harness = startDisplayHarness({ tvDeviceId: OTHER_DISPLAY_ID, positionUpdatedAt: 0 })
  const { player, updateRoom, emitPlayerEvent } = harness
  player.getPositionSec.mockImplementation(() => Date.now() / 1000 - lagSec)
  player.seekTo.mockImplementation(positionSec => {
    lagSec = Date.now() / 1000 - positionSec + seekLatencySec
  })
  const primaryReportTimer = setInterval(
    () => updateRoom({ positionSec: Date.now() / 1000, positionUpdatedAt: Date.now() }),
    5000
  )
  emitPlayerEvent({ type: 'playing' })
  return { ...harness, primaryReportTimer }
}

test.each([
  { lagSec: 0.49, seekCount: 0 },
  { lagSec: 0.51, seekCount: 1 },
  { lagSec: -0.51, seekCount: 1 }
])('a lag of $lagSec s causes $seekCount seeks', ({ lagSec, seekCount }) => {
  const { player } = startSecondary({ lagSec })

  vi.advanceTimersByTime(60_000)

  expect(player.seekTo).toHaveBeenCalledTimes(seekCount)
})

test('seeks at most once in 5 seconds', () => {
  const { player } = startSecondary({ lagSec: 10, seekLatencySec: 10 })

  vi.advanceTimersByTime(20_000)

  expect(player.seekTo).toHaveBeenCalledTimes(4)
})

test('a device with slow seeks is in step after its second seek', () => {
  const { player } = startSecondary({ lagSec: 2, seekLatencySec: 1.2 })

  vi.advanceTimersByTime(60_000)

  expect(player.seekTo).toHaveBeenCalledTimes(2)
  expect(player.getPositionSec()).toBeCloseTo(60)
})

test('retries a failed video and reports nothing', () => {
  const { session, player, emitPlayerEvent } = startSecondary()

  emitPlayerEvent({ type: 'failed', failure: { errorCode: 150 } })
  vi.advanceTimersByTime(2000)

  expect(player.openVideo.mock.lastCall[0]).toMatchObject({ startSec: 2 })
  expect(session.sendReport).not.toHaveBeenCalled()
})

test('on promotion, catches up with the position of the former primary', () => {
  const { player, updateRoom } = startSecondary({ lagSec: 3, seekLatencySec: 3 })
  vi.advanceTimersByTime(4000)

  updateRoom({ tvDeviceId: DISPLAY_ID })

  expect(player.seekTo).toHaveBeenLastCalledWith(4)
})

test('on failover, plays on instead of seeking back to the last report', () => {
  const { session, player, updateRoom, primaryReportTimer } = startSecondary()
  clearInterval(primaryReportTimer)
  vi.advanceTimersByTime(30_000)

  updateRoom({ tvDeviceId: DISPLAY_ID, positionSec: 15, positionUpdatedAt: Date.now() })

  expect(player.seekTo).not.toHaveBeenCalled()
  expect(session.sendReport.mock.lastCall[0]).toMatchObject({ state: 'playing', positionSec: 30 })
})

test('on promotion, reports a video that has already ended', () => {
  const { session, updateRoom, emitPlayerEvent } = startSecondary()
  emitPlayerEvent({ type: 'ended' })

  updateRoom({ tvDeviceId: DISPLAY_ID })

  expect(session.sendReport.mock.lastCall[0]).toMatchObject({ state: 'ended' })
})

test('on promotion, reloads a video that failed earlier instead of skipping it', () => {
  const { session, player, updateRoom, emitPlayerEvent } = startSecondary()
  emitPlayerEvent({ type: 'failed', failure: { errorCode: 150 } })

  updateRoom({ tvDeviceId: DISPLAY_ID })

  expect(player.openVideo).toHaveBeenCalledTimes(2)
  expect(session.sendReport).not.toHaveBeenCalled()
})
