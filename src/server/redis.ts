import { once } from 'node:events'
import { noop } from 'es-toolkit'
import { Redis, type RedisOptions } from 'ioredis'
import { SECOND_MS } from '../shared/limits'
import type { Logger } from './logger'
import { OUTAGE_TIMEOUT_MS, OutageError } from './outage'
import { createConnectionError } from './startup-error'

/** During an outage a command fails at once or at the timeout, and is never queued or resent. */
const CLIENT_OPTIONS = {
  lazyConnect: true,
  enableOfflineQueue: false,
  maxRetriesPerRequest: 0,
  connectTimeout: OUTAGE_TIMEOUT_MS,
  socketTimeout: OUTAGE_TIMEOUT_MS,
  retryStrategy: attemptCount => Math.min(100 * attemptCount, SECOND_MS)
} satisfies RedisOptions

export interface RedisConnections {
  /** Counts rate limits and publishes broadcasts. */
  client: Redis
  subscriber: Redis
  /** Prefixes keys and channels, which separates deployments that share one Redis server. */
  namespace: string
}

/** The Socket.IO adapter discards its commands' promises. Their rejection must not end the process. */
class RedisClient extends Redis {
  override sendCommand(...parameters: Parameters<Redis['sendCommand']>): unknown {
    const [command] = parameters
    command.promise.catch(noop)
    return super.sendCommand(...parameters)
  }
}

async function connectClient(redisUrl: string, logger: Logger): Promise<Redis> {
  const client = new RedisClient(redisUrl, CLIENT_OPTIONS)
  // `once` rejects with the cause; `connect` says only that the connection is closed.
  await Promise.all([once(client, 'ready'), client.connect()]).catch(error => {
    client.disconnect()
    throw createConnectionError('REDIS_URL', redisUrl, error)
  })
  return client.on('error', error => logger.warn({ error }, 'Redis connection failed'))
}

/** Throws a `StartupError` when Redis does not answer. Both connections reconnect by themselves. */
export async function connectRedis(
  redisUrl: string,
  namespace: string,
  logger: Logger
): Promise<RedisConnections> {
  return {
    client: await connectClient(redisUrl, logger),
    subscriber: await connectClient(redisUrl, logger),
    namespace
  }
}

export function throwRedisOutage(error: Error): never {
  throw new OutageError(`Redis command failed: ${error.message}`)
}

/** Also reopens a connection that hangs, which a subscriber would never notice by itself. */
export async function pingRedis({ client, subscriber }: RedisConnections): Promise<void> {
  await Promise.all([client.ping(), subscriber.ping()]).catch(throwRedisOutage)
}

export function closeRedis({ client, subscriber }: RedisConnections): void {
  client.disconnect()
  subscriber.disconnect()
}
