import type { ReactElement, ReactNode } from 'react'
import type { Toggle } from '../../../../src/client/settings/setting-controls'
import { SwitchRow } from '../../ui/SwitchRow'

interface ToggleRowProps {
  toggle: Toggle
  badge?: ReactNode
  disabled?: boolean
}

export function ToggleRow({ toggle, ...props }: ToggleRowProps): ReactElement {
  const { label, description, value, setValue } = toggle
  return (
    <SwitchRow
      title={label}
      description={description}
      value={value}
      onValueChange={setValue}
      {...props}
    />
  )
}
