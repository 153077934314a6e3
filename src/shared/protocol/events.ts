import * as z from 'zod/mini'
import type { Display, TvState } from './displays'
import type { Result } from './errors'
import {
  codeSchema,
  deviceNameSchema,
  displayNameSchema,
  idSchema,
  timestampSchema
} from './fields'
import { transportActionSchema, type RoomSnapshot, type RoomUpdate } from './room-state'
import { initialSettingsShape } from './rooms'
import type { UpdateEventName } from './update-events'
import { normalizeText } from './validation'

const roomId = idSchema
const entryId = idSchema
const requestId = z.string().check(z.minLength(1), z.maxLength(64))
const singerName = z.optional(displayNameSchema)

export const requestSchemas = {
  'room:join': z.object({
    code: codeSchema,
    password: z.nullish(z.string().check(z.maxLength(200), z.overwrite(normalizeText)))
  }),
  'room:sync': z.object({ roomId }),
  /** A heartbeat: its response reveals a missed update and samples the server's clock. */
  'room:ping': z.object({ roomId }),
  'room:leave': z.object({ roomId }),
  'room:end': z.object({ roomId }),
  'room:configure': z.object({
    roomId,
    ...initialSettingsShape,
    locked: z.optional(z.boolean()),
    scoringOn: z.optional(z.boolean())
  }),
  'queue:add': z.union([
    z.object({ roomId, requestId, videoId: idSchema, singerName }),
    z.object({ roomId, requestId, playlistId: idSchema, singerName })
  ]),
  'entry:approve': z.object({ roomId, entryId, approved: z.boolean() }),
  'entry:reorder': z.union([
    z.object({ roomId, entryId, toTop: z.literal(true) }),
    z.object({ roomId, entryId, beforeEntryId: z.nullable(entryId) })
  ]),
  'entry:remove': z.object({ roomId, entryId }),
  'playback:command': z.discriminatedUnion('action', [
    z.object({ roomId, action: transportActionSchema, entryId }),
    z.object({ roomId, action: z.literal('volume'), volume: z.int().check(z.gte(0), z.lte(100)) })
  ]),
  'playback:report': z.object({
    roomId,
    attemptId: idSchema,
    state: z.enum(['playing', 'ended', 'blocked', 'error']),
    positionSec: z.number().check(z.gte(0), z.lte(1_000_000)),
    /** The display's estimate of the server time at which it read `positionSec`. */
    measuredAt: z.optional(timestampSchema),
    errorCode: z.optional(z.int()),
    /** The cause of an `error` for which the player gave no `errorCode`. */
    errorCause: z.optional(z.enum(['scriptLoad', 'network']))
  }),
  'member:remove': z.object({ roomId, userId: idSchema }),
  'member:set-role': z.object({ roomId, userId: idSchema, role: z.enum(['moderator', 'guest']) }),
  'rating:submit': z.object({ roomId, entryId, stars: z.int().check(z.gte(1), z.lte(5)) }),
  /** `name` replaces the display's own name, such as with a Cast device's name. */
  'tv:pair': z.object({ roomId, pairCode: codeSchema, name: z.optional(deviceNameSchema) }),
  'tv:unpair': z.object({ roomId, displayId: idSchema }),
  'tv:set-primary': z.object({ roomId, displayId: idSchema }),
  /** Sent by the host's phone for its in-app display. */
  'tv:set-backgrounded': z.object({ roomId, displayId: idSchema, backgrounded: z.boolean() })
}

export type RequestName = keyof typeof requestSchemas
export type RequestPayload<Name extends RequestName> = z.output<(typeof requestSchemas)[Name]>

interface ResponseDataByName {
  'room:join': RoomSnapshot
  'room:sync': RoomSnapshot
  'room:ping': { version: number; serverTime: number }
  'queue:add': { entryIds: string[]; skippedCount: number }
  'tv:pair': { display: Display }
}

export type ResponseData<Name extends RequestName> = Name extends keyof ResponseDataByName
  ? ResponseDataByName[Name]
  : null

export type ClientToServerEvents = {
  [Name in RequestName]: (
    payload: RequestPayload<Name>,
    acknowledge: (result: Result<ResponseData<Name>>) => void
  ) => void
}

export type ServerToClientEvents = Record<UpdateEventName, (update: RoomUpdate) => void> & {
  'tv:state': (state: TvState) => void
  /** A newer connection has the same display token. The server then closes this connection. */
  'tv:replaced': () => void
}
