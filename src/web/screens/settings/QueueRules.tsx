import { Minus, Plus } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { QueueRuleControls } from '../../../client/settings/setting-controls'
import { bindButton } from '../../ui/bind-controls'
import { IconButton } from '../../ui/IconButton'
import { Section } from '../../ui/Section'
import { SettingsCard, SettingsRow } from '../../ui/SettingsCard'
import { ToggleRow } from './ToggleRow'

interface QueueRulesProps {
  controls: QueueRuleControls
  /** Further rows of the same card. */
  children?: ReactNode
}

export function QueueRules({ controls, children }: QueueRulesProps): ReactNode {
  const translate = useTranslate()
  const stepper = controls.limitStepper
  return (
    <Section title={translate('room.settings.queueSection')}>
      <SettingsCard>
        <ToggleRow toggle={controls.approvalToggle} />
        <ToggleRow toggle={controls.limitToggle} />
        {stepper && (
          <SettingsRow label={stepper.label}>
            <IconButton icon={Minus} variant="filled" {...bindButton(stepper.decreaseButton)} />
            <output aria-label={stepper.label} className="mono">
              {stepper.value}
            </output>
            <IconButton icon={Plus} variant="filled" {...bindButton(stepper.increaseButton)} />
          </SettingsRow>
        )}
        <ToggleRow toggle={controls.rotationToggle} />
        {children}
      </SettingsCard>
    </Section>
  )
}
