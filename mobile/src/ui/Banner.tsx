import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import type { LucideIcon } from './icons'
import { Text } from './Text'
import { colors, commonStyles, spacing } from './theme'
import { useAnnouncement } from './useAnnouncement'

interface BannerProps {
  icon: LucideIcon
  message: string
  /** The colour of `icon`. */
  color?: string
  style?: StyleProp<ViewStyle>
  /** Compact buttons. They wrap below the message when the banner is narrow. */
  children?: ReactNode
}

/** A notice that the screen reader announces when it appears. */
export function Banner({
  icon: Icon,
  message,
  color = colors.accent,
  style,
  children
}: BannerProps): ReactElement {
  useAnnouncement(message)
  return (
    <View style={[commonStyles.card, commonStyles.row, styles.banner, style]}>
      <View style={[commonStyles.row, styles.message]}>
        <Icon color={color} size={20} />
        <Text variant="small" color={colors.text} style={commonStyles.fill}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm
  },
  message: { flexGrow: 1, flexBasis: 140 }
})
