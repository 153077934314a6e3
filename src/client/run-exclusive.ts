import type { Mutex } from 'es-toolkit'

export async function runExclusive<Value>(
  mutex: Mutex,
  runTask: () => Promise<Value>
): Promise<Value> {
  await mutex.acquire()
  try {
    return await runTask()
  } finally {
    mutex.release()
  }
}
