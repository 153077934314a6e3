import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { Screen } from '../ui/Screen'
import { ErrorState } from '../ui/StateMessage'

/** Follows a rendering error or a failed download of a screen's code. Only a reload retries either. */
export function CrashScreen(): ReactNode {
  const translate = useTranslate()
  return (
    <Screen title={translate('web.crash.title')} backHref="/">
      <ErrorState
        message={translate(navigator.onLine ? 'errors.internalError' : 'errors.offline')}
        onRetry={() => location.reload()}
      />
    </Screen>
  )
}
