import { expect, test } from 'vitest'
import { endRoom } from '../../../src/server/rooms/commands/room-commands'
import { submitRating } from '../../../src/server/rooms/commands/submit-rating'
import { createPlayingRoom } from './room-simulator'

/** The host has sung the first of two entries. */
function openRatingWindow() {
  const { simulator, entryIds } = createPlayingRoom(2)
  const [entryId, nextEntryId] = entryIds
  simulator.configureRoom({ scoringOn: true })
  simulator.reportPlayback('ended')
  const rateSong = (userId: string, stars: number) =>
    simulator.runCommand(submitRating, { actor: simulator.joinRoom(userId), entryId, stars })
  return { simulator, entryId, nextEntryId, rateSong }
}

test.each([
  [[], null],
  [[1], 20],
  [[5, 5], 100],
  [[4, 4, 5], 87],
  [[4, 5, 5], 93]
])('stars %j give score %s', (starValues, expectedScore) => {
  const { simulator, entryId, rateSong } = openRatingWindow()
  starValues.forEach((stars, index) => rateSong(`rater-${index}`, stars))
  simulator.expirePhase()
  expect(simulator.getEntry(entryId).score).toBe(expectedScore)
})

test('a second rating replaces the first', () => {
  const { simulator, entryId, rateSong } = openRatingWindow()
  rateSong('An', 1)
  rateSong('An', 4)
  simulator.expirePhase()
  expect([simulator.room.ratingCount, simulator.getEntry(entryId).score]).toEqual([1, 80])
})

test('the singer cannot rate', () => {
  const { simulator, rateSong } = openRatingWindow()
  expect(() => rateSong(simulator.host.id, 5)).toThrow('You cannot rate your own song')
})

test('the window closes after 30 seconds, even before the deadline is processed', () => {
  const { simulator, rateSong } = openRatingWindow()
  simulator.now += 29_999
  rateSong('An', 5)
  simulator.now += 1
  expect(() => rateSong('An', 4)).toThrow('Rating for this song has closed')
})

test('the score phase lasts 10 seconds', () => {
  const { simulator, nextEntryId } = openRatingWindow()
  simulator.advanceClock(30_000)
  simulator.advanceClock(9999)
  expect(simulator.room.phase).toBe('score')
  simulator.advanceClock(1)
  expect(simulator.room).toMatchObject({ phase: 'upNext', currentEntryId: nextEntryId })
})

test('ratings of one song do not count for the next', () => {
  const { simulator, nextEntryId, rateSong } = openRatingWindow()
  rateSong('An', 5)
  simulator.expirePhase()
  simulator.expirePhase()
  simulator.playSong()
  simulator.expirePhase()
  expect(simulator.getEntry(nextEntryId)).toMatchObject({ status: 'played', score: null })
})

test('a late Skip does not close the window', () => {
  const { simulator } = openRatingWindow()
  simulator.controlPlayback('skip')
  expect(simulator.room.phase).toBe('rating')
})

test('a skipped song opens no window', () => {
  const { simulator } = createPlayingRoom(2)
  simulator.configureRoom({ scoringOn: true })
  simulator.controlPlayback('skip')
  expect(simulator.room.phase).toBe('upNext')
})

test('ending the night during the window keeps the ratings given', () => {
  const { simulator, entryId, rateSong } = openRatingWindow()
  rateSong('An', 3)
  simulator.runCommand(endRoom)
  expect(simulator.getEntry(entryId).score).toBe(60)
})
