import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Button } from '../../ui/Button'
import { ConsentLine } from '../../ui/ConsentLine'
import { ScanLineIcon } from '../../ui/icons'
import { Mark } from '../../ui/Mark'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible'
import { useLayout } from '../../ui/useLayout'
import { SignInForm } from './SignInForm'

/** Sign-in as the first screen, where a guest must find Join without scrolling. */
export function WelcomeScreen(): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { isShort } = useLayout()
  const isKeyboardVisible = useIsKeyboardVisible()
  const joinButton = (
    <Button
      variant="secondary"
      icon={ScanLineIcon}
      label={translate('common.signIn.joinWithoutAccount')}
      onPress={() => navigation.navigate('Join')}
    />
  )
  return (
    <Screen footer={!isKeyboardVisible && joinButton}>
      <View style={styles.brand}>
        <Mark size={isShort ? 56 : 88} />
        <Text role="heading" variant={isShort ? 'title' : 'display'}>
          {translate('common.appName')}
        </Text>
        <Text isCentered>{translate('common.tagline')}</Text>
      </View>
      <SignInForm />
      <ConsentLine />
    </Screen>
  )
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs }
})
