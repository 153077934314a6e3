import type { Redis } from 'ioredis'
import type { Logger } from './logger'
import { OutageError } from './outage'

export interface RedisConnections {
  /** Counts rate limits and publishes broadcasts. */
  client: Redis
  subscriber: Redis
  /** Prefixes keys and channels, which separates deployments that share one Redis server. */
  namespace: string
}

/** Throws a `StartupError` when Redis does not answer. Both connections reconnect by themselves. */
export async function connectRedis(
  redisUrl: string,
  namespace: string,
  logger: Logger
): Promise<RedisConnections> {
  // A server without Redis does not load ioredis, which saves its memory.
  const { connectClient } = await import('./redis-client')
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
