import { describe, expect, test } from 'vitest'
import { controlPlayback } from '../../../src/server/rooms/commands/control-playback'
import { estimatePositionSec } from '../../../src/shared/room/position'
import { createPlayingRoom, RoomSimulator } from './room-simulator'

function createUpNextRoom() {
  const simulator = new RoomSimulator()
  simulator.pairDisplay()
  return { simulator, entryId: simulator.addSong() }
}

describe('Up next', () => {
  test('starts in the update that adds a song to an idle room', () => {
    const { simulator, entryId } = createUpNextRoom()
    expect(simulator.updates.at(-1)).toMatchObject({
      room: { phase: 'upNext', currentEntryId: entryId },
      entries: [{ id: entryId, status: 'playing' }]
    })
  })

  test('lasts 8 seconds', () => {
    const { simulator } = createUpNextRoom()
    simulator.advanceClock(7999)
    expect(simulator.room.phase).toBe('upNext')
    simulator.advanceClock(1)
    expect(simulator.room.phase).toBe('video')
  })

  test('Pause freezes the countdown and Play continues it', () => {
    const { simulator } = createUpNextRoom()
    simulator.advanceClock(3000)
    simulator.controlPlayback('pause')
    simulator.advanceClock(60_000)
    simulator.controlPlayback('play')
    expect(simulator.room).toMatchObject({ phase: 'upNext', phaseEndsAt: simulator.now + 5000 })
  })

  test('an ended report changes nothing', () => {
    const { simulator, entryId } = createUpNextRoom()
    simulator.reportPlayback('ended')
    expect(simulator.getEntry(entryId).status).toBe('playing')
  })

  test('Skip advances at once', () => {
    const { simulator, entryId } = createUpNextRoom()
    simulator.controlPlayback('skip')
    expect(simulator.getEntry(entryId).status).toBe('skipped')
    expect(simulator.room).toMatchObject({ phase: 'idle', playback: 'idle', currentEntryId: null })
  })
})

describe('video', () => {
  test('does not end on a duration timer', () => {
    const { simulator } = createPlayingRoom()
    simulator.advanceClock(3_600_000)
    expect(simulator.room.phase).toBe('video')
  })

  test('the same video twice in a row plays twice', () => {
    const { simulator, entryIds } = createPlayingRoom(2)
    const { attemptId } = simulator.room
    simulator.reportPlayback('ended')
    simulator.expirePhase()
    simulator.reportPlayback('ended', { attemptId })
    expect(entryIds.map(id => simulator.getEntry(id).status)).toEqual(['played', 'playing'])
  })

  test('Replay restarts the entry from position 0, also when paused', () => {
    const { simulator, entryIds } = createPlayingRoom()
    simulator.reportPlayback('playing', { positionSec: 90 })
    simulator.controlPlayback('pause')
    simulator.controlPlayback('replay')
    expect(simulator.room).toMatchObject({
      currentEntryId: entryIds[0],
      playback: 'playing',
      positionSec: 0
    })
  })

  test('the end of the attempt before a Replay changes nothing', () => {
    const { simulator, entryIds } = createPlayingRoom()
    const { attemptId } = simulator.room
    simulator.controlPlayback('replay')
    simulator.reportPlayback('ended', { attemptId })
    expect(simulator.getEntry(entryIds[0]).status).toBe('playing')
  })

  test.each(['pause', 'skip', 'replay'])('%s with a stale entryId changes nothing', action => {
    const { simulator, entryIds } = createPlayingRoom()
    simulator.reportPlayback('ended')
    const { version } = simulator.state
    simulator.runCommand(controlPlayback, { action, entryId: entryIds[0] })
    expect(simulator.state.version).toBe(version)
  })

  test('the position does not advance during a pause', () => {
    const { simulator } = createPlayingRoom()
    simulator.reportPlayback('playing', { positionSec: 40 })
    simulator.advanceClock(2000)
    simulator.controlPlayback('pause')
    simulator.advanceClock(60_000)
    simulator.controlPlayback('play')
    expect(estimatePositionSec(simulator.room, simulator.now + 1000)).toBe(43)
  })

  test('a playing report does not undo a pause', () => {
    const { simulator } = createPlayingRoom()
    simulator.controlPlayback('pause')
    simulator.reportPlayback('playing', { positionSec: 10 })
    expect(simulator.room.playback).toBe('paused')
  })

  test('a command records its sender and the server time', () => {
    const { simulator } = createPlayingRoom()
    simulator.controlPlayback('skip', simulator.joinRoom('An'))
    expect(simulator.room.lastCommand).toEqual({
      action: 'skip',
      userId: 'An',
      issuedAt: simulator.now
    })
  })

  test('blocked autoplay is flagged until the video plays', () => {
    const { simulator, entryIds } = createPlayingRoom()
    simulator.reportPlayback('blocked')
    expect(simulator.room).toMatchObject({ autoplayBlocked: true, currentEntryId: entryIds[0] })
    simulator.reportPlayback('playing')
    expect(simulator.room.autoplayBlocked).toBe(false)
  })
})
