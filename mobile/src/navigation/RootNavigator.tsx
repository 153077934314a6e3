import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useTransactionRedemption } from '../../../src/client/premium/useTransactionRedemption'
import { useClient } from '../../../src/client/useClient'
import { useServices } from '../platform/useServices'
import { AccountScreen } from '../screens/account/AccountScreen'
import { DisplayNameSheet } from '../screens/account/DisplayNameSheet'
import { UpgradeScreen } from '../screens/account/UpgradeScreen'
import { inAppDisplayOptions, InAppDisplayScreen } from '../screens/displays/InAppDisplayScreen'
import { ScreensSheet } from '../screens/displays/ScreensSheet'
import { StartScreen } from '../screens/home/StartScreen'
import { JoinScreen } from '../screens/join/JoinScreen'
import { MemberMenuSheet } from '../screens/members/MemberMenuSheet'
import { PairTvScreen } from '../screens/pairing/PairTvScreen'
import { AddFromPlaylistSheet } from '../screens/playlists/AddFromPlaylistSheet'
import { NewPlaylistSheet } from '../screens/playlists/NewPlaylistSheet'
import { PlaylistDetailScreen } from '../screens/playlists/PlaylistDetailScreen'
import { PlaylistSongMenuSheet } from '../screens/playlists/PlaylistSongMenuSheet'
import { PlaylistsScreen } from '../screens/playlists/PlaylistsScreen'
import { PublicPlaylistsScreen } from '../screens/playlists/PublicPlaylistsScreen'
import { RenamePlaylistSheet } from '../screens/playlists/RenamePlaylistSheet'
import { SaveSongSheet } from '../screens/playlists/SaveSongSheet'
import { EntryMenuSheet } from '../screens/queue/EntryMenuSheet'
import { RatingSheet } from '../screens/rating/RatingSheet'
import { RecapScreen } from '../screens/recap/RecapScreen'
import { InviteSheet } from '../screens/room/InviteSheet'
import { RoomMenuSheet } from '../screens/room/RoomMenuSheet'
import { RoomScreen } from '../screens/room/RoomScreen'
import { CreateRoomScreen } from '../screens/settings/CreateRoomScreen'
import { HostSettingsScreen } from '../screens/settings/HostSettingsScreen'
import { SignInLinkScreen } from '../screens/sign-in/SignInLinkScreen'
import { SignInScreen } from '../screens/sign-in/SignInScreen'
import { createLinkingOptions } from './linking'
import { navigationTheme, sheetOptions } from './navigation-theme'
import { RootLayout } from './RootLayout'
import type { RootStackParamList } from './routes'

const Stack = createNativeStackNavigator<RootStackParamList>()

function renderLayout({ children }: { children: ReactNode }): ReactElement {
  return <RootLayout>{children}</RootLayout>
}

export function RootNavigator(): ReactElement {
  const { serverUrl } = useClient().platform
  const linking = useMemo(() => createLinkingOptions(serverUrl), [serverUrl])
  const animation = useReducedMotion() ? 'fade' : 'default'
  useTransactionRedemption(useServices().billing)
  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <Stack.Navigator layout={renderLayout} screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={StartScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen
          name="SignInLink"
          component={SignInLinkScreen}
          getId={({ params }) => params.signInToken}
        />
        <Stack.Screen name="CreateRoom" component={CreateRoomScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="PairTv" component={PairTvScreen} />
        <Stack.Screen name="Room" component={RoomScreen} />
        <Stack.Screen name="HostSettings" component={HostSettingsScreen} />
        <Stack.Screen name="Recap" component={RecapScreen} />
        <Stack.Screen
          name="InAppDisplay"
          component={InAppDisplayScreen}
          options={inAppDisplayOptions}
        />
        <Stack.Screen name="Playlists" component={PlaylistsScreen} />
        <Stack.Screen name="PublicPlaylists" component={PublicPlaylistsScreen} />
        <Stack.Screen name="PlaylistDetail" component={PlaylistDetailScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Group screenOptions={sheetOptions}>
          <Stack.Screen name="Invite" component={InviteSheet} />
          <Stack.Screen name="RoomMenu" component={RoomMenuSheet} />
          <Stack.Screen name="EntryMenu" component={EntryMenuSheet} />
          <Stack.Screen name="MemberMenu" component={MemberMenuSheet} />
          <Stack.Screen name="Rating" component={RatingSheet} />
          <Stack.Screen name="Screens" component={ScreensSheet} />
          <Stack.Screen name="SaveSong" component={SaveSongSheet} />
          <Stack.Screen name="AddFromPlaylist" component={AddFromPlaylistSheet} />
          <Stack.Screen name="NewPlaylist" component={NewPlaylistSheet} />
          <Stack.Screen name="RenamePlaylist" component={RenamePlaylistSheet} />
          <Stack.Screen name="PlaylistSongMenu" component={PlaylistSongMenuSheet} />
          <Stack.Screen name="DisplayName" component={DisplayNameSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
