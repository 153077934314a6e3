import { GoogleSignin } from '@react-native-google-signin/google-signin'

/** Shows Google's account picker. `webClientId` becomes the token's audience. */
export async function requestGoogleIdentityToken(webClientId: string): Promise<string | null> {
  GoogleSignin.configure({ webClientId })
  await GoogleSignin.hasPlayServices()
  // Google would otherwise reuse the previous account without showing the picker.
  await GoogleSignin.signOut()
  const response = await GoogleSignin.signIn()
  if (response.type === 'cancelled') return null
  if (!response.data.idToken) throw new Error('GoogleSignin.signIn returned no idToken.')
  return response.data.idToken
}
