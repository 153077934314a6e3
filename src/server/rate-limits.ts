import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../shared/limits'
import { createRefusal, type ErrorCode, type RefusalError } from '../shared/protocol/errors'
import { throwRedisOutage, type RedisConnections } from './redis'

interface RateLimitRule {
  name: string
  limit: number
  windowMs: number
  errorCode: ErrorCode
}

export class RateLimit {
  private readonly limiter: RateLimiterMemory | RateLimiterRedis

  constructor(
    private readonly rule: RateLimitRule,
    redis: RedisConnections | null
  ) {
    const options = { points: rule.limit, duration: rule.windowMs / SECOND_MS }
    this.limiter = redis
      ? new RateLimiterRedis({
          ...options,
          storeClient: redis.client,
          keyPrefix: `${redis.namespace}:${rule.name}`
        })
      : new RateLimiterMemory(options)
  }

  /** Counts one use of `key`, and throws a refusal when that use is past the limit. */
  async consumePoint(key: string): Promise<void> {
    await this.limiter.consume(key).catch(rejection => {
      if (rejection instanceof RateLimiterRes) throw this.createLimitRefusal(rejection)
      throwRedisOutage(rejection)
    })
  }

  /** Returns one counted use to `key`. */
  async refundPoint(key: string): Promise<void> {
    await this.limiter.reward(key).catch(throwRedisOutage)
  }

  /** Throws a refusal when `key` has no use left, without counting one. */
  async assertPointAvailable(key: string): Promise<void> {
    const usage = await this.limiter.get(key).catch(throwRedisOutage)
    if (usage && usage.remainingPoints === 0) throw this.createLimitRefusal(usage)
  }

  private createLimitRefusal(usage: RateLimiterRes): RefusalError {
    const retryAfterSec = Math.ceil(usage.msBeforeNext / SECOND_MS)
    return createRefusal(this.rule.errorCode, { limit: this.rule.limit, retryAfterSec })
  }
}

const RULES = {
  requestsPerToken: { limit: 600, windowMs: MINUTE_MS, errorCode: 'tooManyRequests' },
  registrationsPerIpAddress: { limit: 600, windowMs: MINUTE_MS, errorCode: 'tooManyRequests' },
  failedAttemptsPerToken: { limit: 10, windowMs: MINUTE_MS, errorCode: 'tooManyAttempts' },
  failedAttemptsPerIpAddress: { limit: 120, windowMs: MINUTE_MS, errorCode: 'tooManyAttempts' },
  signInEmailsPerAddress: { limit: 5, windowMs: HOUR_MS, errorCode: 'tooManyRequests' },
  signInEmailsPerIpAddress: { limit: 100, windowMs: HOUR_MS, errorCode: 'tooManyRequests' }
} satisfies Record<string, Omit<RateLimitRule, 'name'>>

export type RateLimits = Record<keyof typeof RULES, RateLimit>

/** Counts in Redis when `redis` is given, so that processes share the limits. */
export function createRateLimits(redis: RedisConnections | null): RateLimits {
  const entries = Object.entries(RULES).map(([name, rule]) => [
    name,
    new RateLimit({ name, ...rule }, redis)
  ])
  return Object.fromEntries(entries)
}
