import { playlistRoutes } from '../../shared/protocol/playlists'
import type { VideoSearch } from '../catalog/video-search'
import type { ServerContext } from '../context'
import type { RoomService } from '../rooms/room-service'
import type { PlaylistStore } from './playlist-store'

interface PlaylistDependencies {
  playlists: PlaylistStore
  rooms: RoomService
  videoSearch: VideoSearch
}

export function addPlaylistRoutes(
  { api }: ServerContext,
  { playlists: { reader, editor, follows }, rooms, videoSearch }: PlaylistDependencies
): void {
  api.addRoute(playlistRoutes.listPlaylists, async ({ session: { user } }) => ({
    playlists: await reader.listOwnPlaylists(user.id),
    followedPlaylists: await reader.listFollowedPlaylists(user.id)
  }))

  api.addRoute(playlistRoutes.searchPublicPlaylists, ({ input, session: { user } }) =>
    reader.searchPublicPlaylists(input.q ?? '', Number(input.cursor ?? 0), user.id)
  )

  api.addRoute(playlistRoutes.createPlaylist, async ({ input, session: { user } }) => {
    const videos = input.roomId ? await rooms.listPlayedVideos(input.roomId, user.id) : []
    const playlistId = await editor.createPlaylist(user, input.name, videos)
    const playlist = await reader.getPlaylist(playlistId, user.id)
    return { playlist, truncatedCount: videos.length - playlist.songCount }
  })

  api.addRoute(playlistRoutes.getPlaylist, async ({ input, session: { user } }) => ({
    playlist: await reader.getPlaylist(input.playlistId, user.id)
  }))

  api.addRoute(playlistRoutes.updatePlaylist, async ({ input, session: { user } }) => {
    await editor.updatePlaylist(user, input.playlistId, input)
    return { playlist: await reader.getPlaylist(input.playlistId, user.id) }
  })

  api.addRoute(playlistRoutes.deletePlaylist, async ({ input, session: { user } }) => {
    await editor.deletePlaylist(user, input.playlistId)
    return {}
  })

  api.addRoute(playlistRoutes.addSong, async ({ input, session: { user } }) => {
    const video = await videoSearch.getVideo(input.videoId)
    const { isDuplicate } = await editor.addSong(user, input.playlistId, video)
    return { playlist: await reader.getPlaylist(input.playlistId, user.id), isDuplicate }
  })

  api.addRoute(playlistRoutes.moveSong, async ({ input, session: { user } }) => {
    await editor.moveSong(user, input.playlistId, input.songId, input.beforeSongId)
    return { playlist: await reader.getPlaylist(input.playlistId, user.id) }
  })

  api.addRoute(playlistRoutes.removeSong, async ({ input, session: { user } }) => {
    await editor.removeSong(user, input.playlistId, input.songId)
    return { playlist: await reader.getPlaylist(input.playlistId, user.id) }
  })

  api.addRoute(playlistRoutes.followPlaylist, async ({ input, session: { user } }) => {
    await follows.followPlaylist(user.id, input.playlistId)
    return { playlist: await reader.getPlaylist(input.playlistId, user.id) }
  })

  api.addRoute(playlistRoutes.unfollowPlaylist, async ({ input, session: { user } }) => {
    await follows.unfollowPlaylist(user.id, input.playlistId)
    return {}
  })
}
