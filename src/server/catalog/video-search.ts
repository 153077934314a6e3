import type { Genre, Video, VideoPage } from '../../shared/protocol/catalog'

export interface VideoQuery {
  q?: string
  genre?: Genre
  cursor?: string
}

export interface VideoSearch {
  searchVideos(query: VideoQuery): Promise<VideoPage>
  /** Spends one live YouTube search from the budget of `userId`. */
  searchVideosLive(query: string, userId: string): Promise<Video[]>
  /** Throws a refusal that names the cause when the video cannot be played. */
  getVideo(videoId: string): Promise<Video>
  /** Records that the player could not play `videoId` in `roomId`, which lowers its rank. */
  recordPlaybackFailure(videoId: string, roomId: string): Promise<void>
}
