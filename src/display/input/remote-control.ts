import { Store } from '../../client/store'
import type { PlaybackController } from '../playback/playback-controller'
import type { DisplaySession } from '../session/display-session'
import type { RemoteKey } from './remote-keys'

export const CONFIRMATION_TIMEOUT_MS = 15_000

export type DisconnectChoice = 'stay' | 'disconnect'

interface RemoteState {
  /** The page has had a user gesture, so the browser permits sound. */
  hasUserActivation: boolean
  /** The focused button of the Disconnect confirmation; null while that is closed. */
  focusedChoice: DisconnectChoice | null
}

/** Carries out key presses. Playback keys act through the server, so the phones agree. */
export class RemoteControl {
  readonly store = new Store<RemoteState>({ hasUserActivation: false, focusedChoice: null })
  private confirmationTimer?: ReturnType<typeof setTimeout>

  /** `exitApp` returns to the launcher of an Android TV. */
  constructor(
    private readonly session: DisplaySession,
    private readonly playback: PlaybackController,
    private readonly exitApp?: () => void
  ) {}

  handleKey(key: RemoteKey): void {
    const { focusedChoice } = this.store.getState()
    if (key === 'back') return this.handleBack()
    if (key === 'ok' && this.session.store.getState().isReplaced) return void this.session.connect()
    if (focusedChoice && key === 'ok') return this.confirmChoice(focusedChoice)
    if (focusedChoice && key === 'previous') return this.focusChoice('stay')
    if (focusedChoice && key === 'next') return this.focusChoice('disconnect')
    if (key !== 'previous' && key !== 'next') this.controlPlayback(key)
  }

  handleUserActivation(): void {
    this.store.updateState({ hasUserActivation: true })
    this.playback.unblockPlayback()
  }

  confirmChoice(choice: DisconnectChoice): void {
    // The confirmation stays open and says that disconnecting needs a connection.
    if (choice === 'disconnect' && !this.session.store.getState().isOnline) return
    this.focusChoice(null)
    if (choice === 'disconnect') void this.session.unpairDisplay()
  }

  focusChoice(focusedChoice: DisconnectChoice | null): void {
    this.store.updateState({ focusedChoice })
    clearTimeout(this.confirmationTimer)
    if (!focusedChoice) return
    this.confirmationTimer = setTimeout(() => this.focusChoice(null), CONFIRMATION_TIMEOUT_MS)
  }

  private handleBack(): void {
    const isPaired = this.session.store.getState().roomId !== null
    if (isPaired && !this.store.getState().focusedChoice) return this.focusChoice('stay')
    this.focusChoice(null)
    this.exitApp?.()
  }

  private controlPlayback(key: 'ok' | 'playPause' | 'play' | 'pause'): void {
    const room = this.session.store.getState().snapshot?.room
    if (room?.playback === 'paused') {
      if (key !== 'pause') void this.session.sendCommand('play')
      return
    }
    // The press that answers "Press OK on the remote" must not also pause the song.
    const isBlocked = this.playback.store.getState().status === 'blocked'
    const canPause = (room?.phase === 'upNext' || room?.phase === 'video') && !isBlocked
    if (canPause && key !== 'play') void this.session.sendCommand('pause')
  }
}
