import type { IframePlayerEvents } from './create-iframe-player'
import type { AudioSettings, Player, PlayerEvent, VideoRequest } from './player'

const STATES = { ended: 0, playing: 1, paused: 2, buffering: 3, cued: 5 }

interface OpenVideo extends VideoRequest {
  listener: (event: PlayerEvent) => void
  /** The player has not yet cued, started or refused this video. */
  isPending: boolean
  /** The previous video was pending when this one was requested, so its events may still arrive. */
  overlapsPrevious: boolean
  /** No event of the previous video can arrive any more. */
  acceptsErrors: boolean
  hasStarted: boolean
}

/**
 * Adapts one IFrame player, which it creates for the first video and then reuses.
 *
 * The player's events arrive late, in order and without a video id. So `ended` counts only after
 * the current video has started, and an error that could belong to the previous video counts only
 * if it recurs when the request is repeated.
 */
export class YouTubePlayer implements Player {
  private iframePlayer: YT.Player | null = null
  private isCreating = false
  private video: OpenVideo | null = null
  private audio: AudioSettings = { volume: 100, isMuted: true }

  constructor(private readonly createPlayer: (events: IframePlayerEvents) => Promise<YT.Player>) {}

  openVideo(request: VideoRequest, listener: OpenVideo['listener']): void {
    this.video = {
      ...request,
      listener,
      isPending: true,
      overlapsPrevious: this.video?.isPending ?? false,
      acceptsErrors: this.iframePlayer === null,
      hasStarted: false
    }
    if (this.iframePlayer) this.requestVideo()
    else void this.startPlayer()
  }

  playVideo(): void {
    if (this.video) this.video.autoplay = true
    this.iframePlayer?.playVideo()
  }

  pauseVideo(): void {
    if (this.iframePlayer) this.iframePlayer.pauseVideo()
    else if (this.video) this.video.autoplay = false
  }

  stopVideo(): void {
    this.video = null
    this.iframePlayer?.stopVideo()
  }

  seekTo(positionSec: number): void {
    this.iframePlayer?.seekTo(positionSec, true)
  }

  setAudio(audio: AudioSettings): void {
    this.audio = audio
    if (audio.isMuted) this.iframePlayer?.mute()
    else this.iframePlayer?.unMute()
    // `unMute` raises a volume of 0, so `setVolume` must follow it.
    this.iframePlayer?.setVolume(audio.volume)
  }

  getPositionSec(): number {
    if (!this.video?.hasStarted) return this.video?.startSec ?? 0
    return this.iframePlayer?.getCurrentTime() ?? 0
  }

  private async startPlayer(): Promise<void> {
    if (this.isCreating) return
    this.isCreating = true
    this.iframePlayer = await this.createPlayer({
      onStateChange: event => this.handleStateChange(event.data),
      onError: event => this.handleError(event.data),
      onAutoplayBlocked: () => this.video?.autoplay && this.video.listener({ type: 'blocked' })
    }).catch(() => null)
    this.isCreating = false

    if (!this.iframePlayer) {
      return this.video?.listener({ type: 'failed', failure: { errorCause: 'scriptLoad' } })
    }
    this.setAudio(this.audio)
    this.requestVideo()
  }

  private requestVideo(): void {
    if (!this.video) return
    const settings = { videoId: this.video.videoId, startSeconds: this.video.startSec }
    if (this.video.autoplay) this.iframePlayer?.loadVideoById(settings)
    else this.iframePlayer?.cueVideoById(settings)
  }

  private handleStateChange(state: number): void {
    if (state === STATES.playing) return this.handlePlaying()
    const { video } = this
    if (!video) return
    if (!video.overlapsPrevious) video.acceptsErrors = true
    if (state === STATES.cued) video.isPending = false
    if (!video.hasStarted) return

    if (state === STATES.paused) video.listener({ type: 'paused' })
    if (state === STATES.buffering) video.listener({ type: 'buffering' })
    if (state === STATES.ended) video.listener({ type: 'ended' })
  }

  private handlePlaying(): void {
    const { video } = this
    // A stopped or cued player is hidden, and YouTube's policies forbid hidden playback.
    if (!video) return this.iframePlayer?.stopVideo()
    if (!video.autoplay) return this.requestVideo()

    video.isPending = false
    video.acceptsErrors = true
    video.hasStarted = true
    video.listener({ type: 'playing' })
  }

  private handleError(errorCode: number): void {
    const { video } = this
    if (!video) return
    if (!video.acceptsErrors) {
      video.acceptsErrors = true
      return this.requestVideo()
    }
    video.isPending = false
    video.listener({ type: 'failed', failure: { errorCode } })
  }
}
