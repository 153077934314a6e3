import * as z from 'zod/mini'
import { normalizeCode } from '../codes'
import { PER_PERSON_LIMIT, TEXT_LENGTHS } from '../limits'
import { createCheck, createTextSchema, isInRange } from './validation'

export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/))

/** Epoch milliseconds on the server's clock. */
export const timestampSchema = z.number()

export const emptySchema = z.object({})

/** A room code or pair code as typed. A code of the wrong length is refused as not found. */
export const codeSchema = z.string().check(z.maxLength(64), z.overwrite(normalizeCode))

export const displayNameSchema = createTextSchema(TEXT_LENGTHS.displayName, 'invalidDisplayName')
export const deviceNameSchema = createTextSchema(TEXT_LENGTHS.deviceName, 'invalidDeviceName')
export const roomNameSchema = createTextSchema(TEXT_LENGTHS.roomName, 'invalidRoomName')
export const roomPasswordSchema = createTextSchema(TEXT_LENGTHS.roomPassword, 'invalidRoomPassword')

export const perPersonLimitSchema = z.number().check(
  createCheck(
    limit => Number.isInteger(limit) && isInRange(limit, PER_PERSON_LIMIT),
    'invalidPerPersonLimit',
    {
      min: PER_PERSON_LIMIT.min,
      max: PER_PERSON_LIMIT.max
    }
  )
)
