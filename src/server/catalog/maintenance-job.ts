import { MINUTE_MS } from '../../shared/limits'
import { runUnlessLocked } from '../database/named-lock'
import type { PeriodicJob } from '../job-scheduler'
import type { Logger } from '../logger'
import type { CatalogContext } from './catalog-context'
import { DEFAULT_SOURCES } from './import/default-sources'
import { Importer, type ImportEvent } from './import/importer'
import { describeSource } from './import/source'
import { MetadataRefresh } from './metadata-refresh'
import type { VideoCopyStore } from './video-copy-store'
import { BACKGROUND_POLICY, YoutubeClient } from './youtube/youtube-client'

/** A source is due once a day. Checking more often resumes interrupted work sooner. */
const CHECK_INTERVAL_MS = 15 * MINUTE_MS

function logImportEvent(logger: Logger, event: ImportEvent): void {
  const source = describeSource(event.source)
  if (event.type === 'completed') logger.info({ source }, 'Catalogue source imported')
  if (event.type === 'failed')
    logger.warn({ source, error: event.error }, 'Catalogue import failed')
}

async function maintainCatalog(
  context: CatalogContext,
  copyStores: VideoCopyStore[],
  logger: Logger,
  signal: AbortSignal
): Promise<void> {
  const { config, videos, sources, quota, liveSearches, playbackFailures } = context
  const youtube = new YoutubeClient(config, quota, { ...BACKGROUND_POLICY, signal })

  await quota.deletePastDays()
  await liveSearches.deleteExpiredSearches()
  await playbackFailures.deleteExpiredFailures()

  // Refreshing is mandatory, so it spends quota before importing does.
  const refresh = new MetadataRefresh(videos, copyStores, signal)
  await refresh.refreshStaleVideos(youtube).catch(error => {
    signal.throwIfAborted()
    logger.warn({ error }, 'Catalogue refresh failed')
  })
  await refresh.eraseExpiredVideos()

  if (await videos.isEmpty()) await sources.addSources(DEFAULT_SOURCES)
  const dueSources = (await sources.listSources()).filter(source => sources.isDue(source))
  const importer = new Importer(context, youtube, event => logImportEvent(logger, event))
  await importer.importSources(dueSources, 'due')
}

/** Fills an empty catalogue, adds new uploads and refreshes metadata, in one process at a time. */
export function createMaintenanceJob(
  context: CatalogContext,
  copyStores: VideoCopyStore[],
  logger: Logger
): PeriodicJob {
  return {
    name: 'catalog',
    intervalMs: CHECK_INTERVAL_MS,
    async run(signal) {
      await runUnlessLocked(context.sequelize, 'catalog-maintenance', () =>
        maintainCatalog(context, copyStores, logger, signal)
      ).catch(error => {
        if (!signal.aborted) throw error
      })
    }
  }
}
