import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { RoomTabParamList } from '../../navigation/routes'
import { ListMusicIcon, SearchIcon, UsersIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../ui/theme'
import { Touchable } from '../../ui/Touchable'

const TABS = {
  Queue: { Icon: ListMusicIcon, labelKey: 'room.tabs.queue' },
  Search: { Icon: SearchIcon, labelKey: 'room.tabs.search' },
  Members: { Icon: UsersIcon, labelKey: 'room.tabs.members' }
} as const

interface RoomTabBarProps extends BottomTabBarProps {
  pendingCount: number
}

export function RoomTabBar({ state, navigation, pendingCount }: RoomTabBarProps): ReactElement {
  const translate = useTranslate()
  const pendingLabel = translate('room.queue.pendingCount', { count: pendingCount })
  return (
    <View role="tablist" style={[commonStyles.card, styles.bar]}>
      {state.routes.map(({ key, name }, index) => {
        const { Icon, labelKey } = TABS[name as keyof RoomTabParamList]
        const isSelected = index === state.index
        const hasBadge = name === 'Queue' && pendingCount > 0
        const color = isSelected ? colors.accent : colors.textSecondary
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={translate(labelKey)}
            aria-selected={isSelected}
            aria-valuetext={hasBadge ? pendingLabel : undefined}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon color={color} size={22} />
            <Text
              variant="captionLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {translate(labelKey)}
            </Text>
            {hasBadge && (
              <View style={styles.badge}>
                <Text variant="captionLabel" color={colors.onAccent} allowFontScaling={false}>
                  {pendingCount}
                </Text>
              </View>
            )}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: sizes.tabBar / 2,
    backgroundColor: colors.raised
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.capsule
  },
  selected: { backgroundColor: colors.accentTint },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    minWidth: 18,
    alignItems: 'center',
    marginStart: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.capsule,
    backgroundColor: colors.warning
  }
})
