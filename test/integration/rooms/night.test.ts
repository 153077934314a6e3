import { expect, onTestFinished, test } from 'vitest'
import { InMemoryRoomStore } from '../../../dev/in-memory-room-store'
import { startTestServer } from '../../support/test-server'
import { fetchRoom, playSong, VIDEO_ID } from './room-helpers'

test.each([
  ['MySQL', {}],
  ['in-memory', { roomStore: new InMemoryRoomStore() }]
])('a night runs over Socket.IO on the %s store', async (_storeName, dependencies) => {
  const server = await startTestServer({ dependencies })
  onTestFinished(() => server.close())
  const host = await server.createRoom({ premium: 'lifetime' })
  await host.runCommand('room:configure', { scoringOn: true })
  const eventNames = []
  host.socket.onAny(eventName => eventNames.push(eventName))

  const singer = await server.joinAsGuest(host.roomCode, 'An')
  const rater = await server.joinAsGuest(host.roomCode, 'Binh')
  const entryId = await singer.addSong(VIDEO_ID)
  await rater.addSong(VIDEO_ID)
  const tv = await server.pairDisplay(host)
  await playSong(server, tv)
  await host.runCommand('rating:submit', { entryId, stars: 4 })
  await rater.runCommand('rating:submit', { entryId, stars: 5 })
  await server.advanceClock(30_000)
  await server.advanceClock(10_000)
  await server.advanceClock(8000)
  await singer.controlPlayback('skip')
  await host.runCommand('member:remove', { userId: rater.user.id })
  await host.runCommand('room:end')

  const phases = host.updates.flatMap(update => update.room?.phase ?? [])
  expect(phases).toEqual(['upNext', 'video', 'rating', 'score', 'upNext', 'video', 'idle'])
  expect(eventNames.filter(eventName => eventName !== 'room:update')).toEqual([
    'member:joined',
    'member:joined',
    'queue:update',
    'queue:update',
    'rating:open',
    'playback:command',
    'member:removed'
  ])
  expect((await fetchRoom(singer)).recap).toMatchObject({
    songCount: 1,
    secondsSung: 215,
    topSingerName: 'An',
    topEntryId: entryId,
    topSong: { score: 90 }
  })
})
