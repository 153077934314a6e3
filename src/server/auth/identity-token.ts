import { createRemoteJWKSet, customFetch, errors, jwtVerify } from 'jose'
import * as z from 'zod'
import { emailSchema } from '../../shared/protocol/accounts'
import { createRefusal } from '../../shared/protocol/errors'
import type { Clock } from '../clock'
import { EXTERNAL_REQUEST_TIMEOUT_MS } from './external-service'

const PROVIDERS = {
  apple: { issuer: 'https://appleid.apple.com', jwksUrl: 'https://appleid.apple.com/auth/keys' },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs'
  }
}

/** With these codes jose reports a failed key set download; its other codes are token faults. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code
]

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().optional(),
  /** Apple sends either a boolean or a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
  given_name: z.string().optional(),
  nonce: z.string().optional()
})

export interface Identity {
  provider: keyof typeof PROVIDERS
  subject: string
  verifiedEmail: string | null
  givenName?: string | null
  nonce?: string
}

/** Returns a function that checks an ID token's signature, issuer, audience and expiry. */
export function createIdentityTokenVerifier(
  provider: Identity['provider'],
  audience: string,
  clock: Clock,
  fetchResource: typeof fetch
): (identityToken: string) => Promise<Identity> {
  const { issuer, jwksUrl } = PROVIDERS[provider]
  const keySet = createRemoteJWKSet(new URL(jwksUrl), {
    timeoutDuration: EXTERNAL_REQUEST_TIMEOUT_MS,
    [customFetch]: fetchResource
  })

  return async identityToken => {
    const { payload } = await jwtVerify(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(clock.getTime())
    }).catch(error => {
      const isTokenFault =
        error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)
      throw isTokenFault ? createRefusal('identityTokenInvalid') : error
    })
    const claims = claimsSchema.parse(payload)
    const email = emailSchema.safeParse(claims.email).data ?? null
    return {
      provider,
      subject: claims.sub,
      verifiedEmail: claims.email_verified ? email : null,
      givenName: claims.given_name,
      nonce: claims.nonce
    }
  }
}
