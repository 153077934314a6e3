import type { PeriodicJob } from '../job-scheduler'
import type { Logger } from '../logger'
import { createCatalogContext, type CatalogDependencies } from './catalog-context'
import { CatalogVideoSearch } from './catalog-video-search'
import { createMaintenanceJob } from './maintenance-job'
import type { VideoCopyStore } from './video-copy-store'
import type { VideoSearch } from './video-search'

export interface Catalog {
  videoSearch: VideoSearch
  createMaintenanceJob(copyStores: VideoCopyStore[]): PeriodicJob
}

export function createCatalog({
  logger,
  ...dependencies
}: CatalogDependencies & { logger: Logger }): Catalog {
  const context = createCatalogContext(dependencies)
  return {
    videoSearch: new CatalogVideoSearch(context, logger),
    createMaintenanceJob: copyStores => createMaintenanceJob(context, copyStores, logger)
  }
}
