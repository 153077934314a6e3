import { systemClock as clock } from '../clock'
import { parseConfig, readEnvironment, serverConfigSchema } from '../config'
import { connectDatabase } from '../database/connection'
import { migrateDatabase } from '../database/migrate'
import { runEntryPoint } from '../startup-error'
import { catalogConfigSchema } from './catalog-config'
import { createCatalogContext } from './catalog-context'
import { parseImportArguments, rejectNpmOptions, USAGE } from './import/import-arguments'
import { runImportCommand } from './import/import-command'

const importConfigSchema = serverConfigSchema.pick({ DATABASE_URL: true }).and(catalogConfigSchema)

await runEntryPoint(async () => {
  rejectNpmOptions(process.env)
  const { isHelpRequested, sources } = parseImportArguments(process.argv.slice(2))
  if (isHelpRequested) return console.log(USAGE)

  const config = parseConfig(importConfigSchema, readEnvironment())
  const sequelize = await connectDatabase(config.DATABASE_URL)
  try {
    await migrateDatabase(sequelize)
    const context = createCatalogContext({ config, clock, sequelize })
    process.exitCode = (await runImportCommand(context, sources, console)) ? 0 : 1
  } finally {
    await sequelize.close()
  }
})
