import type { ServerContext } from '../context'
import type { PlaylistStore } from '../playlists/playlist-store'
import type { RoomService } from '../rooms/room-service'
import type { AccountStore } from './account-store'
import type { IdentityVerifier } from './identity-verifier'
import type { Mailer } from './mailer'
import type { SingleUseTokenStore } from './single-use-token-store'

export interface AuthDependencies {
  mailer: Mailer
  identityVerifier: IdentityVerifier
  rooms: RoomService
  playlists: PlaylistStore
}

export interface AuthContext extends ServerContext, AuthDependencies {
  accounts: AccountStore
  singleUseTokens: SingleUseTokenStore
}
