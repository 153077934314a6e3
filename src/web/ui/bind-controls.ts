import type { ControlButton } from '../../client/action'
import type { TextField } from '../../client/forms/useTextField'

interface FieldProps extends Omit<TextField, 'setValue'> {
  onChangeText: (text: string) => void
}

/** The props of the `TextField` that shows `field`. */
export function bindField({ setValue, ...field }: TextField): FieldProps {
  return { ...field, onChangeText: setValue }
}

/** The props of the `IconButton` that shows `button`. */
export function bindButton(button: ControlButton): {
  label: string
  disabled: boolean
  onClick: () => void
} {
  return { label: button.label, disabled: button.isDisabled, onClick: button.onSelect }
}
