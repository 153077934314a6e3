import { accountRoutes } from '../../shared/protocol/accounts'
import { hasErrorCode } from '../../shared/protocol/errors'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useClient } from '../useClient'

interface SignInLinkOptions {
  signInToken: string
  /** `returnPath` is the application path where sign-in began, or `/`. */
  onSignedIn: (returnPath: string) => void
}

export interface SignInLink {
  error: string | null
  /** True when the link is expired or used, so only a new link helps. */
  needsNewLink: boolean
  isSigningIn: boolean
  /** Consumes the link. Call it from a button, so that a mail scanner cannot. */
  confirmSignIn: () => void
}

export function useSignInLink({ signInToken, onSignedIn }: SignInLinkOptions): SignInLink {
  const { sessions } = useClient()
  const signInTask = useAsyncTask(async () => {
    const session = await sessions.createSession(accountRoutes.createEmailSession, { signInToken })
    onSignedIn(session.returnPath || '/')
  })

  return {
    error: signInTask.errorMessage,
    needsNewLink: hasErrorCode(signInTask.error, 'signInLinkInvalid', 'invalidRequest'),
    isSigningIn: signInTask.isPending,
    confirmSignIn: () => void signInTask.runTask()
  }
}
