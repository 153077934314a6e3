import { range } from 'es-toolkit'
import { pino } from 'pino'
import { afterAll, beforeAll, beforeEach } from 'vitest'
import { createDatabase, dropDatabase } from '../../../dev/database'
import { catalogConfigSchema } from '../../../src/server/catalog/catalog-config'
import {
  createCatalogContext,
  type CatalogContext
} from '../../../src/server/catalog/catalog-context'
import { CatalogVideoSearch } from '../../../src/server/catalog/catalog-video-search'
import { parseImportArguments } from '../../../src/server/catalog/import/import-arguments'
import { runImportCommand } from '../../../src/server/catalog/import/import-command'
import { createMaintenanceJob } from '../../../src/server/catalog/maintenance-job'
import { connectDatabase } from '../../../src/server/database/connection'
import { catalogMigration } from '../../../src/server/database/migrations/003-catalog'
import { FakeYoutubeDataApi } from '../../fakes/youtube-data-api'
import { generateTestDatabaseUrl } from '../../support/test-database'

/** Noon, Pacific Time. */
const START_TIME = Date.parse('2027-01-15T20:00:00Z')
export const CHANNEL_ID = 'UCaaaaaaaaaaaaaaaaaaaaaa'

let createdVideoCount = 0

export function createVideo(title: string, fields = {}) {
  return { videoId: `v${String(++createdVideoCount).padStart(10, '0')}`, title, ...fields }
}

export function createVideos(count: number, titlePrefix = 'Song') {
  return range(count).map(index => createVideo(`${titlePrefix} ${index} karaoke`))
}

export function listVideoIds(videos: { videoId: string }[]) {
  return videos.map(video => video.videoId)
}

/** The production catalogue on a real database, with the fake Data API and a manual clock. */
class CatalogFixture {
  readonly api = new FakeYoutubeDataApi()
  context: CatalogContext
  search: CatalogVideoSearch
  time = START_TIME
  logLines: string[] = []
  private readonly logger = pino(
    { errorKey: 'error', serializers: { error: pino.stdSerializers.err } },
    { write: line => this.logLines.push(line) }
  )

  reset(sequelize) {
    this.api.reset()
    this.time = START_TIME
    this.logLines = []
    const config = catalogConfigSchema.parse({
      ...this.api.environment,
      YOUTUBE_API_TIMEOUT_MS: 30_000
    })
    this.context = createCatalogContext({ config, sequelize, clock: { getTime: () => this.time } })
    this.search = new CatalogVideoSearch(this.context, this.logger)
  }

  /** Writes videos to the catalogue without the Data API. */
  async saveTitles(titles: string[], genre = null) {
    const videos = titles.map(title => createVideo(title, { durationSec: 200, thumbUrl: '' }))
    await this.context.videos.saveVideos(videos, genre)
    return videos
  }

  async searchTitles(q?: string, genre?) {
    return (await this.search.searchVideos({ q, genre })).videos.map(video => video.title)
  }

  /** Follows `nextCursor` to the last page. */
  async searchAllVideoIds(query = {}) {
    const { videos, nextCursor: cursor } = await this.search.searchVideos(query)
    const laterVideoIds = cursor ? await this.searchAllVideoIds({ ...query, cursor }) : []
    return [...listVideoIds(videos), ...laterVideoIds]
  }

  async runImport(...commandArguments: string[]) {
    const lines: string[] = []
    const writeLine = (line: string) => {
      lines.push(line)
      this.logLines.push(line)
    }
    const { sources } = parseImportArguments(commandArguments)
    const hasSucceeded = await runImportCommand(this.context, sources, {
      log: writeLine,
      error: writeLine
    })
    return { hasSucceeded, output: lines.join('\n') }
  }

  runMaintenance({ copyStores = [], signal = new AbortController().signal } = {}) {
    return createMaintenanceJob(this.context, copyStores, this.logger).run(signal)
  }
}

/** Registers the hooks that give each test of a file an empty catalogue. */
export function setUpCatalog() {
  const catalog = new CatalogFixture()
  const databaseUrl = generateTestDatabaseUrl()
  let sequelize

  beforeAll(async () => {
    await catalog.api.start()
    await createDatabase(databaseUrl)
    sequelize = await connectDatabase(databaseUrl)
    await catalogMigration.up({ context: sequelize.getQueryInterface() })
  })
  beforeEach(async () => {
    for (const tableName of await sequelize.getQueryInterface().showAllTables()) {
      if (tableName !== 'catalog_write_lock') await sequelize.query(`DELETE FROM ${tableName}`)
    }
    catalog.reset(sequelize)
  })
  afterAll(async () => {
    await catalog.api.close()
    await sequelize.close()
    await dropDatabase(databaseUrl)
  })
  return catalog
}
