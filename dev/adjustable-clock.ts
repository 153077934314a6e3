import type { Clock } from '../src/server/clock'

/** Follows the system clock, at an offset that only grows. */
export class AdjustableClock implements Clock {
  private offsetMs = 0

  getTime(): number {
    return Date.now() + this.offsetMs
  }

  advanceTime(advanceMs: number): void {
    this.offsetMs += advanceMs
  }
}
