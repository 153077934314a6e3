import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text } from './Text'
import { colors, commonStyles, spacing } from './theme'
import { Thumbnail } from './Thumbnail'
import { useLayout } from './useLayout'

interface SongRowProps {
  title: string
  thumbUrl: string
  /** Short texts and badges below the title. */
  details?: ReactNode
  /** Icon buttons at the trailing edge. */
  trailing?: ReactNode
  /** Shown before the thumbnail. */
  dragHandle?: ReactNode
  /** A full-width row of buttons. */
  footer?: ReactNode
  isHighlighted?: boolean
  style?: StyleProp<ViewStyle>
}

export function SongRow({
  title,
  thumbUrl,
  details,
  trailing,
  dragHandle,
  footer,
  isHighlighted,
  style
}: SongRowProps): ReactElement {
  const { isNarrow } = useLayout()
  const detailList = <View style={styles.details}>{details}</View>
  const buttons = <View style={styles.buttons}>{trailing}</View>
  return (
    <View
      role="listitem"
      style={[commonStyles.card, styles.card, isHighlighted && styles.highlighted, style]}
    >
      <View style={styles.line}>
        {dragHandle && <View style={styles.dragHandle}>{dragHandle}</View>}
        <Thumbnail url={thumbUrl} width={isNarrow ? 64 : 80} />
        <View accessible style={styles.text}>
          <Text variant="smallLabel" numberOfLines={2}>
            {title}
          </Text>
          {!isNarrow && detailList}
        </View>
        {!isNarrow && buttons}
      </View>
      {isNarrow && (
        <View style={styles.line}>
          <View accessible style={commonStyles.fill}>
            {detailList}
          </View>
          {buttons}
        </View>
      )}
      {footer}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingStart: spacing.md },
  highlighted: { borderColor: colors.accent, borderTopColor: colors.accent },
  line: { flexDirection: 'row', alignItems: 'center' },
  dragHandle: { marginStart: -spacing.md, marginEnd: -spacing.sm, zIndex: 1 },
  text: { flex: 1, gap: spacing.xs, marginStart: spacing.md, paddingVertical: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2
  },
  buttons: { flexDirection: 'row', alignItems: 'center' }
})
