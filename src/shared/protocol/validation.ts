import { minBy } from 'es-toolkit'
import * as z from 'zod/mini'
import type { Range } from '../limits'
import {
  createProtocolError,
  RefusalError,
  type ErrorCode,
  type ErrorParams,
  type ProtocolError,
  type Result
} from './errors'

/** A zod check whose failure `validateInput` reports as the error `code`. */
export function createCheck<Value>(
  isValid: (value: Value) => boolean,
  code: ErrorCode,
  params?: ErrorParams
): z.core.$ZodCheck<Value> {
  return z.refine<Value>(isValid, { params: { protocolError: createProtocolError(code, params) } })
}

/** Controls, zero-width spaces, bidirectional controls and lone surrogates, but no emoji joiners. */
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ud800-\udfff]/gu

export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC')
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max
}

/** Typed text: normalized first, then measured in code points. */
export function createTextSchema(lengthRange: Range, code: ErrorCode): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(normalizeText),
    createCheck(text => isInRange(Array.from(text).length, lengthRange), code, { ...lengthRange })
  )
}

function convertIssue(issue: z.core.$ZodIssue | undefined): ProtocolError {
  // The option with the fewest issues is the one that the sender meant.
  if (issue?.code === 'invalid_union' && issue.path.length === 0) {
    return convertIssue(minBy(issue.errors, optionIssues => optionIssues.length)?.[0])
  }
  if (issue?.code === 'custom' && issue.params?.protocolError) return issue.params.protocolError
  return createProtocolError('invalidRequest', { field: issue?.path.join('.') || 'payload' })
}

export function validateInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown
): Result<z.output<Schema>> {
  const result = z.safeParse(schema, input)
  return result.success
    ? { ok: true, data: result.data }
    : { ok: false, error: convertIssue(result.error.issues[0]) }
}

/** Like `validateInput`, but throws a `RefusalError` for the first invalid field. */
export function parseInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = validateInput(schema, input)
  if (!result.ok) throw new RefusalError(result.error)
  return result.data
}
