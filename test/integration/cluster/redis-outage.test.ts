import { describe, expect, test, type TestContext } from 'vitest'
import { DisplayDriver } from '../../support/socket-driver'
import {
  buildAddPayload,
  openRoomConnection,
  REDIS_URL,
  REQUEST_POLL_INTERVAL_MS,
  waitForConvergence,
  waitUntil
} from '../faults/fault-helpers'
import { fetchHealthStatus, startProxiedServer } from '../faults/proxied-server'
import { VIDEO_ID } from '../rooms/room-helpers'

const UNAVAILABLE = { error: { code: 'serviceUnavailable' } }

/** `server` reaches Redis through `proxy`. `host` is connected to `peer`, which never loses Redis. */
async function startCluster(context: TestContext) {
  const { proxy, server, startPeer } = await startProxiedServer(context, 'REDIS_URL', REDIS_URL)
  const peer = await startPeer()
  async function restoreRedis() {
    await proxy.forwardConnections()
    await waitUntil(async () => expect(await fetchHealthStatus(server)).toBe(200))
  }
  return { proxy, server, peer, restoreRedis, host: await peer.createRoom() }
}

// Concurrent, because these tests mostly wait for real timeouts and heartbeats.
describe.skipIf(!REDIS_URL).concurrent('a process that loses Redis', () => {
  test.for(['refuseConnections', 'hangConnections'] as const)(
    'through %s refuses requests, and its clients catch up afterwards',
    async (injectFault, context) => {
      const { proxy, server, restoreRedis, host } = await startCluster(context)
      const guest = await server.joinAsGuest(host.roomCode)
      const connection = await openRoomConnection(context, server.url, guest)

      proxy[injectFault]()
      const responses = await Promise.all([
        connection.sendRequest('queue:add', buildAddPayload(host.roomId)),
        server.sendRequest('GET', '/api/account', guest),
        fetchHealthStatus(server)
      ])
      const entryId = await host.addSong(VIDEO_ID)
      await restoreRedis()

      expect(responses).toMatchObject([UNAVAILABLE, { status: 503, body: UNAVAILABLE }, 503])
      expect((await waitForConvergence([connection])).entries).toMatchObject([{ id: entryId }])
    }
  )

  test('reopens a hanging subscription without any request', async context => {
    const { proxy, server, host } = await startCluster(context)
    const guest = await server.joinAsGuest(host.roomCode)

    proxy.hangConnections()
    await proxy.forwardConnections()

    await waitUntil(async () => {
      await host.addSong(VIDEO_ID)
      expect(guest.updates).not.toEqual([])
    }, REQUEST_POLL_INTERVAL_MS)
  })

  test('closes the socket of a session that signed out meanwhile', async context => {
    const { proxy, server, peer, restoreRedis, host } = await startCluster(context)
    const signedOutGuest = await server.joinAsGuest(host.roomCode)
    const otherGuest = await server.joinAsGuest(host.roomCode)

    proxy.refuseConnections()
    await peer.fetchJson('DELETE', '/api/sessions/current', signedOutGuest)
    await restoreRedis()
    await server.advanceClock(30_000)

    await waitUntil(() => expect(signedOutGuest.socket.connected).toBe(false))
    expect(await otherGuest.sendRequest('room:ping')).toMatchObject({ ok: true })
  })

  test('tells a display tab that was replaced meanwhile', async context => {
    const { proxy, server, peer, restoreRedis, host } = await startCluster(context)
    const olderTab = await server.pairDisplay(host)
    const eventNames = []
    olderTab.socket.onAny(eventName => eventNames.push(eventName))

    proxy.refuseConnections()
    await new DisplayDriver(peer.url, olderTab).connect()
    await restoreRedis()
    await server.advanceClock(5000)

    await waitUntil(() => expect(olderTab.socket.connected).toBe(false))
    expect(eventNames.at(-1)).toBe('tv:replaced')
  })
})
