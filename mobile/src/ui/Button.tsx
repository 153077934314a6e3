import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import type { LucideIcon } from './icons'
import { Text } from './Text'
import { colors, radii, sizes, spacing } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  tinted: colors.accent,
  danger: colors.danger,
  plain: colors.accent
}

interface ButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  label: string
  onPress: () => void
  variant?: keyof typeof LABEL_COLORS
  icon?: LucideIcon
  /** A 44 pt capsule, for rows and banners. */
  isCompact?: boolean
  isLoading?: boolean
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && Icon && <Icon color={color} size={isCompact ? 18 : 20} strokeWidth={2.5} />}
      <Text
        variant={isCompact ? 'smallLabel' : 'label'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorderTop },
  tinted: { backgroundColor: colors.accentTint },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: {}
})

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.md
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.capsule
  },
  label: { flexShrink: 1 }
})
