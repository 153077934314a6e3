import { appleAuth } from '@invertase/react-native-apple-authentication'
import type { AppleCredential } from '../../../src/client/account/usePlatformSignIn'

/** Shows Apple's sheet. The library sends Apple the SHA-256 hash of `nonce`. */
export async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
  const response = await appleAuth
    .performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The library's README requires FULL_NAME first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce
    })
    .catch(error => {
      if (error.code === appleAuth.Error.CANCELED) return null
      throw error
    })
  if (response === null) return null

  const { identityToken, authorizationCode, fullName } = response
  if (!identityToken) throw new Error('appleAuth.performRequest returned no identityToken.')
  return { identityToken, authorizationCode, displayName: fullName?.givenName }
}
