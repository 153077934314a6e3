import { useEffect, useReducer } from 'react'
import { useClient } from '../useClient'

const TICK_INTERVAL_MS = 500

/** Returns the server's time, and re-renders twice a second while `isTicking`. */
export function useServerTime(isTicking: boolean): number {
  const { serverClock } = useClient().connection
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0)
  useEffect(() => {
    if (!isTicking) return
    const timer = setInterval(requestRender, TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isTicking])
  return serverClock.getTime()
}
