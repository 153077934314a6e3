import { StyleSheet } from 'react-native'
import { colors, radii, spacing } from '../../../src/shared/theme'

export * from '../../../src/shared/theme'

const MAX_CONTENT_WIDTH = 640

/** The font scale limit of text in fixed bars, which must leave room for the content between them. */
export const MAX_BAR_FONT_SCALE = 1.2

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Limits the line length on a tablet. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderTopColor: colors.cardBorderTop,
    borderRadius: radii.md
  },
  cardContent: { gap: spacing.md, padding: spacing.lg },
  /** The `contentContainerStyle` of a list of cards. */
  listContent: { flexGrow: 1, padding: spacing.md, gap: spacing.sm }
})
