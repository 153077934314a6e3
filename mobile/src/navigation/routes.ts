import type { NavigatorScreenParams } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps
} from '@react-navigation/native-stack'

export type RoomTabParamList = {
  Queue: undefined
  Search: undefined
  Members: undefined
}

export type RootStackParamList = {
  Home: undefined
  /** `returnPath` is the link path that the emailed link leads back to after a restart. */
  SignIn: { returnPath?: string } | undefined
  SignInLink: { signInToken: string }
  /** With `isForPairing`, creating the room returns to Pair TV instead of opening the room. */
  CreateRoom: { isForPairing?: boolean } | undefined
  Join: { code?: string } | undefined
  PairTv: { roomId?: string; pairCode?: string } | undefined
  Room: { roomId: string } & Partial<NavigatorScreenParams<RoomTabParamList>>
  HostSettings: undefined
  Recap: { roomId: string }
  Invite: undefined
  RoomMenu: undefined
  EntryMenu: { entryId: string }
  MemberMenu: { userId: string }
  Rating: undefined

  Screens: undefined
  InAppDisplay: { roomId: string; isMirrored: boolean }

  Playlists: undefined
  PublicPlaylists: undefined
  PlaylistDetail: { playlistId: string }
  NewPlaylist: undefined
  RenamePlaylist: { playlistId: string; currentName: string }
  PlaylistSongMenu: { playlistId: string; songId: string }
  SaveSong: { videoId: string }
  AddFromPlaylist: undefined
  Account: undefined
  DisplayName: undefined
  Upgrade: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- `useNavigation` reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only interfaces merge.
    interface RootParamList extends RootStackParamList {}
  }
}
