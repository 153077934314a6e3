import { range } from 'es-toolkit'
import { QueryTypes } from 'sequelize'
import { describe, expect, test } from 'vitest'
import { runUnlessLocked } from '../../../src/server/database/named-lock'
import { isOutageError } from '../../../src/server/outage'
import { fetchOutcome, fetchRoom, flushUpdates, VIDEO_ID } from '../rooms/room-helpers'
import { buildAddPayload, openRoomConnection, waitForConvergence, waitUntil } from './fault-helpers'
import { fetchHealthStatus, startProxiedServer } from './proxied-server'

const UNAVAILABLE = { error: { code: 'serviceUnavailable' } }

// Concurrent, because these tests mostly wait for the server's real timeouts.
describe.concurrent('MySQL behind a faulty network', () => {
  test.for(['refuseConnections', 'hangConnections'] as const)(
    'after %s, every request is refused until MySQL is back',
    async (injectFault, context) => {
      const { proxy, server } = await startProxiedServer(context, 'DATABASE_URL')
      const host = await server.createRoom()
      const guest = await server.joinAsGuest(host.roomCode)
      const connections = [
        await openRoomConnection(context, server.url, host),
        await openRoomConnection(context, server.url, guest)
      ]

      proxy[injectFault]()
      // A client's own timeout would give `offline`, so these also show that no request queues up.
      const addResults = range(8).map(index =>
        connections[index % 2].sendRequest('queue:add', buildAddPayload(host.roomId))
      )
      await Promise.all([
        expect(Promise.all(addResults)).resolves.toMatchObject(Array(8).fill(UNAVAILABLE)),
        expect(server.sendRequest('GET', '/api/account', host)).resolves.toMatchObject({
          status: 503,
          body: UNAVAILABLE
        }),
        expect(server.connectUser(host)).rejects.toMatchObject({ data: UNAVAILABLE.error }),
        expect(fetchHealthStatus(server)).resolves.toBe(503)
      ])

      await proxy.forwardConnections()
      await waitUntil(async () => expect(await fetchHealthStatus(server)).toBe(200))
      const payload = buildAddPayload(host.roomId)
      const { entryIds } = await waitUntil(() => guest.runCommand('queue:add', payload))
      const { entries } = await waitForConvergence(connections)
      expect(entries.map(entry => entry.id)).toEqual(entryIds)
    }
  )

  test('a transaction whose COMMIT is lost leaves nothing in the cache', async context => {
    const { proxy, server, startPeer } = await startProxiedServer(context, 'DATABASE_URL')
    const host = await server.createRoom()
    const guest = await (await startPeer()).joinAsGuest(host.roomCode)

    proxy.interceptRequest('COMMIT', connection => connection.reset())
    expect(await host.sendRequest('queue:add', buildAddPayload(host.roomId))).toMatchObject(
      UNAVAILABLE
    )
    // The peer commits the version that the rolled-back transaction would have had.
    const entryId = await guest.addSong(VIDEO_ID)

    expect((await host.fetchSnapshot()).entries).toMatchObject([{ id: entryId }])
  })

  test('MySQL frees the room lock of a transaction that hangs before its COMMIT', async context => {
    const { proxy, server } = await startProxiedServer(context, 'DATABASE_URL')
    const host = await server.createRoom()
    const { pairCode } = await server.connectDisplay()
    const payload = buildAddPayload(host.roomId)

    // Pairing always locks the room before it sends the COMMIT.
    proxy.interceptRequest('COMMIT', connection => connection.hang())
    expect(await host.sendRequest('tv:pair', { pairCode })).toMatchObject(UNAVAILABLE)
    const { entryIds } = await waitUntil(() => host.runCommand('queue:add', payload))

    expect((await host.fetchSnapshot()).entries).toMatchObject([{ id: entryIds[0] }])
  })

  test('a named lock outlasts a session that MySQL closes as idle', async context => {
    const { server } = await startProxiedServer(context, 'DATABASE_URL')
    const { sequelize } = server.app.context
    const fetchLockState = () =>
      sequelize.query('SELECT IS_FREE_LOCK(DATABASE()) AS isFree', { type: QueryTypes.SELECT })

    const hasRun = await runUnlessLocked(sequelize, 'job', async () => {
      const idleTransaction = sequelize.transaction(async transaction => {
        await sequelize.query('DO GET_LOCK(DATABASE(), 0)', { transaction })
        await waitUntil(async () => expect(await fetchLockState()).toEqual([{ isFree: 1 }]), 200)
      })
      await expect(idleTransaction).rejects.toSatisfy(isOutageError)
      expect(await runUnlessLocked(sequelize, 'job', async () => {})).toBe(false)
    })

    expect(hasRun).toBe(true)
  })

  test('the primary display of a process that recovers later keeps its role', async context => {
    const { proxy, server, startPeer } = await startProxiedServer(context, 'DATABASE_URL')
    const peer = await startPeer()
    const host = await server.createRoom()
    const primary = await peer.pairDisplay(host)
    await server.pairDisplay(host)

    // The peer's clock stays behind, as its renewals would during a shared outage.
    proxy.refuseConnections()
    server.app.clock.advanceTime(60_000)
    await proxy.forwardConnections()
    await waitUntil(() => server.advanceClock(0))

    expect((await fetchRoom(host)).tvDeviceId).toBe(primary.display.id)
  })

  describe('when a COMMIT succeeds and its response is lost', () => {
    async function sendWithLostResponse(proxy, host, name, payload) {
      proxy.interceptRequest('COMMIT', connection => connection.resetOnResponse())
      expect(await fetchOutcome(host, name, payload)).toBe('serviceUnavailable')
    }

    test('clients catch up without a broadcast, and a retry adds nothing', async context => {
      const { proxy, server } = await startProxiedServer(context, 'DATABASE_URL')
      const host = await server.createRoom()
      const connection = await openRoomConnection(context, server.url, host)
      const payload = buildAddPayload(host.roomId)

      await sendWithLostResponse(proxy, host, 'queue:add', payload)
      const { entries } = await waitForConvergence([connection])
      const { entryIds } = await host.runCommand('queue:add', payload)

      expect(entries.map(entry => entry.id)).toEqual(entryIds)
    })

    test('a TV still learns of its pairing', async context => {
      const { proxy, server } = await startProxiedServer(context, 'DATABASE_URL')
      const host = await server.createRoom()
      const tv = await server.connectDisplay()

      await sendWithLostResponse(proxy, host, 'tv:pair', { pairCode: tv.pairCode })
      await server.advanceClock(5000)

      await waitUntil(() => expect(tv.tvStates.at(-1)).toEqual({ roomId: host.roomId }))
    })

    test('a removed guest is still unsubscribed', async context => {
      const { proxy, server } = await startProxiedServer(context, 'DATABASE_URL')
      const host = await server.createRoom()
      const guest = await server.joinAsGuest(host.roomCode)

      await sendWithLostResponse(proxy, host, 'member:remove', { userId: guest.user.id })
      await server.advanceClock(30_000)
      await host.addSong(VIDEO_ID)
      await flushUpdates(guest)

      expect(guest.updates).toEqual([])
    })
  })
})
