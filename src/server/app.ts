import { once } from 'node:events'
import { createServer } from 'node:http'
import express from 'express'
import type { Sequelize } from 'sequelize'
import { MAX_MESSAGE_BYTES } from '../shared/limits'
import { createRefusal } from '../shared/protocol/errors'
import { mountAuth } from './auth'
import type { IdentityVerifier } from './auth/identity-verifier'
import type { Mailer } from './auth/mailer'
import { createSessionStore } from './auth/session-store'
import { mountBilling } from './billing'
import type { ReceiptVerifier } from './billing/receipt-verifier'
import { addCatalogRoutes } from './catalog/catalog-routes'
import type { VideoCopyStore } from './catalog/video-copy-store'
import type { VideoSearch } from './catalog/video-search'
import type { Clock } from './clock'
import type { ServerConfig } from './config'
import type { ServerContext } from './context'
import { enableQueryTimeout } from './database/timeouts'
import { ApiRouter } from './http/api-router'
import { createErrorHandler } from './http/error-handler'
import { createLinkAssociationRouter } from './http/link-associations'
import { createAssetsRouter, createPagesRouter } from './http/pages'
import { createRequestLogger } from './http/request-logger'
import { createSecurityHeaders } from './http/security-headers'
import { addSystemRoutes } from './http/system-routes'
import { JobScheduler } from './job-scheduler'
import type { Logger } from './logger'
import { addPlaylistRoutes } from './playlists/playlist-routes'
import { createPlaylistStore } from './playlists/playlist-store'
import { createRateLimits } from './rate-limits'
import { closeRedis, connectRedis } from './redis'
import { mountRooms } from './rooms'
import type { RoomService } from './rooms/room-service'
import type { RoomStore } from './rooms/room-store'
import { StartupError } from './startup-error'

export interface AppDependencies {
  config: ServerConfig
  logger: Logger
  clock: Clock
  /** A migrated database. `App.close` closes it. */
  sequelize: Sequelize
  roomStore: RoomStore
  videoSearch: VideoSearch
  mailer: Mailer
  identityVerifier: IdentityVerifier
  receiptVerifier: ReceiptVerifier
  playerScriptUrl: string
  /** Holds the `web` and `display` builds. */
  buildDirectory: string
}

export interface App {
  context: ServerContext
  rooms: RoomService
  /** Every table that holds a copy of video metadata, for the catalogue's refresh job. */
  videoCopyStores: VideoCopyStore[]
  listen(): Promise<void>
  /** Finishes the requests in progress, then closes every connection. */
  close(): Promise<void>
}

async function createContext({
  config,
  logger,
  clock,
  sequelize
}: AppDependencies): Promise<ServerContext> {
  enableQueryTimeout(sequelize)
  const redis = config.REDIS_URL
    ? await connectRedis(config.REDIS_URL, sequelize.getDatabaseName(), logger)
    : null
  const rateLimits = createRateLimits(redis)
  const sessions = createSessionStore(sequelize, clock)
  const api = new ApiRouter(sessions, rateLimits)
  const scheduler = new JobScheduler(logger)
  return { config, logger, clock, sequelize, redis, rateLimits, sessions, api, scheduler }
}

function createRequestHandler(
  { config, logger, api }: ServerContext,
  buildDirectory: string
): express.Express {
  return express()
    .set('trust proxy', config.TRUSTED_PROXIES)
    .disable('x-powered-by')
    .use(createAssetsRouter(buildDirectory))
    .use(createSecurityHeaders(config.PUBLIC_URL))
    .use('/api', createRequestLogger(logger))
    .use(express.json({ limit: MAX_MESSAGE_BYTES }))
    .use(api.expressRouter)
    .use(createLinkAssociationRouter(config))
    .use(createPagesRouter(buildDirectory))
    .use((_request, _response, next) => next(createRefusal('notFound')))
    .use(createErrorHandler(logger))
}

export async function createApp(dependencies: AppDependencies): Promise<App> {
  const { config, sequelize, roomStore, videoSearch, mailer, identityVerifier, receiptVerifier } =
    dependencies
  const context = await createContext(dependencies)
  const httpServer = createServer(createRequestHandler(context, dependencies.buildDirectory))

  const playlists = createPlaylistStore(context)
  const rooms = await mountRooms(context, { httpServer, roomStore, videoSearch, playlists })
  addSystemRoutes(context, dependencies)
  addCatalogRoutes(context, { videoSearch })
  addPlaylistRoutes(context, { playlists, rooms, videoSearch })
  mountAuth(context, { mailer, identityVerifier, rooms, playlists })
  mountBilling(context, { receiptVerifier, rooms })

  return {
    context,
    rooms,
    videoCopyStores: [rooms.videoCopies, playlists.videoCopies],
    async listen() {
      await once(httpServer.listen(config.PORT, config.HOST), 'listening').catch(error => {
        throw new StartupError(
          `Cannot listen on HOST ${config.HOST}, PORT ${config.PORT}: ${error.code}`
        )
      })
    },
    async close() {
      await context.scheduler.stop()
      await rooms.close()
      if (context.redis) closeRedis(context.redis)
      await Promise.all([roomStore.close(), sequelize.close()])
    }
  }
}
