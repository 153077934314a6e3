import type { ReactNode } from 'react'
import type { Toggle } from '../../../client/settings/setting-controls'
import { SwitchRow } from '../../ui/SettingsCard'

export function ToggleRow({ toggle, badge }: { toggle: Toggle; badge?: ReactNode }): ReactNode {
  const { value, setValue, ...texts } = toggle
  return <SwitchRow {...texts} badge={badge} isOn={value} onChange={setValue} />
}
