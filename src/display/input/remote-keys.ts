export type RemoteKey = 'ok' | 'back' | 'playPause' | 'play' | 'pause' | 'previous' | 'next'

/** TV browsers identify their remote's keys by `keyCode` only. */
const KEYS_BY_CODE: Record<number, RemoteKey> = {
  8: 'back', // Backspace
  13: 'ok',
  19: 'pause',
  27: 'back', // Escape
  32: 'playPause', // Space
  37: 'previous', // Left
  38: 'previous', // Up
  39: 'next', // Right
  40: 'next', // Down
  179: 'playPause',
  413: 'pause', // Stop
  415: 'play',
  461: 'back', // webOS
  10009: 'back', // Tizen
  10252: 'playPause' // Tizen
}

const KEYS_BY_NAME: Record<string, RemoteKey> = {
  BrowserBack: 'back',
  GoBack: 'back',
  MediaPause: 'pause',
  MediaPlay: 'play',
  MediaPlayPause: 'playPause',
  MediaStop: 'pause'
}

/** Returns null for a key that the display leaves to the browser. */
export function getRemoteKey(
  event: Pick<KeyboardEvent, 'key' | 'keyCode' | 'altKey' | 'ctrlKey' | 'metaKey'>
): RemoteKey | null {
  if (event.altKey || event.ctrlKey || event.metaKey) return null
  return KEYS_BY_NAME[event.key] ?? KEYS_BY_CODE[event.keyCode] ?? null
}
