import { expect, test, vi } from 'vitest'
import { CONFIRMATION_TIMEOUT_MS, RemoteControl } from '../../../src/display/input/remote-control'
import { getRemoteKey } from '../../../src/display/input/remote-keys'
import { startDisplayHarness } from './display-harness'

function startRemote(roomFields = {}) {
  const harness = startDisplayHarness(roomFields)
  const remote = new RemoteControl(harness.session, harness.playback)
  const pressKeys = (...keys) => keys.forEach(key => remote.handleKey(key))
  return { ...harness, remote, pressKeys }
}

test.each([
  ['Back on Tizen', { keyCode: 10009 }, 'back'],
  ['Back on webOS', { keyCode: 461 }, 'back'],
  ['Play/Pause on Tizen', { keyCode: 10252 }, 'playPause'],
  ['Play/Pause on Android TV', { key: 'MediaPlayPause', keyCode: 0 }, 'playPause'],
  ['Alt+Left', { keyCode: 37, altKey: true }, null],
  ['F5', { key: 'F5', keyCode: 116 }, null]
])('maps %s', (_name, event, expectedKey) => {
  expect(getRemoteKey(event)).toBe(expectedKey)
})

test.each([
  { key: 'ok', room: { playback: 'playing' }, actions: ['pause'] },
  { key: 'ok', room: { playback: 'paused' }, actions: ['play'] },
  { key: 'ok', room: { phase: 'rating' }, actions: [] },
  { key: 'play', room: { playback: 'playing' }, actions: [] },
  { key: 'pause', room: { playback: 'paused' }, actions: [] }
])('$key with $room sends $actions', ({ key, room, actions }) => {
  const { session, pressKeys } = startRemote(room)

  pressKeys(key)

  expect(session.sendCommand.mock.calls.flat()).toEqual(actions)
})

test('Back and OK neither disconnect the TV nor pause the song', () => {
  const { session, pressKeys } = startRemote()

  pressKeys('back', 'ok')

  expect(session.unpairDisplay).not.toHaveBeenCalled()
  expect(session.sendCommand).not.toHaveBeenCalled()
})

test('an unanswered confirmation closes by itself', () => {
  const { remote, pressKeys } = startRemote()

  pressKeys('back')
  vi.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS)

  expect(remote.store.getState().focusedChoice).toBeNull()
})

test('offline, Disconnect leaves the confirmation open', () => {
  const { session, remote, pressKeys } = startRemote()
  session.store.updateState({ isOnline: false })

  pressKeys('back', 'next', 'ok')

  expect(remote.store.getState().focusedChoice).toBe('disconnect')
})
