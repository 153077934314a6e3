export const MAX_DRIFT_SEC = 0.5
export const MIN_SEEK_INTERVAL_MS = 5000
const MAX_SEEK_LATENCY_SEC = 3

/** Decides when and where a secondary display seeks to follow the primary display. */
export class DriftCorrector {
  private lastSeekAt = -Infinity
  /** The playback time that this device loses in a seek. Without it, a slow TV would seek forever. */
  private seekLatencySec = 0
  private isMeasuringLatency = false

  /** Returns the position to seek to, or null. `time` is in milliseconds on a monotonic clock. */
  computeSeekTarget(positionSec: number, primaryPositionSec: number, time: number): number | null {
    if (time - this.lastSeekAt < MIN_SEEK_INTERVAL_MS) return null

    const lagSec = primaryPositionSec - positionSec
    const latencySec = this.seekLatencySec + lagSec
    if (this.isMeasuringLatency && latencySec <= MAX_SEEK_LATENCY_SEC) {
      this.seekLatencySec = Math.max(latencySec, 0)
    }
    this.isMeasuringLatency = false
    if (Math.abs(lagSec) <= MAX_DRIFT_SEC) return null

    this.lastSeekAt = time
    this.isMeasuringLatency = true
    return primaryPositionSec + this.seekLatencySec
  }
}
