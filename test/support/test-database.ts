import { randomBytes } from 'node:crypto'
import { DEFAULT_DATABASE_URL } from '../../dev/database'
import { readEnvironment } from '../../src/server/config'

/** The URL of a database that does not exist yet, on the server that `DATABASE_URL` names. */
export function generateTestDatabaseUrl(): string {
  const url = new URL(readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL)
  url.pathname = `songround_test_${randomBytes(6).toString('hex')}`
  return url.href
}
