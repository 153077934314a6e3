import * as z from 'zod/mini'
import {
  embedderMessageSchema,
  type DisplayMessage,
  type EmbedderMessage
} from '../../shared/protocol/embedded-display'

/** Connects the display with the app, page or Cast sender that started it. */
export interface EmbedderChannel {
  sendMessage(message: DisplayMessage): void
  addListener(listener: (message: EmbedderMessage) => void): void
}

/** Accepts an object or its JSON text. Returns null for anything else, such as the player's messages. */
export function parseEmbedderMessage(data: unknown): EmbedderMessage | null {
  try {
    return z.parse(embedderMessageSchema, typeof data === 'string' ? JSON.parse(data) : data)
  } catch {
    return null
  }
}
