import * as z from 'zod/mini'
import { codeSchema, deviceNameSchema, timestampSchema } from './fields'
import type { RouteTable } from './route'

export const displayKindSchema = z.enum(['browser', 'android-tv', 'cast', 'in-app'])
export type DisplayKind = z.infer<typeof displayKindSchema>

export const displaySchema = z.object({
  id: z.string(),
  kind: displayKindSchema,
  /** A device name such as "Samsung TV". Clients name a display without one by its `kind`. */
  name: z.nullable(z.string()),
  pairedRoomId: z.nullable(z.string()),
  pairedAt: z.nullable(timestampSchema),
  connected: z.boolean(),
  /** False where the player ignores `setVolume` (iOS). */
  supportsVolume: z.boolean(),
  /** True while the app that hosts an in-app display is in the background. */
  backgrounded: z.boolean()
})
export type Display = z.infer<typeof displaySchema>

export const tvStateSchema = z.union([
  z.object({ roomId: z.null(), pairCode: z.string(), pairCodeExpiresAt: timestampSchema }),
  z.object({ roomId: z.string() })
])
export type TvState = z.infer<typeof tvStateSchema>

export const displayRoutes = {
  createDisplay: {
    method: 'post',
    path: '/api/displays',
    access: 'public',
    input: z.object({
      kind: displayKindSchema,
      name: z.optional(deviceNameSchema),
      supportsVolume: z.optional(z.boolean())
    }),
    output: z.object({ token: z.string(), display: displaySchema })
  },
  /** Names the display that shows `pairCode`, for the confirmation. It does not consume the code. */
  findDisplay: {
    method: 'post',
    path: '/api/displays/lookup',
    access: 'session',
    input: z.object({ pairCode: codeSchema }),
    output: z.object({ display: z.pick(displaySchema, { kind: true, name: true }) })
  }
} as const satisfies RouteTable
