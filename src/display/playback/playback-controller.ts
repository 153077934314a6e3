import { Store } from '../../client/store'
import { POSITION_REPORT_INTERVAL_MS } from '../../shared/limits'
import type { RequestPayload } from '../../shared/protocol/events'
import type { Room } from '../../shared/protocol/room-state'
import { DriftCorrector, MAX_DRIFT_SEC } from './drift-corrector'
import { PlaybackAttempt, type AttemptStatus } from './playback-attempt'
import { getPrimaryPositionSec, type PlaybackTarget } from './playback-target'
import type { Player } from './player'

const DRIFT_CHECK_INTERVAL_MS = 250

export type PlaybackReport = Omit<RequestPayload<'playback:report'>, 'roomId'>

const REPORT_STATES: Partial<Record<AttemptStatus, PlaybackReport['state']>> = {
  playing: 'playing',
  ended: 'ended',
  blocked: 'blocked',
  failed: 'error'
}

export interface PlaybackServer {
  isOnline(): boolean
  getServerTime(): number
  sendReport(report: PlaybackReport): void
  sendCommand(action: 'play' | 'pause'): Promise<unknown>
}

/** Reconciles the player with the room's state. On the primary display, it also sends the reports. */
export class PlaybackController {
  readonly store = new Store<{ status: AttemptStatus | null }>({ status: null })
  private readonly driftCorrector = new DriftCorrector()
  private target: PlaybackTarget | null = null
  private attempt: PlaybackAttempt | null = null

  constructor(
    private readonly player: Player,
    private readonly server: PlaybackServer
  ) {
    setInterval(() => this.sendReport(), POSITION_REPORT_INTERVAL_MS)
    setInterval(() => this.followPrimary(), DRIFT_CHECK_INTERVAL_MS)
  }

  setTarget(target: PlaybackTarget | null): void {
    const previous = this.target
    this.target = target
    if (!target) return this.stopAttempt()

    const { room, isPrimary } = target
    if (previous?.isPrimary !== isPrimary || previous.room.volume !== room.volume) {
      this.player.setAudio({ volume: room.volume, isMuted: !isPrimary })
    }
    if (!previous || this.attempt?.attemptId !== target.attemptId) return this.startAttempt(target)

    this.attempt.setShouldPlay(target.shouldPlay)
    if (isPrimary && !previous.isPrimary) this.handlePromotion(previous.room, this.attempt)
    else if (room.playback === 'playing' && previous.room.playback === 'paused') this.sendReport()
  }

  /** Starts blocked playback. Call it from a user gesture. */
  unblockPlayback(): void {
    if (this.attempt?.status === 'blocked') this.attempt.sendPlayerCommand()
  }

  /** Opens the current video again, at the room's position. */
  reloadVideo(): void {
    if (this.target) this.startAttempt(this.target)
  }

  /** Reports the current status. It is repeated periodically, so a lost report is harmless. */
  sendReport(): void {
    const { target, attempt } = this
    const state = attempt && REPORT_STATES[attempt.status]
    if (!target?.isPrimary || !attempt || !state) return
    // An error report would advance the queue of a paused room.
    if (target.room.playback === 'paused' && state !== 'ended') return

    this.server.sendReport({
      attemptId: attempt.attemptId,
      state,
      positionSec: this.player.getPositionSec(),
      measuredAt: Math.round(this.server.getServerTime()),
      ...attempt.failure
    })
  }

  private startAttempt({ room, attemptId, videoId, shouldPlay }: PlaybackTarget): void {
    this.attempt?.close()
    this.attempt = new PlaybackAttempt({
      attemptId,
      videoId,
      player: this.player,
      isOnline: () => this.server.isOnline(),
      onStatusChange: () => this.publishStatus(),
      onExternalCommand: async action => this.target?.isPrimary && this.server.sendCommand(action)
    })
    const startSec = getPrimaryPositionSec(room, this.server.getServerTime()) ?? room.positionSec
    this.attempt.openVideo(startSec, shouldPlay)
  }

  private stopAttempt(): void {
    if (!this.attempt) return
    this.attempt.close()
    this.attempt = null
    this.player.stopVideo()
    this.publishStatus()
  }

  private publishStatus(): void {
    this.store.updateState({ status: this.attempt?.status ?? null })
    this.sendReport()
  }

  /** Continues from the former primary's position, or from its own if those reports are stale. */
  private handlePromotion(previousRoom: Room, attempt: PlaybackAttempt): void {
    // A failure from this display's time as a secondary must not skip the song.
    if (attempt.status === 'failed') return this.reloadVideo()
    // A browser pauses a video that is unmuted without user activation; `playVideo` reveals that.
    attempt.sendPlayerCommand()

    const positionSec = this.player.getPositionSec()
    const expectedSec =
      getPrimaryPositionSec(previousRoom, this.server.getServerTime()) ?? positionSec
    if (Math.abs(expectedSec - positionSec) > MAX_DRIFT_SEC) attempt.seekTo(expectedSec)
    else this.sendReport()
  }

  private followPrimary(): void {
    const { target, attempt } = this
    if (!target?.shouldPlay || target.isPrimary) return
    const primarySec = getPrimaryPositionSec(target.room, this.server.getServerTime())
    if (!attempt || primarySec === null) return

    const positionSec = this.player.getPositionSec()
    const hasEndedEarly = attempt.status === 'ended' && primarySec < positionSec
    if (attempt.status !== 'playing' && !hasEndedEarly) return
    const seekSec = this.driftCorrector.computeSeekTarget(
      positionSec,
      primarySec,
      performance.now()
    )
    if (seekSec !== null) attempt.seekTo(seekSec)
  }
}
