import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createDatabase, dropDatabase } from '../../dev/database'
import { VideoStore } from '../../src/server/catalog/video-store'
import { systemClock } from '../../src/server/clock'
import type { Environment } from '../../src/server/config'
import { connectDatabase } from '../../src/server/database/connection'
import { createProductionServer, type ProductionServer } from './production-server'
import { buildVideo } from './room-rows'
import { generateTestDatabaseUrl } from './test-database'

/** Production processes on one new database, with one clock that only `advanceClock` moves. */
export async function createProductionDeployment(environment?: Environment) {
  const databaseUrl = generateTestDatabaseUrl()
  await createDatabase(databaseUrl)
  const sequelize = await connectDatabase(databaseUrl)
  const servers: ProductionServer[] = []
  const clockDirectory = mkdtempSync(join(tmpdir(), 'songround-clock-'))
  const clockFile = join(clockDirectory, 'time')
  let time = 0

  /** Returns the new time. The rename keeps a process from reading a half-written file. */
  function advanceClock(advanceMs: number) {
    time += advanceMs
    writeFileSync(`${clockFile}.new`, String(time))
    renameSync(`${clockFile}.new`, clockFile)
    return time
  }
  advanceClock(Date.now())

  return {
    sequelize,
    advanceClock,

    async startServer() {
      const server = await createProductionServer({
        databaseUrl,
        environment: {
          NODE_OPTIONS: `--import=${new URL('file-clock.js', import.meta.url)}`,
          CLOCK_FILE: clockFile,
          ...environment
        }
      })
      servers.push(server)
      return server.start()
    },

    /** Call this after a server has migrated the database. */
    addVideo: (videoId: string) =>
      new VideoStore(sequelize, systemClock).saveVideos([buildVideo({ videoId })]),

    async close() {
      await Promise.all(servers.map(server => server.close()))
      await sequelize.close()
      await dropDatabase(databaseUrl)
      rmSync(clockDirectory, { recursive: true })
    }
  }
}
