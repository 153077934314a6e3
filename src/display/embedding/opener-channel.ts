import { parseEmbedderMessage, type EmbedderChannel } from './embedder-channel'

/** Same-origin `postMessage` with the web client that opened this window. */
export function createOpenerChannel(opener: Window): EmbedderChannel {
  return {
    sendMessage: message => opener.postMessage(message, location.origin),
    addListener(listener) {
      window.addEventListener('message', event => {
        const isFromOpener = event.source === opener && event.origin === location.origin
        const message = isFromOpener && parseEmbedderMessage(event.data)
        if (message) listener(message)
      })
    }
  }
}
