import type { framework } from 'chromecast-caf-receiver'
import { CAST_NAMESPACE, type EmbedderMessage } from '../../shared/protocol/embedded-display'
import type { DisplaySession } from '../session/display-session'
import { parseEmbedderMessage, type EmbedderChannel } from './embedder-channel'

export const CAST_PAIRING_TIMEOUT_MS = 120_000

export function createCastChannel(context: framework.CastReceiverContext): EmbedderChannel {
  const listeners: ((message: EmbedderMessage) => void)[] = []
  let hasSender = false
  context.addCustomMessageListener(CAST_NAMESPACE, event => {
    hasSender = true
    const message = parseEmbedderMessage(event.data)
    if (message) listeners.forEach(listener => listener(message))
  })
  return {
    sendMessage(message) {
      // The framework cannot send before it is ready, which a received message proves.
      if (hasSender) context.sendCustomMessage(CAST_NAMESPACE, undefined, message)
    },
    addListener: listener => void listeners.push(listener)
  }
}

/**
 * Replaces the framework's idle timeout. Calls `stopReceiver` when the display loses its room
 * (after the recap, if there is one), or when no sender has paired it in time.
 */
export function stopWhenUnpaired(
  store: DisplaySession['store'],
  channel: EmbedderChannel,
  stopReceiver: () => void
): void {
  let pairingTimer = setTimeout(stopReceiver, CAST_PAIRING_TIMEOUT_MS)
  let isAwaitingPairing = true
  let previousRoomId: string | null = null

  channel.addListener(message => {
    if (message.type === 'unpair') isAwaitingPairing = true
  })
  const unsubscribe = store.subscribe(() => {
    const { roomId, endedRoom } = store.getState()
    if (roomId !== previousRoomId) {
      previousRoomId = roomId
      clearTimeout(pairingTimer)
      if (roomId) isAwaitingPairing = false
      else if (isAwaitingPairing) pairingTimer = setTimeout(stopReceiver, CAST_PAIRING_TIMEOUT_MS)
    }
    if (roomId || endedRoom || isAwaitingPairing) return
    unsubscribe()
    stopReceiver()
  })
}
