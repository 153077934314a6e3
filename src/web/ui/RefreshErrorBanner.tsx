import type { ReactNode } from 'react'
import type { CachedLoadState } from '../../client/api/cached-load-state'
import { useTranslate } from '../../client/i18n/useTranslate'
import { NoticeBanner } from './NoticeBanner'

interface RefreshErrorBannerProps {
  state: Pick<CachedLoadState, 'refreshError' | 'retryLoad'>
}

export function RefreshErrorBanner({ state }: RefreshErrorBannerProps): ReactNode {
  const translate = useTranslate()
  if (!state.refreshError) return null
  const actions = [{ label: translate('common.retry'), onSelect: state.retryLoad }]
  return <NoticeBanner notice={{ message: state.refreshError, actions }} />
}
