import type { ReactNode } from 'react'
import { Route, Switch } from 'wouter'
import { JoinScreen } from './screens/join/JoinScreen'
import { RoomScreen } from './screens/room/RoomScreen'
import { NotFoundScreen } from './shell/NotFoundScreen'
import { loadLazily } from './ui/load-lazily'

// A new guest downloads only Join and Room.
const HomeScreen = loadLazily(() => import('./screens/home/HomeScreen'), 'HomeScreen')
const SignInScreen = loadLazily(() => import('./screens/sign-in/SignInScreen'), 'SignInScreen')
const SignInLinkScreen = loadLazily(
  () => import('./screens/sign-in/SignInLinkScreen'),
  'SignInLinkScreen'
)
const CreateRoomScreen = loadLazily(
  () => import('./screens/settings/CreateRoomScreen'),
  'CreateRoomScreen'
)
const PairTvScreen = loadLazily(() => import('./screens/pairing/PairTvScreen'), 'PairTvScreen')
const RecapScreen = loadLazily(() => import('./screens/recap/RecapScreen'), 'RecapScreen')
const PlaylistsScreen = loadLazily(
  () => import('./screens/playlists/PlaylistsScreen'),
  'PlaylistsScreen'
)
const PublicPlaylistsScreen = loadLazily(
  () => import('./screens/playlists/PublicPlaylistsScreen'),
  'PublicPlaylistsScreen'
)
const PlaylistDetailScreen = loadLazily(
  () => import('./screens/playlists/PlaylistDetailScreen'),
  'PlaylistDetailScreen'
)
const AccountScreen = loadLazily(() => import('./screens/account/AccountScreen'), 'AccountScreen')
const UpgradeScreen = loadLazily(() => import('./screens/account/UpgradeScreen'), 'UpgradeScreen')
const PrivacyScreen = loadLazily(() => import('./screens/account/PrivacyScreen'), 'PrivacyScreen')
const TermsScreen = loadLazily(() => import('./screens/account/TermsScreen'), 'TermsScreen')

export function Routes(): ReactNode {
  return (
    <Switch>
      <Route path="/">{() => <HomeScreen />}</Route>
      <Route path="/sign-in">{() => <SignInScreen />}</Route>
      <Route path="/sign-in/:token">
        {({ token }) => <SignInLinkScreen signInToken={token} />}
      </Route>
      <Route path="/join/:code?">{({ code }) => <JoinScreen key={code} linkCode={code} />}</Route>
      <Route path="/pair/:code?">
        {({ code }) => <PairTvScreen key={code} linkPairCode={code} />}
      </Route>
      <Route path="/rooms/new">{() => <CreateRoomScreen />}</Route>
      <Route path="/rooms/:id">{({ id }) => <RoomScreen key={id} roomId={id} />}</Route>
      <Route path="/rooms/:id/recap">{({ id }) => <RecapScreen key={id} roomId={id} />}</Route>
      <Route path="/playlists">{() => <PlaylistsScreen />}</Route>
      <Route path="/playlists/public">{() => <PublicPlaylistsScreen />}</Route>
      <Route path="/playlists/:id">
        {({ id }) => <PlaylistDetailScreen key={id} playlistId={id} />}
      </Route>
      <Route path="/account">{() => <AccountScreen />}</Route>
      <Route path="/upgrade">{() => <UpgradeScreen />}</Route>
      <Route path="/privacy">{() => <PrivacyScreen />}</Route>
      <Route path="/terms">{() => <TermsScreen />}</Route>
      <Route>{() => <NotFoundScreen />}</Route>
    </Switch>
  )
}
