import { ShieldOff } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { HostSettings } from '../../../client/settings/useHostSettings'
import { IconButton } from '../../ui/IconButton'
import { SettingsCard, SettingsRow } from '../../ui/SettingsCard'

export function ModeratorList({ settings }: { settings: HostSettings }): ReactNode {
  const translate = useTranslate()
  const { moderatorRows, runMemberAction } = settings
  const demoteLabel = translate('room.members.actions.demote')
  return (
    <SettingsCard>
      {moderatorRows.map(({ id, name }) => (
        <SettingsRow key={id} label={name}>
          <IconButton
            icon={ShieldOff}
            variant="filled"
            label={`${demoteLabel}: ${name}`}
            onClick={() => runMemberAction(id, 'demote')}
          />
        </SettingsRow>
      ))}
      {moderatorRows.length === 0 && (
        <SettingsRow label={null} description={translate('room.settings.noModerators')} />
      )}
    </SettingsCard>
  )
}
