import { expect, test } from 'vitest'
import { createQueueRows } from '../../../src/client/queue/queue-rows'
import { estimateWaitMinutes } from '../../../src/client/queue/wait-estimate'
import { computePlaybackOrder } from '../../../src/shared/room/playback-order'
import { RoomSimulator } from '../rooms/room-simulator'
import { translate } from './translate'

function listRows(simulator: RoomSimulator, userId: string) {
  const { members, entries } = simulator.createSnapshot()
  return createQueueRows(translate, {
    entries,
    members,
    queuedEntries: computePlaybackOrder({ rotation: false, members, entries }),
    waitMinutes: [],
    ownMember: members.find(member => member.userId === userId)
  })
}

function listActionIds(simulator: RoomSimulator, userId: string) {
  return listRows(simulator, userId).map(row => row.actions.map(action => action.id))
}

test('the host can move the first row only down and the last only up', () => {
  const simulator = new RoomSimulator()
  simulator.addSongs(simulator.joinRoom('An'), 2)

  expect(listActionIds(simulator, 'Host')).toEqual([
    ['moveDown', 'cancel'],
    ['moveToTop', 'moveUp', 'cancel']
  ])
})

test.each([
  ['Host', ['approve', 'reject']],
  ['An', ['cancel']],
  ['Binh', []]
])("on An's pending row, %s has the actions %j", (userId, expectedActionIds) => {
  const simulator = new RoomSimulator({ requireApproval: true })
  simulator.joinRoom('Binh')
  simulator.addSong(simulator.joinRoom('An'))

  expect(listActionIds(simulator, userId)).toEqual([expectedActionIds])
})

test('singers with equal names are numbered', () => {
  const simulator = new RoomSimulator()
  simulator.addSong(simulator.joinRoom('first', 'An'))
  simulator.addSong(simulator.joinRoom('second', 'An'))

  expect(listRows(simulator, 'Host').map(row => row.singerName)).toEqual(['An', 'An (2)'])
})

test.each([
  [false, [2, 5, 8]],
  [true, [2, 6, 9]]
])(
  'with scoringOn %s, songs of 172 s after a 2-minute remainder wait %j',
  (scoringOn, expectedMinutes) => {
    const entries = Array(3).fill({ durationSec: 172 })

    expect(estimateWaitMinutes(entries, 2, scoringOn)).toEqual(expectedMinutes)
  }
)
