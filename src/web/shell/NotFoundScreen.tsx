import { SearchX } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { ButtonLink } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { EmptyState } from '../ui/StateMessage'

export function NotFoundScreen(): ReactNode {
  const translate = useTranslate()
  return (
    <Screen title={translate('web.notFound.title')} backHref="/">
      <EmptyState icon={SearchX} message={translate('web.notFound.message')}>
        <ButtonLink variant="primary" href="/join">
          {translate('web.notFound.action')}
        </ButtonLink>
      </EmptyState>
    </Screen>
  )
}
