import { compact } from 'es-toolkit'
import { accountRoutes } from '../../shared/protocol/accounts'
import type { ControlButton } from '../action'
import { confirmDestructiveAction } from '../confirm-action'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'

export interface SessionActions {
  /** Null for a guest, who could not sign in to the same session again. */
  signOutButton: ControlButton | null
  deleteButton: ControlButton
}

/** The session stays on the device until the server has revoked it, so a failure can be retried. */
export function useSessionActions({
  onSessionEnded
}: {
  onSessionEnded: () => void
}): SessionActions {
  const client = useClient()
  const { sessions, platform, showError } = client
  const translate = useTranslate()
  const user = useUser()
  const deletionKey = user?.isAnonymous ? 'account.guestDeletion' : 'account.deletion'
  const { runTask, isPending } = useAsyncTask((action: () => Promise<void>) =>
    action().catch(showError)
  )

  async function endSession(message: string): Promise<void> {
    await sessions.clearSession()
    platform.showToast(message, 'success')
    onSessionEnded()
  }

  async function signOut(): Promise<void> {
    await sessions.sendRequest(accountRoutes.deleteSession, {})
    await endSession(translate('account.signedOut'))
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(client, {
      title: translate(`${deletionKey}.title`),
      message: compact([
        translate(`${deletionKey}.message`),
        user?.premium === 'yearly' && translate('account.subscriptionWarning')
      ]).join(' '),
      confirmLabel: translate('account.confirmDeletion')
    })
    if (!isConfirmed) return
    await sessions.sendRequest(accountRoutes.deleteAccount, {})
    await endSession(translate(`${deletionKey}.done`))
  }

  function createButton(label: string, action: () => Promise<void>): ControlButton {
    return { label, isDisabled: isPending, onSelect: () => void runTask(action) }
  }

  return {
    signOutButton: user?.isAnonymous ? null : createButton(translate('account.signOut'), signOut),
    deleteButton: createButton(translate(`${deletionKey}.label`), deleteAccount)
  }
}
