import type * as z from 'zod/mini'
import { accountRoutes } from '../../shared/protocol/accounts'
import { createRefusal } from '../../shared/protocol/errors'
import { usePublicConfig } from '../api/usePublicConfig'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useClient } from '../useClient'

export type AppleCredential = Omit<z.input<typeof accountRoutes.createAppleSession.input>, 'nonce'>

export interface PlatformSignIn {
  /** False until the server has reported that it has the provider's settings. */
  isAvailable: boolean
  isSigningIn: boolean
  error: string | null
  signIn: () => void
}

function throwProviderRefusal(): never {
  throw createRefusal('signInProviderUnavailable')
}

function useSignInTask(isAvailable: boolean, signIn: () => Promise<void>): PlatformSignIn {
  const { runTask, isPending, errorMessage } = useAsyncTask(signIn)
  return { isAvailable, isSigningIn: isPending, error: errorMessage, signIn: () => void runTask() }
}

/** `requestCredential` resolves to null when the user cancels. */
export function useAppleSignIn(
  requestCredential: (nonce: string) => Promise<AppleCredential | null>
): PlatformSignIn {
  const { sessions } = useClient()
  const hasAppleSignIn = usePublicConfig()?.hasAppleSignIn ?? false
  return useSignInTask(hasAppleSignIn, async () => {
    const { nonce } = await sessions.sendRequest(accountRoutes.createSignInNonce, {})
    const credential = await requestCredential(nonce).catch(throwProviderRefusal)
    if (credential === null) return
    await sessions.createSession(accountRoutes.createAppleSession, { ...credential, nonce })
  })
}

/** `requestIdentityToken` resolves to null when the user cancels. */
export function useGoogleSignIn(
  requestIdentityToken: (webClientId: string) => Promise<string | null>
): PlatformSignIn {
  const { sessions } = useClient()
  const webClientId = usePublicConfig()?.googleWebClientId ?? ''
  return useSignInTask(webClientId !== '', async () => {
    const identityToken = await requestIdentityToken(webClientId).catch(throwProviderRefusal)
    if (identityToken === null) return
    await sessions.createSession(accountRoutes.createGoogleSession, { identityToken })
  })
}
