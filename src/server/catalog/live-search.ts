import type { Video } from '../../shared/protocol/catalog'
import { createRefusal } from '../../shared/protocol/errors'
import { normalizeText } from '../../shared/protocol/validation'
import { appendKaraokeKeyword } from '../../shared/search-query'
import { KeyedMutex } from '../rooms/keyed-mutex'
import type { CatalogContext } from './catalog-context'
import { splitSearchWords } from './search/search-document'
import type { YoutubeClient } from './youtube/youtube-client'
import { hasErrorKind } from './youtube/youtube-error'

const DAILY_SEARCH_LIMIT_PER_USER = 5

/** YouTube reads `|` as OR, a leading `-` as NOT, and quotation marks as an exact phrase. */
function removeSearchOperators(query: string): string {
  return normalizeText(query.replace(/[|"]/g, ' ').replace(/(^| )-+/g, ' '))
}

/** Searches YouTube itself and adds the results to the catalogue. */
export class LiveSearch {
  private readonly queryMutex = new KeyedMutex()

  constructor(
    private readonly context: CatalogContext,
    private readonly youtube: YoutubeClient
  ) {}

  async searchVideos(query: string, userId: string): Promise<Video[]> {
    const { liveSearches, videos } = this.context
    const queryKey = splitSearchWords(query).sort().join(' ')
    if (!queryKey) return []

    // Simultaneous requests for one query wait for the first, then find its result in the cache.
    return this.queryMutex.runExclusive(queryKey, async () => {
      let videoIds = await liveSearches.findVideoIds(queryKey)
      if (!videoIds) {
        videoIds = await this.importSearchResults(query, userId)
        await liveSearches.saveVideoIds(queryKey, videoIds)
      }
      return videos.findVideos(videoIds)
    })
  }

  /** Returns the ids in YouTube's order. A failed search is not counted against `userId`. */
  private async importSearchResults(query: string, userId: string): Promise<string[]> {
    const { quota, videos } = this.context
    await quota.consumeQuota(`user:${userId}`, DAILY_SEARCH_LIMIT_PER_USER).catch(error => {
      if (!hasErrorKind(error, 'quotaExceeded')) throw error
      throw createRefusal('liveSearchLimitReached', { limit: DAILY_SEARCH_LIMIT_PER_USER })
    })
    try {
      const plainQuery = appendKaraokeKeyword(removeSearchOperators(query))
      const { videoIds } = await this.youtube.fetchSearchPage(plainQuery)
      await videos.saveVideos(await this.youtube.fetchPlayableVideos(videoIds))
      return videoIds
    } catch (error) {
      await quota.refundQuota(`user:${userId}`)
      throw error
    }
  }
}
