import { randomUUID } from 'node:crypto'
import { jwtVerify, SignJWT } from 'jose'
import { exportPrivateKey, generateEcKeyPair, generateRsaKeyPair } from './key-pairs'
import { LocalHttpService } from './local-http-service'

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' }

/** The key sets of Apple and Google, and Apple's token endpoints. A key's id is its provider. */
export class FakeIdentityProviders extends LocalHttpService {
  readonly keyPairs = { apple: generateRsaKeyPair(), google: generateRsaKeyPair() }
  readonly revokedRefreshTokens: string[] = []
  private readonly appleClientKeyPair = generateEcKeyPair()
  /** The parsed settings that these providers accept. */
  readonly config = {
    APP_ID: 'app.songround',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
    APPLE_SIGN_IN_KEY_FILE: exportPrivateKey(this.appleClientKeyPair),
    GOOGLE_WEB_CLIENT_ID: 'songround.apps.googleusercontent.com'
  }

  constructor() {
    super()
    this.addKeySetRoute('apple', '/appleid.apple.com/auth/keys')
    this.addKeySetRoute('google', '/www.googleapis.com/oauth2/v3/certs')
    this.router.post('/appleid.apple.com/auth/token', async ({ body }, response) => {
      await this.verifyAppleClient(body)
      if (body.grant_type !== 'authorization_code' || body.code === 'expired-code') {
        return response.status(400).json({ error: 'invalid_grant' })
      }
      response.json({ refresh_token: `refresh-token-for-${body.code}` })
    })
    this.router.post('/appleid.apple.com/auth/revoke', async ({ body }, response) => {
      await this.verifyAppleClient(body)
      this.revokedRefreshTokens.push(body.token)
      response.end()
    })
  }

  /** Valid claims of a new subject, with `overrides` applied. */
  createClaims(provider: 'apple' | 'google', overrides = {}) {
    return {
      iss: ISSUERS[provider],
      aud: provider === 'apple' ? this.config.APP_ID : this.config.GOOGLE_WEB_CLIENT_ID,
      sub: randomUUID(),
      exp: Math.floor(Date.now() / 1000) + 3600,
      ...overrides
    }
  }

  signClaims(
    provider: 'apple' | 'google',
    claims,
    privateKey = this.keyPairs[provider].privateKey
  ) {
    return new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: provider }).sign(privateKey)
  }

  private addKeySetRoute(provider: 'apple' | 'google', path: string) {
    const publicKey = this.keyPairs[provider].publicKey.export({ format: 'jwk' })
    this.router.get(path, (_request, response) => {
      response.json({ keys: [{ ...publicKey, kid: provider, alg: 'RS256', use: 'sig' }] })
    })
  }

  private verifyAppleClient(form) {
    return jwtVerify(form.client_secret, this.appleClientKeyPair.publicKey, {
      issuer: this.config.APPLE_TEAM_ID,
      subject: form.client_id,
      audience: ISSUERS.apple
    })
  }
}
