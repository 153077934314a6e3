import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest'
import {
  HEARTBEAT_INTERVAL_MS,
  RoomConnection,
  type ConnectionState
} from '../../../src/client/connection/room-connection'
import { startTcpProxy } from '../../support/tcp-proxy'
import { startTestServer, type TestServer } from '../../support/test-server'

export const VIDEO_ID = 'fakeVideo01'

let server: TestServer
beforeAll(async () => void (server = await startTestServer()))
afterAll(() => server.close())

/** A guest's connection through a proxy. Its heartbeat runs only when the test triggers it. */
export async function connectGuest() {
  const host = await server.createRoom()
  const { token, user } = await server.createGuestSession()
  const proxy = await startTcpProxy(server.url)
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  const connection = new RoomConnection(proxy.url, token)
  onTestFinished(() => {
    connection.close()
    proxy.refuseConnections()
    vi.useRealTimers()
  })
  await connection.joinRoom({ code: host.roomCode })

  const { getState } = connection.store
  return {
    server,
    host,
    user,
    proxy,
    connection,
    getState,
    listEntryIds: () => getState().snapshot.entries.map(entry => entry.id),
    waitForState: (state: Partial<ConnectionState>) => expect.poll(getState).toMatchObject(state),
    triggerHeartbeat: () => vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS),
    /** Adds a song whose update the connection does not receive. */
    async addSongWithLostUpdate() {
      const { socket } = connection
      const [listener] = socket.listeners('queue:update')
      const lostUpdate = new Promise(resolve =>
        socket.off('queue:update').once('queue:update', resolve)
      )
      const [entryId] = await Promise.all([host.addSong(VIDEO_ID), lostUpdate])
      socket.on('queue:update', listener)
      return entryId
    }
  }
}
