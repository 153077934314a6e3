import { resolve } from 'node:path'
import { createApp } from './app'
import { identityConfigSchema, mailConfigSchema } from './auth/auth-config'
import { createIdentityVerifier } from './auth/identity-verifier'
import { createSmtpMailer } from './auth/mailer'
import { billingConfigSchema } from './billing/billing-config'
import { createReceiptVerifier } from './billing/receipt-verifier'
import { createCatalog } from './catalog'
import { catalogConfigSchema, YOUTUBE_PLAYER_SCRIPT_URL } from './catalog/catalog-config'
import { systemClock as clock } from './clock'
import { parseConfig, readEnvironment, serverConfigSchema } from './config'
import { connectDatabase } from './database/connection'
import { migrateDatabase } from './database/migrate'
import { createLogger } from './logger'
import { createMysqlRoomStore } from './rooms/mysql-room-store'
import { closeOnSignals } from './shutdown'
import { runEntryPoint } from './startup-error'

const productionConfigSchema = serverConfigSchema
  .and(mailConfigSchema)
  .and(catalogConfigSchema)
  .and(identityConfigSchema)
  .and(billingConfigSchema)

await runEntryPoint(async () => {
  const config = parseConfig(productionConfigSchema, readEnvironment())
  const logger = createLogger(config.LOG_LEVEL)
  const sequelize = await connectDatabase(config.DATABASE_URL)
  for (const migration of await migrateDatabase(sequelize)) {
    logger.info({ migration }, 'Migration applied')
  }

  const catalog = createCatalog({ config, logger, clock, sequelize })
  const app = await createApp({
    config,
    logger,
    clock,
    sequelize,
    roomStore: createMysqlRoomStore(sequelize, config.DATABASE_URL),
    videoSearch: catalog.videoSearch,
    mailer: createSmtpMailer(config),
    identityVerifier: createIdentityVerifier(config, clock),
    receiptVerifier: await createReceiptVerifier(config),
    playerScriptUrl: YOUTUBE_PLAYER_SCRIPT_URL,
    buildDirectory: resolve(import.meta.dirname, '..')
  })
  await app.listen()
  app.context.scheduler.scheduleJob(catalog.createMaintenanceJob(app.videoCopyStores))
  closeOnSignals(app)
  logger.info({ host: config.HOST, port: config.PORT }, 'Server listening')
})
