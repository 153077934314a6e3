import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ChevronRightIcon, ListMusicIcon, type LucideIcon } from '../../ui/icons'
import { IconTile } from '../../ui/IconTile'
import { ListRow } from '../../ui/ListRow'
import { colors, commonStyles, spacing } from '../../ui/theme'
import { useLayout } from '../../ui/useLayout'

const MIN_LINK_WIDTH = 170

interface PlaylistCardProps {
  row: { name: string; detail: string }
  icon?: LucideIcon
  onPress: () => void
  /** A control at the trailing edge, which replaces the chevron. It wraps when the card is narrow. */
  children?: ReactNode
}

export function PlaylistCard({
  row,
  icon = ListMusicIcon,
  onPress,
  children
}: PlaylistCardProps): ReactElement {
  const { isNarrow } = useLayout()
  const { fontScale } = useWindowDimensions()
  return (
    <View style={[commonStyles.card, styles.card]}>
      <ListRow
        aria-label={`${row.name}, ${row.detail}`}
        leading={!isNarrow && <IconTile icon={icon} />}
        title={row.name}
        description={row.detail}
        trailing={!children && <ChevronRightIcon color={colors.textSecondary} size={20} />}
        onPress={onPress}
        style={[styles.link, { flexBasis: MIN_LINK_WIDTH * fontScale }]}
      />
      {children && <View style={styles.control}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end'
  },
  link: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  control: { paddingEnd: spacing.sm, paddingVertical: spacing.sm }
})
