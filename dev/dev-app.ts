import { createApp, type App, type AppDependencies } from '../src/server/app'
import { identityConfigSchema } from '../src/server/auth/auth-config'
import { createIdentityVerifier } from '../src/server/auth/identity-verifier'
import { billingConfigSchema } from '../src/server/billing/billing-config'
import { createReceiptVerifier } from '../src/server/billing/receipt-verifier'
import { createCatalog } from '../src/server/catalog'
import {
  catalogConfigSchema,
  YOUTUBE_PLAYER_SCRIPT_URL
} from '../src/server/catalog/catalog-config'
import { parseConfig, serverConfigSchema, type Environment } from '../src/server/config'
import { connectDatabase } from '../src/server/database/connection'
import { migrateDatabase } from '../src/server/database/migrate'
import { createLogger } from '../src/server/logger'
import { createMysqlRoomStore } from '../src/server/rooms/mysql-room-store'
import { addAccountRoutes } from './account-routes'
import { AdjustableClock } from './adjustable-clock'
import { FakeVideoSearch } from './catalog/fake-video-search'
import { addThumbnailRoute } from './catalog/thumbnail-route'
import { addClockRoute } from './clock-route'
import { createDatabase } from './database'
import { MailInbox } from './mail-inbox'
import { addPlayerRoutes, FAKE_PLAYER_SCRIPT_URL } from './player-routes'

const devConfigSchema = serverConfigSchema.and(identityConfigSchema).and(billingConfigSchema)

export interface DevApp extends App {
  clock: AdjustableClock
  mailInbox: MailInbox
  fakeVideoSearch: FakeVideoSearch
}

export type DevAppOverrides = Pick<AppDependencies, 'buildDirectory'> & Partial<AppDependencies>

/** The production app with stand-ins handed in. `YOUTUBE_API_KEY` selects the real catalogue and player. */
export async function createDevApp(
  environment: Environment,
  overrides: DevAppOverrides
): Promise<DevApp> {
  const config = parseConfig(devConfigSchema, environment)
  const logger = createLogger(config.LOG_LEVEL)
  await createDatabase(config.DATABASE_URL)
  const sequelize = await connectDatabase(config.DATABASE_URL)
  await migrateDatabase(sequelize)

  const clock = new AdjustableClock()
  const mailInbox = new MailInbox()
  const fakeVideoSearch = new FakeVideoSearch(config.PUBLIC_URL)
  const catalog = environment.YOUTUBE_API_KEY
    ? createCatalog({
        config: parseConfig(catalogConfigSchema, environment),
        logger,
        clock,
        sequelize
      })
    : null
  const app = await createApp({
    config,
    logger,
    clock,
    sequelize,
    roomStore: createMysqlRoomStore(sequelize, config.DATABASE_URL),
    videoSearch: catalog?.videoSearch ?? fakeVideoSearch,
    mailer: mailInbox,
    identityVerifier: createIdentityVerifier(config, clock),
    receiptVerifier: await createReceiptVerifier(config),
    playerScriptUrl: catalog ? YOUTUBE_PLAYER_SCRIPT_URL : FAKE_PLAYER_SCRIPT_URL,
    ...overrides
  })
  if (catalog) app.context.scheduler.scheduleJob(catalog.createMaintenanceJob(app.videoCopyStores))

  addAccountRoutes(app.context, mailInbox)
  addClockRoute(app.context, clock)
  addThumbnailRoute(app.context)
  addPlayerRoutes(app.context)
  return { ...app, clock, mailInbox, fakeVideoSearch }
}
