import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useHostSettings } from '../../../client/settings/useHostSettings'
import { Button } from '../../ui/Button'
import { Form } from '../../ui/Form'
import { PremiumBadge } from '../../ui/PremiumBadge'
import { RoomPasswordField } from '../../ui/RoomPasswordField'
import { Section } from '../../ui/Section'
import { SettingsCard, SettingsDetail } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'
import { ReconnectingBanner } from '../room/ReconnectingBanner'
import { useRoomNavigation } from '../room/useRoomNavigation'
import { ModeratorList } from './ModeratorList'
import { QueueRules } from './QueueRules'
import { ToggleRow } from './ToggleRow'

export function HostSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const settings = useHostSettings(useRoomNavigation())
  if (!settings) return null
  return (
    <Sheet title={translate('room.settings.title')} onClose={onClose}>
      {settings.isDisabled && <ReconnectingBanner />}
      <fieldset className="stack" disabled={settings.isDisabled}>
        <QueueRules controls={settings}>
          <ToggleRow
            toggle={settings.scoringToggle}
            badge={settings.needsPremiumForScoring && <PremiumBadge />}
          />
        </QueueRules>
        <Section title={translate('room.settings.accessSection')}>
          <SettingsCard>
            <ToggleRow toggle={settings.lockToggle} />
            <ToggleRow toggle={settings.passwordToggle} />
            {settings.password && (
              <SettingsDetail>
                <Form onSubmit={settings.savePassword}>
                  <RoomPasswordField field={settings.password} hint={settings.passwordHint} />
                  <Button
                    type="submit"
                    variant="tinted"
                    isCompact
                    isBusy={settings.isSavingPassword}
                  >
                    {translate('room.settings.savePassword')}
                  </Button>
                </Form>
              </SettingsDetail>
            )}
          </SettingsCard>
        </Section>
        <Section title={translate('room.settings.moderators')}>
          <ModeratorList settings={settings} />
        </Section>
        <Button variant="danger" onClick={settings.endNight}>
          {translate('room.settings.endNight')}
        </Button>
      </fieldset>
    </Sheet>
  )
}
