import { expect, test, vi } from 'vitest'
import {
  BUFFERING_TIMEOUT_MS,
  START_TIMEOUT_MS,
  STATE_DEBOUNCE_MS
} from '../../../src/display/playback/playback-attempt'
import { startDisplayHarness } from './display-harness'

const NETWORK_FAULT_REPORT = expect.objectContaining({ state: 'error', errorCause: 'network' })

test('reports its position when the video starts and every 5 seconds', () => {
  const { session, emitPlayerEvent } = startDisplayHarness()

  emitPlayerEvent({ type: 'playing' })
  vi.advanceTimersByTime(10_000)

  expect(session.sendReport.mock.calls.map(([report]) => report.positionSec)).toEqual([0, 5, 10])
})

test.each([
  { reportAgeMs: 3000, startSec: 103 },
  { reportAgeMs: 60_000, startSec: 100 }
])(
  'resumes at $startSec s when position 100 is $reportAgeMs ms old',
  ({ reportAgeMs, startSec }) => {
    const { player } = startDisplayHarness({ positionSec: 100, positionUpdatedAt: -reportAgeMs })

    expect(player.openVideo.mock.lastCall[0]).toEqual({
      videoId: 'video-1',
      startSec,
      autoplay: true
    })
  }
)

test('leaves time for adverts before it reports a video that never starts', () => {
  const { session } = startDisplayHarness()

  vi.advanceTimersByTime(START_TIMEOUT_MS - 1)
  expect(session.sendReport).not.toHaveBeenCalled()

  vi.advanceTimersByTime(1)
  expect(session.sendReport).toHaveBeenLastCalledWith(NETWORK_FAULT_REPORT)
})

test('reports a stalled video as a network fault', () => {
  const { session, emitPlayerEvent } = startDisplayHarness()

  emitPlayerEvent({ type: 'buffering' })
  vi.advanceTimersByTime(BUFFERING_TIMEOUT_MS)

  expect(session.sendReport).toHaveBeenLastCalledWith(NETWORK_FAULT_REPORT)
})

test('never times out while autoplay is blocked', () => {
  const { playback, emitPlayerEvent } = startDisplayHarness()

  emitPlayerEvent({ type: 'blocked' })
  vi.advanceTimersByTime(10 * START_TIMEOUT_MS)

  expect(playback.store.getState().status).toBe('blocked')
})

test.each([
  { pauseReason: 'network', retryTimesMs: [2000, 6000, 14_000, 30_000, 60_000, 90_000] },
  { pauseReason: 'playerConfiguration', retryTimesMs: [] },
  { pauseReason: 'repeatedUnavailable', retryTimesMs: [] }
])('retries after $pauseReason at $retryTimesMs', ({ pauseReason, retryTimesMs }) => {
  const { session } = startDisplayHarness({ playback: 'paused', pauseReason })
  session.sendCommand.mockImplementation(() => Date.now())

  vi.advanceTimersByTime(90_000)

  expect(session.sendCommand.mock.results.map(result => result.value)).toEqual(retryTimesMs)
})

test('holds back an error until a paused room resumes', () => {
  const { session, updateRoom, emitPlayerEvent } = startDisplayHarness({
    playback: 'paused',
    pauseReason: 'command'
  })

  emitPlayerEvent({ type: 'failed', failure: { errorCode: 150 } })
  expect(session.sendReport).not.toHaveBeenCalled()

  updateRoom({ playback: 'playing', pauseReason: null })
  expect(session.sendReport).toHaveBeenCalledWith(expect.objectContaining({ errorCode: 150 }))
})

test('does not pause the room for the paused state that precedes the end', async () => {
  const { session, emitPlayerEvent } = startDisplayHarness()
  emitPlayerEvent({ type: 'playing' })
  await vi.advanceTimersByTimeAsync(STATE_DEBOUNCE_MS)

  emitPlayerEvent({ type: 'paused' })
  emitPlayerEvent({ type: 'ended' })
  await vi.advanceTimersByTimeAsync(STATE_DEBOUNCE_MS)

  expect(session.sendCommand).not.toHaveBeenCalled()
})

test('pauses again when a loading player has ignored the pause', () => {
  const { player, updateRoom, emitPlayerEvent } = startDisplayHarness()

  updateRoom({ playback: 'paused', pauseReason: 'command' })
  emitPlayerEvent({ type: 'playing' })

  expect(player.pauseVideo).toHaveBeenCalledTimes(2)
})
