import { once } from 'node:events'
import { noop } from 'es-toolkit'
import { Redis, type RedisOptions } from 'ioredis'
import { SECOND_MS } from '../shared/limits'
import type { Logger } from './logger'
import { OUTAGE_TIMEOUT_MS } from './outage'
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

/** The Socket.IO adapter discards its commands' promises. Their rejection must not end the process. */
class RedisClient extends Redis {
  override sendCommand(...parameters: Parameters<Redis['sendCommand']>): unknown {
    const [command] = parameters
    command.promise.catch(noop)
    return super.sendCommand(...parameters)
  }
}

export async function connectClient(redisUrl: string, logger: Logger): Promise<Redis> {
  const client = new RedisClient(redisUrl, CLIENT_OPTIONS)
  // `once` rejects with the cause; `connect` says only that the connection is closed.
  await Promise.all([once(client, 'ready'), client.connect()]).catch(error => {
    client.disconnect()
    throw createConnectionError('REDIS_URL', redisUrl, error)
  })
  return client.on('error', error => logger.warn({ error }, 'Redis connection failed'))
}
