import { Mutex } from 'async-mutex'
import { isOutageError, OutageError } from './outage'

const CANCELLATION_ERROR = new OutageError('An earlier task of this queue failed in an outage')

/**
 * Runs tasks one at a time, in call order. A task that fails in an outage also fails the tasks that
 * wait for it, which would otherwise each add one more timeout.
 */
export class FailFastMutex {
  private readonly mutex = new Mutex(CANCELLATION_ERROR)

  async runExclusive<Result>(runTask: () => Promise<Result> | Result): Promise<Result> {
    const releaseMutex = await this.mutex.acquire()
    try {
      return await runTask()
    } catch (error) {
      if (isOutageError(error)) this.mutex.cancel()
      throw error
    } finally {
      releaseMutex()
    }
  }
}
