import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { CircleUserRoundIcon } from '../../ui/icons'

interface SignInPromptProps {
  message: string
  returnPath: string
  /** Called before Sign-in opens, so that a sheet can close itself. */
  onLeave?: () => void
}

export function SignInPrompt({ message, returnPath, onLeave }: SignInPromptProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  function openSignIn(): void {
    onLeave?.()
    navigation.navigate('SignIn', { returnPath })
  }
  return (
    <EmptyState icon={CircleUserRoundIcon} message={message}>
      <Button label={translate('common.signIn.title')} onPress={openSignIn} />
    </EmptyState>
  )
}
