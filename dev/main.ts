import { networkInterfaces } from 'node:os'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { readEnvironment } from '../src/server/config'
import { closeOnSignals } from '../src/server/shutdown'
import { runEntryPoint } from '../src/server/startup-error'
import { DEFAULT_DATABASE_URL } from './database'
import { createDevApp } from './dev-app'
import { watchPages } from './watch-pages'

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat()
  return addresses.find(address => address?.family === 'IPv4' && !address.internal)?.address
}

await runEntryPoint(async () => {
  const isOpenToLan = parseArgs({ options: { host: { type: 'boolean' } } }).values.host
  const environment = readEnvironment()
  const port = environment.PORT ?? '3000'
  const hostname = (isOpenToLan && findLanAddress()) || 'localhost'
  const buildDirectory = resolve(import.meta.dirname, `../node_modules/.cache/songround/${port}`)

  const app = await createDevApp(
    {
      DATABASE_URL: DEFAULT_DATABASE_URL,
      PUBLIC_URL: `http://${hostname}:${port}`,
      LOG_LEVEL: 'warn',
      ...environment,
      HOST: isOpenToLan ? '0.0.0.0' : '127.0.0.1'
    },
    { buildDirectory }
  )
  console.log('Building the pages…')
  await watchPages(buildDirectory)
  await app.listen()
  closeOnSignals(app)

  const publicUrl = app.context.config.PUBLIC_URL
  console.log(`Songround is running.
  Web client                  ${publicUrl}
  TV                          ${publicUrl}/tv
  Test logins and mail inbox  ${publicUrl}/dev`)
})
