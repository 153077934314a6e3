import { expect, test } from 'vitest'
import { endRoom } from '../../../src/server/rooms/commands/room-commands'
import { submitRating } from '../../../src/server/rooms/commands/submit-rating'
import { createPlayingRoom, RoomSimulator } from './room-simulator'

/** Plays and rates `songs` in order, ends the night and returns the recap. */
function playNight(songs) {
  const simulator = new RoomSimulator({ scoringOn: true })
  simulator.pairDisplay()
  for (const { userId = 'A', displayName, starValues = [], ...fields } of songs) {
    const entryId = simulator.addSong(simulator.joinRoom(userId, displayName), fields)
    simulator.playSong()
    starValues.forEach((stars, index) =>
      simulator.runCommand(submitRating, {
        actor: simulator.joinRoom(`rater-${index}`),
        entryId,
        stars
      })
    )
    simulator.expirePhase()
    simulator.expirePhase()
  }
  simulator.runCommand(endRoom)
  return simulator.room.recap
}

test('totals exclude skipped, interrupted and queued entries', () => {
  const { simulator } = createPlayingRoom(5)
  simulator.controlPlayback('skip')
  simulator.playSong()
  simulator.playSong()
  simulator.runCommand(endRoom)
  expect(simulator.room.recap).toMatchObject({ songCount: 2, secondsSung: 430 })
})

test('a night without songs has no top singer and no top song', () => {
  expect(playNight([])).toMatchObject({
    songCount: 0,
    secondsSung: 0,
    topSingerName: null,
    topEntryId: null
  })
})

test('the top singer has the most songs', () => {
  const songs = [{ userId: 'A', durationSec: 900 }, { userId: 'B' }, { userId: 'B' }]
  expect(playNight(songs).topSingerName).toBe('B')
})

test('equal song counts are decided by seconds sung', () => {
  expect(playNight([{ userId: 'A' }, { userId: 'B', durationSec: 900 }]).topSingerName).toBe('B')
})

test('equal seconds are decided by who sang first', () => {
  expect(playNight([{ userId: 'B' }, { userId: 'A' }]).topSingerName).toBe('B')
})

test('two members with one name are counted separately', () => {
  const songs = ['A', 'B', 'B'].map(userId => ({ userId, displayName: 'An' }))
  expect(playNight(songs).topSingerName).toBe('An (2)')
})

test.each([
  ['the highest score', [[4, 4], [5], []]],
  ['the most ratings among equal scores', [[5], [5, 5], [5]]],
  ['the earliest end among equal scores and counts', [[4], [5], [5]]]
])('the top song has %s', (_description, starValuesBySong) => {
  const songs = starValuesBySong.map((starValues, index) => ({
    title: `Song ${index}`,
    starValues
  }))
  expect(playNight(songs).topSong).toEqual({ title: 'Song 1', singerName: 'A', score: 100 })
})
