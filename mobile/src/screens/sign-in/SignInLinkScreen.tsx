import { useLinkTo } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useSignInLink } from '../../../../src/client/session/useSignInLink'
import type { RootScreenProps } from '../../navigation/routes'
import { useCloseRoute } from '../../navigation/useCloseRoute'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { ErrorText } from '../../ui/ErrorText'
import { Header } from '../../ui/Header'
import { MailIcon } from '../../ui/icons'
import { Screen } from '../../ui/Screen'

export function SignInLinkScreen({
  navigation,
  route
}: RootScreenProps<'SignInLink'>): ReactElement {
  const translate = useTranslate()
  const openPath = useLinkTo()
  const closeRoute = useCloseRoute()
  const link = useSignInLink({
    signInToken: route.params.signInToken,
    onSignedIn(returnPath) {
      // A SignIn route in the stack returns to its opener by itself.
      const hasSignInRoute = navigation.getState().routes.some(({ name }) => name === 'SignIn')
      closeRoute()
      if (!hasSignInRoute && returnPath !== '/') openPath(returnPath)
    }
  })

  const button = link.needsNewLink ? (
    <Button
      label={translate('common.signIn.requestNewLink')}
      onPress={() => navigation.popTo('SignIn', undefined, { merge: true })}
    />
  ) : (
    <Button
      label={translate('common.signIn.confirm')}
      isLoading={link.isSigningIn}
      onPress={link.confirmSignIn}
    />
  )
  return (
    <Screen header={<Header title={translate('common.appName')} />} footer={button}>
      <EmptyState
        icon={MailIcon}
        title={translate('common.signIn.confirmTitle')}
        message={translate('common.signIn.confirmDescription')}
      >
        <ErrorText message={link.error} />
      </EmptyState>
    </Screen>
  )
}
