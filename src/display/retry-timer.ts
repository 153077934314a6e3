const INITIAL_DELAY_MS = 2000
const MAX_DELAY_MS = 30_000

/** Calls `retry` with exponential backoff. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS
  private timer?: ReturnType<typeof setTimeout>

  constructor(private readonly retry: () => void) {}

  /** Retries repeatedly while `isEnabled` is true. */
  setEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      clearTimeout(this.timer)
      this.timer = undefined
    } else if (this.timer === undefined) {
      this.scheduleRetry()
    }
  }

  resetDelay(): void {
    this.delayMs = INITIAL_DELAY_MS
  }

  private scheduleRetry(): void {
    this.timer = setTimeout(() => {
      this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS)
      this.scheduleRetry()
      this.retry()
    }, this.delayMs)
  }
}
