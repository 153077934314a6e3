import type { DisplayMessage, EmbedderMessage } from '../../shared/protocol/embedded-display'
import type { DisplayChannel } from './display-channel'

const RESEND_INTERVAL_MS = 500
export const RESPONSE_TIMEOUT_MS = 30_000

type MessageOfType<Type> = Extract<DisplayMessage, { type: Type }>

/** The display's pair code, or the room that it is already paired with. */
export type Pairing = MessageOfType<'pairCode' | 'paired'>

export class DisplayTimeoutError extends Error {
  override name = 'DisplayTimeoutError'
}

/** Repeats `request` until the display responds, because a display that is loading drops messages. */
function sendUntilResponse<Type extends DisplayMessage['type']>(
  channel: DisplayChannel,
  request: EmbedderMessage,
  responseTypes: Type[],
  signal?: AbortSignal
): Promise<MessageOfType<Type>> {
  return new Promise((resolve, reject) => {
    // Counted in intervals, so that the time for which the app is suspended does not count.
    let elapsedMs = 0
    const resendTimer = setInterval(() => {
      elapsedMs += RESEND_INTERVAL_MS
      if (elapsedMs < RESPONSE_TIMEOUT_MS) return channel.sendMessage(request)
      stopSending()
      reject(
        new DisplayTimeoutError(`No response to "${request.type}" within ${RESPONSE_TIMEOUT_MS} ms`)
      )
    }, RESEND_INTERVAL_MS)
    const unsubscribe = channel.subscribe(message => {
      if (!responseTypes.some(type => type === message.type)) return
      stopSending()
      resolve(message as MessageOfType<Type>)
    })

    function stopSending(): void {
      clearInterval(resendTimer)
      unsubscribe()
      signal?.removeEventListener('abort', handleAbort)
    }

    function handleAbort(): void {
      stopSending()
      reject(new Error(`The request "${request.type}" was aborted`))
    }

    if (signal?.aborted) return handleAbort()
    signal?.addEventListener('abort', handleAbort)
    channel.sendMessage(request)
  })
}

export function requestPairing(channel: DisplayChannel, signal?: AbortSignal): Promise<Pairing> {
  return sendUntilResponse(channel, { type: 'getPairCode' }, ['pairCode', 'paired'], signal)
}

/** Makes the display leave its room, and returns its new pair code. */
export async function requestUnpairing(
  channel: DisplayChannel,
  signal?: AbortSignal
): Promise<string> {
  return (await sendUntilResponse(channel, { type: 'unpair' }, ['pairCode'], signal)).pairCode
}
