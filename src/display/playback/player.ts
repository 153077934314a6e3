/** The player's error number, or the cause of a fault for which it gave none. */
export interface PlayerFailure {
  errorCode?: number
  errorCause?: 'scriptLoad' | 'network'
}

/** An event of the most recently opened video. */
export type PlayerEvent =
  | { type: 'playing' | 'paused' | 'buffering' | 'ended' | 'blocked' }
  | { type: 'failed'; failure: PlayerFailure }

export interface VideoRequest {
  videoId: string
  startSec: number
  /** False cues the video. */
  autoplay: boolean
}

export interface AudioSettings {
  volume: number
  isMuted: boolean
}

export interface Player {
  /** Replaces the current video, whose listener receives no further events. */
  openVideo(request: VideoRequest, listener: (event: PlayerEvent) => void): void
  playVideo(): void
  pauseVideo(): void
  stopVideo(): void
  seekTo(positionSec: number): void
  setAudio(settings: AudioSettings): void
  getPositionSec(): number
}
