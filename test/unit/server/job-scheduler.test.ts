import { once } from 'node:events'
import { setImmediate } from 'node:timers/promises'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { JobScheduler } from '../../../src/server/job-scheduler'
import { createLogger } from '../../../src/server/logger'

let scheduler
beforeEach(() => {
  scheduler = new JobScheduler(createLogger('silent'))
})
afterEach(() => scheduler.stop())

test('runs a job again after it fails', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue(undefined)
  scheduler.scheduleJob({ name: 'job', intervalMs: 1, run })
  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1)
})

test('logs a run of failures once', async () => {
  const logger = createLogger('silent')
  const logError = vi.spyOn(logger, 'error')
  scheduler = new JobScheduler(logger)
  const run = vi.fn().mockRejectedValue(new Error('failure'))
  scheduler.scheduleJob({ name: 'job', intervalMs: 1, run })
  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(3)
  expect(logError).toHaveBeenCalledOnce()
})

test('does not overlap runs of one job', async () => {
  const events = []
  const run = async () => {
    events.push('start')
    await setImmediate()
    events.push('end')
  }
  scheduler.scheduleJob({ name: 'job', intervalMs: 60_000, run })
  await scheduler.runJobs()
  expect(events).toEqual(['start', 'end', 'start', 'end'])
})

test('stop aborts a running job and waits for it', async () => {
  let hasReturned = false
  const run = vi.fn(async signal => {
    await once(signal, 'abort')
    await setImmediate()
    hasReturned = true
  })
  scheduler.scheduleJob({ name: 'job', intervalMs: 60_000, run })
  await expect.poll(() => run.mock.calls.length).toBe(1)
  await scheduler.stop()
  expect(hasReturned).toBe(true)
})
