import { expect, test } from 'vitest'
import {
  setDisplayBackgrounded,
  setPrimaryDisplay
} from '../../../src/server/rooms/commands/display-commands'
import { createPlayingRoom } from './room-simulator'

function createInAppRoom() {
  const { simulator, tv } = createPlayingRoom(2, { kind: 'in-app' })
  const setBackgrounded = (backgrounded: boolean) =>
    simulator.runCommand(setDisplayBackgrounded, { displayId: tv.id, backgrounded })
  return { simulator, setBackgrounded }
}

test('returning keeps a pause that a member made before', () => {
  const { simulator, setBackgrounded } = createInAppRoom()
  simulator.controlPlayback('pause')
  setBackgrounded(true)
  setBackgrounded(false)
  expect(simulator.room).toMatchObject({ playback: 'paused', pauseReason: 'command' })
})

test('returning keeps a pause that a member made meanwhile', () => {
  const { simulator, setBackgrounded } = createInAppRoom()
  setBackgrounded(true)
  simulator.controlPlayback('pause')
  setBackgrounded(false)
  expect(simulator.room).toMatchObject({ playback: 'paused', pauseReason: 'command' })
})

test('returning resumes although the backgrounded player reported its own pause', () => {
  const { simulator, setBackgrounded } = createInAppRoom()
  setBackgrounded(true)
  simulator.controlPlayback('pause', { kind: 'display', id: simulator.room.tvDeviceId })
  setBackgrounded(false)
  expect(simulator.room.playback).toBe('playing')
})

test('Play is refused while the primary display is backgrounded', () => {
  const { simulator, setBackgrounded } = createInAppRoom()
  setBackgrounded(true)
  expect(() => simulator.controlPlayback('play')).toThrow('when the host returns')
})

test('the entry after a Skip is paused too', () => {
  const { simulator, setBackgrounded } = createInAppRoom()
  setBackgrounded(true)
  simulator.controlPlayback('skip')
  expect(simulator.room).toMatchObject({ phase: 'upNext', pauseReason: 'displayBackgrounded' })
})

test('another primary display ends the pause', () => {
  const { simulator, setBackgrounded } = createInAppRoom()
  setBackgrounded(true)
  simulator.runCommand(setPrimaryDisplay, { displayId: simulator.pairDisplay().id })
  expect(simulator.room.playback).toBe('playing')
})

test('a backgrounded secondary display does not take over', () => {
  const { simulator, tv } = createPlayingRoom()
  const secondary = simulator.pairDisplay({ kind: 'in-app' })
  simulator.runCommand(setDisplayBackgrounded, { displayId: secondary.id, backgrounded: true })
  simulator.setDisplayConnected(tv, false)
  simulator.advanceClock(15_000)
  expect(simulator.room).toMatchObject({ tvDeviceId: tv.id, playback: 'playing' })
})
