import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native'
import type { LucideIcon } from './icons'
import { Text } from './Text'
import { colors, commonStyles, spacing } from './theme'
import { useAnnouncement } from './useAnnouncement'

const MIN_MESSAGE_WIDTH = 180

interface BannerProps {
  icon: LucideIcon
  message: string
  isWarning?: boolean
  style?: StyleProp<ViewStyle>
  /** Compact buttons. They wrap below the message when the banner is narrow. */
  children?: ReactNode
}

/** A notice that the screen reader announces when it appears. */
export function Banner({
  icon: Icon,
  message,
  isWarning,
  style,
  children
}: BannerProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  useAnnouncement(message)
  return (
    <View
      style={[
        commonStyles.card,
        commonStyles.row,
        styles.banner,
        isWarning && styles.warning,
        style
      ]}
    >
      <View
        style={[commonStyles.row, styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        <Icon color={isWarning ? colors.warning : colors.accent} size={20} />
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
  warning: { borderColor: colors.warning, borderTopColor: colors.warning },
  message: { flexGrow: 1, flexShrink: 1 }
})
