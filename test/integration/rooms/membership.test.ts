import { describe, expect, test } from 'vitest'
import { HOUR_MS, MINUTE_MS } from '../../../src/shared/limits'
import { computeMemberLabels } from '../../../src/shared/room/members'
import {
  connectGuest,
  fetchOutcome,
  fetchRoom,
  flushUpdates,
  joinGuests,
  restartServer,
  runConcurrently,
  startSharedServer,
  VIDEO_ID
} from './room-helpers'

const server = await startSharedServer()

describe('creating a room', () => {
  test('gives a 6-character code, with omitted settings off', async () => {
    expect(await fetchRoom(await server.createRoom())).toMatchObject({
      code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
      requireApproval: false,
      perPersonLimit: null,
      rotation: false,
      hasPassword: false,
      maxMembers: 10
    })
  })

  test('requires an account', async () => {
    const { token } = await server.createGuestSession()
    const response = await server.sendRequest('POST', '/api/rooms', {
      token,
      body: { name: 'Friday' }
    })
    expect(response).toMatchObject({ status: 403, body: { error: { code: 'signInRequired' } } })
  })

  test.each([
    [{ name: '   ' }, 'Enter a room name of 1 to 40 characters'],
    [{ password: 'abc' }, 'Enter a password of 4 to 20 characters'],
    [{ perPersonLimit: 21 }, 'Choose a limit from 1 to 20']
  ])('refuses %o', async (settings, expectedMessage) => {
    await expect(server.createRoom(settings)).rejects.toThrow(expectedMessage)
  })
})

describe('joining', () => {
  // Each case also meets the condition of every later case.
  test.each([
    ['Room not found', { isEnded: true, isRemoved: true, locked: true, password: 'wrong' }],
    ['Removed from this room', { isRemoved: true, locked: true, password: 'wrong' }],
    ['Room locked', { locked: true, password: 'wrong' }],
    ['Wrong password', { password: 'wrong' }],
    ['Room full (10)', { password: 'secret' }]
  ])(
    'the first failed check gives "%s"',
    async (message, { isEnded, isRemoved, locked, password }) => {
      const host = await server.createRoom()
      const guest = await connectGuest(server)
      if (isRemoved) {
        await guest.joinRoom(host.roomCode)
        await host.runCommand('member:remove', { userId: guest.user.id })
      }
      await joinGuests(server, host, 9)
      await host.runCommand('room:configure', { locked, password: 'secret' })
      if (isEnded) await host.runCommand('room:end')
      await expect(guest.joinRoom(host.roomCode, password)).rejects.toThrow(message)
    }
  )

  test('simultaneous joins never exceed 10 members', async () => {
    const host = await server.createRoom()
    const guests = await runConcurrently(15, () => connectGuest(server))
    const outcomes = await Promise.all(
      guests.map(guest => fetchOutcome(guest, 'room:join', { code: host.roomCode }))
    )
    expect(outcomes.filter(outcome => outcome !== 'ok')).toEqual(Array(6).fill('roomFull'))
    expect((await host.fetchSnapshot()).members).toHaveLength(10)
  })

  test('a Premium host has no member limit', async () => {
    const host = await server.createRoom({ premium: 'yearly' })
    await joinGuests(server, host, 11)
    expect((await host.fetchSnapshot()).members).toHaveLength(12)
  })

  test('ten wrong codes block the next attempt', async () => {
    const host = await server.createRoom()
    const guest = await connectGuest(server)
    await runConcurrently(10, () => guest.sendRequest('room:join', { code: '000000' }))
    await expect(guest.joinRoom(host.roomCode)).rejects.toThrow('Too many attempts (limit 10)')
  })

  test('a member reconnects after ten wrong codes', async () => {
    const host = await server.createRoom()
    await runConcurrently(10, () => host.sendRequest('room:join', { code: '000000' }))
    expect(await fetchOutcome(host, 'room:join', { code: host.roomCode })).toBe('ok')
  })

  test('joining another room ends the updates of the first', async () => {
    const [firstHost, secondHost] = await runConcurrently(2, () => server.createRoom())
    const guest = await server.joinAsGuest(firstHost.roomCode)
    await guest.joinRoom(secondHost.roomCode)
    await firstHost.addSong(VIDEO_ID)
    await flushUpdates(guest)
    expect(guest.updates).toEqual([])
  })
})

describe('typed input', () => {
  test.each([
    ['lower case', code => code.toLowerCase()],
    ['spaces', code => ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`],
    ['a hyphen', code => `${code.slice(0, 3)}-${code.slice(3)}`]
  ])('a code with %s is accepted', async (_description, typeCode) => {
    const host = await server.createRoom()
    expect((await server.joinAsGuest(typeCode(host.roomCode))).roomId).toBe(host.roomId)
  })

  test('a name is trimmed and NFC-normalized before its length is checked', async () => {
    const name = 'ễ'.repeat(24)
    const host = await server.createRoom()
    await server.joinAsGuest(host.roomCode, ` ${name.normalize('NFD')} `)
    expect((await host.fetchSnapshot()).members.map(member => member.name)).toEqual(['Host', name])
  })

  test('an NFD password matches its NFC form', async () => {
    const host = await server.createRoom({ password: 'mật khẩu' })
    const guest = await server.joinAsGuest(host.roomCode, 'An', 'mật khẩu '.normalize('NFD'))
    expect(guest.roomId).toBe(host.roomId)
  })

  test('equal names are labelled "An" and "An (2)"', async () => {
    const host = await server.createRoom({ hostName: 'An' })
    await server.advanceClock(1)
    const guest = await server.joinAsGuest(host.roomCode, 'An ')
    const labels = computeMemberLabels((await host.fetchSnapshot()).members)
    expect([host, guest].map(({ user }) => labels.get(user.id).name)).toEqual(['An', 'An (2)'])
  })
})

describe('leaving', () => {
  test('cancels the waiting entries of that member only', async () => {
    const host = await server.createRoom()
    const guest = await server.joinAsGuest(host.roomCode)
    await guest.addSong(VIDEO_ID)
    const hostEntryId = await host.addSong(VIDEO_ID)
    await guest.runCommand('room:leave')
    expect((await host.fetchSnapshot()).entries).toMatchObject([{ id: hostEntryId }])
  })

  test.each([
    ['guest', 'ok'],
    ['host', 'roomFull']
  ])('after a %s leaves a full room, a join gives %s', async (role, expectedOutcome) => {
    const host = await server.createRoom()
    const [guest] = await joinGuests(server, host, 9)
    await { host, guest }[role].runCommand('room:leave')
    const newcomer = await connectGuest(server)
    expect(await fetchOutcome(newcomer, 'room:join', { code: host.roomCode })).toBe(expectedOutcome)
  })

  test('the host reclaims a locked room without its password', async () => {
    const host = await server.createRoom()
    await host.runCommand('room:configure', { locked: true, password: 'secret' })
    await host.runCommand('room:leave')
    expect((await host.joinRoom(host.roomCode)).members).toMatchObject([
      { role: 'host', leftAt: null }
    ])
  })
})

describe('host absence', () => {
  test('the room ends with a recap 12 hours after the host was last in it', async () => {
    const host = await server.createRoom()
    const guest = await server.joinAsGuest(host.roomCode)
    await server.advanceClock(5 * HOUR_MS)
    await host.runCommand('room:leave')
    await server.advanceClock(12 * HOUR_MS - MINUTE_MS)
    expect((await fetchRoom(guest)).state).toBe('open')
    await server.advanceClock(MINUTE_MS)
    expect(await fetchRoom(guest)).toMatchObject({ state: 'ended', recap: { songCount: 0 } })
  })

  test('a disconnected host is absent', async () => {
    const host = await server.createRoom()
    const guest = await server.joinAsGuest(host.roomCode)
    await restartServer(server, guest)
    await server.advanceClock(12 * HOUR_MS)
    expect((await fetchRoom(guest)).state).toBe('ended')
  })

  test('a connected host keeps the room open', async () => {
    const host = await server.createRoom()
    await server.advanceClock(13 * HOUR_MS)
    expect((await fetchRoom(host)).state).toBe('open')
  })
})
