import * as z from 'zod/mini'
import { emptySchema } from './fields'
import type { RouteTable } from './route'

export const publicConfigSchema = z.object({
  /** Origin of invite links and QR codes, without a trailing slash. */
  publicUrl: z.string(),
  playerScriptUrl: z.string(),
  castAppId: z.nullable(z.string()),
  hasAppleSignIn: z.boolean(),
  /** The audience of Google ID tokens; null when Google sign-in is not configured. */
  googleWebClientId: z.nullable(z.string()),
  /** The operator's address on the privacy and terms pages. */
  contactEmail: z.nullable(z.string())
})
export type PublicConfig = z.infer<typeof publicConfigSchema>

export const systemRoutes = {
  getHealth: {
    method: 'get',
    path: '/api/health',
    access: 'public',
    input: emptySchema,
    output: z.object({ status: z.literal('ok') })
  },
  getConfig: {
    method: 'get',
    path: '/api/config',
    access: 'public',
    input: emptySchema,
    output: publicConfigSchema
  }
} as const satisfies RouteTable
