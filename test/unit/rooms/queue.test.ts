import { describe, expect, test } from 'vitest'
import { approveEntry, removeEntry } from '../../../src/server/rooms/commands/entry-commands'
import { leaveRoom } from '../../../src/server/rooms/commands/member-commands'
import { reorderEntry } from '../../../src/server/rooms/commands/reorder-entry'
import { createPlayingRoom, RoomSimulator } from './room-simulator'

describe('limits', () => {
  test('playing, queued and pending entries all count towards perPersonLimit', () => {
    const { simulator } = createPlayingRoom(2)
    simulator.configureRoom({ perPersonLimit: 3, requireApproval: true })
    simulator.addSong()
    expect(() => simulator.addSong()).toThrow('Limit reached (3)')
  })

  test('a finished song no longer counts', () => {
    const { simulator } = createPlayingRoom(2)
    simulator.configureRoom({ perPersonLimit: 2 })
    simulator.reportPlayback('ended')
    expect(simulator.getEntry(simulator.addSong()).status).toBe('queued')
  })

  test('a playlist add stops at the limit and counts the skipped songs', () => {
    const simulator = new RoomSimulator({ perPersonLimit: 3 })
    simulator.addSong()
    const { entryIds, skippedCount } = simulator.addSongs(simulator.host, 8)
    expect([entryIds.length, skippedCount]).toEqual([2, 6])
  })

  test('a room holds at most 2,000 waiting entries', () => {
    const simulator = new RoomSimulator()
    expect(simulator.addSongs(simulator.host, 2001).skippedCount).toBe(1)
    expect(() => simulator.addSong()).toThrow('Queue full (2000)')
  })

  test('changing the limit or approval alters no entry', () => {
    const { simulator } = createPlayingRoom(4)
    const { entries } = simulator.createSnapshot()
    simulator.configureRoom({ perPersonLimit: 1, requireApproval: true })
    expect(simulator.createSnapshot().entries).toEqual(entries)
  })
})

test('a rejected entry cannot be approved afterwards', () => {
  const simulator = new RoomSimulator({ requireApproval: true })
  const entryId = simulator.addSong()
  simulator.runCommand(approveEntry, { entryId, approved: false })
  simulator.runCommand(approveEntry, { entryId, approved: true })
  expect(simulator.getEntry(entryId).status).toBe('rejected')
})

test('cancelling an entry that has started changes nothing', () => {
  const { simulator, entryIds } = createPlayingRoom()
  simulator.runCommand(removeEntry, { entryId: entryIds[0] })
  expect(simulator.getEntry(entryIds[0]).status).toBe('playing')
})

test('a snapshot holds the 50 most recently finished entries', () => {
  const { simulator, entryIds } = createPlayingRoom(60)
  while (simulator.room.phase !== 'idle') simulator.controlPlayback('skip')
  const snapshotIds = simulator.createSnapshot().entries.map(entry => entry.id)
  expect(snapshotIds).toEqual(entryIds.slice(10).reverse())
})

describe('reorder', () => {
  test.each([
    { index: 3, beforeIndex: 0, expectedOrder: [3, 0, 1, 2] },
    { index: 3, beforeIndex: 1, expectedOrder: [0, 3, 1, 2] },
    { index: 0, beforeIndex: 3, expectedOrder: [1, 2, 0, 3] },
    { index: 0, beforeIndex: null, expectedOrder: [1, 2, 3, 0] },
    { index: 1, beforeIndex: 1, expectedOrder: [0, 1, 2, 3] },
    { index: 1, beforeIndex: 2, expectedOrder: [0, 1, 2, 3] }
  ])(
    'entry $index before $beforeIndex gives $expectedOrder',
    ({ index, beforeIndex, expectedOrder }) => {
      const simulator = new RoomSimulator()
      const { entryIds } = simulator.addSongs(simulator.host, 4)
      const beforeEntryId = entryIds[beforeIndex] ?? null
      simulator.runCommand(reorderEntry, { entryId: entryIds[index], beforeEntryId })
      expect(simulator.listQueuedIds().map(id => entryIds.indexOf(id))).toEqual(expectedOrder)
    }
  )

  test('a move before the playing entry is refused', () => {
    const { simulator, entryIds } = createPlayingRoom(3)
    const input = { entryId: entryIds[2], beforeEntryId: entryIds[0] }
    expect(() => simulator.runCommand(reorderEntry, input)).toThrow('no longer in the queue')
  })

  test('an exhausted gap rewrites its neighbours and not the queue', () => {
    const simulator = new RoomSimulator()
    const [, ...entryIds] = simulator.addSongs(simulator.host, 2000).entryIds
    for (let moveIndex = 0; moveIndex < 200; moveIndex++) {
      const entryId = entryIds[1 - (moveIndex % 2)]
      simulator.runCommand(reorderEntry, { entryId, beforeEntryId: entryIds[moveIndex % 2] })
    }
    const rowCounts = simulator.updates.slice(1).map(update => update.entries.length)
    expect(rowCounts).toHaveLength(200)
    expect(Math.max(...rowCounts)).toBe(2)
  })
})

test('commands do not scan the queue', () => {
  const { simulator, entryIds } = createPlayingRoom(1990)
  const guest = simulator.joinRoom('An')
  const readEntryIds = new Set()
  const readRecorder = {
    get(entry, field) {
      readEntryIds.add(entry.id)
      return entry[field]
    }
  }
  for (const entry of simulator.state.entries.byId.values()) {
    simulator.state.entries.putEntry(new Proxy(entry, readRecorder))
  }
  readEntryIds.clear()

  simulator.addSong(guest)
  simulator.runCommand(reorderEntry, { entryId: entryIds[1500], beforeEntryId: entryIds[500] })
  simulator.runCommand(removeEntry, { entryId: entryIds[1000] })
  simulator.controlPlayback('skip')
  simulator.playSong()
  simulator.runCommand(leaveRoom, { actor: guest })
  expect(readEntryIds.size).toBeLessThan(100)
})
