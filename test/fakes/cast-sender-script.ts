/// <reference types="chromecast-caf-sender" />

type SenderContext = Pick<
  cast.framework.CastContext,
  'setOptions' | 'getCastState' | 'requestSession' | 'endCurrentSession' | 'addEventListener'
>
type SenderSession = Pick<
  cast.framework.CastSession,
  'getCastDevice' | 'sendMessage' | 'addMessageListener'
>

/** What the framework asks of the Cast device. */
export type DeviceRequest =
  | { type: 'launch'; applicationId?: string }
  | { type: 'message'; namespace: string; text: string }
  | { type: 'stop' }

/** What the Cast device tells the framework. */
export type DeviceEvent =
  | {
      type: 'session'
      sessionState: `${cast.framework.SessionState}`
      errorCode?: `${chrome.cast.ErrorCode}`
    }
  | { type: 'message'; namespace: string; text: string }

declare global {
  interface Window {
    /** Resolves to false if the device dropped the request. */
    sendCastDeviceRequest(request: DeviceRequest): Promise<boolean>
    emitCastDeviceEvent(event: DeviceEvent): void
  }
}

/** The members of a string enum of the typings, as a plain object. */
type EnumMembers<Enum> = { [Key in keyof Enum]?: `${Enum[Key] & string}` }

/** Runs in the page in place of Google's sender script, so it refers to nothing outside itself. */
export function installCastSenderFramework() {
  const SessionState: EnumMembers<typeof cast.framework.SessionState> = {
    SESSION_STARTING: 'SESSION_STARTING',
    SESSION_STARTED: 'SESSION_STARTED',
    SESSION_START_FAILED: 'SESSION_START_FAILED',
    SESSION_ENDED: 'SESSION_ENDED',
    SESSION_RESUMED: 'SESSION_RESUMED'
  }
  const CastState: EnumMembers<typeof cast.framework.CastState> = {
    NO_DEVICES_AVAILABLE: 'NO_DEVICES_AVAILABLE',
    NOT_CONNECTED: 'NOT_CONNECTED'
  }
  const CastContextEventType: EnumMembers<typeof cast.framework.CastContextEventType> = {
    CAST_STATE_CHANGED: 'caststatechanged',
    SESSION_STATE_CHANGED: 'sessionstatechanged'
  }
  const AutoJoinPolicy: EnumMembers<typeof chrome.cast.AutoJoinPolicy> = {
    ORIGIN_SCOPED: 'origin_scoped'
  }
  const ErrorCode: EnumMembers<typeof chrome.cast.ErrorCode> = { CANCEL: 'cancel' }

  const listenersByNamespace = new Map<string, (namespace: string, text: string) => void>()
  const handlersByEventType = new Map<string, (event: never) => void>()
  let options: cast.framework.CastOptions | undefined

  const session: SenderSession = {
    getCastDevice: () => ({ friendlyName: 'An&#39;s TV' }) as chrome.cast.Receiver,
    addMessageListener: (namespace, listener) => void listenersByNamespace.set(namespace, listener),
    async sendMessage(namespace, data) {
      const text = typeof data === 'string' ? data : JSON.stringify(data)
      const isDelivered = await window.sendCastDeviceRequest({ type: 'message', namespace, text })
      return isDelivered ? undefined : Promise.reject('invalid_parameter')
    }
  }
  const context: SenderContext = {
    setOptions: value => void (options = value),
    getCastState: () => CastState.NOT_CONNECTED as cast.framework.CastState,
    addEventListener: (type, handler) => void handlersByEventType.set(type, handler),
    endCurrentSession(stopCasting) {
      if (stopCasting) void window.sendCastDeviceRequest({ type: 'stop' })
    },
    async requestSession() {
      await window.sendCastDeviceRequest({
        type: 'launch',
        applicationId: options?.receiverApplicationId
      })
      return undefined
    }
  }

  window.emitCastDeviceEvent = event => {
    if (event.type === 'message')
      listenersByNamespace.get(event.namespace)?.(event.namespace, event.text)
    else handlersByEventType.get('sessionstatechanged')?.({ ...event, session } as never)
  }
  const unescape: typeof chrome.cast.unescape = html =>
    new DOMParser().parseFromString(html, 'text/html').body.textContent
  const CastContext = { getInstance: () => context }
  Object.assign(window, {
    cast: { framework: { CastContext, CastContextEventType, CastState, SessionState } },
    chrome: { cast: { AutoJoinPolicy, ErrorCode, unescape } }
  })
  window.__onGCastApiAvailable(true)
}
