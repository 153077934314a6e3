import { describe, expect, test } from 'vitest'
import { applyRoomUpdate } from '../../../src/shared/room/apply-room-update'
import { computePlaybackOrder } from '../../../src/shared/room/playback-order'
import {
  fetchEntry,
  fetchOutcome,
  fetchRoom,
  flushUpdates,
  joinGuests,
  playSong,
  restartServer,
  runConcurrently,
  startSharedServer,
  VIDEO_ID
} from './room-helpers'

const server = await startSharedServer()

function listQueuedEntries({ room, members, entries }) {
  return computePlaybackOrder({ rotation: room.rotation, members, entries })
}

/** A paired room whose members are the host A and the guests B and C. */
async function createParty(settings = {}) {
  const host = await server.createRoom({ hostName: 'A', ...settings })
  const guestB = await server.joinAsGuest(host.roomCode, 'B')
  const guestC = await server.joinAsGuest(host.roomCode, 'C')
  return { host, guestB, guestC, tv: await server.pairDisplay(host) }
}

describe('rotation', () => {
  test('while A sings with another song queued, every phone shows B, C, A', async () => {
    const { host, guestB, guestC } = await createParty({ rotation: true })
    const phones = [host, guestB, guestC]
    const initialSnapshot = await host.fetchSnapshot()
    for (const singer of [host, ...phones]) await singer.addSong(VIDEO_ID)

    for (const phone of phones) {
      await flushUpdates(phone)
      const snapshot = phone.updates
        .filter(update => update.version > initialSnapshot.version)
        .reduce(applyRoomUpdate, initialSnapshot)
      expect(listQueuedEntries(snapshot).map(entry => entry.singerName)).toEqual(['B', 'C', 'A'])
    }
  })

  test('who sang last is still known after the queue empties', async () => {
    const { host, guestB, guestC, tv } = await createParty({ rotation: true })
    await host.addSong(VIDEO_ID)
    await playSong(server, tv)
    for (const singer of [guestC, host, guestB]) await singer.addSong(VIDEO_ID)
    expect(listQueuedEntries(await tv.fetchSnapshot()).map(entry => entry.singerName)).toEqual([
      'B',
      'A'
    ])
  })

  test('a newcomer during Up next does not displace the announced singer', async () => {
    const { host, guestB, tv } = await createParty({ rotation: true })
    const [, announcedEntryId] = await runConcurrently(2, () => host.addSong(VIDEO_ID))
    await playSong(server, tv)
    await guestB.addSong(VIDEO_ID)
    await server.advanceClock(8000)
    expect(await fetchRoom(tv)).toMatchObject({ phase: 'video', currentEntryId: announcedEntryId })
  })
})

describe('the queue', () => {
  test('of three simultaneous adds under a limit of 2, one is refused', async () => {
    const { guestB } = await createParty({ perPersonLimit: 2 })
    const tabs = await runConcurrently(3, () => server.connectUser(guestB))
    await Promise.all(tabs.map(tab => tab.joinRoom(guestB.roomCode)))
    const results = await Promise.allSettled(tabs.map(tab => tab.addSong(VIDEO_ID)))
    expect(results.flatMap(result => result.reason?.message ?? [])).toEqual(['Limit reached (2)'])
    expect((await guestB.fetchSnapshot()).entries).toHaveLength(2)
  })

  test('a singerName applies to one add only', async () => {
    const { guestB } = await createParty()
    await guestB.addSong(VIDEO_ID, 'Bà Nội')
    await guestB.addSong(VIDEO_ID)
    expect((await guestB.fetchSnapshot()).entries).toMatchObject([
      { singerName: 'Bà Nội', addedBy: guestB.user.id },
      { singerName: 'B', addedBy: guestB.user.id }
    ])
  })

  test('200 drags into the same gap keep the stored order', async () => {
    const host = await server.createRoom()
    const expectedIds = await runConcurrently(6, () => host.addSong(VIDEO_ID))
    for (let dragIndex = 0; dragIndex < 200; dragIndex++) {
      const [entryId] = expectedIds.splice(4, 1)
      await host.runCommand('entry:reorder', { entryId, beforeEntryId: expectedIds[1] })
      expectedIds.splice(1, 0, entryId)
    }
    await restartServer(server, host)
    expect(listQueuedEntries(await host.fetchSnapshot()).map(entry => entry.id)).toEqual(
      expectedIds
    )
  })

  test('with approval on, even the song of the host plays only once approved', async () => {
    const { host } = await createParty({ requireApproval: true })
    const entryId = await host.addSong(VIDEO_ID)
    expect((await fetchEntry(host, entryId)).status).toBe('pending')
    await host.runCommand('entry:approve', { entryId, approved: true })
    expect((await fetchEntry(host, entryId)).status).toBe('playing')
  })
})

describe('members', () => {
  test('the second tab of a removed guest receives nothing after the removal', async () => {
    const { host, guestB } = await createParty()
    const secondTab = await server.connectUser(guestB)
    await secondTab.joinRoom(host.roomCode)
    await host.runCommand('member:remove', { userId: guestB.user.id })
    await host.addSong(VIDEO_ID)
    await flushUpdates(secondTab)
    expect(secondTab.updates).toMatchObject([
      { members: [{ userId: guestB.user.id, removed: true }] }
    ])
  })

  test('removal cancels waiting entries and keeps the playing entry', async () => {
    const { host, guestB } = await createParty()
    await runConcurrently(3, () => guestB.addSong(VIDEO_ID))
    await host.runCommand('member:remove', { userId: guestB.user.id })
    expect((await host.fetchSnapshot()).entries).toMatchObject([{ status: 'playing' }])
  })

  test('a member reconnects to a locked, full room with a new password', async () => {
    const host = await server.createRoom()
    const [guest] = await joinGuests(server, host, 9)
    guest.disconnect()
    await host.runCommand('room:configure', { locked: true, password: 'changed' })
    await guest.connect()
    expect((await guest.joinRoom(host.roomCode)).members).toHaveLength(10)
  })
})

describe('Premium', () => {
  test('a free host cannot turn scoring on', async () => {
    const host = await server.createRoom()
    expect(await fetchOutcome(host, 'room:configure', { scoringOn: true })).toBe('premiumRequired')
  })

  test.each([
    ['yearly', 'none', 'ok'],
    ['none', 'yearly', 'premiumRequired']
  ])(
    'Move to top with moderator tier %s and host tier %s gives %s',
    async (moderatorTier, hostTier, expectedOutcome) => {
      const host = await server.createRoom({ premium: hostTier })
      const moderator = await server.connectUser(
        await server.createAccountSession('B', moderatorTier)
      )
      await moderator.joinRoom(host.roomCode)
      await host.runCommand('member:set-role', { userId: moderator.user.id, role: 'moderator' })
      const [, entryId] = await runConcurrently(2, () => host.addSong(VIDEO_ID))
      expect(await fetchOutcome(moderator, 'entry:reorder', { entryId, toTop: true })).toBe(
        expectedOutcome
      )
    }
  )
})

describe('the recap', () => {
  const fetchRecap = ({ roomId, token }) =>
    server.fetchJson('GET', `/api/rooms/${roomId}/recap`, { token })

  test('is refused while the room is open', async () => {
    await expect(fetchRecap(await server.createRoom())).rejects.toThrow('has not ended yet')
  })

  test('is readable by a member who left early', async () => {
    const { host, guestB, tv } = await createParty()
    const entryId = await guestB.addSong(VIDEO_ID)
    await playSong(server, tv)
    await guestB.runCommand('room:leave')
    await host.runCommand('room:end')
    expect(await fetchRecap(guestB)).toMatchObject({
      recap: { songCount: 1, secondsSung: 215, topSingerName: 'B' },
      playedEntries: [{ id: entryId }]
    })
  })

  test('is refused to a removed member', async () => {
    const { host, guestB } = await createParty()
    await host.runCommand('member:remove', { userId: guestB.user.id })
    await host.runCommand('room:end')
    await expect(fetchRecap(guestB)).rejects.toThrow('Removed from this room')
  })
})
