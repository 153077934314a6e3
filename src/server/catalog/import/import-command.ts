import { setTimeout } from 'node:timers/promises'
import { SECOND_MS } from '../../../shared/limits'
import type { CatalogContext } from '../catalog-context'
import { BACKGROUND_POLICY, YoutubeClient } from '../youtube/youtube-client'
import type { YoutubeErrorKind } from '../youtube/youtube-error'
import { DEFAULT_SOURCES } from './default-sources'
import { Importer, type ImportEvent } from './importer'
import { describeSource, type Source } from './source'

const LOCK_POLL_INTERVAL_MS = 2 * SECOND_MS

const ADVICE_BY_ERROR_KIND: Record<YoutubeErrorKind, string> = {
  quotaExceeded: 'The quota resets at midnight Pacific Time; run the command again to resume.',
  transient: 'Run the command again to resume.',
  invalidPageToken: 'Run the command again to restart this source.',
  notFound: 'Check that it exists and is public.',
  rejected: 'Check YOUTUBE_API_KEY, and that its project has the YouTube Data API v3 enabled.'
}

async function describeQuotaUsage({ config, quota }: CatalogContext): Promise<string> {
  const units = `${await quota.getUsedCount('units')}/${config.YOUTUBE_DAILY_UNITS}`
  const searches = `${await quota.getUsedCount('searches')}/${config.YOUTUBE_DAILY_SEARCHES}`
  return `Quota used today: ${units} units, ${searches} searches.`
}

async function describeEvent(context: CatalogContext, event: ImportEvent): Promise<string> {
  switch (event.type) {
    case 'page': {
      const { addedCount, knownCount, unplayableCount } = event.counts
      const counts = `${addedCount} added, ${knownCount} known, ${unplayableCount} unplayable`
      return `page ${event.pageNumber}, ${counts}. ${await describeQuotaUsage(context)}`
    }
    case 'completed':
      return 'complete.'
    case 'upToDate':
      return 'up to date.'
    case 'locked':
      return 'waiting for another process that is importing it.'
    case 'failed':
      return `failed. ${event.error.message}\n${ADVICE_BY_ERROR_KIND[event.error.kind]}`
  }
}

/** Imports `requestedSources`, or the default sources. Returns true when none failed. */
export async function runImportCommand(
  context: CatalogContext,
  requestedSources: Source[],
  output: Pick<Console, 'log' | 'error'>
): Promise<boolean> {
  const mode = requestedSources.length > 0 ? 'forced' : 'due'
  const pendingSources = mode === 'forced' ? [...requestedSources] : [...DEFAULT_SOURCES]
  await context.sources.addSources(pendingSources)

  let addedCount = 0
  let hasFailed = false
  const youtube = new YoutubeClient(context.config, context.quota, BACKGROUND_POLICY)
  const importer = new Importer(context, youtube, async event => {
    if (event.type === 'page') addedCount += event.counts.addedCount
    if (event.type === 'locked') pendingSources.push(event.source)
    if (event.type === 'failed') hasFailed = true
    const line = `${describeSource(event.source)}: ${await describeEvent(context, event)}`
    output[event.type === 'failed' ? 'error' : 'log'](line)
  })

  await importer.importSources(pendingSources.splice(0), mode)
  while (pendingSources.length > 0 && !hasFailed) {
    await setTimeout(LOCK_POLL_INTERVAL_MS)
    await importer.importSources(pendingSources.splice(0), mode)
  }
  output.log(`Videos added: ${addedCount}. ${await describeQuotaUsage(context)}`)
  return !hasFailed
}
