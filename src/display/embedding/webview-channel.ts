import { parseEmbedderMessage, type EmbedderChannel } from './embedder-channel'

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void }
  }
}

/** The message bridge of react-native-webview. */
export function createWebViewChannel(): EmbedderChannel {
  return {
    sendMessage: message => window.ReactNativeWebView?.postMessage(JSON.stringify(message)),
    addListener(listener) {
      function handleMessage(event: MessageEvent): void {
        // The bridge's events have no source, unlike those that other windows and frames post.
        const message = event.source === null && parseEmbedderMessage(event.data)
        if (message) listener(message)
      }
      // iOS dispatches on `window` and Android on `document`; the capture phase receives both.
      window.addEventListener('message', handleMessage, true)
    }
  }
}
