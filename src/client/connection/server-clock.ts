const MAX_SAMPLE_COUNT = 8

interface ClockSample {
  offsetMs: number
  roundTripMs: number
}

/** Estimates the server's clock from the recent request with the shortest round trip. */
export class ServerClock {
  private samples: ClockSample[] = []
  private offsetMs = 0

  getTime(): number {
    return Date.now() + this.offsetMs
  }

  /** Records a message sent at `serverTime`. The server's clock cannot be behind that. */
  addLowerBound(serverTime: number): void {
    const minOffsetMs = serverTime - Date.now()
    this.samples = this.samples.filter(
      sample => sample.offsetMs + sample.roundTripMs / 2 >= minOffsetMs
    )
    this.offsetMs = Math.max(this.offsetMs, minOffsetMs)
  }

  /** Records a response that carried `serverTime` for a request sent at local time `sentAt`. */
  addSample(sentAt: number, serverTime: number): void {
    const roundTripMs = Date.now() - sentAt
    if (roundTripMs < 0) return
    const offsetMs = serverTime - (sentAt + roundTripMs / 2)
    // A sample outside the new one's error bounds predates a change of either clock.
    const consistentSamples = this.samples.filter(
      sample => Math.abs(sample.offsetMs - offsetMs) <= (sample.roundTripMs + roundTripMs) / 2
    )
    this.samples = [...consistentSamples, { offsetMs, roundTripMs }].slice(-MAX_SAMPLE_COUNT)
    this.offsetMs = this.samples.reduce((best, sample) =>
      sample.roundTripMs < best.roundTripMs ? sample : best
    ).offsetMs
  }
}
