import { expect, test } from 'vitest'
import { describeLastCommand } from '../../../src/client/playback/playback-texts'
import { MINUTE_MS } from '../../../src/shared/limits'
import { createPlayingRoom } from '../rooms/room-simulator'
import { translate } from './translate'

test.each([
  ['pause', MINUTE_MS, 'Paused by Host'],
  ['skip', 0, 'Skipped by Host'],
  ['skip', MINUTE_MS, null]
])('%s is described after %d ms as %j', (action, elapsedMs, expectedText) => {
  const { simulator } = createPlayingRoom()
  simulator.controlPlayback(action)

  simulator.advanceClock(elapsedMs)

  expect(describeLastCommand(translate, simulator.createSnapshot())).toBe(expectedText)
})

test('a pause from the display names the TV remote', () => {
  const { simulator, tv } = createPlayingRoom()

  simulator.controlPlayback('pause', tv)

  expect(describeLastCommand(translate, simulator.createSnapshot())).toBe('Paused by the TV remote')
})
