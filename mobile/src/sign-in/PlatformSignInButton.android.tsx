import { GoogleSigninButton } from '@react-native-google-signin/google-signin'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useGoogleSignIn } from '../../../src/client/account/usePlatformSignIn'
import { ErrorText } from '../ui/ErrorText'
import { colors, sizes } from '../ui/theme'
import { requestGoogleIdentityToken } from './google-identity-token'

export function PlatformSignInButton(): ReactElement | null {
  const { isAvailable, isSigningIn, error, signIn } = useGoogleSignIn(requestGoogleIdentityToken)
  if (!isAvailable) return null
  if (isSigningIn) return <ActivityIndicator color={colors.accent} style={styles.button} />
  return (
    <>
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        color="light"
        style={styles.button}
        onPress={signIn}
      />
      <ErrorText message={error} />
    </>
  )
}

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.button } })
