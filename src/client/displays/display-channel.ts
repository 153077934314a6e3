import * as z from 'zod/mini'
import {
  displayMessageSchema,
  type DisplayMessage,
  type EmbedderMessage
} from '../../shared/protocol/embedded-display'

/** Exchanges JSON messages with a display over the Cast namespace, the WebView bridge or `postMessage`. */
export class DisplayChannel {
  private readonly listeners = new Set<(message: DisplayMessage) => void>()

  /** `sendText` may drop a message while the display is still loading. */
  constructor(private readonly sendText: (text: string) => void) {}

  sendMessage(message: EmbedderMessage): void {
    this.sendText(JSON.stringify(message))
  }

  /** Accepts a display message or its JSON text, and ignores any other `data`. */
  receiveData(data: unknown): void {
    const message = parseDisplayMessage(data)
    if (message) this.listeners.forEach(listener => listener(message))
  }

  subscribe(listener: (message: DisplayMessage) => void): () => void {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }
}

function parseDisplayMessage(data: unknown): DisplayMessage | null {
  try {
    return z.parse(displayMessageSchema, typeof data === 'string' ? JSON.parse(data) : data)
  } catch {
    return null
  }
}
