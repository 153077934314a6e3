import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { ReloadPrompt } from '../ui/ReloadPrompt'
import { Screen } from '../ui/Screen'

export function CrashScreen(): ReactNode {
  const translate = useTranslate()
  return (
    <Screen title={translate('web.crash.title')} backHref="/">
      <ReloadPrompt />
    </Screen>
  )
}
