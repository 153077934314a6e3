import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { LucideIcon } from './icons'
import { colors, radii, sizes } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

const VARIANT_COLORS = {
  plain: { color: colors.text, backgroundColor: 'transparent' },
  filled: { color: colors.text, backgroundColor: colors.cardBorder },
  tinted: { color: colors.accent, backgroundColor: colors.accentTint },
  solid: { color: colors.onAccent, backgroundColor: colors.white }
}

interface IconButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANT_COLORS
  size?: number
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { color, backgroundColor } = VARIANT_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...props}
    >
      <Icon color={color} fill={variant === 'solid' ? color : 'none'} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule }
})
