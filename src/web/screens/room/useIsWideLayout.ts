import { useSyncExternalStore } from 'react'
import { sizes } from '../../../shared/theme'

const mediaQuery = matchMedia(`(min-width: ${sizes.wideLayout}px)`)

function subscribeToMediaQuery(listener: () => void): () => void {
  mediaQuery.addEventListener('change', listener)
  return () => mediaQuery.removeEventListener('change', listener)
}

export function useIsWideLayout(): boolean {
  return useSyncExternalStore(subscribeToMediaQuery, () => mediaQuery.matches)
}
