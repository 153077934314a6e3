import { PLAYER_STATES, type PlayerEventName, type PlayerInfo, type VideoRequest } from './messages'

const { UNSTARTED, ENDED, PLAYING, PAUSED, BUFFERING, CUED } = PLAYER_STATES
const DEFAULT_BUFFERING_MS = 30

/** The player's state machine. A silent `media` element subjects it to the browser's autoplay policy. */
export class FakePlayback {
  metadata = { title: '', durationSec: 0 }
  private request: VideoRequest = { videoId: '', startSec: 0, autoplay: false }
  private state: number = UNSTARTED
  private isAdvert = false
  private hasFailed = false
  private positionSec = 0
  private positionUpdatedAt = 0
  private bufferingTimer?: number

  constructor(
    private readonly media: HTMLVideoElement,
    private readonly emitEvent: (eventName: PlayerEventName, data?: number) => void
  ) {
    // Chromium pauses an element that is unmuted without user activation.
    media.addEventListener('pause', () => media.paused && this.pause())
  }

  getInfo(): PlayerInfo {
    const elapsedMs = this.state === PLAYING ? performance.now() - this.positionUpdatedAt : 0
    return {
      videoId: this.request.videoId,
      state: this.state,
      positionSec: this.positionSec + elapsedMs / 1000,
      durationSec: this.metadata.durationSec,
      volume: Math.round(this.media.volume * 100),
      isMuted: this.media.muted,
      isAdvert: this.isAdvert
    }
  }

  async open(request: VideoRequest, metadata: FakePlayback['metadata']): Promise<void> {
    this.pause()
    this.request = request
    this.metadata = metadata
    this.hasFailed = false
    this.isAdvert = Boolean(request.advertSec)
    this.enterState(UNSTARTED, this.isAdvert ? 0 : request.startSec)
    if (request.errorCode) this.fail(request.errorCode)
    else if (request.autoplay) await this.play()
    else this.enterState(CUED)
  }

  async play(): Promise<void> {
    if (this.hasFailed || this.isRunning()) return
    this.enterState(BUFFERING, this.state === ENDED ? 0 : this.positionSec)
    try {
      await this.media.play()
      this.scheduleBufferingEnd()
    } catch {
      this.enterState(UNSTARTED)
      this.emitEvent('onAutoplayBlocked')
    }
  }

  pause(): void {
    if (this.isRunning()) this.enterState(PAUSED)
  }

  stop(): void {
    this.enterState(UNSTARTED, 0)
    this.enterState(CUED)
  }

  /** As in the real player, a seek starts playback from every state except `PAUSED`. */
  async seek(positionSec: number): Promise<void> {
    if (this.isAdvert) return
    if (this.state === PAUSED) return this.enterState(PAUSED, positionSec)
    if (!this.isRunning()) await this.play()
    if (!this.isRunning()) return
    this.enterState(BUFFERING, positionSec)
    this.scheduleBufferingEnd()
  }

  stall(): void {
    this.enterState(BUFFERING)
  }

  fail(errorCode: number): void {
    this.hasFailed = true
    this.emitEvent('onError', errorCode)
    this.enterState(UNSTARTED)
  }

  /** Ends the advert if one is playing, and otherwise the video. */
  finish(): void {
    if (!this.isAdvert) return this.enterState(ENDED, this.metadata.durationSec)
    this.isAdvert = false
    this.enterState(BUFFERING, this.request.startSec)
    this.scheduleBufferingEnd()
  }

  finishIfDue(): void {
    const endSec = this.isAdvert ? (this.request.advertSec ?? 0) : this.metadata.durationSec
    if (this.state === PLAYING && this.getInfo().positionSec >= endSec) this.finish()
  }

  isRunning(): boolean {
    return this.state === PLAYING || this.state === BUFFERING
  }

  private scheduleBufferingEnd(): void {
    const { bufferingMs = DEFAULT_BUFFERING_MS } = this.request
    this.bufferingTimer = window.setTimeout(() => this.enterState(PLAYING), bufferingMs)
  }

  private enterState(state: number, positionSec = this.getInfo().positionSec): void {
    const hasChanged = state !== this.state
    clearTimeout(this.bufferingTimer)
    this.state = state
    this.positionSec = positionSec
    this.positionUpdatedAt = performance.now()
    if (!this.isRunning()) this.media.pause()
    if (hasChanged || state === UNSTARTED) this.emitEvent('onStateChange', state)
  }
}
