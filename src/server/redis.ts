import { Redis } from 'ioredis'
import type { Logger } from './logger'
import { StartupError } from './startup-error'

/** `keyPrefix` separates deployments that share one Redis server. */
export async function connectRedis(
  redisUrl: string,
  keyPrefix: string,
  logger: Logger
): Promise<Redis> {
  const redis = new Redis(redisUrl, { keyPrefix, lazyConnect: true, enableOfflineQueue: false })
  redis.on('error', error => logger.warn({ error }, 'Redis connection failed'))
  await redis.connect().catch(() => {
    throw new StartupError(`Cannot connect to REDIS_URL (${new URL(redisUrl).host}).`)
  })
  return redis
}
