import type { Sequelize } from 'sequelize'
import type { SessionStore } from './auth/session-store'
import type { Clock } from './clock'
import type { ServerConfig } from './config'
import type { ApiRouter } from './http/api-router'
import type { JobScheduler } from './job-scheduler'
import type { Logger } from './logger'
import type { RateLimits } from './rate-limits'
import type { RedisConnections } from './redis'

/** The services that `createApp` shares with every feature. */
export interface ServerContext {
  config: ServerConfig
  logger: Logger
  clock: Clock
  sequelize: Sequelize
  redis: RedisConnections | null
  rateLimits: RateLimits
  sessions: SessionStore
  api: ApiRouter
  scheduler: JobScheduler
}
