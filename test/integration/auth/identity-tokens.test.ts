import { SignJWT, UnsecuredJWT } from 'jose'
import { afterAll, beforeEach, describe, expect, test } from 'vitest'
import { createIdentityVerifier } from '../../../src/server/auth/identity-verifier'
import { systemClock } from '../../../src/server/clock'
import { RefusalError } from '../../../src/shared/protocol/errors'
import { FakeIdentityProviders } from '../../fakes/fake-identity-providers'
import { generateRsaKeyPair } from '../../fakes/key-pairs'
import { expectRefusal } from './expect-refusal'

const providers = new FakeIdentityProviders()
const untrustedKeyPair = generateRsaKeyPair()
let verifier
beforeEach(() => {
  providers.isAvailable = true
  verifier = createIdentityVerifier(providers.config, systemClock, providers.fetchResource)
})
afterAll(() => providers.close())

describe.each(['apple', 'google'] as const)('%s', provider => {
  const claims = providers.createClaims(provider, { email: 'an@example.com', email_verified: true })

  function expectInvalidToken(identityToken) {
    return expectRefusal(verifier.verifyIdentity(provider, identityToken), 'identityTokenInvalid')
  }

  test('a valid token yields its subject and address', async () => {
    const identityToken = await providers.signClaims(provider, claims)
    expect(await verifier.verifyIdentity(provider, identityToken)).toEqual({
      provider,
      subject: claims.sub,
      verifiedEmail: 'an@example.com'
    })
  })

  test.each([
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['another audience', { aud: 'app.other' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }]
  ])('a token with %s is invalid', async (_description, overrides) => {
    await expectInvalidToken(await providers.signClaims(provider, { ...claims, ...overrides }))
  })

  test("a token signed by another key under the provider's key id is invalid", async () => {
    await expectInvalidToken(
      await providers.signClaims(provider, claims, untrustedKeyPair.privateKey)
    )
  })

  test('a token that carries its own key is invalid', async () => {
    const header = {
      alg: 'RS256',
      kid: 'embedded',
      jwk: untrustedKeyPair.publicKey.export({ format: 'jwk' })
    }
    await expectInvalidToken(
      await new SignJWT(claims).setProtectedHeader(header).sign(untrustedKeyPair.privateKey)
    )
  })

  test('a token that uses the public key as an HMAC secret is invalid', async () => {
    const secret = providers.keyPairs[provider].publicKey.export({ type: 'spki', format: 'pem' })
    const header = { alg: 'HS256', kid: provider }
    await expectInvalidToken(
      await new SignJWT(claims).setProtectedHeader(header).sign(Buffer.from(secret))
    )
  })

  test('an unsigned token is invalid', async () => {
    await expectInvalidToken(new UnsecuredJWT(claims).encode())
  })

  test.each(['', 'a.b.c', 'bnVsbA.bnVsbA.', '🎤.🎤.🎤'])(
    'the malformed token %j is invalid',
    async identityToken => {
      await expectInvalidToken(identityToken)
    }
  )

  test('a key set outage is not reported as an invalid token', async () => {
    providers.isAvailable = false
    const identityToken = await providers.signClaims(provider, claims)
    await expect(verifier.verifyIdentity(provider, identityToken)).rejects.not.toBeInstanceOf(
      RefusalError
    )
  })
})

test("Google's issuer is accepted without its scheme", async () => {
  const claims = providers.createClaims('google', { iss: 'accounts.google.com' })
  const identity = await verifier.verifyIdentity(
    'google',
    await providers.signClaims('google', claims)
  )
  expect(identity.subject).toBe(claims.sub)
})
