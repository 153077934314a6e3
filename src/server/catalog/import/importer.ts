import { difference } from 'es-toolkit'
import { runUnlessLocked } from '../../database/named-lock'
import type { CatalogContext } from '../catalog-context'
import type { YoutubeClient } from '../youtube/youtube-client'
import { hasErrorKind, YoutubeError } from '../youtube/youtube-error'
import { describeSource, type Source } from './source'
import { fetchSourcePage } from './source-pages'
import { FIRST_PAGE_STATE, type StoredSource } from './source-store'

export interface PageCounts {
  addedCount: number
  knownCount: number
  unplayableCount: number
}

export type ImportEvent = { source: Source } & (
  | { type: 'page'; pageNumber: number; counts: PageCounts }
  | { type: 'completed' | 'upToDate' }
  /** Another process is importing the source. */
  | { type: 'locked' }
  | { type: 'failed'; error: YoutubeError }
)

/** `due` skips a source that is up to date. `forced` reads it again and applies its genre. */
export type ImportMode = 'due' | 'forced'

/** Imports sources page by page. A later run, in any process, resumes at the first unsaved page. */
export class Importer {
  constructor(
    private readonly context: CatalogContext,
    private readonly youtube: YoutubeClient,
    private readonly reportEvent: (event: ImportEvent) => void | Promise<void>
  ) {}

  /** `sources` must be stored. Stops at a failure that the remaining sources would share. */
  async importSources(sources: Source[], mode: ImportMode): Promise<void> {
    let hasSearchQuota = true
    for (const source of sources) {
      if (source.kind === 'query' && !hasSearchQuota) continue
      try {
        const lockName = `catalog-source:${describeSource(source)}`
        const hasRun = await runUnlessLocked(this.context.sequelize, lockName, () =>
          this.importSource(source, mode)
        )
        if (!hasRun) await this.reportEvent({ type: 'locked', source })
      } catch (error) {
        if (!(error instanceof YoutubeError)) throw error
        await this.reportEvent({ type: 'failed', source, error })
        if (error.kind === 'notFound') await this.handleMissingSource(source)
        else if (error.kind === 'quotaExceeded' && source.kind === 'query') hasSearchQuota = false
        else return
      }
    }
  }

  private async importSource(source: Source, mode: ImportMode): Promise<void> {
    const { sources } = this.context
    const storedSource = await sources.findSource(source)
    if (!storedSource) throw new YoutubeError('notFound', `The ${source.kind} was not found`)
    if (mode === 'due' && !sources.isDue(storedSource)) {
      return this.reportEvent({ type: 'upToDate', source })
    }

    // A new genre must also reach the videos of earlier passes.
    const hasNewGenre = mode === 'forced' && source.genre && source.genre !== storedSource.genre
    const startedSource = await sources.updateSource(storedSource, {
      attemptedAt: this.getDate(),
      ...(hasNewGenre && { ...FIRST_PAGE_STATE, genre: source.genre, stopVideoId: null })
    })
    await this.runPass(startedSource).catch(async error => {
      if (!hasErrorKind(error, 'invalidPageToken')) throw error
      await this.runPass(await sources.updateSource(startedSource, FIRST_PAGE_STATE))
    })
    await this.reportEvent({ type: 'completed', source })
  }

  private async runPass(initialSource: StoredSource): Promise<void> {
    let source = initialSource
    do {
      const { videoIds, nextPageToken, playlistId } = await fetchSourcePage(this.youtube, source)
      const counts = await this.importVideos(videoIds, source)
      const pageNumber = source.pageCount + 1
      const firstVideoId = source.firstVideoId ?? videoIds[0] ?? null
      const progress = nextPageToken
        ? { pageToken: nextPageToken, pageCount: pageNumber, firstVideoId }
        : { ...FIRST_PAGE_STATE, stopVideoId: firstVideoId, completedAt: this.getDate() }
      source = await this.context.sources.updateSource(source, { ...progress, playlistId })
      await this.reportEvent({ type: 'page', source, pageNumber, counts })
    } while (source.pageToken)
  }

  private async importVideos(videoIds: string[], { genre }: Source): Promise<PageCounts> {
    const { videos } = this.context
    const knownVideos = await videos.findVideos(videoIds)
    const knownVideoIds = knownVideos.map(video => video.videoId)
    const newVideoIds = difference(videoIds, knownVideoIds)
    const newVideos = await this.youtube.fetchPlayableVideos(newVideoIds)
    await videos.saveVideos(genre ? [...knownVideos, ...newVideos] : newVideos, genre)
    return {
      addedCount: newVideos.length,
      knownCount: knownVideos.length,
      unplayableCount: newVideoIds.length - newVideos.length
    }
  }

  /** Deletes a source that was never found. One that has disappeared is tried again in a day. */
  private async handleMissingSource(source: Source): Promise<void> {
    const { sources } = this.context
    const storedSource = await sources.findSource(source)
    if (!storedSource?.completedAt) return sources.deleteSource(source)
    await sources.updateSource(storedSource, { ...FIRST_PAGE_STATE, completedAt: this.getDate() })
  }

  private getDate(): Date {
    return new Date(this.context.clock.getTime())
  }
}
