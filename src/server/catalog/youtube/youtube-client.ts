import { youtube, type MethodOptions, type youtube_v3 } from '@googleapis/youtube'
import { compact, isPlainObject, retry, uniq } from 'es-toolkit'
import type { Video } from '../../../shared/protocol/catalog'
import type { CatalogConfig } from '../catalog-config'
import type { QuotaStore } from './quota-store'
import { convertVideoResource, findUnplayableReason, type VideoResource } from './video-resource'
import { convertRequestError, hasErrorKind, YoutubeError } from './youtube-error'

/** The Data API's limit on a page's size and on the ids of one `videos.list` request. */
export const MAX_RESULT_COUNT = 50
const FIRST_RETRY_DELAY_MS = 250

export interface RequestPolicy {
  retryCount: number
  /** The client stops when this share of a daily quota is used, by any process. */
  quotaShare: number
  signal?: AbortSignal
}

/** For a request that a user waits for. */
export const INTERACTIVE_POLICY: RequestPolicy = { retryCount: 0, quotaShare: 1 }
/** For imports and refreshes, which leave quota for pasted links and live searches. */
export const BACKGROUND_POLICY: RequestPolicy = { retryCount: 3, quotaShare: 0.9 }

export interface VideoIdPage {
  videoIds: string[]
  nextPageToken: string | null
}

export type ChannelFilter = Pick<
  youtube_v3.Params$Resource$Channels$List,
  'id' | 'forHandle' | 'forUsername'
>

/** Calls the Data API and counts every attempt against the quota. Failures are `YoutubeError`s. */
export class YoutubeClient {
  private readonly api: youtube_v3.Youtube

  constructor(
    private readonly config: CatalogConfig,
    private readonly quota: QuotaStore,
    private readonly policy: RequestPolicy
  ) {
    this.api = youtube({ version: 'v3', auth: config.YOUTUBE_API_KEY })
  }

  async fetchUploadsPlaylistId(filter: ChannelFilter): Promise<string> {
    const { items } = await this.sendRequest('units', options =>
      this.api.channels.list({ part: ['contentDetails'], ...filter }, options)
    )
    const playlistId = items?.[0]?.contentDetails?.relatedPlaylists?.uploads
    if (!playlistId) throw new YoutubeError('notFound', 'The channel was not found')
    return playlistId
  }

  async fetchPlaylistPage(playlistId: string, pageToken?: string): Promise<VideoIdPage> {
    const { items = [], nextPageToken = null } = await this.sendRequest('units', options =>
      this.api.playlistItems.list(
        { part: ['contentDetails'], playlistId, pageToken, maxResults: MAX_RESULT_COUNT },
        options
      )
    )
    const videoIds = uniq(compact(items.map(item => item.contentDetails?.videoId)))
    return { videoIds, nextPageToken }
  }

  /** Returns ids only: a search result has no duration, and its title is HTML-escaped. */
  async fetchSearchPage(query: string, pageToken?: string): Promise<VideoIdPage> {
    const filters = { type: ['video'], videoEmbeddable: 'true', videoSyndicated: 'true' }
    const { items = [], nextPageToken = null } = await this.sendRequest('searches', options =>
      this.api.search.list(
        { part: ['snippet'], q: query, pageToken, maxResults: MAX_RESULT_COUNT, ...filters },
        options
      )
    )
    return { videoIds: uniq(compact(items.map(item => item.id?.videoId))), nextPageToken }
  }

  /** Takes at most `MAX_RESULT_COUNT` ids. The result omits private and deleted videos. */
  async fetchVideoResources(videoIds: string[]): Promise<VideoResource[]> {
    if (videoIds.length === 0) return []
    const { items } = await this.sendRequest('units', options =>
      this.api.videos.list(
        { part: ['snippet,contentDetails,status'], id: [videoIds.join(',')] },
        options
      )
    )
    // Reading a malformed response as an empty list would erase the metadata of every video.
    if (!items) throw new YoutubeError('transient', 'The videos.list response has no items field')
    return items
  }

  async fetchPlayableVideos(videoIds: string[]): Promise<Video[]> {
    const resources = await this.fetchVideoResources(videoIds)
    return resources.filter(resource => !findUnplayableReason(resource)).map(convertVideoResource)
  }

  /** The Google client's own retries are off, because they would not be counted. */
  private sendRequest<Data>(
    bucket: 'units' | 'searches',
    callMethod: (options: MethodOptions) => Promise<{ data: Data }>
  ): Promise<Data> {
    const { config, policy, quota } = this
    const limits = {
      units: Math.ceil(config.YOUTUBE_DAILY_UNITS * policy.quotaShare),
      searches: Math.ceil(config.YOUTUBE_DAILY_SEARCHES * policy.quotaShare)
    }
    return retry(
      async () => {
        // Search results are unusable without one unit for their metadata.
        if (bucket === 'searches') await quota.requireQuota('units', limits.units)
        await quota.consumeQuota(bucket, limits[bucket])
        const data = await this.sendAttempt(callMethod)
        // A proxy's HTML page would otherwise read as a list without items.
        if (isPlainObject(data)) return data
        throw new YoutubeError('transient', 'The response from YOUTUBE_API_URL is not JSON')
      },
      {
        retries: policy.retryCount,
        delay: attemptIndex => FIRST_RETRY_DELAY_MS * 2 ** attemptIndex,
        shouldRetry: error => hasErrorKind(error, 'transient'),
        signal: policy.signal
      }
    )
  }

  private async sendAttempt<Data>(
    callMethod: (options: MethodOptions) => Promise<{ data: Data }>
  ): Promise<Data> {
    const { YOUTUBE_API_KEY, YOUTUBE_API_URL, YOUTUBE_API_TIMEOUT_MS: timeoutMs } = this.config
    const rootUrl = YOUTUBE_API_URL.replace(/\/youtube\/v3\/*$/, '')
    // With both `timeout` and `signal` set, Node 20 garbage-collects the Google client's timer.
    const timeoutController = new AbortController()
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs)
    const signal = AbortSignal.any(compact([timeoutController.signal, this.policy.signal]))
    try {
      return (await callMethod({ rootUrl, signal, retry: false })).data
    } catch (error) {
      this.policy.signal?.throwIfAborted()
      throw timeoutController.signal.aborted
        ? new YoutubeError('transient', `The YouTube Data API timed out after ${timeoutMs} ms`)
        : convertRequestError(error, YOUTUBE_API_KEY)
    } finally {
      clearTimeout(timer)
    }
  }
}
