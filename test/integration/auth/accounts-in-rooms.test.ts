import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { FAKE_VIDEOS } from '../../../dev/catalog/fake-videos'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { startTestServer } from '../../support/test-server'
import { dumpDatabase } from './dump-database'
import { expectRefusal } from './expect-refusal'
import { fetchAccount, generateEmailAddress, signInByEmail } from './sign-in-steps'

const [{ videoId }] = FAKE_VIDEOS

let server, host, email
beforeAll(async () => {
  server = await startTestServer()
})
beforeEach(async () => {
  host = await server.createRoom()
  email = generateEmailAddress()
})
afterAll(() => server.close())

async function joinAsAccount() {
  const account = await server.connectUser(await signInByEmail(server, email))
  await account.joinRoom(host.roomCode)
  return account
}

async function listOtherMembers() {
  return (await host.fetchSnapshot()).members.filter(member => member.role !== 'host')
}

describe('a guest who signs in', () => {
  let guest
  beforeEach(async () => {
    guest = await server.joinAsGuest(host.roomCode, 'Bảo')
  })

  const signInGuest = () => signInByEmail(server, email, guest.token)
  const promoteMember = ({ user }) =>
    host.runCommand('member:set-role', { userId: user.id, role: 'moderator' })
  const removeMember = ({ user }) => host.runCommand('member:remove', { userId: user.id })

  test('keeps the membership, name and role', async () => {
    await promoteMember(guest)
    const { user } = await signInGuest()
    expect(await listOtherMembers()).toMatchObject([
      { userId: user.id, name: 'Bảo', role: 'moderator', isAnonymous: false }
    ])
  })

  test('keeps the songs', async () => {
    const entryId = await guest.addSong(videoId)
    const { user } = await signInGuest()
    expect((await host.fetchSnapshot()).entries).toMatchObject([
      { id: entryId, addedBy: user.id, status: 'queued' }
    ])
  })

  test('returns to a room that was locked meanwhile', async () => {
    await host.runCommand('room:configure', { locked: true })
    const account = await server.connectUser(await signInGuest())
    expect((await account.joinRoom(host.roomCode)).room.id).toBe(host.roomId)
  })

  test('stays removed', async () => {
    await removeMember(guest)
    const account = await server.connectUser(await signInGuest())
    await expectRefusal(account.joinRoom(host.roomCode), 'removedFromRoom')
  })

  test('can read the recap of a night that has ended', async () => {
    await host.runCommand('room:end')
    const { token } = await signInGuest()
    const { room } = await server.fetchJson('GET', `/api/rooms/${host.roomId}/recap`, { token })
    expect(room.id).toBe(host.roomId)
  })

  test.each([
    ['a removal', () => removeMember(guest)],
    ['the end of the night', () => host.runCommand('room:end')]
  ])('changes no name in the room after %s', async (_description, runCommand) => {
    await signInByEmail(server, email)
    await guest.addSong(videoId)
    await server.pairDisplay(host)
    await runCommand()
    const { user } = await signInGuest()
    expect(user.displayName).toBe('An')
    expect(await listOtherMembers()).toMatchObject([{ userId: user.id, name: 'Bảo' }])
    expect((await host.fetchSnapshot()).entries).toMatchObject([{ singerName: 'Bảo' }])
  })

  test('loses the guest token and its socket', async () => {
    await signInGuest()
    await expectRefusal(fetchAccount(server, guest), 'unauthorized')
    await expect.poll(() => guest.socket.connected).toBe(false)
  })

  describe('to an account that is already a member', () => {
    test('the account gets the songs of both', async () => {
      const account = await joinAsAccount()
      await account.addSong(videoId)
      await guest.addSong(videoId)
      await signInGuest()
      expect((await host.fetchSnapshot()).entries).toMatchObject(
        Array(2).fill({ addedBy: account.user.id, status: 'queued' })
      )
    })

    test.each(['guest', 'account'])('the higher role of the %s wins', async memberKind => {
      const account = await joinAsAccount()
      await promoteMember({ guest, account }[memberKind])
      await signInGuest()
      expect(await listOtherMembers()).toMatchObject([
        { userId: account.user.id, role: 'moderator' }
      ])
    })

    test.each(['guest', 'account'])('the removal of the %s stays', async memberKind => {
      const account = await joinAsAccount()
      await removeMember({ guest, account }[memberKind])
      await signInGuest()
      await expectRefusal(account.fetchSnapshot(), 'removedFromRoom')
    })

    test("the guest's removal does not remove the host", async () => {
      const session = await signInByEmail(server, email)
      const { room } = await server.fetchJson('POST', '/api/rooms', {
        token: session.token,
        body: { name: 'Saturday' }
      })
      host = await server.connectUser(session)
      await host.joinRoom(room.code)
      await guest.joinRoom(room.code)
      await removeMember(guest)
      await signInGuest()
      expect((await host.fetchSnapshot()).members).toMatchObject([{ role: 'host', removed: false }])
    })
  })
})

describe('deleting an account', () => {
  const deleteAccount = ({ token }) => server.fetchJson('DELETE', '/api/account', { token })

  test('ends the room that it hosts', async () => {
    const guest = await server.joinAsGuest(host.roomCode)
    await deleteAccount(host)
    await expect.poll(() => guest.updates.at(-1)?.room?.state).toBe('ended')
  })

  test('revokes the token and closes the socket of another device', async () => {
    const otherDevice = await joinAsAccount()
    await deleteAccount(await signInByEmail(server, email))
    await expectRefusal(fetchAccount(server, otherDevice), 'unauthorized')
    await expect.poll(() => otherDevice.socket.connected).toBe(false)
  })

  test('takes the member and the queued songs out of a room', async () => {
    const account = await joinAsAccount()
    await account.addSong(videoId)
    await deleteAccount(account)
    expect(await host.fetchSnapshot()).toMatchObject({ members: [{ role: 'host' }], entries: [] })
  })

  test('leaves its address, name and playlists nowhere in the database', async () => {
    const account = await joinAsAccount()
    const { token } = account
    await server.fetchJson('PATCH', '/api/account', {
      token,
      body: { displayName: 'Private name' }
    })
    await server.fetchJson('POST', '/api/playlists', { token, body: { name: 'Private playlist' } })
    await account.addSong(videoId)
    const tv = await server.pairDisplay(host)
    await server.advanceClock(PHASE_DURATIONS_MS.upNext)
    await tv.reportPlayback('ended')
    await host.runCommand('room:end')

    await deleteAccount(account)
    const dump = await dumpDatabase(server)
    expect([email, 'Private name', 'Private playlist'].filter(text => dump.includes(text))).toEqual(
      []
    )
  })

  test('frees the address for a new account', async () => {
    const session = await signInByEmail(server, email)
    await deleteAccount(session)
    expect((await signInByEmail(server, email)).user.id).not.toBe(session.user.id)
  })
})
