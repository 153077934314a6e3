import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { ErrorText } from './ErrorText'
import type { LucideIcon } from './icons'
import { Text } from './Text'
import { colors, fonts, fontSizes, radii, sizes, spacing } from './theme'

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Replaces the visible label, as in a search field. */
  icon?: LucideIcon
  hint?: string
  error?: string | null
  trailing?: ReactNode
}

export function TextField({
  label,
  icon: Icon,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={styles.field}>
      {!Icon && (
        <Text aria-hidden variant="smallLabel" color={colors.textSecondary}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {Icon && <Icon color={colors.textSecondary} size={20} style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          disableFullscreenUI
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {!error && !!hint && <Text variant="small">{hint}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.panel
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginStart: spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: fonts.regular.postScriptName,
    fontSize: fontSizes.body
  }
})
