import type { VideoQuery, VideoSearch } from '../../src/server/catalog/video-search'
import { parseVideoLink } from '../../src/server/catalog/youtube/links'
import type { Video, VideoPage } from '../../src/shared/protocol/catalog'
import { createRefusal } from '../../src/shared/protocol/errors'
import { containsLink, KARAOKE_KEYWORD } from '../../src/shared/search-query'
import { normalizeSearchText } from '../../src/shared/search-text'
import { FAKE_VIDEOS, type FakeVideo } from './fake-videos'
import { getThumbnailPath } from './thumbnail-route'

function matchesQuery({ title, videoId }: FakeVideo, query: string): boolean {
  if (query.split(' ').includes(videoId)) return true
  const titleWords = normalizeSearchText(title).split(' ')
  return normalizeSearchText(query)
    .split(' ')
    .filter(word => word !== KARAOKE_KEYWORD)
    .every(word => titleWords.some(titleWord => titleWord.startsWith(word)))
}

/** Searches fixed records in memory. */
export class FakeVideoSearch implements VideoSearch {
  /** While false, every search and lookup is refused with `searchUnavailable`. */
  isReachable = true
  /** By default, every match is in one response. */
  pageSize = Infinity
  readonly playbackFailures: { videoId: string; roomId: string }[] = []
  private readonly catalogVideos = new Map(FAKE_VIDEOS.map(video => [video.videoId, video]))
  private readonly liveVideos: FakeVideo[] = []

  constructor(private readonly publicUrl: string) {}

  /** Restores the fixed records and the default behaviour. */
  resetState(): void {
    Object.assign(this, new FakeVideoSearch(this.publicUrl))
  }

  addVideos(videos: FakeVideo[]): void {
    for (const video of videos) this.catalogVideos.set(video.videoId, video)
  }

  /** Adds records that enter the catalogue only when a live search finds them. */
  addLiveVideos(videos: FakeVideo[]): void {
    this.liveVideos.push(...videos)
  }

  async searchVideos({ q: query = '', genre, cursor }: VideoQuery): Promise<VideoPage> {
    this.assertReachable()
    if (containsLink(query)) {
      const video = await this.getVideo(parseVideoLink(query))
      return { videos: [video], nextCursor: null, isApproximate: false }
    }
    const matches = [...this.catalogVideos.values()].filter(
      video => (!genre || video.genre === genre) && matchesQuery(video, query)
    )
    const startIndex = Number(cursor ?? 0)
    const endIndex = startIndex + this.pageSize
    return {
      videos: matches.slice(startIndex, endIndex).map(video => this.convertVideo(video)),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
      isApproximate: false
    }
  }

  async searchVideosLive(query: string): Promise<Video[]> {
    this.assertReachable()
    this.addVideos(this.liveVideos.filter(video => matchesQuery(video, query)))
    return (await this.searchVideos({ q: query })).videos
  }

  async getVideo(videoId: string): Promise<Video> {
    this.assertReachable()
    const video = this.catalogVideos.get(videoId)
    if (!video) throw createRefusal('videoNotFound')
    return this.convertVideo(video)
  }

  async recordPlaybackFailure(videoId: string, roomId: string): Promise<void> {
    this.playbackFailures.push({ videoId, roomId })
  }

  private assertReachable(): void {
    if (!this.isReachable) throw createRefusal('searchUnavailable')
  }

  private convertVideo({ videoId, title, durationSec }: FakeVideo): Video {
    return { videoId, title, durationSec, thumbUrl: this.publicUrl + getThumbnailPath(videoId) }
  }
}
