import { once } from 'node:events'
import { createServer } from 'node:http'
import getPort from 'get-port'
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { createRoomSocket } from '../../../src/client/connection/room-socket'

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], shouldAdvanceTime: true })
})
afterEach(() => void vi.useRealTimers())

test('falls back to long-polling after a WebSocket handshake that gets no answer', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1')
  await once(silentServer, 'listening')
  const receiveRequestUrl = async () => (await once(silentServer, 'request'))[0].url
  const socket = createRoomSocket(`http://127.0.0.1:${silentServer.address().port}`).connect()
  onTestFinished(() => {
    socket.disconnect()
    silentServer.close().closeAllConnections()
  })
  expect(await receiveRequestUrl()).toContain('transport=websocket')

  vi.advanceTimersByTime(11_000)

  expect(await receiveRequestUrl()).toContain('transport=polling')
})

test('doubles the delay between connection attempts, up to 5 seconds', async () => {
  const unusedPort = await getPort({ host: '127.0.0.1' })
  // Removes the jitter.
  vi.spyOn(Math, 'random').mockReturnValue(0)
  const socket = createRoomSocket(`http://127.0.0.1:${unusedPort}`).connect()
  onTestFinished(() => void socket.disconnect())

  const delaysMs = []
  while (delaysMs.length < 6) {
    const failedAt = await new Promise<number>(resolve =>
      socket.once('connect_error', () => resolve(Date.now()))
    )
    socket.io.once('reconnect_attempt', () => delaysMs.push(Date.now() - failedAt))
    vi.advanceTimersByTime(5000)
  }

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 5000, 5000])
})
