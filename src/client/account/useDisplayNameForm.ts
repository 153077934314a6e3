import { accountRoutes } from '../../shared/protocol/accounts'
import { displayNameSchema } from '../../shared/protocol/fields'
import { useSingleFieldForm, type SingleFieldForm } from '../forms/useSingleFieldForm'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'

export function useDisplayNameForm({ onSaved }: { onSaved: () => void }): SingleFieldForm {
  const { sessions, platform } = useClient()
  const translate = useTranslate()
  return useSingleFieldForm({
    label: translate('account.displayName'),
    submitLabel: translate('common.save'),
    initialValue: useUser()?.displayName,
    schema: displayNameSchema,
    async saveValue(displayName) {
      const { user } = await sessions.sendRequest(accountRoutes.updateAccount, { displayName })
      await sessions.updateUser(user)
      platform.showToast(translate('account.nameSaved'), 'success')
      onSaved()
    }
  })
}
