import { useEffect, useState } from 'react'

/** Returns `value` once it has not changed for `delayMs`, and the previous result until then. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue = value
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue)
  useEffect(() => {
    if (value === debouncedValue) return
    const timer = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, debouncedValue, delayMs])
  return debouncedValue
}
