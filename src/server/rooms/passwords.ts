import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

const SALT_BYTES = 16
const KEY_BYTES = 32

const deriveKey = promisify<string, string, number, Buffer>(scrypt)

/** Returns `<salt>:<scrypt key>`, both in hexadecimal. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('hex')
  const key = await deriveKey(password, salt, KEY_BYTES)
  return `${salt}:${key.toString('hex')}`
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [salt = '', key = ''] = passwordHash.split(':')
  return timingSafeEqual(await deriveKey(password, salt, KEY_BYTES), Buffer.from(key, 'hex'))
}
