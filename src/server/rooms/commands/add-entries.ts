import { MAX_WAITING_ENTRY_COUNT } from '../../../shared/limits'
import type { Video } from '../../../shared/protocol/catalog'
import { createRefusal } from '../../../shared/protocol/errors'
import type { ResponseData } from '../../../shared/protocol/events'
import { requireMembership, requirePermission, type Actor } from '../authorization'
import type { RoomState } from '../state/room-state'
import type { StoredEntry } from '../state/stored-rows'
import { defineCommand } from './define-command'

type AddResult = ResponseData<'queue:add'>

interface AddInput {
  actor: Actor
  requestId: string
  videos: Video[]
  singerName?: string
}

/** Returns the result of an earlier add by `userId` with the same `requestId`. */
export function findAddResult(
  state: RoomState,
  userId: string,
  requestId: string
): AddResult | null {
  const entries = state.entries.listRequestEntries(userId, requestId)
  if (!entries[0]) return null
  return { entryIds: entries.map(entry => entry.id), skippedCount: entries[0].requestSkippedCount }
}

/** Returns how many entries `userId` can add, and refuses when that is none. */
function requireCapacity({ room, entries }: RoomState, userId: string): number {
  const limit = room.perPersonLimit ?? Infinity
  const userCapacity = limit - entries.countActiveEntries(userId)
  const queueCapacity = MAX_WAITING_ENTRY_COUNT - entries.waiting.rows.length
  if (userCapacity <= 0) throw createRefusal('limitReached', { limit })
  if (queueCapacity <= 0) throw createRefusal('queueFull', { limit: MAX_WAITING_ENTRY_COUNT })
  return Math.min(userCapacity, queueCapacity)
}

export const addEntries = defineCommand('queue:update', (draft, input: AddInput): AddResult => {
  const { actor, requestId, videos } = input
  const state = draft.committedState
  requirePermission(state, actor, 'addSongs')
  const previousResult = findAddResult(state, actor.id, requestId)
  if (previousResult) return previousResult

  // A playlist keeps a video that no longer exists, with an empty title.
  const acceptedVideos = videos
    .filter(video => video.title !== '')
    .slice(0, requireCapacity(state, actor.id))
  const skippedCount = videos.length - acceptedVideos.length
  const entries = acceptedVideos.map<StoredEntry>((video, index) => ({
    id: draft.generateId(),
    roomId: state.room.id,
    sequenceNumber: state.entries.byId.size + index,
    requestId,
    requestSkippedCount: skippedCount,
    videoId: video.videoId,
    title: video.title,
    durationSec: video.durationSec,
    thumbUrl: video.thumbUrl,
    addedBy: actor.id,
    singerName: input.singerName ?? requireMembership(state, actor.id).name,
    status: state.room.requireApproval ? 'pending' : 'queued',
    position: state.entries.maxPosition + 1 + index,
    startedAt: null,
    endedAt: null,
    score: null,
    unavailable: false
  }))
  for (const entry of entries) draft.entries.putRow(entry)
  return { entryIds: entries.map(entry => entry.id), skippedCount }
})
