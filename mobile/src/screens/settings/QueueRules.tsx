import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { ControlButton } from '../../../../src/client/action'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { QueueRuleControls } from '../../../../src/client/settings/setting-controls'
import { IconButton } from '../../ui/IconButton'
import { MinusIcon, PlusIcon, type LucideIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { RowGroup } from '../../ui/RowGroup'
import { SectionTitle } from '../../ui/SectionTitle'
import { Text } from '../../ui/Text'
import { commonStyles } from '../../ui/theme'
import { ToggleRow } from './ToggleRow'

interface QueueRulesProps {
  controls: QueueRuleControls
  disabled?: boolean
  /** Further rows of the same card. */
  children?: ReactNode
}

export function QueueRules({ controls, disabled, children }: QueueRulesProps): ReactElement {
  const translate = useTranslate()
  const stepper = controls.limitStepper

  function renderStepButton(icon: LucideIcon, button: ControlButton): ReactElement {
    return (
      <IconButton
        icon={icon}
        variant="filled"
        label={button.label}
        aria-valuetext={String(stepper?.value)}
        disabled={disabled || button.isDisabled}
        onPress={button.onSelect}
      />
    )
  }

  return (
    <>
      <SectionTitle>{translate('room.settings.queueSection')}</SectionTitle>
      <RowGroup>
        <ToggleRow toggle={controls.approvalToggle} disabled={disabled} />
        <ToggleRow toggle={controls.limitToggle} disabled={disabled} />
        {stepper && (
          <ListRow
            title={stepper.label}
            trailing={
              <View style={commonStyles.row}>
                {renderStepButton(MinusIcon, stepper.decreaseButton)}
                <Text variant="subtitle">{stepper.value}</Text>
                {renderStepButton(PlusIcon, stepper.increaseButton)}
              </View>
            }
          />
        )}
        <ToggleRow toggle={controls.rotationToggle} disabled={disabled} />
        {children}
      </RowGroup>
    </>
  )
}
