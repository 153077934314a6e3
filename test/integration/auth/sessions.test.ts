import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { SESSION_IDLE_TIMEOUT_MS } from '../../../src/server/auth/session-store'
import { hashToken } from '../../../src/server/tokens'
import { DAY_MS } from '../../../src/shared/limits'
import { startTestServer } from '../../support/test-server'
import { dumpDatabase } from './dump-database'
import { expectRefusal } from './expect-refusal'
import { fetchAccount, generateEmailAddress, signInByEmail } from './sign-in-steps'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

describe('guest sessions', () => {
  test('one token identifies the guest to REST and to the socket', async () => {
    const host = await server.createRoom()
    const guest = await server.joinAsGuest(host.roomCode, 'An')
    const { user } = await fetchAccount(server, guest)
    expect((await guest.fetchSnapshot()).members).toContainEqual(
      expect.objectContaining({ userId: user.id, name: 'An', isAnonymous: true })
    )
  })

  test.each([
    ['  Ba\u0309o \u202e An ', 'Bảo An'],
    ['🎤'.repeat(24), '🎤'.repeat(24)],
    ["<b>'); -- :id ?", "<b>'); -- :id ?"]
  ])('the name %j is stored as %j', async (typedName, expectedName) => {
    const { user } = await fetchAccount(server, await server.createGuestSession(typedName))
    expect(user.displayName).toBe(expectedName)
  })

  test.each(['', ' \u200b ', 'a'.repeat(25)])('the name %j is refused', async typedName => {
    await expectRefusal(server.createGuestSession(typedName), 'invalidDisplayName')
  })
})

describe('session tokens', () => {
  test('a token is stored only as a hash', async () => {
    const { token } = await server.createGuestSession()
    const dump = await dumpDatabase(server)
    expect(dump).toContain(hashToken(token))
    expect(dump).not.toContain(token)
  })

  test('the stored hash is not accepted as a token', async () => {
    const { token } = await server.createGuestSession()
    await expectRefusal(fetchAccount(server, { token: hashToken(token) }), 'unauthorized')
  })

  test('each use restarts the idle timeout', async () => {
    const session = await server.createGuestSession()
    await server.advanceClock(SESSION_IDLE_TIMEOUT_MS - DAY_MS)
    await fetchAccount(server, session)
    await server.advanceClock(2 * DAY_MS)
    expect((await fetchAccount(server, session)).user).toEqual(session.user)
  })

  test('an idle token expires before any cleanup', async () => {
    const session = await server.createAccountSession()
    server.app.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS)
    await expectRefusal(fetchAccount(server, session), 'unauthorized')
  })

  test("an account's expired session is deleted, and the account is kept", async () => {
    const { token, user } = await server.createAccountSession()
    await server.advanceClock(SESSION_IDLE_TIMEOUT_MS)
    const dump = await dumpDatabase(server)
    expect(dump).not.toContain(hashToken(token))
    expect(dump).toContain(user.id)
  })

  test('a guest is deleted with the expired session', async () => {
    const { user } = await server.createGuestSession()
    await server.advanceClock(SESSION_IDLE_TIMEOUT_MS)
    expect(await dumpDatabase(server)).not.toContain(user.id)
  })
})

describe('signing out', () => {
  function signOut({ token }) {
    return server.fetchJson('DELETE', '/api/sessions/current', { token })
  }

  test('it revokes the token for REST and for the handshake', async () => {
    const session = await server.createAccountSession()
    await signOut(session)
    await expectRefusal(fetchAccount(server, session), 'unauthorized')
    await expect(server.connectUser(session)).rejects.toMatchObject({
      data: { code: 'unauthorized' }
    })
  })

  test('it closes every socket of the token', async () => {
    const session = await server.createAccountSession()
    const clients = [await server.connectUser(session), await server.connectUser(session)]
    await signOut(session)
    await expect.poll(() => clients.map(client => client.socket.connected)).toEqual([false, false])
  })

  test("it keeps the account's other devices connected", async () => {
    const email = generateEmailAddress()
    const host = await server.createRoom()
    const otherDevice = await server.connectUser(await signInByEmail(server, email))
    await signOut(await signInByEmail(server, email))
    expect((await otherDevice.joinRoom(host.roomCode)).room.id).toBe(host.roomId)
  })
})

test('a new display name reaches the account and its open room', async () => {
  const host = await server.createRoom()
  await server.fetchJson('PATCH', '/api/account', {
    token: host.token,
    body: { displayName: 'Chi' }
  })
  expect((await fetchAccount(server, host)).user.displayName).toBe('Chi')
  expect((await host.fetchSnapshot()).members).toMatchObject([{ name: 'Chi' }])
})

test('the 101st sign-in email from one IP address in an hour is refused', async () => {
  const isolatedServer = await startTestServer()
  onTestFinished(() => isolatedServer.close())
  const requestLink = () =>
    isolatedServer.fetchJson('POST', '/api/sign-in-links', {
      body: { email: generateEmailAddress() }
    })
  await Promise.all(Array.from({ length: 100 }, requestLink))
  await expectRefusal(requestLink(), 'tooManyRequests', { limit: 100 })
})

test.each([
  ['/api/sessions/apple', { identityToken: 'a.b.c', nonce: 'nonce' }, 'signInMethodNotConfigured'],
  ['/api/sessions/google', { identityToken: 'a.b.c' }, 'signInMethodNotConfigured'],
  [
    '/api/purchases',
    { store: 'apple', productId: 'premium_yearly', token: 'a.b.c' },
    'storeNotConfigured'
  ]
])('%s is refused when its service has no settings', async (path, body, expectedCode) => {
  const { token } = await server.createAccountSession()
  await expectRefusal(server.fetchJson('POST', path, { token, body }), expectedCode)
})

test.each([
  ['free', 'none'],
  ['premium', 'lifetime']
])(
  'the test login "%s" redirects to a sign-in link for the tier %s',
  async (loginId, expectedTier) => {
    const { headers } = await fetch(`${server.url}/dev/logins/${loginId}`, { redirect: 'manual' })
    const signInToken = headers.get('Location').replace('/sign-in/', '')
    const { user } = await server.fetchJson('POST', '/api/sessions/email', {
      body: { signInToken }
    })
    expect(user.premium).toBe(expectedTier)
  }
)
