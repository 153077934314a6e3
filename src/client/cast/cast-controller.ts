import type { Client } from '../create-client'
import { pairEmbeddedDisplay } from '../displays/pair-embedded-display'
import { DisplayTimeoutError, requestPairing } from '../displays/request-pairing'
import { translateError } from '../i18n/translate-error'
import { Store } from '../store'
import type { CastAvailability, CastEvent, CastSender, CastSession } from './cast-sender'
import {
  confirmRoomChange,
  reconcileEndedSession,
  getHostedRoomId,
  type CastDisplay
} from './cast-room'

export const LAUNCH_TIMEOUT_MS = 45_000

export interface CastState {
  availability: CastAvailability
  /** True from the choice of a device until it is paired. */
  isConnecting: boolean
  /** The display of the current session. It may belong to a room other than the open one. */
  display: CastDisplay | null
  /** Why the latest session failed or ended. */
  notice: string | null
}

/** Turns a Cast session into the primary display of the room that the user hosts. */
export class CastController {
  readonly store = new Store<CastState>({
    availability: 'loading',
    isConnecting: false,
    display: null,
    notice: null
  })
  /** True while a view shows `notice`, which otherwise appears as a toast. */
  hasNoticeView = false
  private session: CastSession | null = null
  private abortController = new AbortController()
  private launchTimer?: ReturnType<typeof setTimeout>

  constructor(
    private readonly client: Client,
    readonly sender: CastSender
  ) {}

  /** Follows the sender's events. Returns a function that stops, leaving the receiver running. */
  startListening(): () => void {
    const unsubscribe = this.sender.subscribe(event => this.handleEvent(event))
    return () => {
      unsubscribe()
      this.cancelPendingWork()
    }
  }

  /** Takes the connected receiver out of its room and pairs it with the open room. */
  moveToOpenRoom(): void {
    if (this.session) void this.connectSession(this.session)
  }

  private handleEvent(event: CastEvent): void {
    switch (event.type) {
      case 'availability':
        return this.store.updateState({ availability: event.availability })
      case 'starting':
        this.resetState({ isConnecting: true })
        this.launchTimer = setTimeout(() => this.failLaunch(), LAUNCH_TIMEOUT_MS)
        return
      case 'startFailed':
        return this.failLaunch()
      case 'started':
        return void this.connectSession(event.session)
      case 'resumed':
        // iOS suspends the session in the background, which can interrupt a launch.
        if (this.store.getState().isConnecting) return void this.connectSession(event.session)
        return void this.resumeSession(event.session)
      case 'ended':
        return void this.handleSessionEnd(event.hasError)
    }
  }

  private async connectSession(session: CastSession): Promise<void> {
    const { connection, languages, platform } = this.client
    const translate = languages.i18n.t
    const signal = this.resetState({ isConnecting: true })
    const { channel, deviceName } = session
    this.session = session
    try {
      const roomId = getHostedRoomId(this.client)
      const display = await this.requestDisplay(session, signal)
      if (
        display &&
        display.roomId !== roomId &&
        !(await confirmRoomChange(this.client, display))
      ) {
        // Ending the session could close the receiver, on which the other room depends.
        if (!signal.aborted) this.resetState({ display })
        return
      }
      const displayId = await pairEmbeddedDisplay({
        connection,
        channel,
        roomId,
        deviceName,
        replacesPrimary: true,
        signal
      })
      if (signal.aborted) return
      const name = this.getDeviceName(session)
      this.resetState({ display: { roomId, displayId, name } })
      platform.announceMessage(translate('screens.cast.casting', { name }))
    } catch (error) {
      if (signal.aborted) return
      this.failLaunch(
        error instanceof DisplayTimeoutError ? undefined : translateError(translate, error)
      )
    }
  }

  /** Changes nothing in any room, because the user has not chosen a device. */
  private async resumeSession(session: CastSession): Promise<void> {
    const signal = this.cancelPendingWork()
    this.session = session
    try {
      const display = await this.requestDisplay(session, signal)
      this.resetState({ display })
      if (!display) this.sender.stopCasting()
    } catch {
      // A receiver that this sender cannot reach may still be playing over its own connection.
    }
  }

  private async handleSessionEnd(hasError: boolean): Promise<void> {
    const { isConnecting, display, notice } = this.store.getState()
    this.session = null
    if (isConnecting && hasError) return this.failLaunch()
    const signal = this.resetState({ notice })
    const explanation = display && (await reconcileEndedSession(this.client, display, hasError))
    if (explanation && !signal.aborted) this.showNotice(explanation, hasError ? 'error' : 'info')
  }

  /** Returns null for an unpaired receiver. */
  private async requestDisplay(
    session: CastSession,
    signal: AbortSignal
  ): Promise<CastDisplay | null> {
    const pairing = await requestPairing(session.channel, signal)
    if (pairing.type === 'pairCode') return null
    return {
      roomId: pairing.roomId,
      displayId: pairing.displayId,
      name: this.getDeviceName(session)
    }
  }

  private getDeviceName({ deviceName }: CastSession): string {
    return deviceName || this.client.languages.i18n.t('room.tv.kinds.cast')
  }

  private failLaunch(
    notice: string = this.client.languages.i18n.t('screens.cast.launchFailed')
  ): void {
    this.resetState({})
    this.sender.stopCasting()
    this.showNotice(notice, 'error')
  }

  private showNotice(notice: string, kind: 'error' | 'info'): void {
    this.store.updateState({ notice })
    if (!this.hasNoticeView) this.client.platform.showToast(notice, kind)
  }

  /** Replaces the session's state. Returns the signal that the next change aborts. */
  private resetState(changes: Partial<CastState>): AbortSignal {
    const signal = this.cancelPendingWork()
    this.store.updateState({ isConnecting: false, display: null, notice: null, ...changes })
    return signal
  }

  private cancelPendingWork(): AbortSignal {
    clearTimeout(this.launchTimer)
    this.abortController.abort()
    this.abortController = new AbortController()
    return this.abortController.signal
  }
}
