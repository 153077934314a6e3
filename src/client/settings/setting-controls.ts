import type { TFunction } from 'i18next'
import { PER_PERSON_LIMIT } from '../../shared/limits'
import { isInRange } from '../../shared/protocol/validation'
import type { ControlButton } from '../action'

export type SettingName =
  'requireApproval' | 'perPersonLimit' | 'rotation' | 'locked' | 'password' | 'scoringOn'

export interface Toggle {
  label: string
  description: string
  value: boolean
  setValue: (value: boolean) => void
}

export interface Stepper {
  label: string
  value: number
  decreaseButton: ControlButton
  increaseButton: ControlButton
}

export interface QueueRules {
  requireApproval: boolean
  perPersonLimit: number | null
  rotation: boolean
}

/** The controls that Create Room and Host Settings share. */
export interface QueueRuleControls {
  approvalToggle: Toggle
  limitToggle: Toggle
  /** Null while the limit is off. */
  limitStepper: Stepper | null
  rotationToggle: Toggle
}

export function createToggle(
  translate: TFunction,
  name: SettingName,
  value: boolean,
  setValue: (value: boolean) => void
): Toggle {
  const label = translate(`room.settings.${name}.label`)
  return { label, description: translate(`room.settings.${name}.description`), value, setValue }
}

function createLimitStepper(
  translate: TFunction,
  limit: number,
  setLimit: (limit: number) => void
): Stepper {
  function createButton(label: string, nextLimit: number): ControlButton {
    return {
      label,
      isDisabled: !isInRange(nextLimit, PER_PERSON_LIMIT),
      onSelect: () => setLimit(nextLimit)
    }
  }
  return {
    label: translate('room.settings.songsPerPerson'),
    value: limit,
    decreaseButton: createButton(translate('room.settings.decreaseLimit'), limit - 1),
    increaseButton: createButton(translate('room.settings.increaseLimit'), limit + 1)
  }
}

export function createQueueRuleControls(
  translate: TFunction,
  { requireApproval, perPersonLimit, rotation }: QueueRules,
  changeRules: (changes: Partial<QueueRules>) => void
): QueueRuleControls {
  const setLimit = (limit: number | null): void => changeRules({ perPersonLimit: limit })
  return {
    approvalToggle: createToggle(translate, 'requireApproval', requireApproval, isOn =>
      changeRules({ requireApproval: isOn })
    ),
    limitToggle: createToggle(translate, 'perPersonLimit', perPersonLimit !== null, isOn =>
      setLimit(isOn ? PER_PERSON_LIMIT.default : null)
    ),
    limitStepper:
      perPersonLimit === null ? null : createLimitStepper(translate, perPersonLimit, setLimit),
    rotationToggle: createToggle(translate, 'rotation', rotation, isOn =>
      changeRules({ rotation: isOn })
    )
  }
}
