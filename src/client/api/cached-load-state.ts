import type { TFunction } from 'i18next'
import { translateError } from '../i18n/translate-error'
import { getLoadState, type LoadState } from './load-state'

export interface CachedLoadState extends LoadState {
  /** Set when `status` is `ready` with cached data because the refresh failed, as it does offline. */
  refreshError: string | null
}

export function getCachedLoadState(
  translate: TFunction,
  query: Parameters<typeof getLoadState>[1]
): CachedLoadState {
  const loadState = getLoadState(translate, query)
  const hasRefreshFailed = loadState.status === 'ready' && Boolean(query.error)
  return {
    ...loadState,
    refreshError: hasRefreshFailed ? translateError(translate, query.error) : null
  }
}
