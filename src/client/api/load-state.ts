import type { TFunction } from 'i18next'
import { translateError } from '../i18n/translate-error'

export interface LoadState {
  status: 'loading' | 'error' | 'ready'
  /** Set when `status` is `error`. */
  error: string | null
  retryLoad: () => void
}

interface Query {
  data: unknown
  error: unknown
  isFetching: boolean
  refetch: () => Promise<unknown>
}

/** Data that is already loaded stays `ready` when a refresh fails. */
export function getLoadState(translate: TFunction, query: Query): LoadState {
  const retryLoad = (): void => void query.refetch()
  if (query.data !== undefined) return { status: 'ready', error: null, retryLoad }
  if (!query.error || query.isFetching) return { status: 'loading', error: null, retryLoad }
  return { status: 'error', error: translateError(translate, query.error), retryLoad }
}
