import type { Video } from '../../shared/protocol/catalog'
import { createRefusal } from '../../shared/protocol/errors'
import { appendKaraokeKeyword } from '../../shared/search-query'
import type { CatalogContext } from './catalog-context'
import { splitSearchWords } from './search/search-document'
import type { YoutubeClient } from './youtube/youtube-client'
import { hasErrorKind } from './youtube/youtube-error'

const DAILY_SEARCH_LIMIT_PER_USER = 5

/** Searches YouTube itself and adds the results to the catalogue. */
export class LiveSearch {
  private readonly pendingSearches = new Map<string, Promise<Video[]>>()

  constructor(
    private readonly context: CatalogContext,
    private readonly youtube: YoutubeClient
  ) {}

  /** A cached or failed search costs `userId` nothing. */
  async searchVideos(query: string, userId: string): Promise<Video[]> {
    const { liveSearches, videos, quota } = this.context
    const queryKey = splitSearchWords(query).sort().join(' ')
    const cachedVideoIds = await liveSearches.findVideoIds(queryKey)
    if (cachedVideoIds) return videos.findVideos(cachedVideoIds)

    await quota.consumeQuota(`user:${userId}`, DAILY_SEARCH_LIMIT_PER_USER).catch(error => {
      if (!hasErrorKind(error, 'quotaExceeded')) throw error
      throw createRefusal('liveSearchLimitReached', { limit: DAILY_SEARCH_LIMIT_PER_USER })
    })
    try {
      return await this.shareSearch(query, queryKey)
    } catch (error) {
      await quota.refundQuota(`user:${userId}`)
      throw error
    }
  }

  /** Simultaneous requests for one query share one YouTube search. */
  private shareSearch(query: string, queryKey: string): Promise<Video[]> {
    const search =
      this.pendingSearches.get(queryKey) ??
      this.fetchVideos(query, queryKey).finally(() => this.pendingSearches.delete(queryKey))
    this.pendingSearches.set(queryKey, search)
    return search
  }

  private async fetchVideos(query: string, queryKey: string): Promise<Video[]> {
    const { liveSearches, videos } = this.context
    // An equal search can complete while this one waits for the user's budget.
    const cachedVideoIds = await liveSearches.findVideoIds(queryKey)
    if (cachedVideoIds) return videos.findVideos(cachedVideoIds)

    const { videoIds } = await this.youtube.fetchSearchPage(appendKaraokeKeyword(query))
    await videos.saveVideos(await this.youtube.fetchPlayableVideos(videoIds))
    await liveSearches.saveVideoIds(queryKey, videoIds)
    return videos.findVideos(videoIds)
  }
}
