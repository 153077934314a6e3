import type { Client } from './create-client'
import type { Confirmation } from './platform'

/** Asks before an action that cannot be undone. */
export function confirmDestructiveAction(
  { platform, languages }: Client,
  texts: Pick<Confirmation, 'title' | 'message' | 'confirmLabel'>
): Promise<boolean> {
  const cancelLabel = languages.i18n.t('common.cancel')
  return platform.requestConfirmation({ ...texts, cancelLabel, isDestructive: true })
}
