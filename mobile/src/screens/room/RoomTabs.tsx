import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { RoomTabParamList } from '../../navigation/routes'
import { commonStyles, radii, spacing } from '../../ui/theme'
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible'
import { useLayout } from '../../ui/useLayout'
import { MembersPanel } from '../members/MembersPanel'
import { NextSingerBanner } from '../../ui/NextSingerBanner'
import { NowPlayingDock } from '../playback/NowPlayingDock'
import { QueuePanel } from '../queue/QueuePanel'
import { SearchPanel } from '../search/SearchPanel'
import { RoomTabBar } from './RoomTabBar'

const Tab = createBottomTabNavigator<RoomTabParamList>()

/** In a wide window, the queue leaves the tabs and stays beside them. */
export function RoomTabs({ pendingCount }: { pendingCount: number }): ReactElement {
  const { isWide, isShort } = useLayout()
  const isKeyboardVisible = useIsKeyboardVisible()

  function renderTabBar(props: BottomTabBarProps): ReactElement {
    // A short screen needs the dock's height for search results.
    const isDockCollapsed = isShort && props.state.routes[props.state.index]?.name === 'Search'
    const dock = isDockCollapsed ? <NextSingerBanner style={styles.banner} /> : <NowPlayingDock />
    return (
      <View style={isKeyboardVisible && styles.hidden}>
        {!isWide && dock}
        <RoomTabBar {...props} pendingCount={pendingCount} />
      </View>
    )
  }

  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={commonStyles.fill}>
          <QueuePanel />
          <NowPlayingDock />
        </View>
      )}
      <View style={commonStyles.fill}>
        <Tab.Navigator
          tabBar={renderTabBar}
          screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
        >
          {!isWide && <Tab.Screen name="Queue" component={QueuePanel} />}
          <Tab.Screen name="Search" component={SearchPanel} />
          <Tab.Screen name="Members" component={MembersPanel} />
        </Tab.Navigator>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  scene: { backgroundColor: 'transparent' },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm, borderRadius: radii.capsule },
  hidden: { display: 'none' }
})
