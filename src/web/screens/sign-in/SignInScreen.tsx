import type { ReactNode } from 'react'
import { Redirect } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useUser } from '../../../client/session/useUser'
import { useReturnPath } from '../../shell/return-path'
import { ButtonLink } from '../../ui/Button'
import { Screen } from '../../ui/Screen'
import { SignInForm } from './SignInForm'

export function SignInScreen(): ReactNode {
  const translate = useTranslate()
  const returnPath = useReturnPath()
  const user = useUser()
  if (user && !user.isAnonymous) return <Redirect href={returnPath} replace />
  return (
    <Screen title={translate('common.signIn.title')} backHref={returnPath}>
      <SignInForm returnPath={returnPath} />
      {!user && (
        <ButtonLink variant="text" isCompact href="/join">
          {translate('common.signIn.joinWithoutAccount')}
        </ButtonLink>
      )}
    </Screen>
  )
}
