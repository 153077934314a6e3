import type { framework } from 'chromecast-caf-receiver'

type ReceiverContext = Pick<
  framework.CastReceiverContext,
  'addCustomMessageListener' | 'sendCustomMessage' | 'isSystemReady' | 'start' | 'stop'
>

/** What the framework tells the Cast device. */
export type PlatformEvent =
  | { type: 'start'; options: framework.CastReceiverOptions }
  | { type: 'message'; namespace: string; text: string }
  | { type: 'stop' }

declare global {
  interface Window {
    emitCastPlatformEvent(event: PlatformEvent): Promise<void>
    /** Returns false if the message was dropped. */
    deliverCastMessage?(namespace: string, senderId: string, text: string): boolean
  }
}

/** Runs in the page in place of Google's receiver script, so it refers to nothing outside itself. */
export function installCastFramework() {
  const IDLE_TIMEOUT_MS = 5 * 60 * 1000
  const MessageType: typeof framework.system.MessageType = { STRING: 'string', JSON: 'json' }
  const listenersByNamespace = new Map<string, CustomMessageHandler>()
  let startOptions: framework.CastReceiverOptions | null = null

  const usesJson = (namespace: string) =>
    startOptions?.customNamespaces?.[namespace] !== MessageType.STRING

  const context: ReceiverContext = {
    isSystemReady: () => startOptions !== null,
    addCustomMessageListener(namespace, listener) {
      if (!namespace.startsWith('urn:x-cast:')) throw new Error(`Invalid namespace "${namespace}"`)
      if (startOptions && !startOptions.customNamespaces?.[namespace]) {
        throw new Error(`Namespace "${namespace}" was not declared before start()`)
      }
      listenersByNamespace.set(namespace, listener)
    },
    sendCustomMessage(namespace, _senderId, message) {
      if (!startOptions) throw new Error('sendCustomMessage was called before the system was ready')
      const text = usesJson(namespace) ? JSON.stringify(message) : message
      void window.emitCastPlatformEvent({ type: 'message', namespace, text })
    },
    start(options = {}) {
      if (!options.disableIdleTimeout) setTimeout(context.stop, IDLE_TIMEOUT_MS)
      setTimeout(() => {
        startOptions = options
        void window.emitCastPlatformEvent({ type: 'start', options })
      })
      return context as framework.CastReceiverContext
    },
    stop: () => void window.emitCastPlatformEvent({ type: 'stop' })
  }

  window.deliverCastMessage = (namespace, senderId, text) => {
    const listener = listenersByNamespace.get(namespace)
    if (!startOptions || !listener) return false
    listener({ type: 'message', senderId, data: usesJson(namespace) ? JSON.parse(text) : text })
    return true
  }
  const CastReceiverContext = { getInstance: () => context }
  Object.assign(window, { cast: { framework: { CastReceiverContext, system: { MessageType } } } })
}
