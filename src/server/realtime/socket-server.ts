import { once } from 'node:events'
import type { Server as HttpServer } from 'node:http'
import type { Socket } from 'node:net'
import { createAdapter } from '@socket.io/redis-adapter'
import { Server } from 'socket.io'
import { PRIMARY_FAILOVER_TIMEOUT_MS, SECOND_MS } from '../../shared/limits'
import type { ServerContext } from '../context'
import { pingRedis } from '../redis'
import type { ClientSocket, SocketServer } from './socket-types'

/** Above `MAX_MESSAGE_BYTES`, so that an oversized request gets a refusal and not a disconnect. */
const MAX_FRAME_BYTES = 1024 * 1024
/** How long shutdown waits for an HTTP request in progress, or for a client to close its socket. */
const DRAIN_TIMEOUT_MS = 3 * SECOND_MS
const FLUSH_TIMEOUT_MS = SECOND_MS
const REDIS_PING_INTERVAL_MS = 2 * SECOND_MS
const PING_INTERVAL_MS = 10 * SECOND_MS
/** A display that loses power closes no connection, so its failover starts with this timeout. */
export const PING_TIMEOUT_MS = PRIMARY_FAILOVER_TIMEOUT_MS

interface SocketServerHandle {
  io: SocketServer
  /** Closes every socket and the HTTP server. */
  closeConnections(): Promise<void>
}

/** Unlike `httpServer.closeAllConnections`, this set includes WebSocket connections. */
function trackConnections(httpServer: HttpServer): Set<Socket> {
  const connections = new Set<Socket>()
  httpServer.on('connection', connection => {
    connections.add(connection)
    connection.on('close', () => connections.delete(connection))
  })
  return connections
}

/** `io.close` would discard an acknowledgement that is still in the write buffer. */
async function flushAndCloseTransport({ conn }: ClientSocket): Promise<void> {
  const transportClosed = once(conn, 'close', { signal: AbortSignal.timeout(FLUSH_TIMEOUT_MS) })
  conn.close()
  await transportClosed
}

export async function createSocketServer(
  { redis, scheduler }: ServerContext,
  httpServer: HttpServer
): Promise<SocketServerHandle> {
  const connections = trackConnections(httpServer)
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS
  })
  if (redis) {
    const key = `${redis.namespace}:socket.io`
    io.adapter(createAdapter(redis.client, redis.subscriber, { key }))
    // Redis answers in order, so the adapter has subscribed once this ping returns.
    await pingRedis(redis)
    scheduler.scheduleJob({
      name: 'redis-ping',
      intervalMs: REDIS_PING_INTERVAL_MS,
      run: () => pingRedis(redis)
    })
  }

  return {
    io,
    async closeConnections() {
      const timer = setTimeout(() => {
        for (const connection of connections) connection.destroy()
      }, DRAIN_TIMEOUT_MS)
      await Promise.allSettled([...io.sockets.sockets.values()].map(flushAndCloseTransport))
      await io.close()
      clearTimeout(timer)
    }
  }
}
