export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export interface Range {
  min: number
  max: number
}

/** Text lengths, in Unicode code points after normalization. */
export const TEXT_LENGTHS = {
  displayName: { min: 1, max: 24 },
  roomName: { min: 1, max: 40 },
  roomPassword: { min: 4, max: 20 },
  playlistName: { min: 1, max: 40 },
  deviceName: { min: 1, max: 40 },
  searchQuery: { min: 2, max: 100 }
} as const satisfies Record<string, Range>

/** A-Z and 2-9 without I and O, which are confused with 1 and 0. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'
export const ROOM_CODE_LENGTH = 6
export const PAIR_CODE_LENGTH = 8

export const MAX_MESSAGE_BYTES = 64 * 1024
export const MAX_WAITING_ENTRY_COUNT = 2000
export const MAX_FINISHED_ENTRY_COUNT = 50
export const MAX_DISPLAY_COUNT = 8
export const FREE_MAX_MEMBER_COUNT = 10
export const PER_PERSON_LIMIT = { min: 1, max: 20, default: 3 } as const

export const PLAYLIST_LIMITS = {
  free: { playlistCount: 5, songCount: 20 },
  premium: { playlistCount: 50, songCount: 150 }
} as const

export const PHASE_DURATIONS_MS = {
  upNext: 8 * SECOND_MS,
  rating: 30 * SECOND_MS,
  score: 10 * SECOND_MS,
  unavailable: 5 * SECOND_MS
} as const

export const PAIR_CODE_LIFETIME_MS = 10 * MINUTE_MS
export const SIGN_IN_TOKEN_LIFETIME_MS = 15 * MINUTE_MS
export const HOST_ABSENCE_TIMEOUT_MS = 12 * HOUR_MS
export const PRIMARY_FAILOVER_TIMEOUT_MS = 15 * SECOND_MS
export const POSITION_REPORT_INTERVAL_MS = 5 * SECOND_MS
export const MAX_CONSECUTIVE_UNAVAILABLE_COUNT = 3
