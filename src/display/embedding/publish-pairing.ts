import type { DisplayMessage } from '../../shared/protocol/embedded-display'
import type { DisplaySession } from '../session/display-session'
import type { SessionState } from '../session/session-state'
import type { EmbedderChannel } from './embedder-channel'

function createPairingMessage({
  roomId,
  displayId,
  pairCode
}: SessionState): DisplayMessage | null {
  if (roomId) return { type: 'paired', roomId, displayId }
  return pairCode ? { type: 'pairCode', pairCode } : null
}

/** Sends the pairing over `channel` when it changes and when the embedder asks for it. */
export function publishPairing(session: DisplaySession, channel: EmbedderChannel): void {
  let publishedJson = ''

  function sendChangedPairing(): void {
    const message = createPairingMessage(session.store.getState())
    if (!message || JSON.stringify(message) === publishedJson) return
    publishedJson = JSON.stringify(message)
    channel.sendMessage(message)
  }

  session.store.subscribe(sendChangedPairing)
  channel.addListener(message => {
    if (message.type === 'unpair') void session.unpairDisplay()
    if (message.type === 'getPairCode') {
      publishedJson = ''
      sendChangedPairing()
    }
  })
}
