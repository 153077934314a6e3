import { pick, sortBy } from 'es-toolkit'
import { QueryTypes } from 'sequelize'
import { afterAll, expect, test, type TestContext } from 'vitest'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { createProductionDeployment } from '../../support/production-deployment'
import { SocketDriver } from '../../support/socket-driver'
import { startTcpProxy } from '../../support/tcp-proxy'
import { VIDEO_ID } from '../rooms/room-helpers'
import { AddLoad } from './add-load'
import { openRoomConnection, waitForConvergence, waitUntil } from './fault-helpers'

const KILL_COUNT = 20
const PHASE_CYCLE = [
  'idle',
  'upNext',
  'video',
  'rating',
  'score',
  'idle',
  'upNext',
  'video',
  'unavailable'
]

const deployment = await createProductionDeployment()
afterAll(() => deployment.close())
const server = await deployment.startServer()
await deployment.addVideo(VIDEO_ID)

/** Approval is on, so the load's entries stay pending and change no phase. */
async function createRoom(context: TestContext) {
  const hostDriver = await server.createRoom({ premium: 'lifetime', requireApproval: true })
  await hostDriver.runCommand('room:configure', { scoringOn: true })
  const drivers = [
    hostDriver,
    await server.pairDisplay(hostDriver),
    await server.joinAsGuest(hostDriver.roomCode),
    await server.joinAsGuest(hostDriver.roomCode),
    await server.joinAsGuest(hostDriver.roomCode)
  ]
  const connections = await Promise.all(
    drivers.map(driver => openRoomConnection(context, server.url, driver))
  )
  server.disconnectClients()
  const [host, tv, ...guests] = connections
  return { roomId: hostDriver.roomId, connections, host, tv, load: new AddLoad(guests) }
}

async function expectStoredOnce(roomId: string, load: AddLoad) {
  const storedEntries = await deployment.sequelize.query<{ id: string; requestId: string }>(
    'SELECT id, requestId FROM queue_entries WHERE roomId = :roomId',
    { replacements: { roomId }, type: QueryTypes.SELECT }
  )
  expect(sortBy(storedEntries, ['id'])).toEqual(sortBy(load.acknowledgedEntries, ['id']))
}

async function enterPhase(nextPhase: string, { host, tv }, { room, entries }) {
  const { id: roomId, attemptId, phase } = room
  if (phase === 'idle') {
    const entryId = entries.find(entry => entry.status === 'pending').id
    await host.sendRequest('entry:approve', { roomId, entryId, approved: true })
  } else if (phase === 'video') {
    const report = nextPhase === 'rating' ? { state: 'ended' } : { state: 'error', errorCode: 150 }
    await tv.sendRequest('playback:report', { roomId, attemptId, positionSec: 0, ...report })
  } else {
    deployment.advanceClock(PHASE_DURATIONS_MS[phase])
  }
  await waitUntil(() => expect(host.store.getState().snapshot.room.phase).toBe(nextPhase))
  if (nextPhase === 'rating') {
    await host.sendRequest('rating:submit', { roomId, entryId: room.currentEntryId, stars: 4 })
  }
}

test(
  '20 SIGKILLs under load, in every phase, lose and double no acknowledged command',
  { timeout: 240_000 },
  async context => {
    const clients = await createRoom(context)
    const { connections, host, load, roomId } = clients

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      await load.runUntilStopped(() => server.stop('SIGKILL'))
      const roomBeforeKill = host.store.getState().snapshot.room
      await server.start()
      // This only skips the backoff. The SIGTERM test covers the automatic reconnection.
      for (const connection of connections) connection.resumeConnection()

      const snapshot = await waitForConvergence(connections)
      expect(snapshot.room).toEqual(roomBeforeKill)
      await load.retryFailedAdds()
      await enterPhase(PHASE_CYCLE[(killIndex + 1) % PHASE_CYCLE.length], clients, snapshot)
    }

    await expectStoredOnce(roomId, load)
    const { entries } = await waitForConvergence(connections)
    const startedEntries = sortBy(
      entries.filter(entry => entry.status !== 'pending'),
      ['startedAt']
    )
    expect(startedEntries.map(entry => pick(entry, ['status', 'score']))).toEqual([
      { status: 'played', score: 80 },
      { status: 'skipped', score: null },
      { status: 'played', score: 80 },
      { status: 'skipped', score: null },
      { status: 'playing', score: null }
    ])
  }
)

test('SIGTERM under load exits with 0, and clients reconnect by themselves', async context => {
  const { connections, load, roomId } = await createRoom(context)

  const exitCode = await load.runUntilStopped(() => server.stop('SIGTERM'))
  await server.start()

  expect(exitCode).toBe(0)
  await waitForConvergence(connections)
  // Without a retry: every add that was stored has also been acknowledged.
  await expectStoredOnce(roomId, load)
})

test('a repeated SIGTERM exits with 0 although a client never closes its socket', async context => {
  const proxy = await startTcpProxy(server.url)
  context.onTestFinished(() => proxy.refuseConnections())
  await new SocketDriver(proxy.url, (await server.createGuestSession()).token).connect()
  proxy.hangConnections()

  server.process.kill('SIGTERM')
  await waitUntil(() => expect(server.logLines.at(-1)).toContain('Server stopping'))

  expect(await server.stop('SIGTERM')).toBe(0)
})
