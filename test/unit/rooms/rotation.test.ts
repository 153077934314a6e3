import { expect, test } from 'vitest'
import { removeEntry } from '../../../src/server/rooms/commands/entry-commands'
import { leaveRoom } from '../../../src/server/rooms/commands/member-commands'
import { RoomSimulator } from './room-simulator'

function createRotationRoom(rotation = true) {
  const simulator = new RoomSimulator({ rotation })
  simulator.pairDisplay()
  const [singerA, singerB, singerC] = ['A', 'B', 'C'].map(name => simulator.joinRoom(name))

  /** Queues one song each for A and then B while C sings, and returns the singers in queue order. */
  function queueBothSingers() {
    for (const singer of [singerC, singerA, singerB]) simulator.addSong(singer)
    return simulator.listQueuedIds().map(id => simulator.getEntry(id).addedBy)
  }
  return { simulator, singerA, singerB, singerC, queueBothSingers }
}

test('singers who have never sung are ordered by position', () => {
  expect(createRotationRoom().queueBothSingers()).toEqual(['A', 'B'])
})

test('the singer whose last song is oldest goes first', () => {
  const { simulator, singerA, singerB, queueBothSingers } = createRotationRoom()
  for (const singer of [singerB, singerA]) {
    simulator.addSong(singer)
    simulator.playSong()
  }
  expect(queueBothSingers()).toEqual(['B', 'A'])
})

test('two skips in the same millisecond keep their order', () => {
  const { simulator, singerA, singerB, queueBothSingers } = createRotationRoom()
  for (const singer of [singerB, singerA]) {
    simulator.addSong(singer)
    simulator.controlPlayback('skip')
  }
  expect(queueBothSingers()).toEqual(['B', 'A'])
})

test('an unavailable video costs no turn', () => {
  const { simulator, singerA, queueBothSingers } = createRotationRoom()
  simulator.addSong(singerA)
  simulator.reportPlayback('error', { errorCode: 100 })
  simulator.expirePhase()
  expect(queueBothSingers()).toEqual(['A', 'B'])
})

test('a cancelled entry costs no turn', () => {
  const { simulator, singerA, singerC, queueBothSingers } = createRotationRoom()
  simulator.addSong(singerC)
  simulator.runCommand(removeEntry, { entryId: simulator.addSong(singerA) })
  simulator.playSong()
  expect(queueBothSingers()).toEqual(['A', 'B'])
})

test('history accrues while rotation is off', () => {
  const { simulator, singerA, queueBothSingers } = createRotationRoom(false)
  simulator.addSong(singerA)
  simulator.playSong()
  simulator.configureRoom({ rotation: true })
  expect(queueBothSingers()).toEqual(['B', 'A'])
})

test('leaving and joining again does not reset the turn', () => {
  const { simulator, singerA, queueBothSingers } = createRotationRoom()
  simulator.addSong(singerA)
  simulator.playSong()
  simulator.runCommand(leaveRoom, { actor: singerA })
  simulator.joinRoom('A')
  expect(queueBothSingers()).toEqual(['B', 'A'])
})

test('a song under another singerName costs the adder a turn', () => {
  const { simulator, singerA, queueBothSingers } = createRotationRoom()
  simulator.addSong(singerA, { singerName: 'B' })
  simulator.playSong()
  expect(queueBothSingers()).toEqual(['B', 'A'])
})

test('without rotation, entries are in position order', () => {
  const { simulator, singerA, queueBothSingers } = createRotationRoom(false)
  simulator.addSong(singerA)
  simulator.playSong()
  expect(queueBothSingers()).toEqual(['A', 'B'])
})
