import { countBy, sortBy } from 'es-toolkit'
import { expect, test } from 'vitest'
import { endRoom } from '../../../src/server/rooms/commands/room-commands'
import { applyRoomUpdate } from '../../../src/shared/room/apply-room-update'
import { isActiveEntry } from '../../../src/shared/room/entries'
import { checkCommandSequences } from './command-sequences'
import type { RoomSimulator } from './room-simulator'

test('only the current entry is playing, and only in upNext and video', () => {
  checkCommandSequences(({ snapshots }) => {
    for (const { room, entries } of snapshots) {
      const playingIds = entries.filter(entry => entry.status === 'playing').map(({ id }) => id)
      const hasPlayingEntry = room.phase === 'upNext' || room.phase === 'video'
      expect(playingIds).toEqual(hasPlayingEntry ? [room.currentEntryId] : [])
    }
  })
})

test('no command raises a member above perPersonLimit', () => {
  checkCommandSequences(({ snapshots }) => {
    let previousCounts = {}
    for (const { room, entries } of snapshots) {
      const counts = countBy(entries.filter(isActiveEntry), entry => entry.addedBy)
      const limit = room.perPersonLimit ?? Infinity
      const exceedingUserIds = Object.keys(counts).filter(
        userId => counts[userId] > Math.max(limit, previousCounts[userId] ?? 0)
      )
      expect(exceedingUserIds).toEqual([])
      previousCounts = counts
    }
  })
})

/** Returns the ids of the entries that start, in order, until the room is idle. */
function playRemainingQueue(simulator: RoomSimulator) {
  const updateCount = simulator.updates.length
  simulator.setDisplayConnected({ kind: 'display', id: simulator.room.tvDeviceId }, true)
  while (simulator.room.phase !== 'idle') {
    simulator.controlPlayback('play')
    if (simulator.room.phase === 'video') simulator.reportPlayback('ended')
    else simulator.expirePhase()
  }
  return simulator.updates.slice(updateCount).flatMap(update => update.room?.currentEntryId ?? [])
}

test.each([true, false])(
  'the displayed order equals the played order with rotation %s',
  rotation => {
    checkCommandSequences(({ simulator }) => {
      simulator.configureRoom({ rotation })
      const displayedIds = simulator.listQueuedIds()
      expect(playRemainingQueue(simulator)).toEqual(displayedIds)
    })
  }
)

/** The protocol does not order entries, and `serverTime` advances without an update. */
function normalizeSnapshot(snapshot) {
  return { ...snapshot, serverTime: 0, entries: sortBy(snapshot.entries, ['id']) }
}

test.each(['open', 'ended'])(
  'a snapshot plus updates equals a fresh snapshot of an %s room',
  state => {
    checkCommandSequences(({ simulator, snapshots }) => {
      if (state === 'ended') simulator.runCommand(endRoom)
      const reducedSnapshot = simulator.updates.reduce(applyRoomUpdate, snapshots[0])
      expect(normalizeSnapshot(reducedSnapshot)).toEqual(
        normalizeSnapshot(simulator.createSnapshot())
      )
    })
  }
)
