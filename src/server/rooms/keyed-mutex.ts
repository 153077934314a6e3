import { Mutex } from 'async-mutex'

/** Runs the tasks of one key one at a time, in call order. An idle key holds no memory. */
export class KeyedMutex {
  private readonly mutexes = new Map<string, Mutex>()

  isLocked(key: string): boolean {
    return this.mutexes.has(key)
  }

  async runExclusive<Result>(
    key: string,
    runTask: () => Promise<Result> | Result
  ): Promise<Result> {
    const mutex = this.mutexes.get(key) ?? new Mutex()
    this.mutexes.set(key, mutex)
    const releaseMutex = await mutex.acquire()
    try {
      return await runTask()
    } finally {
      releaseMutex()
      if (!mutex.isLocked()) this.mutexes.delete(key)
    }
  }
}
