import { noop } from 'es-toolkit'
import { AppState, Platform } from 'react-native'
import GoogleCast, { CastState, type CastChannel, type CastSession } from 'react-native-google-cast'
import type { CastAvailability, CastEvent, CastSender } from '../../../src/client/cast/cast-sender'
import { DisplayChannel } from '../../../src/client/displays/display-channel'
import { CAST_NAMESPACE } from '../../../src/shared/protocol/embedded-display'

async function getAvailability(): Promise<CastAvailability> {
  const castState = await GoogleCast.getCastState()
  // Android has no Cast state when Google Play services is missing, disabled or outdated.
  if (castState === null) return 'noPlayServices'
  if (castState !== CastState.NO_DEVICES_AVAILABLE) return 'available'
  if (Platform.OS === 'android') return 'noDevices'
  // iOS starts discovery, and asks for the permission, at the first use of the Cast button.
  return (await GoogleCast.getDiscoveryManager().isRunning())
    ? 'noDevicesOrPermission'
    : 'available'
}

/** The Cast SDK of Android and iOS, through react-native-google-cast. */
export class GoogleCastSender implements CastSender {
  private emitEvent: (event: CastEvent) => void = noop
  private nativeChannel: CastChannel | null = null
  private session: CastSession | null = null

  subscribe(listener: (event: CastEvent) => void): () => void {
    const sessionManager = GoogleCast.getSessionManager()
    const subscriptions = [
      GoogleCast.onCastStateChanged(() => void this.reportAvailability()),
      // Answering the permission prompt or returning from Settings changes only the app's state.
      AppState.addEventListener('change', () => void this.reportAvailability()),
      sessionManager.onSessionStarting(() => listener({ type: 'starting' })),
      sessionManager.onSessionStartFailed(() => listener({ type: 'startFailed' })),
      sessionManager.onSessionStarted(session => void this.openChannel('started', session)),
      sessionManager.onSessionResumed(session => void this.openChannel('resumed', session)),
      sessionManager.onSessionEnded((_session, error) => {
        void this.closeChannel()
        listener({ type: 'ended', hasError: !!error })
      })
    ]
    this.emitEvent = listener
    void this.reportAvailability()
    void this.reportCurrentSession()
    return () => {
      subscriptions.forEach(subscription => subscription.remove())
      this.emitEvent = noop
      void this.closeChannel()
    }
  }

  async showDialog(): Promise<void> {
    await GoogleCast.getDiscoveryManager().startDiscovery()
    await GoogleCast.showCastDialog()
    await this.reportAvailability()
  }

  stopCasting(): void {
    void GoogleCast.getSessionManager().endCurrentSession(true)
  }

  private async reportAvailability(): Promise<void> {
    const availability = await getAvailability()
    this.emitEvent({ type: 'availability', availability })
  }

  /** After an app restart, the SDK can resume its session before JavaScript has subscribed. */
  private async reportCurrentSession(): Promise<void> {
    if ((await GoogleCast.getCastState()) !== CastState.CONNECTED) return
    const session = await GoogleCast.getSessionManager().getCurrentCastSession()
    if (session && !this.session) await this.openChannel('resumed', session)
  }

  private async openChannel(type: 'started' | 'resumed', session: CastSession): Promise<void> {
    const channelClosed = this.closeChannel()
    this.session = session
    try {
      await channelClosed
      const device = await session.getCastDevice()
      const nativeChannel = await session.addChannel(CAST_NAMESPACE)
      if (session !== this.session) return
      // iOS rejects a message until the receiver listens; the pairing exchange sends it again.
      const channel = new DisplayChannel(text => void nativeChannel.sendMessage(text).catch(noop))
      nativeChannel.onMessage(data => channel.receiveData(data))
      this.nativeChannel = nativeChannel
      this.emitEvent({ type, session: { deviceName: device?.friendlyName ?? '', channel } })
    } catch {
      if (type === 'started' && session === this.session) this.emitEvent({ type: 'startFailed' })
    }
  }

  private async closeChannel(): Promise<void> {
    const { nativeChannel } = this
    this.nativeChannel = null
    this.session = null
    // Android rejects the removal once the session has ended.
    await nativeChannel?.remove().catch(noop)
  }
}
