import { describe, expect, test } from 'vitest'
import { createPlayingRoom, type RoomSimulator } from './room-simulator'

test.each([2, 5, 100, 101, 150])('error %i skips the entry as unavailable', errorCode => {
  const { simulator, entryIds } = createPlayingRoom()
  simulator.reportPlayback('error', { errorCode })
  expect(simulator.updates.at(-1).entries).toMatchObject([
    { id: entryIds[0], status: 'skipped', unavailable: true }
  ])
})

test('the unavailable phase lasts 5 seconds', () => {
  const { simulator, entryIds } = createPlayingRoom()
  simulator.reportPlayback('error', { errorCode: 150 })
  simulator.advanceClock(4999)
  expect(simulator.room.phase).toBe('unavailable')
  simulator.advanceClock(1)
  expect(simulator.room).toMatchObject({ phase: 'upNext', currentEntryId: entryIds[1] })
})

test.each([
  [{ errorCode: 152 }, 'playerConfiguration'],
  [{ errorCode: 153 }, 'playerConfiguration'],
  [{ errorCause: 'scriptLoad' }, 'scriptLoad'],
  [{ errorCause: 'network' }, 'network']
])('%o keeps the entry and pauses with reason %s', (fault, pauseReason) => {
  const { simulator, entryIds } = createPlayingRoom()
  simulator.reportPlayback('error', fault)
  expect(simulator.room).toMatchObject({ playback: 'paused', pauseReason })
  expect(simulator.getEntry(entryIds[0]).status).toBe('playing')
})

test('Play after a fault starts a new attempt at the same position', () => {
  const { simulator } = createPlayingRoom()
  const { attemptId } = simulator.room
  simulator.reportPlayback('playing', { positionSec: 70 })
  simulator.reportPlayback('error', { errorCause: 'scriptLoad', positionSec: 0 })
  simulator.controlPlayback('play')
  expect(simulator.room).toMatchObject({ playback: 'playing', positionSec: 70 })
  expect(simulator.room.attemptId).not.toBe(attemptId)
})

describe('consecutive unavailable videos', () => {
  const PAUSED_FIELDS = { phase: 'upNext', playback: 'paused', pauseReason: 'repeatedUnavailable' }

  function failVideos(simulator: RoomSimulator, videoCount: number) {
    for (let index = 0; index < videoCount; index++) {
      simulator.reportPlayback('error', { errorCode: 150 })
      simulator.advanceClock(5000)
    }
  }

  test('three hold the fourth entry, even when its cue also fails', () => {
    const { simulator, entryIds } = createPlayingRoom(6)
    failVideos(simulator, 6)
    expect(simulator.room).toMatchObject({ ...PAUSED_FIELDS, currentEntryId: entryIds[3] })
  })

  test('the pause survives a display that is offline when the queue advances', () => {
    const { simulator, tv } = createPlayingRoom(6)
    failVideos(simulator, 2)
    simulator.reportPlayback('error', { errorCode: 150 })
    simulator.setDisplayConnected(tv, false)
    simulator.expirePhase()
    simulator.setDisplayConnected(tv, true)
    expect(simulator.room).toMatchObject(PAUSED_FIELDS)
  })

  test('Play tries one more entry before the room pauses again', () => {
    const { simulator, entryIds } = createPlayingRoom(6)
    failVideos(simulator, 3)
    simulator.controlPlayback('play')
    failVideos(simulator, 1)
    expect(simulator.room).toMatchObject({ ...PAUSED_FIELDS, currentEntryId: entryIds[4] })
  })

  test('Play during the third unavailable phase lets the next entry start', () => {
    const { simulator } = createPlayingRoom(6)
    failVideos(simulator, 2)
    simulator.reportPlayback('error', { errorCode: 150 })
    simulator.controlPlayback('play')
    simulator.expirePhase()
    expect(simulator.room).toMatchObject({ phase: 'upNext', playback: 'playing' })
  })

  test('a played song resets the count', () => {
    const { simulator, entryIds } = createPlayingRoom(6)
    failVideos(simulator, 2)
    simulator.playSong()
    failVideos(simulator, 2)
    expect(simulator.room).toMatchObject({ playback: 'playing', currentEntryId: entryIds[5] })
  })
})
