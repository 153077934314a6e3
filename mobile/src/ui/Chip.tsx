import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LucideIcon } from './icons'
import { Text } from './Text'
import { colors, radii, sizes, spacing } from './theme'
import { Touchable } from './Touchable'

interface ChipProps {
  label: string
  icon?: LucideIcon
  isSelected?: boolean
  onPress: () => void
}

export function Chip({ label, icon: Icon, isSelected, onPress }: ChipProps): ReactElement {
  const color = isSelected ? colors.onAccent : colors.text
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon color={color} size={16} />}
        <Text variant="smallLabel" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.capsule
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 }
})
