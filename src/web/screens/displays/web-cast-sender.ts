/// <reference types="chromecast-caf-sender" />
import { noop } from 'es-toolkit'
import type { CastEvent, CastSender, CastSession } from '../../../client/cast/cast-sender'
import { DisplayChannel } from '../../../client/displays/display-channel'
import { CAST_NAMESPACE } from '../../../shared/protocol/embedded-display'

const SENDER_SCRIPT_URL =
  'https://www.gstatic.com/cv/js/sender/v1/cast_sender.js?loadCastFramework=1'

function openChannel(session: cast.framework.CastSession): CastSession {
  // The SDK rejects a message until the receiver listens; the pairing exchange sends it again.
  const channel = new DisplayChannel(
    text => void session.sendMessage(CAST_NAMESPACE, JSON.parse(text)).catch(noop)
  )
  session.addMessageListener(CAST_NAMESPACE, (_namespace, text) => channel.receiveData(text))
  return { deviceName: chrome.cast.unescape(session.getCastDevice().friendlyName), channel }
}

function followCastContext(castAppId: string, emitEvent: (event: CastEvent) => void): void {
  const { CastContext, CastContextEventType, CastState, SessionState } = cast.framework
  const context = CastContext.getInstance()
  const reportAvailability = (): void => {
    const hasDevices = context.getCastState() !== CastState.NO_DEVICES_AVAILABLE
    emitEvent({ type: 'availability', availability: hasDevices ? 'available' : 'noDevices' })
  }
  context.addEventListener(CastContextEventType.CAST_STATE_CHANGED, reportAvailability)
  context.addEventListener(
    CastContextEventType.SESSION_STATE_CHANGED,
    ({ sessionState, session, errorCode }) => {
      switch (sessionState) {
        case SessionState.SESSION_STARTING:
          return emitEvent({ type: 'starting' })
        case SessionState.SESSION_STARTED:
          return emitEvent({ type: 'started', session: openChannel(session) })
        case SessionState.SESSION_RESUMED:
          return emitEvent({ type: 'resumed', session: openChannel(session) })
        case SessionState.SESSION_START_FAILED:
          // `cancel` means that the user closed the device list.
          return emitEvent(
            errorCode === chrome.cast.ErrorCode.CANCEL
              ? { type: 'ended', hasError: false }
              : { type: 'startFailed' }
          )
        case SessionState.SESSION_ENDED:
          return emitEvent({ type: 'ended', hasError: !!errorCode })
      }
    }
  )
  context.setOptions({
    receiverApplicationId: castAppId,
    autoJoinPolicy: chrome.cast.AutoJoinPolicy.ORIGIN_SCOPED
  })
  reportAvailability()
}

/** Chrome's Cast SDK. Subscribing loads Google's script, so do it once per page. */
export function createWebCastSender(castAppId: string): CastSender {
  return {
    subscribe(listener) {
      let emitEvent = listener
      window.__onGCastApiAvailable = isAvailable => {
        if (isAvailable) followCastContext(castAppId, event => emitEvent(event))
        else emitEvent({ type: 'availability', availability: 'unsupportedBrowser' })
      }
      const script = document.createElement('script')
      script.src = SENDER_SCRIPT_URL
      script.onerror = () => emitEvent({ type: 'availability', availability: 'scriptLoadFailed' })
      document.head.append(script)
      return () => void (emitEvent = noop)
    },
    // The outcome of the request arrives as a session event.
    showDialog: () => void cast.framework.CastContext.getInstance().requestSession().catch(noop),
    stopCasting: () => cast.framework.CastContext.getInstance().endCurrentSession(true)
  }
}
