import { omit } from 'es-toolkit'
import { afterAll, describe, expect, test } from 'vitest'
import { errors } from '../../../src/shared/i18n/en/errors'
import { requestSchemas } from '../../../src/shared/protocol/events'
import type { Route } from '../../../src/shared/protocol/route'
import { startFakeYoutubeDataApi } from '../../fakes/youtube-data-api'
import type { SocketDriver } from '../../support/socket-driver'
import { fetchOutcome, fetchRoom, startSharedServer, VIDEO_ID } from '../rooms/room-helpers'
import { MALFORMED_PAYLOADS, listMutatedPayloads, listValidPayloads } from './malformed-payloads'

const protocolModules = import.meta.glob('../../../src/shared/protocol/*.ts', { eager: true })
const ROUTES = Object.values(protocolModules)
  .flatMap(protocolModule => Object.entries(protocolModule))
  .flatMap(([name, table]) => (name.endsWith('Routes') ? Object.values<Route>(table) : []))

const CLEAR_OUTCOMES = [
  'ok',
  ...Object.keys(omit(errors, ['internalError', 'serviceUnavailable', 'tooManyRequests']))
]

// The production catalogue, on a fake Data API.
const youtubeApi = await startFakeYoutubeDataApi()
afterAll(() => youtubeApi.close())
youtubeApi.addVideos([{ videoId: VIDEO_ID, title: 'Text karaoke' }])
const server = await startSharedServer({ environment: youtubeApi.environment })
// A rate limit would hide how the request itself is handled.
for (const rateLimit of Object.values(server.app.context.rateLimits)) {
  rateLimit.consumePoint = async () => {}
}

/** A playing room and a playlist, so that a payload with one malformed field reaches its handler. */
async function createFixture() {
  const host = await server.createRoom({ premium: 'lifetime' })
  const guest = await server.joinAsGuest(host.roomCode)
  const tv = await server.pairDisplay(host, { kind: 'in-app' })
  const postJson = (path, body) => server.fetchJson('POST', path, { token: host.token, body })
  const { playlist } = await postJson('/api/playlists', { name: 'Hits' })
  const addition = await postJson(`/api/playlists/${playlist.id}/songs`, { videoId: VIDEO_ID })
  await guest.addSong(VIDEO_ID)
  const assignValue = (value, fieldNames: string) =>
    Object.fromEntries(fieldNames.split(' ').map(fieldName => [fieldName, value]))

  const sampleValues = {
    ...assignValue('text', 'name displayName singerName q requestId'),
    ...assignValue('token', 'token signInToken identityToken nonce authorizationCode'),
    ...assignValue(1, 'perPersonLimit volume stars positionSec measuredAt errorCode'),
    ...assignValue(true, 'requireApproval rotation locked scoringOn approved'),
    ...assignValue(true, 'backgrounded supportsVolume isPublic'),
    ...assignValue(await guest.addSong(VIDEO_ID), 'entryId beforeEntryId'),
    ...assignValue(addition.playlist.songs[0].id, 'songId beforeSongId'),
    attemptId: (await fetchRoom(host)).attemptId,
    code: host.roomCode,
    cursor: undefined,
    displayId: tv.display.id,
    email: 'an@example.com',
    errorCause: 'network',
    genre: 'pop',
    language: 'vi',
    pairCode: (await server.connectDisplay()).pairCode,
    password: null,
    playlistId: playlist.id,
    returnPath: '/',
    roomId: host.roomId,
    userId: guest.user.id,
    videoId: VIDEO_ID
  }
  return { host, tv, sampleValues }
}

function formatUrl({ path }: Route, fields: object) {
  const formatValue = value => (typeof value === 'string' ? value : JSON.stringify(value))
  const query = new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) =>
      [value].flat().map(element => [name, formatValue(element)])
    )
  )
  const pathname = path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(query.get(name)))
  return `${pathname}?${query}`
}

async function emitPayload({ socket }: SocketDriver, name, ...eventArguments: unknown[]) {
  const result = await socket.timeout(20_000).emitWithAck(name, ...eventArguments)
  return result.ok ? 'ok' : result.error.code
}

test('the route tables declare every API route that the server has', () => {
  const servedPaths = server.app.context.api.expressRouter.stack
    .flatMap(layer => layer.route?.path ?? [])
    .filter(path => path.startsWith('/api/'))
  expect(servedPaths.sort()).toEqual(ROUTES.map(route => route.path).sort())
})

test.each(ROUTES)('$method $path answers every malformed payload clearly', async route => {
  const { host, sampleValues } = await createFixture()
  const [validPayload] = listValidPayloads(route.input, sampleValues)
  const requests = listMutatedPayloads(validPayload).map(fields => [fields, fields])
  requests.push(...[undefined, null, ['a']].map(body => [validPayload, body]))

  for (const [fields, body] of requests) {
    const response = await server.sendRequest(
      route.method.toUpperCase(),
      formatUrl(route, fields),
      {
        token: host.token,
        body: route.method === 'get' ? undefined : body
      }
    )
    expect(CLEAR_OUTCOMES, JSON.stringify(body)).toContain(response.body.error?.code ?? 'ok')
  }
})

test.each(Object.entries(requestSchemas))(
  '%s answers every malformed payload clearly, and survives it without a callback',
  async (name, schema) => {
    const { host, tv, sampleValues } = await createFixture()
    const mutatedPayloads = listValidPayloads(schema, sampleValues).flatMap(listMutatedPayloads)

    for (const payload of [...MALFORMED_PAYLOADS, Buffer.from('binary'), ...mutatedPayloads]) {
      host.socket.emit(name, payload)
      for (const sender of [host, tv]) {
        const outcome = await emitPayload(sender, name, payload)
        expect(CLEAR_OUTCOMES, JSON.stringify(payload)).toContain(outcome)
      }
    }
  }
)

test('markup stays text, a name loses its bidirectional controls and a title is unaltered', async () => {
  const typedText = '<b>An</b>\u202e & "Chi"'
  youtubeApi.addVideos([{ videoId: 'markupVideo', title: typedText }])
  const host = await server.createRoom({ hostName: typedText })

  await host.addSong('markupVideo')

  expect((await host.fetchSnapshot()).entries).toMatchObject([
    { singerName: '<b>An</b> & "Chi"', title: typedText }
  ])
})

describe('a socket', () => {
  test.each(['unknown', 'constructor', 'error', 7])('is refused the event %j', async name => {
    expect(await emitPayload(await server.createRoom(), name, {})).toBe('notFound')
  })

  test('is refused a request without a payload', async () => {
    expect(await emitPayload(await server.createRoom(), 'room:sync')).toBe('invalidRequest')
  })

  test('is refused a payload that is nested 30,000 levels deep', async () => {
    const { engine } = (await server.createRoom()).socket.io
    const response = new Promise(resolve => engine.once('message', resolve))
    engine.write(`299["room:sync",${'['.repeat(30_000)}${']'.repeat(30_000)}]`)
    expect(await response).toContain('"code":"invalidRequest"')
  })

  test.each([
    ['a packet that is not JSON', '2["room:sync",'],
    ['a reserved event', '2["disconnect"]'],
    ['a frame over 1 MB', `2["room:sync","${'a'.repeat(1024 * 1024)}"]`]
  ])('that sends %s is closed alone', async (_description, packet) => {
    const host = await server.createRoom()
    const guest = await server.joinAsGuest(host.roomCode)

    guest.socket.io.engine.write(packet)

    await expect.poll(() => guest.socket.connected).toBe(false)
    expect(await fetchOutcome(host, 'room:ping')).toBe('ok')
  })

  test('with a malformed handshake token is refused as unauthorized', async () => {
    for (const token of MALFORMED_PAYLOADS) {
      await expect(server.connectUser({ token })).rejects.toMatchObject({
        data: { code: 'unauthorized' }
      })
    }
  })
})
