import { useState } from 'react'
import { useStableCallback } from './useStableCallback'

/** A QR code that has been out of view for this long counts as a new scan. */
const RESCAN_INTERVAL_MS = 3000

/** Returns a handler for camera frames that calls `handleScan` once for each code held in view. */
export function useScanFilter(
  handleScan: (text: string) => void,
  isEnabled: boolean
): (text: string) => void {
  const [lastSeenAtByText] = useState(() => new Map<string, number>())
  return useStableCallback(text => {
    const isRepeated = Date.now() - (lastSeenAtByText.get(text) ?? 0) < RESCAN_INTERVAL_MS
    if (isRepeated || isEnabled) lastSeenAtByText.set(text, Date.now())
    if (!isRepeated && isEnabled) handleScan(text)
  })
}
