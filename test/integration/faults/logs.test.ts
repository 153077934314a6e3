import { afterAll, expect, test } from 'vitest'
import { serializeError } from '../../../src/server/logger'
import { startLocalSmtpServer } from '../../fakes/local-smtp-server'
import { createProductionDeployment } from '../../support/production-deployment'
import { fetchOutcome } from '../rooms/room-helpers'
import { waitUntil } from './fault-helpers'

const smtpServer = await startLocalSmtpServer()
const deployment = await createProductionDeployment({
  SMTP_URL: smtpServer.url,
  LOG_LEVEL: 'debug'
})
afterAll(async () => {
  await deployment.close()
  await smtpServer.close()
})

test('the log holds no token, password, code or email address, also after failures', async () => {
  const [email, rejectedEmail, password] = ['an@example.com', 'binh@example.com', 'open-sesame']
  const server = await deployment.startServer()
  const postJson = (path, body, token?) => server.sendRequest('POST', path, { body, token })
  smtpServer.refusalStatusByRecipient.set(rejectedEmail, 451)

  await postJson('/api/sign-in-links', { email: rejectedEmail })
  await postJson('/api/sign-in-links', { email })
  const [signInUrl, signInToken] = smtpServer.messages[0].text.match(/http\S+\/sign-in\/([\w-]+)/)
  await fetch(signInUrl)
  const session = (await postJson('/api/sessions/email', { signInToken })).body
  const { room } = (await postJson('/api/rooms', { name: 'Friday', password }, session.token)).body
  const guest = await server.joinAsGuest(room.code, 'Chi', password)
  const tv = await server.connectDisplay()
  await fetch(`${server.url}/api/unknown/${room.code}?token=${guest.token}`)
  // The lookup of an unknown video fails at the Data API, whose URL holds the key.
  await expect(guest.addSong('unknownVid0')).rejects.toThrow('Search is unavailable')

  await deployment.sequelize.query(
    'RENAME TABLE rooms TO old_rooms, displays TO old_displays, single_use_tokens TO old_tokens'
  )
  await postJson('/api/sign-in-links', { email })
  await postJson('/api/displays/lookup', { pairCode: tv.pairCode }, guest.token)
  expect(await fetchOutcome(guest, 'room:join', { code: room.code, password })).toBe(
    'internalError'
  )
  await server.stop()
  await waitUntil(() => expect(server.logLines.join()).toContain('Server stopping'))

  const log = server.logLines.join('\n')
  const tokens = [
    signInToken,
    session.token,
    guest.token,
    tv.token,
    server.environment.YOUTUBE_API_KEY
  ]
  const secrets = [...tokens, email, rejectedEmail, password, room.code, tv.pairCode]
  expect(log).toContain('ER_NO_SUCH_TABLE')
  expect(secrets.filter(secret => log.includes(secret))).toEqual([])
})

test('a MySQL message that quotes a value is logged as its error code', async () => {
  const error = await deployment.sequelize
    .query("SELECT FROM 'an@example.com'")
    .catch(error => error)

  const loggedError = JSON.stringify(serializeError(error))

  expect(error.message).toContain('an@example.com')
  expect(loggedError).toContain('ER_PARSE_ERROR')
  expect(loggedError).not.toContain('an@example.com')
})
