import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { colors, fonts, fontSizes } from './theme'

const MAX_HEADLINE_FONT_SCALE = 1.3

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles
  color?: string
  isCentered?: boolean
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const isHeadline = variantStyles[variant].fontSize >= fontSizes.title
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_FONT_SCALE : undefined}
      style={[variantStyles[variant], !!color && { color }, isCentered && styles.centered, style]}
      {...props}
    />
  )
}

const regular = { fontFamily: fonts.regular.postScriptName, color: colors.text }
const bold = { fontFamily: fonts.bold.postScriptName, color: colors.text }
const mono = { fontFamily: fonts.mono.postScriptName, color: colors.text }

// The line heights leave room for stacked Vietnamese diacritics.
const variantStyles = StyleSheet.create({
  display: { ...bold, fontSize: fontSizes.display, lineHeight: 50, letterSpacing: -1 },
  title: { ...bold, fontSize: fontSizes.title, lineHeight: 36, letterSpacing: -0.5 },
  subtitle: { ...bold, fontSize: fontSizes.subtitle, lineHeight: 24 },
  label: { ...bold, fontSize: fontSizes.body, lineHeight: 22 },
  body: { ...regular, fontSize: fontSizes.body, lineHeight: 22 },
  smallLabel: { ...bold, fontSize: fontSizes.small, lineHeight: 19 },
  small: { ...regular, fontSize: fontSizes.small, lineHeight: 19, color: colors.textSecondary },
  captionLabel: { ...bold, fontSize: fontSizes.caption, lineHeight: 16 },
  caption: { ...regular, fontSize: fontSizes.caption, lineHeight: 16, color: colors.textSecondary },
  code: { ...mono, fontSize: fontSizes.title, lineHeight: 38, letterSpacing: 4 },
  time: { ...mono, fontSize: fontSizes.caption, lineHeight: 16, color: colors.textSecondary }
})

const styles = StyleSheet.create({ centered: { textAlign: 'center' } })
