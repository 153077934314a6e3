import * as z from 'zod/mini'
import type { ServerContext } from '../src/server/context'
import type { Route } from '../src/shared/protocol/route'
import type { AdjustableClock } from './adjustable-clock'

const advanceClockRoute = {
  method: 'post',
  path: '/dev/clock',
  access: 'public',
  input: z.object({ advanceMs: z.int().check(z.gte(0)) }),
  output: z.object({ serverTime: z.number() })
} as const satisfies Route

export function addClockRoute({ api, scheduler }: ServerContext, clock: AdjustableClock): void {
  api.addRoute(advanceClockRoute, async ({ input }) => {
    clock.advanceTime(input.advanceMs)
    await scheduler.runJobs()
    return { serverTime: clock.getTime() }
  })
}
