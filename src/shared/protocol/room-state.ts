import * as z from 'zod/mini'
import { displaySchema } from './displays'
import { timestampSchema } from './fields'

export const recapSchema = z.object({
  roomId: z.string(),
  songCount: z.number(),
  secondsSung: z.number(),
  topSingerName: z.nullable(z.string()),
  topEntryId: z.nullable(z.string()),
  topSong: z.nullable(z.object({ title: z.string(), singerName: z.string(), score: z.number() }))
})
export type Recap = z.infer<typeof recapSchema>

export const phaseSchema = z.enum(['idle', 'upNext', 'video', 'rating', 'score', 'unavailable'])
export type Phase = z.infer<typeof phaseSchema>

/**
 * `command` is an ordinary Pause. After `playerConfiguration` (errors 152 and 153), `scriptLoad`
 * and `network`, Play is Retry: it starts a new attempt at `positionSec`.
 */
export const pauseReasonSchema = z.enum([
  'command',
  'displayBackgrounded',
  'repeatedUnavailable',
  'playerConfiguration',
  'scriptLoad',
  'network'
])
export type PauseReason = z.infer<typeof pauseReasonSchema>

export const transportActionSchema = z.enum(['pause', 'play', 'skip', 'replay'])
export type TransportAction = z.infer<typeof transportActionSchema>

export const roomSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  hostId: z.string(),
  hasPassword: z.boolean(),
  locked: z.boolean(),
  requireApproval: z.boolean(),
  perPersonLimit: z.nullable(z.number()),
  rotation: z.boolean(),
  scoringOn: z.boolean(),
  /** Null (unlimited) while the host has Premium. */
  maxMembers: z.nullable(z.number()),
  state: z.enum(['open', 'ended']),
  /** Set in every phase except `idle`. */
  currentEntryId: z.nullable(z.string()),
  playback: z.enum(['playing', 'paused', 'idle']),
  pauseReason: z.nullable(pauseReasonSchema),
  /** True while the primary display needs a key press before it can play sound. */
  autoplayBlocked: z.boolean(),
  /** The latest applied transport command. `userId` is null for a display's remote control. */
  lastCommand: z.nullable(
    z.object({
      action: transportActionSchema,
      userId: z.nullable(z.string()),
      issuedAt: timestampSchema
    })
  ),
  volume: z.number(),
  /** The primary display. */
  tvDeviceId: z.nullable(z.string()),
  phase: phaseSchema,
  /** Null in `idle`, in `video` and while a countdown is paused. */
  phaseEndsAt: z.nullable(timestampSchema),
  /** The remainder of a paused countdown; otherwise null. */
  phaseRemainingMs: z.nullable(z.number()),
  attemptId: z.nullable(z.string()),
  positionSec: z.number(),
  /** When `positionSec` was measured. Null until the attempt's video has started. */
  positionUpdatedAt: z.nullable(timestampSchema),
  /** The number of ratings of the current entry. */
  ratingCount: z.number(),
  recap: z.nullable(recapSchema),
  createdAt: timestampSchema,
  endedAt: z.nullable(timestampSchema)
})
export type Room = z.infer<typeof roomSchema>

export const roleSchema = z.enum(['host', 'moderator', 'guest'])
export type Role = z.infer<typeof roleSchema>

export const memberSchema = z.object({
  roomId: z.string(),
  userId: z.string(),
  name: z.string(),
  role: roleSchema,
  isAnonymous: z.boolean(),
  joinedAt: timestampSchema,
  removed: z.boolean(),
  leftAt: z.nullable(timestampSchema),
  lastFinishedAt: z.nullable(timestampSchema)
})
export type Member = z.infer<typeof memberSchema>

export const entryStatusSchema = z.enum([
  'pending',
  'queued',
  'playing',
  'played',
  'skipped',
  'rejected',
  'cancelled'
])
export type EntryStatus = z.infer<typeof entryStatusSchema>

export const queueEntrySchema = z.object({
  id: z.string(),
  roomId: z.string(),
  videoId: z.string(),
  /** Empty, like `thumbUrl`, once the video no longer exists on YouTube. */
  title: z.string(),
  durationSec: z.number(),
  thumbUrl: z.string(),
  addedBy: z.string(),
  singerName: z.string(),
  status: entryStatusSchema,
  position: z.number(),
  startedAt: z.nullable(timestampSchema),
  endedAt: z.nullable(timestampSchema),
  score: z.nullable(z.number()),
  /** True when the entry was skipped because the player could not play it; otherwise omitted. */
  unavailable: z.optional(z.boolean())
})
export type QueueEntry = z.infer<typeof queueEntrySchema>

export const roomSnapshotSchema = z.object({
  version: z.number(),
  serverTime: timestampSchema,
  room: roomSchema,
  members: z.array(memberSchema),
  entries: z.array(queueEntrySchema),
  displays: z.array(displaySchema)
})
export type RoomSnapshot = z.infer<typeof roomSnapshotSchema>

export const roomUpdateSchema = z.object({
  version: z.number(),
  serverTime: timestampSchema,
  room: z.optional(z.partial(roomSchema)),
  members: z.optional(z.array(memberSchema)),
  entries: z.optional(z.array(queueEntrySchema)),
  displays: z.optional(z.array(displaySchema)),
  removedDisplayIds: z.optional(z.array(z.string())),
  /** Member rows that no longer exist, after a guest signs in or an account is deleted. */
  deletedUserIds: z.optional(z.array(z.string()))
})
export type RoomUpdate = z.infer<typeof roomUpdateSchema>
