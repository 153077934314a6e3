import * as z from 'zod/mini'
import {
  emptySchema,
  idSchema,
  perPersonLimitSchema,
  roomNameSchema,
  roomPasswordSchema
} from './fields'
import { queueEntrySchema, recapSchema, roomSchema } from './room-state'
import type { RouteTable } from './route'

export const roomSummarySchema = z.pick(roomSchema, {
  id: true,
  code: true,
  name: true,
  hostId: true,
  state: true,
  createdAt: true,
  endedAt: true
})
export type RoomSummary = z.infer<typeof roomSummarySchema>

/** The settings that both creation and `room:configure` accept. Null turns a setting off. */
export const initialSettingsShape = {
  requireApproval: z.optional(z.boolean()),
  perPersonLimit: z.nullish(perPersonLimitSchema),
  rotation: z.optional(z.boolean()),
  password: z.nullish(roomPasswordSchema)
}

export const roomRoutes = {
  createRoom: {
    method: 'post',
    path: '/api/rooms',
    access: 'account',
    input: z.object({ name: roomNameSchema, ...initialSettingsShape }),
    output: z.object({ room: roomSchema })
  },
  /** The user's 20 most recently joined rooms, newest first, except those that removed the user. */
  listRooms: {
    method: 'get',
    path: '/api/rooms',
    access: 'session',
    input: emptySchema,
    output: z.object({ rooms: z.array(roomSummarySchema) })
  },
  getRecap: {
    method: 'get',
    path: '/api/rooms/:roomId/recap',
    access: 'session',
    input: z.object({ roomId: idSchema }),
    output: z.object({
      room: roomSummarySchema,
      recap: recapSchema,
      playedEntries: z.array(queueEntrySchema)
    })
  }
} as const satisfies RouteTable
