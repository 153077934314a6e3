import { randomUUID } from 'node:crypto'
import type { TestServer } from '../../support/test-server'

export function generateEmailAddress() {
  return `an.${randomUUID()}@example.com`
}

/** Signs in through the dev inbox. `token` is the bearer token that the device already holds. */
export async function signInByEmail(server: TestServer, email: string, token?: string) {
  await server.fetchJson('POST', '/api/sign-in-links', { token, body: { email } })
  const [{ signInToken }] = server.app.mailInbox.listMessages(email)
  return server.fetchJson('POST', '/api/sessions/email', { token, body: { signInToken } })
}

export function fetchAccount(server: TestServer, { token }) {
  return server.fetchJson('GET', '/api/account', { token })
}
