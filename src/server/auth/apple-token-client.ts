import { importPKCS8, SignJWT } from 'jose'
import * as z from 'zod'
import { EXTERNAL_REQUEST_TIMEOUT_MS } from './external-service'

const APPLE_ID_URL = 'https://appleid.apple.com'

const tokenResponseSchema = z.object({ refresh_token: z.string() })

interface AppleCredentials {
  teamId: string
  bundleId: string
  keyId: string
  privateKey: string
}

/** Apple requires an app to revoke a user's token when that user deletes the account. */
export class AppleTokenClient {
  constructor(
    private readonly credentials: AppleCredentials,
    private readonly fetchResource: typeof fetch
  ) {}

  async fetchRefreshToken(authorizationCode: string): Promise<string> {
    const responseText = await this.postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: authorizationCode
    })
    return tokenResponseSchema.parse(JSON.parse(responseText)).refresh_token
  }

  async revokeRefreshToken(refreshToken: string): Promise<void> {
    await this.postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' })
  }

  private async createClientSecret(): Promise<string> {
    const { teamId, bundleId, keyId, privateKey } = this.credentials
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ID_URL })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'))
  }

  private async postForm(path: string, fields: Record<string, string>): Promise<string> {
    const response = await this.fetchResource(APPLE_ID_URL + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: this.credentials.bundleId,
        client_secret: await this.createClientSecret()
      }),
      signal: AbortSignal.timeout(EXTERNAL_REQUEST_TIMEOUT_MS)
    })
    const responseText = await response.text()
    if (!response.ok) throw new Error(`Apple ${path} returned ${response.status}: ${responseText}`)
    return responseText
  }
}
