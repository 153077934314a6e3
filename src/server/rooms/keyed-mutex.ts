import { FailFastMutex } from '../fail-fast-mutex'

/** Runs the tasks of one key one at a time, in call order. An idle key holds no memory. */
export class KeyedMutex {
  private readonly queues = new Map<string, { mutex: FailFastMutex; taskCount: number }>()

  async runExclusive<Result>(
    key: string,
    runTask: () => Promise<Result> | Result
  ): Promise<Result> {
    const queue = this.queues.get(key) ?? { mutex: new FailFastMutex(), taskCount: 0 }
    this.queues.set(key, queue)
    queue.taskCount += 1
    try {
      return await queue.mutex.runExclusive(runTask)
    } finally {
      queue.taskCount -= 1
      if (queue.taskCount === 0) this.queues.delete(key)
    }
  }
}
