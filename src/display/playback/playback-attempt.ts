import type { Player, PlayerEvent, PlayerFailure } from './player'

/** Leaves time for adverts, during which the player may emit nothing. */
export const START_TIMEOUT_MS = 90_000
export const BUFFERING_TIMEOUT_MS = 30_000
/** The player passes through `paused` when it seeks or ends, so a state counts after this long. */
export const STATE_DEBOUNCE_MS = 400
const HTML5_ERROR_CODE = 5

export type AttemptStatus = 'cued' | 'loading' | PlayerEvent['type']

interface AttemptOptions {
  attemptId: string
  videoId: string
  player: Player
  isOnline(): boolean
  onStatusChange(): void
  /** The video was paused or resumed inside the player. It is undone unless `shouldPlay` has followed when this resolves. */
  onExternalCommand(action: 'play' | 'pause'): Promise<unknown>
}

/** Drives the player through one `attemptId` and keeps it playing or paused, as requested. */
export class PlaybackAttempt {
  status: AttemptStatus = 'cued'
  failure: PlayerFailure | null = null
  private shouldPlay = false
  /** The player has carried out the latest command, so a change of state has another cause. */
  private isCommandApplied = false
  private hasRetried = false
  private timer?: ReturnType<typeof setTimeout>
  private isClosed = false

  constructor(private readonly options: AttemptOptions) {}

  get attemptId(): string {
    return this.options.attemptId
  }

  openVideo(startSec: number, shouldPlay = this.shouldPlay): void {
    const { player, videoId } = this.options
    this.shouldPlay = shouldPlay
    this.isCommandApplied = false
    this.failure = null
    player.openVideo({ videoId, startSec, autoplay: shouldPlay }, event => this.handleEvent(event))
    this.setStatus(shouldPlay ? 'loading' : 'cued')
  }

  setShouldPlay(shouldPlay: boolean): void {
    if (shouldPlay === this.shouldPlay) return
    this.shouldPlay = shouldPlay
    if (!this.isCommandApplied || !this.isInRequestedState()) this.sendPlayerCommand()
  }

  /** Sends `playVideo` or `pauseVideo`, according to `shouldPlay`. */
  sendPlayerCommand(): void {
    if (this.isFinished()) return
    this.isCommandApplied = false
    if (this.shouldPlay) this.options.player.playVideo()
    else this.options.player.pauseVideo()
    if (this.shouldPlay && this.status === 'cued') this.setStatus('loading')
    else this.restartTimer()
  }

  seekTo(positionSec: number): void {
    const canSeek = ['playing', 'paused', 'buffering'].includes(this.status)
    if (canSeek) this.options.player.seekTo(positionSec)
    else this.openVideo(positionSec)
  }

  close(): void {
    this.isClosed = true
    clearTimeout(this.timer)
  }

  private isFinished(): boolean {
    return this.isClosed || this.status === 'ended' || this.status === 'failed'
  }

  private isInRequestedState(): boolean {
    return this.status === (this.shouldPlay ? 'playing' : 'paused')
  }

  private handleEvent(event: PlayerEvent): void {
    if (this.isFinished()) return
    if (event.type === 'failed') return this.handleFailure(event.failure)
    this.setStatus(event.type)
    // A player that is still loading can ignore `pauseVideo`.
    if (event.type === 'playing' && !this.shouldPlay && !this.isCommandApplied) {
      this.sendPlayerCommand()
    }
  }

  private handleFailure(failure: PlayerFailure): void {
    const { player, isOnline } = this.options
    if (failure.errorCode === HTML5_ERROR_CODE && !this.hasRetried) {
      this.hasRetried = true
      return this.openVideo(player.getPositionSec())
    }
    // A stalled video must not resume behind the failure message.
    player.pauseVideo()
    // An error without a network says nothing about the video, so it must not skip the entry.
    this.failure = isOnline() ? failure : { errorCause: 'network' }
    this.setStatus('failed')
  }

  private setStatus(status: AttemptStatus): void {
    this.status = status
    this.restartTimer()
    this.options.onStatusChange()
  }

  private restartTimer(): void {
    clearTimeout(this.timer)
    if (this.status === 'playing' || this.status === 'paused') {
      this.timer = setTimeout(() => this.handleStableState(), STATE_DEBOUNCE_MS)
    } else if (this.shouldPlay && (this.status === 'loading' || this.status === 'buffering')) {
      const timeoutMs = this.status === 'loading' ? START_TIMEOUT_MS : BUFFERING_TIMEOUT_MS
      this.timer = setTimeout(() => this.handleFailure({ errorCause: 'network' }), timeoutMs)
    }
  }

  private async handleStableState(): Promise<void> {
    if (this.isCommandApplied && !this.isInRequestedState()) {
      await this.options.onExternalCommand(this.shouldPlay ? 'pause' : 'play')
    }
    if (this.isInRequestedState()) this.isCommandApplied = true
    else this.sendPlayerCommand()
  }
}
