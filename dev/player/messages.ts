/** The values of `YT.PlayerState`. */
export const PLAYER_STATES = {
  UNSTARTED: -1,
  ENDED: 0,
  PLAYING: 1,
  PAUSED: 2,
  BUFFERING: 3,
  CUED: 5
} as const

/** Faults and delays for the videos that are requested from now on. */
export interface PlayerScenario {
  /** Error codes by video id. Each request for that video consumes the first code. */
  errorCodes?: Record<string, number[]>
  /** The time spent buffering at the start and after each seek. */
  bufferingMs?: number
  /** The length of an advert before each video. */
  advertSec?: number
}

export interface VideoRequest extends Omit<PlayerScenario, 'errorCodes'> {
  videoId: string
  startSec: number
  autoplay: boolean
  errorCode?: number
}

/** Posted by the API to its iframe. Only tests send `finish`, `stall` and `fail`. */
export type PlayerCommand =
  | ({ type: 'open' } & VideoRequest)
  | { type: 'play' | 'pause' | 'stop' | 'finish' | 'stall' }
  | { type: 'seek'; positionSec: number }
  | { type: 'setVolume'; volume: number }
  | { type: 'setMuted'; isMuted: boolean }
  | { type: 'fail'; errorCode: number }

export interface PlayerInfo {
  videoId: string
  state: number
  /** Follows the advert while `isAdvert` is true. */
  positionSec: number
  durationSec: number
  volume: number
  isMuted: boolean
  isAdvert: boolean
}

export type PlayerEventName = 'onReady' | 'onStateChange' | 'onError' | 'onAutoplayBlocked'

/** Posted by the iframe to the API. */
export interface PlayerNotification {
  info: PlayerInfo
  eventName?: PlayerEventName
  data?: number
}
