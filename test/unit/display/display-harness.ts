import { onTestFinished, vi } from 'vitest'
import { Store } from '../../../src/client/store'
import type { PlayerEvent } from '../../../src/display/playback/player'
import { startPlayback } from '../../../src/display/playback/start-playback'
import { INITIAL_SESSION_STATE } from '../../../src/display/session/session-state'
import type { Room } from '../../../src/shared/protocol/room-state'

export const DISPLAY_ID = 'this-display'
export const OTHER_DISPLAY_ID = 'other-display'

const PLAYING_ROOM: Partial<Room> = {
  phase: 'video',
  playback: 'playing',
  pauseReason: null,
  currentEntryId: 'entry-1',
  attemptId: 'attempt-1',
  tvDeviceId: DISPLAY_ID,
  volume: 80,
  positionSec: 0,
  positionUpdatedAt: null
}

/** The playback logic between a mock session and a mock player, on fake timers that start at 0. */
export function startDisplayHarness(roomFields: Partial<Room> = {}) {
  vi.useFakeTimers({ now: 0 })
  onTestFinished(() => void vi.useRealTimers())

  const store = new Store({
    ...INITIAL_SESSION_STATE,
    displayId: DISPLAY_ID,
    roomId: 'room-1',
    isOnline: true
  })
  const session = {
    store,
    isOnline: () => store.getState().isOnline,
    getServerTime: () => Date.now(),
    sendReport: vi.fn(),
    sendCommand: vi.fn(),
    unpairDisplay: vi.fn()
  }
  const player = {
    openVideo: vi.fn(),
    playVideo: vi.fn(),
    pauseVideo: vi.fn(),
    stopVideo: vi.fn(),
    seekTo: vi.fn(),
    setAudio: vi.fn(),
    getPositionSec: vi.fn(() => Date.now() / 1000)
  }
  const playback = startPlayback(session, player)

  function updateRoom(changedFields: Partial<Room>) {
    const room = { ...PLAYING_ROOM, ...store.getState().snapshot?.room, ...changedFields }
    const entries = [{ id: 'entry-1', videoId: 'video-1' }]
    store.updateState({ snapshot: { room, entries, displays: [] } })
  }
  function emitPlayerEvent(event: PlayerEvent) {
    const [, listener] = player.openVideo.mock.lastCall
    listener(event)
  }

  updateRoom(roomFields)
  return { session, player, playback, updateRoom, emitPlayerEvent }
}
