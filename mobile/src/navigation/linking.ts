import type { LinkingOptions } from '@react-navigation/native'
import type { RootStackParamList } from './routes'

/** The paths equal the web client's, so one link serves both. */
export function createLinkingOptions(serverUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [serverUrl, 'songround://'],
    config: {
      initialRouteName: 'Home',
      screens: {
        Home: '',
        SignIn: 'sign-in',
        SignInLink: 'sign-in/:signInToken',
        Join: 'join/:code?',
        PairTv: 'pair/:pairCode?',
        CreateRoom: 'rooms/new',
        Room: 'rooms/:roomId',
        Recap: 'rooms/:roomId/recap',
        Playlists: 'playlists',
        PublicPlaylists: 'playlists/public',
        PlaylistDetail: 'playlists/:playlistId',
        Account: 'account',
        Upgrade: 'upgrade'
      }
    }
  }
}
