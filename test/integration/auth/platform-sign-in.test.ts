import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { createIdentityVerifier } from '../../../src/server/auth/identity-verifier'
import { systemClock } from '../../../src/server/clock'
import { hashToken } from '../../../src/server/tokens'
import { MINUTE_MS } from '../../../src/shared/limits'
import { FakeIdentityProviders } from '../../fakes/fake-identity-providers'
import { startTestServer } from '../../support/test-server'
import { expectRefusal } from './expect-refusal'
import { fetchAccount, generateEmailAddress, signInByEmail } from './sign-in-steps'

let providers, server
beforeAll(async () => {
  providers = new FakeIdentityProviders()
  const identityVerifier = createIdentityVerifier(
    providers.config,
    systemClock,
    providers.fetchResource
  )
  server = await startTestServer({ dependencies: { identityVerifier } })
})
afterAll(async () => {
  await server.close()
  await providers.close()
})

async function fetchNonce() {
  return (await server.fetchJson('POST', '/api/sign-in-nonces')).nonce
}

/** Returns what the phone app sends. Google's route ignores the nonce. */
async function createCredential(provider, claimOverrides = {}) {
  const nonce = await fetchNonce()
  const claims = providers.createClaims(provider, { nonce: hashToken(nonce), ...claimOverrides })
  return { nonce, identityToken: await providers.signClaims(provider, claims) }
}

function sendCredential(provider, body, token?: string) {
  return server.fetchJson('POST', `/api/sessions/${provider}`, { body, token })
}

async function signIn(provider, claimOverrides = {}, fields = {}) {
  return sendCredential(provider, {
    ...(await createCredential(provider, claimOverrides)),
    ...fields
  })
}

describe.each(['apple', 'google'])('%s', provider => {
  test('a subject keeps its account when its address changes', async () => {
    const sub = randomUUID()
    const { user } = await signIn(provider, {
      sub,
      email: generateEmailAddress(),
      email_verified: true
    })
    const session = await signIn(provider, {
      sub,
      email: generateEmailAddress(),
      email_verified: true
    })
    expect(session.user.id).toBe(user.id)
  })

  test('simultaneous first sign-ins share one account', async () => {
    const sub = randomUUID()
    const sessions = await Promise.all(Array.from({ length: 4 }, () => signIn(provider, { sub })))
    expect(new Set(sessions.map(session => session.user.id)).size).toBe(1)
  })

  test.each([true, 'true'])(
    'email_verified %j links to the account of the address',
    async isVerified => {
      const email = generateEmailAddress()
      const { user } = await signInByEmail(server, email)
      const session = await signIn(provider, {
        email: email.toUpperCase(),
        email_verified: isVerified
      })
      expect(session.user.id).toBe(user.id)
    }
  )

  test.each([false, 'false', undefined])(
    'email_verified %j gives a separate account without the address',
    async isVerified => {
      const email = generateEmailAddress()
      const { user } = await signInByEmail(server, email)
      const session = await signIn(provider, { email, email_verified: isVerified })
      expect(session.user.id).not.toBe(user.id)
      expect((await fetchAccount(server, session)).email).toBeNull()
    }
  )

  test('a guest keeps the membership', async () => {
    const host = await server.createRoom()
    const guest = await server.joinAsGuest(host.roomCode)
    const { user } = await sendCredential(provider, await createCredential(provider), guest.token)
    const { members } = await host.fetchSnapshot()
    expect(members.filter(member => member.role === 'guest')).toMatchObject([{ userId: user.id }])
  })

  test('a token for another app is refused', async () => {
    await expectRefusal(signIn(provider, { aud: 'app.other' }), 'identityTokenInvalid')
  })
})

test('one subject string at two providers gives two accounts', async () => {
  const sub = randomUUID()
  const { user } = await signIn('apple', { sub })
  expect((await signIn('google', { sub })).user.id).not.toBe(user.id)
})

test.each([
  ['apple', {}, { displayName: 'Chi' }],
  ['google', { given_name: 'Chi' }, {}]
])('a new account takes the name that %s supplies', async (provider, claims, fields) => {
  expect((await signIn(provider, claims, fields)).user.displayName).toBe('Chi')
})

describe("Apple's nonce", () => {
  test('it works once', async () => {
    const credential = await createCredential('apple')
    await sendCredential('apple', credential)
    await expectRefusal(sendCredential('apple', credential), 'identityTokenInvalid')
  })

  test('it must be the one in the token', async () => {
    await expectRefusal(signIn('apple', {}, { nonce: await fetchNonce() }), 'identityTokenInvalid')
  })

  test('it is required in the token', async () => {
    await expectRefusal(signIn('apple', { nonce: undefined }), 'identityTokenInvalid')
  })

  test('it must come from the server', async () => {
    const nonce = 'client-generated'
    await expectRefusal(
      signIn('apple', { nonce: hashToken(nonce) }, { nonce }),
      'identityTokenInvalid'
    )
  })

  test('it expires after 15 minutes', async () => {
    const credential = await createCredential('apple')
    server.app.clock.advanceTime(15 * MINUTE_MS)
    await expectRefusal(sendCredential('apple', credential), 'identityTokenInvalid')
  })

  test('it is not accepted as a sign-in link', async () => {
    await expectRefusal(
      sendCredential('email', { signInToken: await fetchNonce() }),
      'signInLinkInvalid'
    )
  })
})

describe("Apple's refresh token", () => {
  test('deleting the account revokes it', async () => {
    const { token } = await signIn('apple', {}, { authorizationCode: 'first-code' })
    await server.fetchJson('DELETE', '/api/account', { token })
    expect(providers.revokedRefreshTokens).toEqual(['refresh-token-for-first-code'])
  })

  test('a failed code exchange does not fail the sign-in', async () => {
    const session = await signIn('apple', {}, { authorizationCode: 'expired-code' })
    expect((await fetchAccount(server, session)).user).toEqual(session.user)
  })

  test('an outage at Apple does not prevent the deletion', async () => {
    const session = await signIn('apple', {}, { authorizationCode: 'second-code' })
    providers.isAvailable = false
    onTestFinished(() => void (providers.isAvailable = true))
    await server.fetchJson('DELETE', '/api/account', { token: session.token })
    await expectRefusal(fetchAccount(server, session), 'unauthorized')
  })
})
