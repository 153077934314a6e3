import { describe, expect, test } from 'vitest'
import { addEntries } from '../../../src/server/rooms/commands/add-entries'
import { createMemberRow } from '../../../src/server/rooms/commands/join-room'
import type { RoomStore } from '../../../src/server/rooms/room-store'
import { generateId } from '../../../src/server/tokens'
import { buildRoom, buildUser, buildVideo } from '../../support/room-rows'

export function buildOutcome(changes) {
  const emptyLists = { members: [], entries: [], ratings: [], displays: [] }
  return {
    changes: { room: {}, ...emptyLists, deletedMembers: [], deletedRatings: [], ...changes }
  }
}

export async function insertRoom(store: RoomStore, fields = {}) {
  const room = buildRoom({
    id: generateId(),
    code: generateId().slice(0, 6),
    hostId: generateId(),
    ...fields
  })
  const host = createMemberRow(room, buildUser(room.hostId), room.createdAt)
  return { room, host, isInserted: await store.insertRoom(room, host) }
}

export function defineRoomStoreContract(store: RoomStore) {
  const commitChanges = (roomId: string, changes) =>
    store.runTransaction(roomId, undefined, async () => buildOutcome(changes))

  async function insertEntries(room, videos) {
    const input = { actor: { kind: 'user', id: room.hostId }, requestId: 'a', videos }
    const { changes } = await store.runTransaction(room.id, undefined, async ({ state }) =>
      addEntries(state, input, { now: 0, generateId })
    )
    return changes.entries
  }

  describe('rooms', () => {
    test('an inserted room is read back at version 1', async () => {
      const { room, host } = await insertRoom(store)
      const state = await store.readState(room.id)
      expect([state.version, state.room, ...state.members.values()]).toEqual([1, room, host])
    })

    test('an unknown room is refused', async () => {
      await expect(store.readState('missing')).rejects.toThrow('Room not found')
      await expect(commitChanges('missing', {})).rejects.toThrow('Room not found')
    })

    test('the code of an open room cannot be reused', async () => {
      const { room } = await insertRoom(store)
      expect((await insertRoom(store, { code: room.code })).isInserted).toBe(false)
    })

    test('the code of an ended room can be reused', async () => {
      const { room } = await insertRoom(store)
      await commitChanges(room.id, { room: { state: 'ended' } })
      const { room: nextRoom } = await insertRoom(store, { code: room.code })
      expect(await store.findOpenRoomId(room.code)).toBe(nextRoom.id)
    })
  })

  describe('transactions', () => {
    test('committed rows are read back unchanged', async () => {
      const { room } = await insertRoom(store)
      const entries = await insertEntries(room, [
        buildVideo({ title: "'Đò' \\ $1 🎤" }),
        buildVideo()
      ])
      const ratings = [{ roomId: room.id, entryId: 'a', raterId: 'b', stars: 4, createdAt: 5 }]
      const fields = {
        locked: true,
        positionSec: 1 / 3,
        lastCommand: { action: 'skip', userId: null, issuedAt: 7 }
      }
      await commitChanges(room.id, { room: fields, ratings })

      const state = await store.readState(room.id)
      expect(state.room).toEqual({ ...room, ...fields })
      expect([...state.entries.byId.values(), ...state.ratings.values()]).toEqual([
        ...entries,
        ...ratings
      ])
    })

    test('deleted rows are not read back', async () => {
      const { room, host } = await insertRoom(store)
      const ratings = [{ roomId: room.id, entryId: 'a', raterId: 'b', stars: 4, createdAt: 5 }]
      await commitChanges(room.id, { ratings })
      await commitChanges(room.id, { deletedMembers: [host], deletedRatings: ratings })
      const state = await store.readState(room.id)
      expect([state.members.size, state.ratings.size]).toEqual([0, 0])
    })

    test('an outcome without changes keeps the version', async () => {
      const { room } = await insertRoom(store)
      await store.runTransaction(room.id, undefined, async () => ({ changes: null }))
      expect((await store.readState(room.id)).version).toBe(1)
    })

    test('a thrown error keeps the version', async () => {
      const { room } = await insertRoom(store)
      const transaction = store.runTransaction(room.id, undefined, () =>
        Promise.reject(new Error('Refused'))
      )
      await expect(transaction).rejects.toThrow('Refused')
      expect((await store.readState(room.id)).version).toBe(1)
    })

    test('a cached state is reused only while its version is current', async () => {
      const { room } = await insertRoom(store)
      const cachedState = await store.readState(room.id)
      expect(await store.readState(room.id, cachedState)).toBe(cachedState)
      await commitChanges(room.id, { room: { volume: 5 } })
      expect((await store.readState(room.id, cachedState)).room.volume).toBe(5)
    })

    test('concurrent transactions with one cached state lose no write', async () => {
      const { room } = await insertRoom(store, { volume: 0 })
      const cachedState = await store.readState(room.id)
      const incrementVolume = () =>
        store.runTransaction(room.id, cachedState, async ({ state }) =>
          buildOutcome({ room: { volume: state.room.volume + 1 } })
        )
      await Promise.all(Array.from({ length: 10 }, incrementVolume))
      expect(await store.readState(room.id)).toMatchObject({ version: 11, room: { volume: 10 } })
    })
  })

  describe('commitIfCurrent', () => {
    test('it commits the changes of a current state with the next version', async () => {
      const { room } = await insertRoom(store)
      const { changes } = buildOutcome({ room: { volume: 5 } })
      expect(await store.commitIfCurrent(await store.readState(room.id), changes)).toBe(true)
      expect(await store.readState(room.id)).toMatchObject({ version: 2, room: { volume: 5 } })
    })

    test('it stores nothing for a stale state and leaves the room unlocked', async () => {
      const { room, host } = await insertRoom(store)
      const staleState = await store.readState(room.id)
      await commitChanges(room.id, { room: { volume: 5 } })
      const { changes } = buildOutcome({ room: { volume: 9 }, deletedMembers: [host] })

      expect(await store.commitIfCurrent(staleState, changes)).toBe(false)
      const state = await store.readState(room.id)
      expect([state.version, state.room.volume, state.members.size]).toEqual([2, 5, 1])
    })

    test('one of several concurrent commits succeeds', async () => {
      const { room } = await insertRoom(store)
      const state = await store.readState(room.id)
      const { changes } = buildOutcome({ room: { volume: 5 } })
      const commits = Array.from({ length: 10 }, () => store.commitIfCurrent(state, changes))
      expect((await Promise.all(commits)).filter(Boolean)).toHaveLength(1)
    })

    test.each(["'); ROLLBACK; -- ", "\\'; ROLLBACK; #", '? :name $1 🎤 \\'])(
      'the text %s is stored unchanged',
      async name => {
        const { room, host } = await insertRoom(store)
        const { changes } = buildOutcome({ room: { name }, members: [{ ...host, name }] })
        await store.commitIfCurrent(await store.readState(room.id), changes)
        const state = await store.readState(room.id)
        expect([state.room.name, state.members.get(host.userId).name]).toEqual([name, name])
      }
    )
  })

  describe('queries', () => {
    test('listRecentRooms returns the newest rooms first, up to the limit', async () => {
      const hostId = generateId()
      for (const createdAt of [2000, 3000, 1000]) await insertRoom(store, { hostId, createdAt })
      expect(await store.listRecentRooms(hostId, 2)).toMatchObject([
        { createdAt: 3000 },
        { createdAt: 2000 }
      ])
    })

    test('a removal hides a room from listRecentRooms but not from listUserRooms', async () => {
      const { room, host } = await insertRoom(store)
      await commitChanges(room.id, { members: [{ ...host, removed: true }] })
      expect(await store.listRecentRooms(host.userId, 5)).toEqual([])
      expect(await store.listUserRooms(host.userId)).toEqual([{ id: room.id, state: 'open' }])
    })

    test('listVideoCopies returns distinct copies of the requested videos', async () => {
      const { room } = await insertRoom(store)
      const video = buildVideo({ videoId: 'copied' })
      await insertEntries(room, [video, video, buildVideo({ videoId: 'COPIED' })])
      expect(await store.listVideoCopies(['copied'])).toEqual([{ ...video, roomId: room.id }])
    })

    test.each(['phaseEndsAt', 'failoverAt'])('a room is due from its %s', async column => {
      const { room } = await insertRoom(store, { [column]: 5000 })
      const dueRoom = { id: room.id, hostLastSeen: room.createdAt }
      expect(await store.listDueRooms(4999, 0)).not.toContainEqual(dueRoom)
      expect(await store.listDueRooms(5000, 0)).toContainEqual(dueRoom)
    })

    test('a room is due once the cutoff reaches its renewed host presence', async () => {
      const { room } = await insertRoom(store)
      await store.renewHostPresence([room.id], 5000)
      expect((await store.listDueRooms(0, 4999)).map(({ id }) => id)).not.toContain(room.id)
      expect(await store.listDueRooms(0, 5000)).toContainEqual({ id: room.id, hostLastSeen: 5000 })
    })
  })
}
