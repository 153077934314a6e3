import * as z from 'zod/mini'

export const CAST_NAMESPACE = 'urn:x-cast:app.songround.pairing'

/** Sent to a display by the phone or web client that embeds or launches it. */
export const embedderMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('getPairCode') }),
  /** Makes a display that is paired with another room leave it. It then sends `pairCode`. */
  z.object({ type: z.literal('unpair') }),
  /** A remote-control key that Android TV delivers to the activity instead of the WebView. */
  z.object({ type: z.literal('remoteKey'), key: z.enum(['playPause', 'play', 'pause', 'back']) })
])
export type EmbedderMessage = z.infer<typeof embedderMessageSchema>

/** Sent by a display in response to `getPairCode`, and again whenever its pairing changes. */
export const displayMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pairCode'), pairCode: z.string() }),
  z.object({ type: z.literal('paired'), roomId: z.string(), displayId: z.string() }),
  /** The display did not consume the `back` key; Android TV returns to the launcher. */
  z.object({ type: z.literal('exit') })
])
export type DisplayMessage = z.infer<typeof displayMessageSchema>
