import { intersectionBy, omit } from 'es-toolkit'
import type { Video } from '../../shared/protocol/catalog'
import type { VideoCopyStore } from '../catalog/video-copy-store'
import type { ServerContext } from '../context'
import { FollowStore } from './follow-store'
import { PlaylistEditor } from './playlist-editor'
import { definePlaylistModels } from './playlist-models'
import { PlaylistReader } from './playlist-reader'

export interface PlaylistStore {
  /** The songs in order, vanished ones included. Throws a refusal when `userId` cannot read it. */
  listVideos(playlistId: string, userId: string): Promise<Video[]>
  videoCopies: VideoCopyStore
  reader: PlaylistReader
  editor: PlaylistEditor
  follows: FollowStore
}

export function createPlaylistStore({ sequelize, clock }: ServerContext): PlaylistStore {
  const models = definePlaylistModels(sequelize)
  const reader = new PlaylistReader(models)
  return {
    reader,
    editor: new PlaylistEditor(models, clock),
    follows: new FollowStore(models, clock),
    async listVideos(playlistId, userId) {
      const { songs } = await reader.getPlaylist(playlistId, userId)
      return songs.map(song => omit(song, ['id']))
    },
    videoCopies: {
      async updateVideoCopies(videos) {
        const copies = await models.songs.findAll({
          attributes: ['videoId'],
          where: { videoId: videos.map(video => video.videoId) },
          group: 'videoId'
        })
        const copiedVideos = intersectionBy(videos, copies, video => video.videoId)
        for (const { videoId, title, durationSec, thumbUrl } of copiedVideos) {
          await models.songs.update({ title, durationSec, thumbUrl }, { where: { videoId } })
        }
      }
    }
  }
}
