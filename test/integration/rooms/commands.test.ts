import { describe, expect, test } from 'vitest'
import { addEntries } from '../../../src/server/rooms/commands/add-entries'
import { createMysqlRoomStore } from '../../../src/server/rooms/mysql-room-store'
import { generateId } from '../../../src/server/tokens'
import { buildVideo } from '../../support/room-rows'
import {
  fetchEntry,
  fetchOutcome,
  fetchRoom,
  joinGuests,
  restartServer,
  runConcurrently,
  startSharedServer,
  VIDEO_ID
} from './room-helpers'

const server = await startSharedServer()

test('songs wait until a TV is paired', async () => {
  const host = await server.createRoom()
  const entryId = await host.addSong(VIDEO_ID)
  await server.advanceClock(600_000)
  expect((await fetchEntry(host, entryId)).status).toBe('queued')
  await server.pairDisplay(host)
  expect(await fetchRoom(host)).toMatchObject({ phase: 'upNext', currentEntryId: entryId })
})

test('three simultaneous skips skip one song', async () => {
  const host = await server.createRoom()
  const guests = await joinGuests(server, host, 3)
  const entryIds = await runConcurrently(4, () => host.addSong(VIDEO_ID))
  await server.pairDisplay(host)
  await Promise.all(
    guests.map(guest =>
      guest.runCommand('playback:command', { action: 'skip', entryId: entryIds[0] })
    )
  )
  expect((await fetchRoom(host)).currentEntryId).toBe(entryIds[1])
})

test('unacknowledged commands apply in order, with one version each', async () => {
  const host = await server.createRoom()
  const { version } = await host.fetchSnapshot()
  const volumes = [10, 90, 35]
  await Promise.all(
    volumes.map(volume => host.runCommand('playback:command', { action: 'volume', volume }))
  )
  expect(host.updates).toEqual(
    volumes.map((volume, index) => ({
      version: version + index + 1,
      serverTime: expect.any(Number),
      room: { volume }
    }))
  )
})

describe('queue:add', () => {
  const payload = { requestId: 'request-1', videoId: VIDEO_ID }

  test('a retry makes one entry and returns the first result, also at the limit', async () => {
    const host = await server.createRoom({ perPersonLimit: 1 })
    const results = await runConcurrently(3, () => host.runCommand('queue:add', payload))
    const entryIds = (await host.fetchSnapshot()).entries.map(entry => entry.id)
    expect(entryIds).toHaveLength(1)
    expect(results).toEqual(Array(3).fill({ entryIds, skippedCount: 0 }))
  })

  test('two members can use the same requestId', async () => {
    const host = await server.createRoom()
    const guest = await server.joinAsGuest(host.roomCode)
    await Promise.all([host, guest].map(member => member.runCommand('queue:add', payload)))
    expect((await host.fetchSnapshot()).entries).toHaveLength(2)
  })

  test('metadata comes from the catalogue and not from the payload', async () => {
    const host = await server.createRoom()
    const [video] = await server.listVideos(host.token)
    await host.runCommand('queue:add', { ...payload, title: 'Forged', durationSec: 1 })
    expect((await host.fetchSnapshot()).entries).toMatchObject([video])
  })

  /** Writes to the store directly, because a token may send 600 requests a minute. */
  function fillQueue({ roomId, user }, entryCount: number) {
    const videos = Array(entryCount).fill(buildVideo())
    const input = { actor: { kind: 'user', id: user.id }, requestId: 'fill', videos }
    const { sequelize, config } = server.app.context
    return createMysqlRoomStore(sequelize, config.DATABASE_URL).runTransaction(
      roomId,
      undefined,
      async ({ state }) => addEntries(state, input, { now: server.app.clock.getTime(), generateId })
    )
  }

  test.each([0, 200, 1999])(
    'it sends at most 700 bytes per client at %i entries',
    async entryCount => {
      // YouTube's longest title has 100 characters.
      const title = 'Karaoke Em Ơi Chờ Chuyến Xe Chiều Tone Nữ Nhạc Sống '.repeat(2).slice(0, 100)
      server.app.fakeVideoSearch.addVideos([{ videoId: 'longTitle01', title, durationSec: 300 }])
      const host = await server.createRoom({ hostName: 'Nguyễn Thị Hồng' })
      const tv = await server.pairDisplay(host)
      await fillQueue(host, entryCount)
      const frames = []
      tv.socket.io.engine.on('message', frame => frames.push(frame))

      const entryId = await host.addSong('longTitle01')
      await expect.poll(() => frames.join('')).toContain(entryId)
      expect(
        Buffer.byteLength(frames.filter(frame => frame.includes(entryId)).join(''))
      ).toBeLessThanOrEqual(700)
    }
  )
})

describe('invalid requests', () => {
  test.each([
    ['queue:add', { requestId: 'a', videoId: 'missing' }, 'videoNotFound'],
    [
      'queue:add',
      { requestId: 'a', videoId: VIDEO_ID, singerName: 'x'.repeat(25) },
      'invalidDisplayName'
    ],
    ['queue:add', { videoId: VIDEO_ID }, 'invalidRequest'],
    ['playback:command', { action: 'volume', volume: 101 }, 'invalidRequest'],
    ['rating:submit', { entryId: 'a', stars: 6 }, 'invalidRequest'],
    ['member:set-role', { userId: 'a', role: 'host' }, 'invalidRequest'],
    ['entry:remove', { entryId: 'missing' }, 'entryNotFound'],
    ['room:sync', { roomId: 'missing' }, 'roomNotFound'],
    ['unknown:event', {}, 'notFound']
  ])('%s with %o is refused as %s', async (name, payload, expectedCode) => {
    expect(await fetchOutcome(await server.createRoom(), name, payload)).toBe(expectedCode)
  })

  test('a message over 64 kB is refused by name', async () => {
    const host = await server.createRoom()
    await expect(host.runCommand('room:sync', { padding: 'x'.repeat(70_000) })).rejects.toThrow(
      'larger than 64 kB'
    )
  })
})

describe('after a restart', () => {
  test('the snapshot is unchanged', async () => {
    const host = await server.createRoom({ rotation: true, perPersonLimit: 5, password: 'secret' })
    const guest = await server.joinAsGuest(host.roomCode, "Hồng 🎤 '$1' :id ?", 'secret')
    for (const member of [guest, guest, host]) await member.addSong(VIDEO_ID)
    const tv = await server.pairDisplay(host)
    await guest.controlPlayback('skip')
    await server.advanceClock(8000)
    await tv.reportPlayback('playing', { positionSec: 42.5 })
    await guest.controlPlayback('pause')
    const { room, members, entries, displays } = await host.fetchSnapshot()

    await restartServer(server, tv, guest)
    expect(await guest.fetchSnapshot()).toMatchObject({ room, members, entries, displays })
  })

  test('a retried add makes no second entry', async () => {
    const host = await server.createRoom()
    const payload = { requestId: 'request-1', videoId: VIDEO_ID }
    const firstResult = await host.runCommand('queue:add', payload)
    await restartServer(server, host)
    expect(await host.runCommand('queue:add', payload)).toEqual(firstResult)
  })

  test('an open rating window closes with its ratings', async () => {
    const host = await server.createRoom({ premium: 'lifetime' })
    await host.runCommand('room:configure', { scoringOn: true })
    const entryId = await (await server.joinAsGuest(host.roomCode)).addSong(VIDEO_ID)
    const tv = await server.pairDisplay(host)
    await server.advanceClock(8000)
    await tv.reportPlayback('ended')
    await host.runCommand('rating:submit', { entryId, stars: 4 })

    await restartServer(server, host)
    await server.advanceClock(30_000)
    expect((await fetchEntry(host, entryId)).score).toBe(80)
  })
})
