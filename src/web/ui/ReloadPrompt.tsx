import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { ErrorState } from './StateMessage'

/** Follows a rendering error or a failed download of code. Only a reload retries either. */
export function ReloadPrompt(): ReactNode {
  const translate = useTranslate()
  return (
    <ErrorState
      message={translate(navigator.onLine ? 'errors.internalError' : 'errors.offline')}
      onRetry={() => location.reload()}
    />
  )
}
