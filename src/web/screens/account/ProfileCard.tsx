import { CircleUserRound, Crown, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import type { Account } from '../../../client/account/useAccount'
import { useDisplayNameForm } from '../../../client/account/useDisplayNameForm'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { IconButton } from '../../ui/IconButton'
import { NameForm } from '../../ui/NameForm'
import { LinkRow, SettingsCard, SettingsRow } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'

function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const form = useDisplayNameForm({ onSaved: onClose })
  return (
    <Sheet title={translate('account.changeName')} onClose={onClose}>
      <NameForm form={form} />
    </Sheet>
  )
}

export function ProfileCard({ account }: { account: Account }): ReactNode {
  const translate = useTranslate()
  const upgradeLink = useLinkWithReturnPath('/upgrade')
  const [isRenaming, setIsRenaming] = useState(false)
  if (!account.user) return null
  return (
    <SettingsCard>
      <SettingsRow
        icon={CircleUserRound}
        label={<bdi>{account.user.displayName}</bdi>}
        description={account.identityLabel}
      >
        <IconButton
          icon={Pencil}
          variant="filled"
          label={translate('account.changeName')}
          onClick={() => setIsRenaming(true)}
        />
      </SettingsRow>
      <LinkRow
        href={upgradeLink.href}
        icon={Crown}
        label={translate('common.premium')}
        description={account.tierDescription}
      />
      {isRenaming && <DisplayNameSheet onClose={() => setIsRenaming(false)} />}
    </SettingsCard>
  )
}
