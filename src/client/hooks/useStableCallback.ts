import { useCallback, useLayoutEffect, useRef } from 'react'

/** Returns a function that keeps its identity and calls the latest `callback`. */
export function useStableCallback<Parameters extends unknown[], Value>(
  callback: (...parameters: Parameters) => Value
): (...parameters: Parameters) => Value {
  const callbackRef = useRef(callback)
  useLayoutEffect(() => {
    callbackRef.current = callback
  })
  return useCallback((...parameters) => callbackRef.current(...parameters), [])
}
