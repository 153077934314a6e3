import { CircleUserRound } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { ButtonLink } from '../../ui/Button'
import { EmptyState } from '../../ui/StateMessage'

export function SignInPrompt({ message }: { message: string }): ReactNode {
  const translate = useTranslate()
  const { href } = useLinkWithReturnPath('/sign-in')
  return (
    <EmptyState icon={CircleUserRound} message={message}>
      <ButtonLink variant="primary" href={href}>
        {translate('common.signIn.title')}
      </ButtonLink>
    </EmptyState>
  )
}
