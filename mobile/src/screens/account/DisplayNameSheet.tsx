import type { ReactElement } from 'react'
import { useDisplayNameForm } from '../../../../src/client/account/useDisplayNameForm'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useCloseRoute } from '../../navigation/useCloseRoute'
import { NameForm } from '../../ui/NameForm'
import { Sheet } from '../../ui/Sheet'

export function DisplayNameSheet(): ReactElement {
  const translate = useTranslate()
  const form = useDisplayNameForm({ onSaved: useCloseRoute() })
  return (
    <Sheet title={translate('account.changeName')}>
      <NameForm form={form} />
    </Sheet>
  )
}
