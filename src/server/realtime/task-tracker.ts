import type { Logger } from '../logger'

/** Tracks the work that no caller awaits, so that shutdown can wait for it. */
export class TaskTracker {
  /** True once shutdown has begun. New requests are refused from then on. */
  isDraining = false
  private readonly pendingTasks = new Set<Promise<unknown>>()

  constructor(private readonly logger: Logger) {}

  /** Logs a rejection of `task`. */
  trackTask(task: Promise<unknown>): void {
    const trackedTask = task
      .catch(error => this.logger.error({ error }, 'Background task failed'))
      .finally(() => this.pendingTasks.delete(trackedTask))
    this.pendingTasks.add(trackedTask)
  }

  async drainTasks(): Promise<void> {
    this.isDraining = true
    while (this.pendingTasks.size > 0) await Promise.all(this.pendingTasks)
  }
}
