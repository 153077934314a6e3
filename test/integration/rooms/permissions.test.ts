import { describe, expect, test } from 'vitest'
import { requestSchemas } from '../../../src/shared/protocol/events'
import { roomSnapshotSchema, roomUpdateSchema } from '../../../src/shared/protocol/room-state'
import {
  connectGuest,
  fetchOutcome,
  flushUpdates,
  joinGuests,
  playSong,
  runConcurrently,
  startSharedServer,
  VIDEO_ID
} from './room-helpers'

const server = await startSharedServer()

/** A room in a rating window, with a client of each role. `singer` is the target of moderation. */
async function createScenario() {
  const host = await server.createRoom({ premium: 'lifetime' })
  const [moderator, guest, removed, singer] = await joinGuests(server, host, 4)
  const nonMember = await connectGuest(server)
  nonMember.roomId = host.roomId
  await host.runCommand('member:set-role', { userId: moderator.user.id, role: 'moderator' })
  await host.runCommand('member:remove', { userId: removed.user.id })
  await host.runCommand('room:configure', { scoringOn: true })
  const [ratedEntryId, entryId] = await runConcurrently(2, () => singer.addSong(VIDEO_ID))
  const display = await server.pairDisplay(host)
  const secondary = await server.pairDisplay(host, { kind: 'in-app' })
  await playSong(server, display)
  // In order of rising privilege, so that an accepted command cannot cause a later refusal.
  const clients = { nonMember, removed, display, guest, moderator, host }
  return { ...clients, clients, singer, ratedEntryId, entryId, displayId: secondary.display.id }
}

const HOST = ['host']
const MODERATORS = [...HOST, 'moderator']
const MEMBERS = [...MODERATORS, 'guest']
const SUBSCRIBERS = [...MEMBERS, 'display']

/** The request with its variant, the roles that may send it, and a function for its payload. */
const REQUEST_CASES = [
  ['room:join', [...MEMBERS, 'nonMember'], ({ host }) => ({ code: host.roomCode })],
  ['room:sync', SUBSCRIBERS, () => ({})],
  ['room:ping', SUBSCRIBERS, () => ({})],
  ['room:leave', MEMBERS, () => ({})],
  ['room:end', HOST, () => ({})],
  ['room:configure', HOST, () => ({ locked: true })],
  ['queue:add', MEMBERS, () => ({ requestId: 'a', videoId: VIDEO_ID })],
  ['entry:approve', MODERATORS, ({ entryId }) => ({ entryId, approved: true })],
  ['entry:reorder', MODERATORS, ({ entryId }) => ({ entryId, beforeEntryId: null })],
  ['entry:remove', MODERATORS, ({ entryId }) => ({ entryId })],
  ['playback:command pause', SUBSCRIBERS, ({ entryId }) => ({ action: 'pause', entryId })],
  ['playback:command play', SUBSCRIBERS, ({ entryId }) => ({ action: 'play', entryId })],
  ['playback:command skip', MEMBERS, ({ entryId }) => ({ action: 'skip', entryId })],
  ['playback:command replay', MEMBERS, ({ entryId }) => ({ action: 'replay', entryId })],
  ['playback:command volume', MEMBERS, () => ({ action: 'volume', volume: 5 })],
  ['playback:report', ['display'], () => ({ attemptId: 'a', state: 'ended', positionSec: 0 })],
  ['member:remove', MODERATORS, ({ singer }) => ({ userId: singer.user.id })],
  ['member:remove moderator', HOST, ({ moderator }) => ({ userId: moderator.user.id })],
  ['member:remove host', [], ({ host }) => ({ userId: host.user.id })],
  ['member:set-role', HOST, ({ singer }) => ({ userId: singer.user.id, role: 'moderator' })],
  ['member:set-role host', [], ({ host }) => ({ userId: host.user.id, role: 'guest' })],
  ['rating:submit', MEMBERS, ({ ratedEntryId }) => ({ entryId: ratedEntryId, stars: 5 })],
  ['tv:pair', HOST, async () => ({ pairCode: (await server.connectDisplay()).pairCode })],
  ['tv:unpair', HOST, ({ displayId }) => ({ displayId })],
  ['tv:set-primary', HOST, ({ displayId }) => ({ displayId })],
  ['tv:set-backgrounded', HOST, ({ displayId }) => ({ displayId, backgrounded: true })]
]

function getRequestName(caseName: string) {
  return caseName.split(' ')[0]
}

function getRefusalCode(caseName: string, role: string) {
  if (role === 'nonMember') return 'notMember'
  if (role === 'removed') return 'removedFromRoom'
  return caseName === 'tv:pair' ? 'pairingRequiresHost' : 'forbidden'
}

describe('every request against every role', () => {
  test('the table covers every request', () => {
    const coveredNames = REQUEST_CASES.map(([caseName]) => getRequestName(caseName))
    expect(new Set(coveredNames)).toEqual(new Set(Object.keys(requestSchemas)))
  })

  test.each(REQUEST_CASES)(
    '%s is accepted from %j only',
    async (caseName, allowedRoles, createPayload) => {
      const scenario = await createScenario()
      const payload = await createPayload(scenario)
      for (const [role, client] of Object.entries(scenario.clients)) {
        const expectedOutcome = allowedRoles.includes(role) ? 'ok' : getRefusalCode(caseName, role)
        expect(await fetchOutcome(client, getRequestName(caseName), payload), role).toBe(
          expectedOutcome
        )
      }
    }
  )
})

test('a guest can cancel their own entry', async () => {
  const { singer, entryId, ratedEntryId } = await createScenario()
  await singer.runCommand('entry:remove', { entryId })
  expect((await singer.fetchSnapshot()).entries).toMatchObject([{ id: ratedEntryId }])
})

test('a non-member receives no update after a refused sync', async () => {
  const { host, nonMember } = await createScenario()
  await nonMember.sendRequest('room:sync')
  await host.addSong(VIDEO_ID)
  await flushUpdates(nonMember)
  expect(nonMember.updates).toEqual([])
})

test('a host cannot address the rows of another room', async () => {
  const { entryId, displayId, guest } = await createScenario()
  const otherHost = await server.createRoom()
  expect([
    await fetchOutcome(otherHost, 'entry:remove', { entryId }),
    await fetchOutcome(otherHost, 'tv:unpair', { displayId }),
    await fetchOutcome(otherHost, 'member:remove', { userId: guest.user.id })
  ]).toEqual(['entryNotFound', 'displayNotFound', 'memberNotFound'])
})

test('an ended room refuses commands', async () => {
  const host = await server.createRoom()
  await host.runCommand('room:end')
  await expect(host.addSong(VIDEO_ID)).rejects.toThrow('This night has ended')
})

test('a handshake with an unknown token is refused', async () => {
  await expect(server.connectUser({ token: 'unknown' })).rejects.toMatchObject({
    data: { code: 'unauthorized' }
  })
})

describe('snapshots and updates', () => {
  async function collectMessages() {
    const { host, guest, display, ratedEntryId } = await createScenario()
    await host.runCommand('room:configure', { password: 'open sesame' })
    await host.runCommand('rating:submit', { entryId: ratedEntryId, stars: 2 })
    return { host, display, snapshot: await guest.fetchSnapshot(), updates: guest.updates }
  }

  test('hold no secret and no individual rating', async () => {
    const { host, display, snapshot, updates } = await collectMessages()
    const [[{ passwordHash }]] = await server.app.context.sequelize.query(
      'SELECT passwordHash FROM rooms WHERE id = ?',
      { replacements: [host.roomId] }
    )
    const secrets = [
      'open sesame',
      passwordHash,
      host.token,
      display.token,
      display.pairCode,
      display.socket.id,
      '"stars"'
    ]
    const transmittedText = JSON.stringify([snapshot, updates])
    expect(secrets.filter(secret => transmittedText.includes(secret))).toEqual([])
  })

  test('hold no field outside their schemas', async () => {
    const { snapshot, updates } = await collectMessages()
    expect(snapshot).toEqual(roomSnapshotSchema.parse(snapshot))
    expect(updates).toEqual(updates.map(update => roomUpdateSchema.parse(update)))
  })
})
