import type { ReactElement, ReactNode } from 'react'
import type { LoadState } from '../../../src/client/api/load-state'
import { ErrorState } from './ErrorState'
import { LoadingState } from './LoadingState'

interface LoadBoundaryProps {
  state: LoadState
  /** Rendered once `state` is ready. */
  children: ReactNode
}

export function LoadBoundary({ state, children }: LoadBoundaryProps): ReactElement {
  if (state.status === 'loading') return <LoadingState />
  if (state.error) return <ErrorState message={state.error} onRetry={state.retryLoad} />
  return <>{children}</>
}
