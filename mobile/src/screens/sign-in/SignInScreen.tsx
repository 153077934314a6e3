import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useUser } from '../../../../src/client/session/useUser'
import type { RootScreenProps } from '../../navigation/routes'
import { useAutoClose } from '../../navigation/useCloseRoute'
import { ConsentLine } from '../../ui/ConsentLine'
import { Header } from '../../ui/Header'
import { Screen } from '../../ui/Screen'
import { SignInForm } from './SignInForm'

/** Returns to the screen that opened it once an account is signed in. */
export function SignInScreen({ route }: RootScreenProps<'SignIn'>): ReactElement {
  const translate = useTranslate()
  const isFocused = useIsFocused()
  const isSignedIn = useUser()?.isAnonymous === false
  useAutoClose(isFocused && isSignedIn)
  return (
    <Screen header={<Header title={translate('common.signIn.title')} />}>
      <SignInForm returnPath={route.params?.returnPath} />
      <ConsentLine />
    </Screen>
  )
}
