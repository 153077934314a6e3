import type { ReactNode } from 'react'
import type { LoadState } from '../../client/api/load-state'
import { ErrorState, LoadingState } from './StateMessage'

interface LoadBoundaryProps {
  state: LoadState
  /** Rendered once `state` is ready. */
  children?: ReactNode
}

export function LoadBoundary({ state, children }: LoadBoundaryProps): ReactNode {
  if (state.status === 'loading') return <LoadingState />
  if (state.error) return <ErrorState message={state.error} onRetry={state.retryLoad} />
  return children
}
