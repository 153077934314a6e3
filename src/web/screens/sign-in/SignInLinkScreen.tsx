import type { ReactNode } from 'react'
import { useLocation } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useSignInLink } from '../../../client/session/useSignInLink'
import { Button, ButtonLink } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'
import { Hero } from '../../ui/Hero'
import { Screen } from '../../ui/Screen'

export function SignInLinkScreen({ signInToken }: { signInToken: string }): ReactNode {
  const translate = useTranslate()
  const [, navigate] = useLocation()
  const link = useSignInLink({
    signInToken,
    onSignedIn: returnPath => navigate(returnPath, { replace: true })
  })
  return (
    <Screen title={translate('common.signIn.title')} backHref="/">
      <Hero>
        <h2>{translate('common.signIn.confirmTitle')}</h2>
        <p>{translate('common.signIn.confirmDescription')}</p>
      </Hero>
      <ErrorText message={link.error} />
      {link.needsNewLink ? (
        <ButtonLink variant="primary" href="/sign-in" replace>
          {translate('common.signIn.requestNewLink')}
        </ButtonLink>
      ) : (
        <Button variant="primary" isBusy={link.isSigningIn} onClick={link.confirmSignIn}>
          {translate('common.signIn.confirm')}
        </Button>
      )}
    </Screen>
  )
}
