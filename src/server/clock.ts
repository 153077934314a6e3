export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number
}

export const systemClock: Clock = { getTime: () => Date.now() }
