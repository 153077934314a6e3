import type { ReactElement } from 'react'
import { Switch, View } from 'react-native'
import { ListRow, type ListRowProps } from './ListRow'
import { colors } from './theme'

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'badge' | 'disabled'
> {
  value: boolean
  onValueChange: (value: boolean) => void
}

/** The whole row is the switch, for a finger and for a screen reader. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.description}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={value}
            thumbColor={colors.white}
            trackColor={{ false: colors.controlBorder, true: colors.accent }}
            ios_backgroundColor={colors.controlBorder}
          />
        </View>
      }
      {...props}
    />
  )
}
