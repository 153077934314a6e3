import type { VideoSearch } from '../catalog/video-search'
import type { ServerContext } from '../context'
import type { TvStatePublisher } from '../displays/tv-state-publisher'
import type { PlaylistStore } from '../playlists/playlist-store'
import type { SocketServer } from '../realtime/socket-types'
import type { TaskTracker } from '../realtime/task-tracker'
import type { AttemptLimiter } from './attempt-limiter'
import type { CommandRunner } from './command-runner'
import type { RoomStore } from './room-store'

/** The services that the routes, socket handlers and jobs of rooms and displays share. */
export interface RoomContext extends ServerContext {
  io: SocketServer
  roomStore: RoomStore
  runner: CommandRunner
  tvStates: TvStatePublisher
  attempts: AttemptLimiter
  tasks: TaskTracker
  videoSearch: VideoSearch
  playlists: PlaylistStore
}
