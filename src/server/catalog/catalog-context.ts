import type { Sequelize } from 'sequelize'
import type { Clock } from '../clock'
import type { CatalogConfig } from './catalog-config'
import { SourceStore } from './import/source-store'
import { LiveSearchCache } from './live-search-cache'
import { PlaybackFailureStore } from './playback-failure-store'
import { SearchIndex } from './search/search-index'
import { VideoStore } from './video-store'
import { QuotaStore } from './youtube/quota-store'

export interface CatalogDependencies {
  config: CatalogConfig
  clock: Clock
  sequelize: Sequelize
}

/** The stores that search, import and maintenance share. */
export interface CatalogContext extends CatalogDependencies {
  videos: VideoStore
  searchIndex: SearchIndex
  sources: SourceStore
  quota: QuotaStore
  liveSearches: LiveSearchCache
  playbackFailures: PlaybackFailureStore
}

export function createCatalogContext({
  config,
  clock,
  sequelize
}: CatalogDependencies): CatalogContext {
  return {
    config,
    clock,
    sequelize,
    videos: new VideoStore(sequelize, clock),
    searchIndex: new SearchIndex(sequelize),
    sources: new SourceStore(sequelize, clock),
    quota: new QuotaStore(sequelize, clock),
    liveSearches: new LiveSearchCache(sequelize, clock),
    playbackFailures: new PlaybackFailureStore(sequelize, clock)
  }
}
