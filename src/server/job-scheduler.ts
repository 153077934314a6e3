import { setTimeout } from 'node:timers/promises'
import { Mutex } from 'async-mutex'
import { MINUTE_MS } from '../shared/limits'
import type { Logger } from './logger'

/** In an outage a job can fail several times a second. */
const FAILURE_LOG_INTERVAL_MS = MINUTE_MS

/** A job finds its due work in the database, so extra runs and other processes repeat nothing. */
export interface PeriodicJob {
  name: string
  intervalMs: number
  /** `signal` aborts on shutdown; a long job returns early. */
  run(signal: AbortSignal): Promise<void>
}

export class JobScheduler {
  private readonly abortController = new AbortController()
  private readonly runners: (() => Promise<void>)[] = []
  private readonly loops: Promise<void>[] = []

  constructor(private readonly logger: Logger) {}

  /** Runs `job` now, and then `intervalMs` after each run ends. Runs of one job never overlap. */
  scheduleJob(job: PeriodicJob): void {
    const mutex = new Mutex()
    const runJob = (): Promise<void> =>
      mutex.runExclusive(() => job.run(this.abortController.signal))
    this.runners.push(runJob)
    this.loops.push(this.repeatJob(job, runJob))
  }

  /** Runs every job once, in the order in which they were scheduled. */
  async runJobs(): Promise<void> {
    for (const runJob of this.runners) await runJob()
  }

  async stop(): Promise<void> {
    this.abortController.abort()
    await Promise.allSettled(this.loops)
  }

  private async repeatJob(job: PeriodicJob, runJob: () => Promise<void>): Promise<void> {
    const { signal } = this.abortController
    let failureLoggedAt = -Infinity
    while (!signal.aborted) {
      await runJob().catch(error => {
        if (performance.now() - failureLoggedAt < FAILURE_LOG_INTERVAL_MS) return
        failureLoggedAt = performance.now()
        this.logger.error({ error, job: job.name }, 'Periodic job failed')
      })
      await setTimeout(job.intervalMs, undefined, { signal })
    }
  }
}
