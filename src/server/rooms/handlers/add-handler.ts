import type { Video } from '../../../shared/protocol/catalog'
import { isOutageError } from '../../outage'
import { requirePermission } from '../authorization'
import { addEntries, findAddResult } from '../commands/add-entries'
import type { RequestHandler } from './request-handler'

export const handleAdd: RequestHandler<'queue:add'> = async (context, socket, payload) => {
  const { playlists, runner, videoSearch } = context
  const { roomId, requestId, singerName } = payload
  const { actor } = socket.data
  let videos: Video[]
  try {
    videos =
      'videoId' in payload
        ? [await videoSearch.getVideo(payload.videoId)]
        : await playlists.listVideos(payload.playlistId, actor.id)
  } catch (lookupError) {
    if (isOutageError(lookupError)) throw lookupError
    // A retry returns the first result even when the video or playlist has since disappeared.
    const previousResult = await runner.readRoom(roomId, state => {
      requirePermission(state, actor, 'addSongs')
      return findAddResult(state, actor.id, requestId)
    })
    if (previousResult) return previousResult
    throw lookupError
  }
  return runner.runCommand(roomId, addEntries, { actor, requestId, videos, singerName })
}
