import type { RoomConnection } from '../../../client/connection/room-connection'
import { DisplayChannel } from '../../../client/displays/display-channel'
import { pairEmbeddedDisplay } from '../../../client/displays/pair-embedded-display'

const WINDOW_NAME = 'songround-stage'
const WINDOW_FEATURES = 'popup,width=1280,height=720'

let stageWindow: Window | null = null

/** Focuses the open Stage window, or opens one. Returns null if the browser blocks the pop-up. */
export function showStageWindow(language: string): Window | null {
  if (!stageWindow || stageWindow.closed) {
    stageWindow = window.open(`/tv?embedded=1&lang=${language}`, WINDOW_NAME, WINDOW_FEATURES)
  }
  stageWindow?.focus()
  return stageWindow
}

/** Returns false if the user closes `displayWindow` before it is paired. */
export async function pairStageWindow(
  connection: RoomConnection,
  roomId: string,
  displayWindow: Window
): Promise<boolean> {
  const abortController = new AbortController()
  const { signal } = abortController
  const channel = new DisplayChannel(text => {
    if (displayWindow.closed) abortController.abort()
    else displayWindow.postMessage(text, location.origin)
  })
  window.addEventListener(
    'message',
    ({ source, origin, data }) => {
      if (source === displayWindow && origin === location.origin) channel.receiveData(data)
    },
    { signal }
  )
  try {
    await pairEmbeddedDisplay({ connection, channel, roomId, replacesPrimary: false, signal })
    return true
  } catch (error) {
    if (signal.aborted) return false
    throw error
  } finally {
    abortController.abort()
  }
}
