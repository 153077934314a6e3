import * as z from 'zod/mini'
import { errors } from '../i18n/en/errors'

export type ErrorCode = keyof typeof errors
export type ErrorParams = Record<string, string | number>

/** `code` is any string, because a server can be newer than an installed app. */
export const protocolErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  params: z.optional(z.record(z.string(), z.union([z.string(), z.number()])))
})
export type ProtocolError = z.infer<typeof protocolErrorSchema>

export type Result<Data> = { ok: true; data: Data } | { ok: false; error: ProtocolError }

export function createProtocolError(code: ErrorCode, params?: ErrorParams): ProtocolError {
  const message = errors[code].replace(/{{(\w+)}}/g, (_match, name: string) =>
    String(params?.[name])
  )
  return params ? { code, message, params } : { code, message }
}

/** An expected refusal. The server transmits `protocolError`; clients translate it. */
export class RefusalError extends Error {
  readonly protocolError: ProtocolError

  constructor(protocolError: ProtocolError) {
    super(protocolError.message)
    this.name = 'RefusalError'
    this.protocolError = protocolError
  }
}

export function createRefusal(code: ErrorCode, params?: ErrorParams): RefusalError {
  return new RefusalError(createProtocolError(code, params))
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof RefusalError && codes.some(code => code === error.protocolError.code)
}
