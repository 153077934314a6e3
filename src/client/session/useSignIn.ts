import { useState } from 'react'
import { selectLanguage } from '../../shared/i18n/languages'
import { MINUTE_MS, SIGN_IN_TOKEN_LIFETIME_MS } from '../../shared/limits'
import { accountRoutes, emailSchema } from '../../shared/protocol/accounts'
import { displayNameSchema } from '../../shared/protocol/fields'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTextField, type TextField } from '../forms/useTextField'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { useUser } from './useUser'

export interface SignInForm {
  /** True once an account is signed in, possibly by a link opened in another tab. */
  isSignedIn: boolean
  email: TextField
  /** Optional; it names a new account. */
  displayName: TextField
  /** Tells a guest that their songs are kept. */
  guestNote: string | null
  /** Replaces the form once the link has been sent. */
  sentMessage: string | null
  error: string | null
  isSending: boolean
  sendLink: () => void
  /** Returns from `sentMessage` to the form. */
  editEmail: () => void
}

/** `returnPath` is the application path that the emailed link leads back to. */
export function useSignIn({ returnPath }: { returnPath?: string } = {}): SignInForm {
  const { sessions, languages, platform } = useClient()
  const translate = useTranslate()
  const user = useUser()
  const emailInput = useTextField(translate('common.signIn.emailLabel'))
  const nameInput = useTextField(translate('common.signIn.nameLabel'), user?.displayName)
  const [sentEmail, setSentEmail] = useState<string | null>(null)

  const sendTask = useAsyncTask(async () => {
    const email = emailInput.validateValue(emailSchema)
    const hasName = nameInput.field.value.trim() !== ''
    const displayName = hasName ? nameInput.validateValue(displayNameSchema) : undefined
    if (email === null || displayName === null) return

    const route = accountRoutes.sendSignInLink
    await sessions.sendRequest(route, {
      email,
      displayName,
      language: selectLanguage([languages.i18n.language]),
      // The path can come from a URL; an invalid one is omitted so that it does not block sign-in.
      returnPath: route.input.shape.returnPath.safeParse(returnPath).data
    })
    if (sentEmail) platform.showToast(translate('common.signIn.resent'), 'success')
    setSentEmail(email)
  })

  const minutes = SIGN_IN_TOKEN_LIFETIME_MS / MINUTE_MS
  return {
    isSignedIn: user?.isAnonymous === false,
    email: emailInput.field,
    displayName: nameInput.field,
    guestNote: user?.isAnonymous ? translate('common.signIn.guestNote') : null,
    sentMessage: sentEmail && translate('common.signIn.sentMessage', { email: sentEmail, minutes }),
    error: sendTask.errorMessage,
    isSending: sendTask.isPending,
    sendLink: () => void sendTask.runTask(),
    editEmail: () => setSentEmail(null)
  }
}
