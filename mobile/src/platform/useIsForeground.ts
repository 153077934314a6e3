import { useEffect, useState } from 'react'
import { useClient } from '../../../src/client/useClient'

export function useIsForeground(): boolean {
  const { platform } = useClient()
  const [isForeground, setIsForeground] = useState(true)
  useEffect(() => platform.subscribeToForeground(setIsForeground), [platform])
  return isForeground
}
