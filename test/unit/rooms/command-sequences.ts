import fc from 'fast-check'
import { setPrimaryDisplay } from '../../../src/server/rooms/commands/display-commands'
import { approveEntry, removeEntry } from '../../../src/server/rooms/commands/entry-commands'
import { leaveRoom, removeMember } from '../../../src/server/rooms/commands/member-commands'
import { reorderEntry } from '../../../src/server/rooms/commands/reorder-entry'
import { submitRating } from '../../../src/server/rooms/commands/submit-rating'
import { RefusalError } from '../../../src/shared/protocol/errors'
import { isActiveEntry } from '../../../src/shared/room/entries'
import { RoomSimulator } from './room-simulator'

const USER_IDS = ['Host', 'A', 'B', 'C']

/** Each operation's relative frequency, and how it uses the random arguments of a step. */
const OPERATIONS = {
  add: [10, (simulator, { actor, count }) => simulator.addSongs(actor, count)],
  approve: [
    4,
    (simulator, { entryId, flag }) =>
      simulator.runCommand(approveEntry, { entryId, approved: flag })
  ],
  cancel: [
    2,
    (simulator, { actor, entryId }) => simulator.runCommand(removeEntry, { actor, entryId })
  ],
  reorder: [
    4,
    (simulator, { entryId, beforeEntryId }) =>
      simulator.runCommand(reorderEntry, { entryId, beforeEntryId })
  ],
  moveToTop: [
    2,
    (simulator, { entryId }) =>
      simulator.runCommand(reorderEntry, { entryId, toTop: true, actorHasPremium: true })
  ],
  control: [6, (simulator, { actor, action }) => simulator.controlPlayback(action, actor)],
  reportEnd: [6, simulator => simulator.reportPlayback('ended')],
  reportProgress: [
    2,
    (simulator, { flag, count }) =>
      simulator.reportPlayback(flag ? 'playing' : 'blocked', { positionSec: count })
  ],
  reportError: [
    2,
    (simulator, { flag }) => simulator.reportPlayback('error', { errorCode: flag ? 150 : 153 })
  ],
  advanceClock: [10, (simulator, { count }) => simulator.advanceClock(count * 7000)],
  rate: [
    3,
    (simulator, { actor, count }) =>
      simulator.runCommand(submitRating, {
        actor,
        entryId: simulator.room.currentEntryId,
        stars: count
      })
  ],
  configure: [3, (simulator, { settings }) => simulator.configureRoom(settings)],
  join: [2, (simulator, { actor }) => simulator.joinRoom(actor.id)],
  leave: [1, simulator => simulator.runCommand(leaveRoom, { actor: { kind: 'user', id: 'B' } })],
  remove: [1, simulator => simulator.runCommand(removeMember, { userId: 'C' })],
  setConnected: [2, (simulator, { display, flag }) => simulator.setDisplayConnected(display, flag)],
  setPrimary: [
    1,
    (simulator, { display }) => simulator.runCommand(setPrimaryDisplay, { displayId: display.id })
  ]
}

const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name)
    }))
  ),
  userId: fc.constantFrom(...USER_IDS),
  action: fc.constantFrom('skip', 'play', 'pause', 'replay'),
  firstIndex: fc.nat(100),
  secondIndex: fc.nat(100),
  count: fc.integer({ min: 1, max: 5 }),
  flag: fc.boolean(),
  settings: fc.record({
    rotation: fc.boolean(),
    requireApproval: fc.boolean(),
    scoringOn: fc.boolean(),
    perPersonLimit: fc.constantFrom(null, 2, 6)
  })
})

function runStep(simulator: RoomSimulator, step) {
  const { entries, displays } = simulator.createSnapshot()
  const entryIds = entries.filter(isActiveEntry).map(entry => entry.id)
  const [, runOperation] = OPERATIONS[step.operation]
  try {
    runOperation(simulator, {
      ...step,
      actor: { kind: 'user', id: step.userId },
      entryId: entryIds[step.firstIndex % entryIds.length],
      beforeEntryId: entryIds[step.secondIndex % (entryIds.length + 1)] ?? null,
      display: displays[step.firstIndex % displays.length]
    })
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error
  }
}

/** Four members, two displays, and enough history that a run crosses the 50-entry snapshot limit. */
function createInitialRoom() {
  const simulator = new RoomSimulator()
  for (const userId of USER_IDS) simulator.joinRoom(userId)
  simulator.pairDisplay()
  simulator.pairDisplay()
  simulator.addSongs(simulator.host, 47)
  while (simulator.room.phase !== 'idle') simulator.controlPlayback('skip')
  simulator.updates.length = 0
  return simulator
}

/** Runs seeded random sequences. `assertRun` receives the initial snapshot and one after each step. */
export function checkCommandSequences(assertRun) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' })
  const property = fc.property(stepsArbitrary, steps => {
    const simulator = createInitialRoom()
    const snapshots = [simulator.createSnapshot()]
    for (const step of steps) {
      runStep(simulator, step)
      snapshots.push(simulator.createSnapshot())
    }
    assertRun({ simulator, snapshots })
  })
  fc.assert(property, { seed: 20_270_107, numRuns: 60 })
}
