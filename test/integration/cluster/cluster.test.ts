import { range } from 'es-toolkit'
import { QueryTypes } from 'sequelize'
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest'
import { migrations } from '../../../src/server/database/migrations'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { createProductionDeployment } from '../../support/production-deployment'
import type { ProductionServer } from '../../support/production-server'
import { DisplayDriver } from '../../support/socket-driver'
import {
  buildAddPayload,
  countOutcomes,
  openRoomConnection,
  REDIS_URL,
  waitForConvergence,
  waitUntil
} from '../faults/fault-helpers'
import {
  connectGuest,
  disconnectDisplay,
  fetchOutcome,
  fetchRoom,
  VIDEO_ID
} from '../rooms/room-helpers'

describe.skipIf(!REDIS_URL)('three production processes', () => {
  let deployment: Awaited<ReturnType<typeof createProductionDeployment>>
  let servers: ProductionServer[]

  beforeAll(async () => {
    deployment = await createProductionDeployment({ REDIS_URL })
    servers = await Promise.all(range(3).map(() => deployment.startServer()))
    await deployment.addVideo(VIDEO_ID)
  })
  afterEach(() => servers.forEach(server => server.disconnectClients()))
  afterAll(() => deployment.close())

  /** The host, the guest and the TV each connect to a different process. */
  async function createRoom(settings = {}) {
    const host = await servers[0].createRoom(settings)
    const guest = await servers[1].joinAsGuest(host.roomCode)
    return { host, guest, tv: await servers[2].pairDisplay(host) }
  }

  function connectToEveryServer(session) {
    return Promise.all(servers.map(server => server.connectUser(session)))
  }

  function waitForPhase(client, phase: string) {
    return waitUntil(() =>
      expect(client.updates.map(update => update.room?.phase)).toContain(phase)
    )
  }

  test('that start together apply each migration once', () => {
    const appliedNames = servers
      .flatMap(server => server.logLines)
      .flatMap(line => JSON.parse(line).migration ?? [])
    expect(appliedNames).toEqual(migrations.map(migration => migration.name))
  })

  test('give a host, a guest and a TV one consistent night', async context => {
    const { host, guest, tv } = await createRoom({ premium: 'lifetime' })
    const connections = await Promise.all(
      [host, guest, tv].map((driver, index) =>
        openRoomConnection(context, servers[index].url, driver)
      )
    )
    await host.runCommand('room:configure', { scoringOn: true })
    const entryId = await guest.addSong(VIDEO_ID)
    deployment.advanceClock(PHASE_DURATIONS_MS.upNext)
    await waitForPhase(host, 'video')
    const { id: roomId, attemptId } = (await waitForConvergence(connections)).room

    const report = { roomId, attemptId, state: 'ended', positionSec: 215 } as const
    await connections[2].sendRequest('playback:report', report)
    await host.runCommand('rating:submit', { entryId, stars: 4 })
    deployment.advanceClock(PHASE_DURATIONS_MS.rating)
    await waitForPhase(host, 'score')
    expect((await waitForConvergence(connections)).entries).toMatchObject([{ score: 80 }])

    await host.runCommand('room:end')
    const { room } = await waitForConvergence(connections.slice(0, 2))
    expect(room.recap).toMatchObject({ songCount: 1, secondsSung: 215, topEntryId: entryId })
  })

  test('show one name for input with half of a surrogate pair', async context => {
    const { host, guest } = await createRoom()
    const connections = [
      await openRoomConnection(context, servers[0].url, host),
      await openRoomConnection(context, servers[1].url, guest)
    ]
    await host.addSong(VIDEO_ID, 'An 🎤🎤'.slice(0, -1))
    expect((await waitForConvergence(connections)).entries).toMatchObject([{ singerName: 'An 🎤' }])
  })

  test('process a deadline once', async () => {
    const { host, guest } = await createRoom()
    await guest.addSong(VIDEO_ID)
    const { version } = await host.fetchSnapshot()

    deployment.advanceClock(PHASE_DURATIONS_MS.upNext)
    await waitForPhase(guest, 'video')

    expect(await host.fetchSnapshot()).toMatchObject({ version: version + 1 })
  })

  test('renew an expired pair code once', async () => {
    const host = await servers[0].createRoom()
    const tv = await servers[2].connectDisplay()
    const expiredCode = tv.pairCode

    deployment.advanceClock(10 * 60_000)
    await waitUntil(() => expect(tv.pairCode).not.toBe(expiredCode))
    await host.runCommand('tv:pair', { pairCode: tv.pairCode })

    expect(new Set(tv.tvStates.flatMap(tvState => tvState.pairCode ?? [])).size).toBe(2)
  })

  test('tell a TV of its pairing and its unpairing', async () => {
    const { host, tv } = await createRoom()
    await waitUntil(() => expect(tv.tvStates.at(-1)).toEqual({ roomId: host.roomId }))

    await host.runCommand('tv:unpair', { displayId: tv.display.id })

    await waitUntil(() => expect(tv.tvStates.at(-1)).toMatchObject({ roomId: null }))
  })

  test('send a removed guest the removal and nothing after it', async () => {
    const { host, guest } = await createRoom()
    const otherGuest = await servers[1].joinAsGuest(host.roomCode)

    await host.runCommand('member:remove', { userId: guest.user.id })
    await host.addSong(VIDEO_ID)
    await waitForPhase(otherGuest, 'upNext')

    expect(await fetchOutcome(guest, 'room:ping')).toBe('removedFromRoom')
    expect(guest.updates.at(-1).members).toMatchObject([{ userId: guest.user.id, removed: true }])
  })

  test('close every socket of a session that signs out', async () => {
    const session = await servers[0].createGuestSession()
    const tabs = await connectToEveryServer(session)

    await servers[0].fetchJson('DELETE', '/api/sessions/current', session)

    await expect.poll(() => tabs.map(tab => tab.socket.connected)).toEqual([false, false, false])
  })

  test('keep one of three tabs that connect at once with one display token', async context => {
    const { host, tv } = await createRoom()
    const tabs = servers.map(server => new DisplayDriver(server.url, tv))
    context.onTestFinished(() => tabs.forEach(tab => tab.disconnect()))
    let replacedCount = 0

    for (const tab of [tv, ...tabs]) tab.socket.once('tv:replaced', () => replacedCount++).connect()

    await waitUntil(() => expect(replacedCount).toBe(3))
    await waitUntil(() => expect([tv, ...tabs].filter(tab => tab.socket.connected)).toHaveLength(1))
    expect((await host.fetchSnapshot()).displays).toMatchObject([{ connected: true }])
  })

  test('fail over to a secondary display in another process', async () => {
    const { host, tv } = await createRoom()
    const secondary = await servers[1].pairDisplay(host)

    await disconnectDisplay(tv, host)
    deployment.advanceClock(15_000)

    await expect.poll(() => fetchRoom(host)).toMatchObject({ tvDeviceId: secondary.display.id })
  })

  test('hold the per-person limit under simultaneous adds', async () => {
    const host = await servers[0].createRoom({ perPersonLimit: 2 })
    const tabs = await connectToEveryServer(host)
    const outcomes = tabs.map(tab => fetchOutcome(tab, 'queue:add', buildAddPayload(host.roomId)))
    expect(await countOutcomes(outcomes)).toEqual({ ok: 2, limitReached: 1 })
  })

  test('hold the room size under simultaneous joins', async () => {
    const { roomCode: code } = await servers[0].createRoom()
    const guests = await Promise.all(range(12).map(index => connectGuest(servers[index % 3])))
    const outcomes = guests.map(guest => fetchOutcome(guest, 'room:join', { code }))
    expect(await countOutcomes(outcomes)).toEqual({ ok: 9, roomFull: 3 })
  })

  test('share the request limit of a token', async () => {
    const tabs = await connectToEveryServer(await servers[0].createGuestSession())
    const outcomes = range(603).map(index => fetchOutcome(tabs[index % 3], 'unknown'))
    expect(await countOutcomes(outcomes)).toEqual({ notFound: 600, tooManyRequests: 3 })
  })

  test('share the limit on wrong room codes', async () => {
    const tabs = await connectToEveryServer(await servers[0].createGuestSession())
    const outcomes = range(12).map(index =>
      fetchOutcome(tabs[index % 3], 'room:join', { code: '000000' })
    )
    expect(await countOutcomes(outcomes)).toEqual({ roomNotFound: 10, tooManyAttempts: 2 })
  })

  test('time out the display of a process that was killed', async () => {
    const killedServer = await deployment.startServer()
    const host = await servers[0].createRoom()
    await killedServer.pairDisplay(host)
    const { display: secondary } = await servers[1].pairDisplay(host)
    const fetchPresence = () =>
      deployment.sequelize.query('SELECT lastSeen FROM displays WHERE id = :id', {
        replacements: secondary,
        type: QueryTypes.SELECT
      })

    await killedServer.stop('SIGKILL')
    // One jump of 15 seconds would look like an outage, after which no display times out at once.
    for (const advanceMs of [5000, 5000, 5000]) {
      const lastSeen = deployment.advanceClock(advanceMs)
      await expect.poll(fetchPresence).toEqual([{ lastSeen }])
    }

    await expect.poll(() => fetchRoom(host)).toMatchObject({ tvDeviceId: secondary.id })
  })
})
