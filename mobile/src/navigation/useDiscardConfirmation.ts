import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { confirmDestructiveAction } from '../../../src/client/confirm-action'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { useClient } from '../../../src/client/useClient'

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/** Asks before Back, or its gesture, discards typed text. Other navigation proceeds unasked. */
export function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const client = useClient()
  const translate = useTranslate()
  const navigation = useNavigation()
  usePreventRemove(hasUnsavedText, async ({ data: { action } }) => {
    const texts = {
      title: translate('phone.discardTitle'),
      message: translate('phone.discardMessage'),
      confirmLabel: translate('phone.discard')
    }
    const isBack = BACK_ACTION_TYPES.includes(action.type)
    if (!isBack || (await confirmDestructiveAction(client, texts))) navigation.dispatch(action)
  })
}
