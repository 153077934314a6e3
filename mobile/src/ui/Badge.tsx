import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LucideIcon } from './icons'
import { Text } from './Text'
import { colors, radii, spacing } from './theme'

interface BadgeProps {
  label: string
  color?: string
  icon?: LucideIcon
}

/** A status label that cannot be pressed. */
export function Badge({
  label,
  color = colors.textSecondary,
  icon: Icon
}: BadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      {Icon && <Icon color={color} size={12} strokeWidth={2.5} />}
      <Text variant="captionLabel" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.cardBorder
  },
  label: { flexShrink: 1 }
})
