import type { Server as HttpServer } from 'node:http'
import { createAdapter } from '@socket.io/redis-adapter'
import type { Redis } from 'ioredis'
import { Server } from 'socket.io'
import { PRIMARY_FAILOVER_TIMEOUT_MS, SECOND_MS } from '../../shared/limits'
import type { ServerContext } from '../context'
import type { Logger } from '../logger'
import type { SocketServer } from './socket-types'

/** Above `MAX_MESSAGE_BYTES`, so that an oversized request gets a refusal and not a disconnect. */
const MAX_FRAME_BYTES = 1024 * 1024
/** How long an HTTP request in progress may continue during shutdown. */
const HTTP_DRAIN_TIMEOUT_MS = 3000
const PING_INTERVAL_MS = 10 * SECOND_MS
/** A display that loses power closes no connection, so its failover starts with this timeout. */
export const PING_TIMEOUT_MS = PRIMARY_FAILOVER_TIMEOUT_MS

interface SocketServerHandle {
  io: SocketServer
  /** Closes every socket and the HTTP server. */
  closeConnections(): Promise<void>
  closeAdapter(): Promise<void>
}

/** The adapter never handles a rejected command, so its commands wait out a Redis outage. */
async function connectAdapterClient(redis: Redis, logger: Logger): Promise<Redis> {
  const client = redis.duplicate({
    keyPrefix: '',
    lazyConnect: true,
    enableOfflineQueue: true,
    maxRetriesPerRequest: null
  })
  client.on('error', error => logger.warn({ error }, 'Redis adapter connection failed'))
  await client.connect()
  return client
}

async function closeAdapterClient(client: Redis): Promise<void> {
  if (client.status === 'ready') await client.quit()
  else client.disconnect()
}

export async function createSocketServer(
  { logger, redis, sequelize }: ServerContext,
  httpServer: HttpServer
): Promise<SocketServerHandle> {
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS
  })
  const adapterClients: Redis[] = []
  if (redis) {
    const publisher = await connectAdapterClient(redis, logger)
    const subscriber = await connectAdapterClient(redis, logger)
    adapterClients.push(publisher, subscriber)
    io.adapter(
      createAdapter(publisher, subscriber, { key: `${sequelize.getDatabaseName()}:socket.io` })
    )
  }

  return {
    io,
    async closeConnections() {
      const timer = setTimeout(() => httpServer.closeAllConnections(), HTTP_DRAIN_TIMEOUT_MS)
      await io.close()
      clearTimeout(timer)
    },
    async closeAdapter() {
      await Promise.all(adapterClients.map(closeAdapterClient))
    }
  }
}
