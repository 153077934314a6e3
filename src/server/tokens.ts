import { createHash, randomBytes } from 'node:crypto'
import { nanoid } from 'nanoid'

/** A 256-bit bearer secret. Store only its `hashToken` value. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url')
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}

/** A 96-bit row id. At 16 characters it keeps room updates smaller than a UUID would. */
export function generateId(): string {
  return nanoid(16)
}
