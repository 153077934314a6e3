import { LRUCache } from 'lru-cache'
import { MINUTE_MS } from '../../shared/limits'
import type { Video } from '../../shared/protocol/catalog'
import { createRefusal, type ErrorCode } from '../../shared/protocol/errors'
import type { CatalogContext } from './catalog-context'
import { isVideoId } from './youtube/links'
import { convertVideoResource, findUnplayableReason } from './youtube/video-resource'
import type { YoutubeClient } from './youtube/youtube-client'

/** Users choose these ids, so lookups must not be able to spend the units that refreshes need. */
const LOOKUP_QUOTA_SHARE = 0.2

/** Finds a video by id: in the catalogue, or else on YouTube, which adds it to the catalogue. */
export class VideoLookup {
  private readonly refusalCache = new LRUCache<string, ErrorCode>({ max: 1000, ttl: MINUTE_MS })

  constructor(
    private readonly context: CatalogContext,
    private readonly youtube: YoutubeClient
  ) {}

  async getVideo(videoId: string): Promise<Video> {
    if (!isVideoId(videoId)) throw createRefusal('videoNotFound')
    return (await this.context.videos.findVideo(videoId)) ?? this.importVideo(videoId)
  }

  private async importVideo(videoId: string): Promise<Video> {
    const { config, quota, videos } = this.context
    const cachedReason = this.refusalCache.get(videoId)
    if (cachedReason) throw createRefusal(cachedReason)

    await quota.consumeQuota('lookups', Math.ceil(config.YOUTUBE_DAILY_UNITS * LOOKUP_QUOTA_SHARE))
    const [resource] = await this.youtube.fetchVideoResources([videoId])
    if (!resource) return this.refuseVideo(videoId, 'videoNotFound')
    const reason = findUnplayableReason(resource)
    if (reason) return this.refuseVideo(videoId, reason)

    const video = convertVideoResource(resource)
    await videos.saveVideos([video])
    return video
  }

  private refuseVideo(videoId: string, reason: ErrorCode): never {
    this.refusalCache.set(videoId, reason)
    throw createRefusal(reason)
  }
}
