import type { Recap, RoomSnapshot } from '../../shared/protocol/room-state'

export interface SessionState {
  displayId: string
  publicUrl: string
  playerScriptUrl: string
  isOnline: boolean
  /** A newer tab has this display's token. */
  isReplaced: boolean
  /** Set while the display is unpaired. */
  pairCode: string | null
  /** Set while the display is paired. */
  roomId: string | null
  snapshot: RoomSnapshot | null
  /** True once this page has had a room. */
  hasBeenPaired: boolean
  /** Set for a short time after the night ends. */
  endedRoom: { name: string; recap: Recap } | null
}

export const INITIAL_SESSION_STATE: SessionState = {
  displayId: '',
  publicUrl: '',
  playerScriptUrl: '',
  isOnline: false,
  isReplaced: false,
  pairCode: null,
  roomId: null,
  snapshot: null,
  hasBeenPaired: false,
  endedRoom: null
}
