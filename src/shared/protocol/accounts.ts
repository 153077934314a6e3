import * as z from 'zod/mini'
import { LANGUAGES } from '../i18n/languages'
import { displayNameSchema, emptySchema, timestampSchema } from './fields'
import type { RouteTable } from './route'
import { createCheck, normalizeText } from './validation'

export const premiumKindSchema = z.enum(['none', 'yearly', 'lifetime'])
export type PremiumKind = z.infer<typeof premiumKindSchema>

export const userSchema = z.object({
  /** A UUID, because StoreKit requires one as `appAccountToken`. */
  id: z.string(),
  displayName: z.string(),
  isAnonymous: z.boolean(),
  /** The effective tier: `none` once `premiumUntil` has passed. */
  premium: premiumKindSchema,
  premiumUntil: z.nullable(timestampSchema),
  createdAt: timestampSchema
})
export type User = z.infer<typeof userSchema>

export function hasPremium(user: Pick<User, 'premium'>): boolean {
  return user.premium !== 'none'
}

export const sessionSchema = z.object({ token: z.string(), user: userSchema })
export type Session = z.infer<typeof sessionSchema>

export const emailSchema = z.string().check(
  z.overwrite(email => normalizeText(email).toLowerCase()),
  createCheck(email => email.length <= 254 && z.regexes.email.test(email), 'invalidEmail')
)

/** An application path such as `/pair/ABCD2345`; it cannot name another origin. */
const returnPathSchema = z.string().check(z.maxLength(100), z.regex(/^(\/[\w-]+)*\/?$/))

const providerTokenSchema = z.string().check(z.maxLength(8192))

/** A sign-in request that carries a guest's bearer token transfers that guest's memberships. */
export const accountRoutes = {
  createGuestSession: {
    method: 'post',
    path: '/api/sessions/guest',
    access: 'public',
    input: z.object({ displayName: displayNameSchema }),
    output: sessionSchema
  },
  sendSignInLink: {
    method: 'post',
    path: '/api/sign-in-links',
    access: 'public',
    input: z.object({
      email: emailSchema,
      displayName: z.optional(displayNameSchema),
      language: z.optional(z.enum(LANGUAGES)),
      returnPath: z.optional(returnPathSchema)
    }),
    output: emptySchema
  },
  createEmailSession: {
    method: 'post',
    path: '/api/sessions/email',
    access: 'public',
    input: z.object({ signInToken: z.string().check(z.maxLength(200)) }),
    output: z.extend(sessionSchema, { returnPath: z.nullable(z.string()) })
  },
  /** The single-use `nonce` of one Sign in with Apple request. */
  createSignInNonce: {
    method: 'post',
    path: '/api/sign-in-nonces',
    access: 'public',
    input: emptySchema,
    output: z.object({ nonce: z.string() })
  },
  createAppleSession: {
    method: 'post',
    path: '/api/sessions/apple',
    access: 'public',
    input: z.object({
      identityToken: providerTokenSchema,
      /** As `createSignInNonce` returned it; `identityToken` carries its SHA-256 hash. */
      nonce: z.string().check(z.maxLength(200)),
      authorizationCode: z.nullish(providerTokenSchema),
      /** Apple gives the name to the app only. The server shortens a long one. */
      displayName: z.nullish(z.string().check(z.maxLength(1000)))
    }),
    output: sessionSchema
  },
  createGoogleSession: {
    method: 'post',
    path: '/api/sessions/google',
    access: 'public',
    input: z.object({ identityToken: providerTokenSchema }),
    output: sessionSchema
  },
  deleteSession: {
    method: 'delete',
    path: '/api/sessions/current',
    access: 'session',
    input: emptySchema,
    output: emptySchema
  },
  getAccount: {
    method: 'get',
    path: '/api/account',
    access: 'session',
    input: emptySchema,
    output: z.object({ user: userSchema, email: z.nullable(z.string()) })
  },
  updateAccount: {
    method: 'patch',
    path: '/api/account',
    access: 'session',
    input: z.object({ displayName: displayNameSchema }),
    output: z.object({ user: userSchema })
  },
  deleteAccount: {
    method: 'delete',
    path: '/api/account',
    access: 'session',
    input: emptySchema,
    output: emptySchema
  }
} as const satisfies RouteTable
