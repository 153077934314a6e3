import { AppleButton } from '@invertase/react-native-apple-authentication'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useAppleSignIn } from '../../../src/client/account/usePlatformSignIn'
import { ErrorText } from '../ui/ErrorText'
import { colors, radii, sizes } from '../ui/theme'
import { requestAppleCredential } from './apple-credential'

/** Sign in with Apple. Android loads `PlatformSignInButton.android.tsx` instead. */
export function PlatformSignInButton(): ReactElement | null {
  const { isAvailable, isSigningIn, error, signIn } = useAppleSignIn(requestAppleCredential)
  if (!isAvailable) return null
  if (isSigningIn) return <ActivityIndicator color={colors.accent} style={styles.button} />
  return (
    <>
      <AppleButton
        buttonStyle={AppleButton.Style.WHITE}
        buttonType={AppleButton.Type.SIGN_IN}
        cornerRadius={radii.md}
        style={styles.button}
        onPress={signIn}
      />
      <ErrorText message={error} />
    </>
  )
}

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.button } })
