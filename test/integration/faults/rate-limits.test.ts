import { range } from 'es-toolkit'
import { describe, expect, onTestFinished, test } from 'vitest'
import { UserDriver } from '../../support/socket-driver'
import type { TestServer } from '../../support/test-server'
import { connectGuest, fetchOutcome, joinGuests, startSharedServer } from '../rooms/room-helpers'
import { countOutcomes, openRoomConnection, waitForConvergence } from './fault-helpers'

// These addresses appear only in X-Forwarded-For headers. Every connection is on loopback.
const proxiedServer = await startSharedServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } })
const directServer = await startSharedServer()

/** Returns the refusal, or undefined for a success. */
async function postFrom(server: TestServer, forwardedFor: string, path: string, body, token = '') {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'X-Forwarded-For': forwardedFor
    },
    body: JSON.stringify(body)
  })
  return (await response.json()).error
}

/** Each returns a function that sends one wrong code with a new token and returns the refusal. */
const GUESSER_FACTORIES = {
  async HTTP(server: TestServer, forwardedFor: string) {
    const { token } = await server.createGuestSession()
    const body = { pairCode: '00000000' }
    return () => postFrom(server, forwardedFor, '/api/displays/lookup', body, token)
  },
  async socket(server: TestServer, forwardedFor: string) {
    const guest = new UserDriver(server.url, await server.createGuestSession())
    onTestFinished(() => guest.disconnect())
    guest.socket.io.opts.extraHeaders = { 'X-Forwarded-For': forwardedFor }
    await guest.connect()
    return async () => (await guest.sendRequest('room:join', { code: '000000' })).error
  }
}

test('the 601st request of a token in a minute is refused, over HTTP and sockets together', async () => {
  const guest = await connectGuest(directServer)
  await directServer.fetchJson('GET', '/api/account', guest)

  const outcomes = await countOutcomes(range(600).map(() => fetchOutcome(guest, 'unknown')))

  expect(outcomes).toEqual({ notFound: 599, tooManyRequests: 1 })
  expect(await directServer.sendRequest('GET', '/api/account', guest)).toMatchObject({
    status: 429,
    body: { error: { message: expect.stringContaining('Too many requests (limit 600)') } }
  })
})

test('the 601st new guest or display of an IP address in a minute is refused', async () => {
  const ipAddress = '192.0.2.1'
  const { registrationsPerIpAddress } = proxiedServer.app.context.rateLimits
  await Promise.all(range(598).map(() => registrationsPerIpAddress.consumePoint(ipAddress)))
  const registerGuestAndDisplay = async () => [
    await postFrom(proxiedServer, ipAddress, '/api/sessions/guest', { displayName: 'An' }),
    await postFrom(proxiedServer, ipAddress, '/api/displays', { kind: 'browser' })
  ]

  expect(await registerGuestAndDisplay()).toEqual([undefined, undefined])
  const refusal = { code: 'tooManyRequests', params: { limit: 600 } }
  expect(await registerGuestAndDisplay()).toMatchObject([refusal, refusal])
})

describe.each([
  ['HTTP', '198.51.100.1'],
  ['socket', '198.51.100.2']
])('120 wrong codes over %s', (transport, ipAddress) => {
  const createGuesser = GUESSER_FACTORIES[transport]
  const limitRefusal = { code: 'tooManyAttempts', params: { limit: 120 } }

  async function sendWrongCodes(server: TestServer, getForwardedFor: (index: number) => string) {
    for (const tokenIndex of range(12)) {
      const sendGuess = await createGuesser(server, getForwardedFor(tokenIndex))
      await Promise.all(range(10).map(sendGuess))
    }
  }

  async function sendOneGuess(server: TestServer, forwardedFor: string) {
    return (await createGuesser(server, forwardedFor))()
  }

  test('block only the address that a trusted proxy appended', async () => {
    await sendWrongCodes(proxiedServer, index => `203.0.113.${index}, ${ipAddress}`)

    expect(await sendOneGuess(proxiedServer, ipAddress)).toMatchObject(limitRefusal)
    expect((await sendOneGuess(proxiedServer, '203.0.113.1')).code).toMatch(/NotFound$/)
  })

  test('block the connecting address when no proxy is trusted', async () => {
    onTestFinished(() => directServer.restart())
    await sendWrongCodes(directServer, index => `203.0.113.${index}`)

    expect(await sendOneGuess(directServer, ipAddress)).toMatchObject(limitRefusal)
  })
})

test('200 clients of one IP address reconnect at once, even past its limits', async context => {
  const host = await directServer.createRoom({ premium: 'lifetime' })
  const guests = []
  while (guests.length < 200) {
    guests.push(...(await joinGuests(directServer, host, 10)))
    directServer.disconnectClients()
  }
  const connections = await Promise.all(
    guests.map(guest => openRoomConnection(context, directServer.url, guest))
  )
  const { failedAttemptsPerIpAddress, registrationsPerIpAddress } =
    directServer.app.context.rateLimits
  for (const rateLimit of [failedAttemptsPerIpAddress, registrationsPerIpAddress]) {
    await Promise.allSettled(range(600).map(() => rateLimit.consumePoint('127.0.0.1')))
  }

  const outcomes = connections.map(async connection => {
    connection.reopenSocket()
    const result = await connection.joinRoom({ code: host.roomCode })
    return result.ok ? 'ok' : result.error.code
  })

  expect(await countOutcomes(outcomes)).toEqual({ ok: 200 })
  expect((await waitForConvergence(connections)).members).toHaveLength(201)
})
