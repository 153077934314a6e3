import { DAY_MS } from '../../shared/limits'
import type { Video } from '../../shared/protocol/catalog'
import type { VideoCopyStore } from './video-copy-store'
import type { VideoStore } from './video-store'
import { MAX_RESULT_COUNT, type YoutubeClient } from './youtube/youtube-client'

/** YouTube allows metadata to be stored for 30 days. The margin covers outages and spent quota. */
const REFRESH_AGE_MS = 23 * DAY_MS
const EXPIRY_AGE_MS = 29 * DAY_MS
const ERASE_BATCH_SIZE = 1000

function createUnavailableVideo(videoId: string): Video {
  return { videoId, title: '', durationSec: 0, thumbUrl: '' }
}

/** Keeps the catalogue's metadata, and every copy of it, within YouTube's storage period. */
export class MetadataRefresh {
  constructor(
    private readonly videos: VideoStore,
    private readonly copyStores: VideoCopyStore[],
    private readonly signal: AbortSignal
  ) {}

  async refreshStaleVideos(youtube: YoutubeClient): Promise<void> {
    while (!this.signal.aborted) {
      const videoIds = await this.videos.listStaleVideoIds(REFRESH_AGE_MS, MAX_RESULT_COUNT, 'all')
      if (videoIds.length === 0) return
      const playableVideos = await youtube.fetchPlayableVideos(videoIds)
      const videosById = new Map(playableVideos.map(video => [video.videoId, video]))
      await this.overwriteVideos(
        videoIds.map(videoId => videosById.get(videoId) ?? createUnavailableVideo(videoId))
      )
      await this.videos.markRefreshed(videoIds)
    }
  }

  /** Erases what could not be refreshed in time. The ids stay stale, so a refresh restores them. */
  async eraseExpiredVideos(): Promise<void> {
    while (!this.signal.aborted) {
      const videoIds = await this.videos.listStaleVideoIds(
        EXPIRY_AGE_MS,
        ERASE_BATCH_SIZE,
        'playable'
      )
      if (videoIds.length === 0) return
      await this.overwriteVideos(videoIds.map(createUnavailableVideo))
    }
  }

  /** The catalogue is written last, so that an interrupted batch is still listed and is repeated. */
  private async overwriteVideos(videos: Video[]): Promise<void> {
    for (const copyStore of this.copyStores) await copyStore.updateVideoCopies(videos)
    await this.videos.saveVideos(videos)
  }
}
