import type { Video, VideoPage } from '../../shared/protocol/catalog'
import { createRefusal, hasErrorCode } from '../../shared/protocol/errors'
import { containsLink } from '../../shared/search-query'
import type { Logger } from '../logger'
import type { CatalogContext } from './catalog-context'
import { LiveSearch } from './live-search'
import { searchCatalog } from './search/search-catalog'
import { VideoLookup } from './video-lookup'
import type { VideoQuery, VideoSearch } from './video-search'
import { findBareVideoId, parseVideoLink } from './youtube/links'
import { INTERACTIVE_POLICY, YoutubeClient } from './youtube/youtube-client'
import { YoutubeError } from './youtube/youtube-error'

/** Letters in lower case, title case or upper case: a word, where a video id would be random. */
const WORD_PATTERN = /^(?:[A-Z]?[a-z]+(?:-[A-Z]?[a-z]*)*|[A-Z-]+)$/

function createSingleVideoPage(video: Video): VideoPage {
  return { videos: [video], nextCursor: null, isApproximate: false }
}

/** The production `VideoSearch`: the catalogue answers, and YouTube is asked only for what it lacks. */
export class CatalogVideoSearch implements VideoSearch {
  private readonly lookup: VideoLookup
  private readonly liveSearch: LiveSearch

  constructor(
    private readonly context: CatalogContext,
    private readonly logger: Logger
  ) {
    const youtube = new YoutubeClient(context.config, context.quota, INTERACTIVE_POLICY)
    this.lookup = new VideoLookup(context, youtube)
    this.liveSearch = new LiveSearch(context, youtube)
  }

  async searchVideos(query: VideoQuery): Promise<VideoPage> {
    const text = query.q ?? ''
    if (containsLink(text)) return createSingleVideoPage(await this.getVideo(parseVideoLink(text)))

    const page = await searchCatalog(this.context.searchIndex, query)
    // Queueing one of these results then needs no query.
    this.context.videos.cacheVideos(page.videos)
    const hasExactMatch = page.videos.length > 0 && !page.isApproximate
    const video = hasExactMatch ? undefined : await this.findVideoByBareId(text)
    return video ? createSingleVideoPage(video) : page
  }

  async searchVideosLive(query: string, userId: string): Promise<Video[]> {
    if (containsLink(query)) return [await this.getVideo(parseVideoLink(query))]
    return this.liveSearch.searchVideos(query, userId).catch(error => this.throwRefusal(error))
  }

  getVideo(videoId: string): Promise<Video> {
    return this.lookup.getVideo(videoId).catch(error => this.throwRefusal(error))
  }

  recordPlaybackFailure(videoId: string, roomId: string): Promise<void> {
    return this.context.playbackFailures.recordFailure(videoId, roomId)
  }

  /** `text` may still be words, so an unknown id or a failed lookup is not an error. */
  private async findVideoByBareId(text: string): Promise<Video | undefined> {
    const videoId = findBareVideoId(text)
    if (!videoId) return undefined
    if (WORD_PATTERN.test(videoId)) return this.context.videos.findVideo(videoId)
    return this.getVideo(videoId).catch(error => {
      if (!hasErrorCode(error, 'videoNotFound', 'searchUnavailable', 'youtubeQuotaExceeded')) {
        throw error
      }
      return undefined
    })
  }

  private throwRefusal(error: unknown): never {
    if (!(error instanceof YoutubeError)) throw error
    this.logger.warn({ error }, 'YouTube request failed')
    throw createRefusal(
      error.kind === 'quotaExceeded' ? 'youtubeQuotaExceeded' : 'searchUnavailable'
    )
  }
}
