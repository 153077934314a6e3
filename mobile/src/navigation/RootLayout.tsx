import type { ReactElement, ReactNode } from 'react'
import { useRatingRoute } from '../screens/rating/useRatingRoute'

/** Wraps the root stack, so that the Rating sheet opens over any route. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
  useRatingRoute()
  return <>{children}</>
}
