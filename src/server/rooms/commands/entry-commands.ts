import type { Video } from '../../../shared/protocol/catalog'
import { createRefusal } from '../../../shared/protocol/errors'
import { isWaitingEntry } from '../../../shared/room/entries'
import { canCancelEntry } from '../../../shared/room/permissions'
import { requireMembership, requirePermission } from '../authorization'
import type { RoomDraft } from '../state/room-draft'
import type { StoredEntry } from '../state/stored-rows'
import { cancelWaitingEntries } from '../transitions/cancellation'
import { refreshRecapText } from '../transitions/recap'
import { defineCommand, type RequestInput } from './define-command'

export function requireEntry(draft: RoomDraft, entryId: string): StoredEntry {
  const entry = draft.entries.get(entryId)
  if (!entry) throw createRefusal('entryNotFound')
  return entry
}

export const approveEntry = defineCommand(
  'queue:update',
  (draft, { actor, entryId, approved }: RequestInput<'entry:approve'>) => {
    requirePermission(draft, actor, 'approveEntries')
    const entry = requireEntry(draft, entryId)
    if (entry.status !== 'pending') return
    draft.entries.putRow(
      approved
        ? { ...entry, status: 'queued' }
        : { ...entry, status: 'rejected', endedAt: draft.now }
    )
  }
)

export const removeEntry = defineCommand(
  'queue:update',
  (draft, { actor, entryId }: RequestInput<'entry:remove'>) => {
    requirePermission(draft, actor, 'cancelOwnEntry')
    const entry = requireEntry(draft, entryId)
    if (!isWaitingEntry(entry)) return
    if (!canCancelEntry(requireMembership(draft, actor.id), entry)) throw createRefusal('forbidden')
    cancelWaitingEntries(draft, [entry])
  }
)

export const refreshVideoCopies = defineCommand('queue:update', (draft, videos: Video[]) => {
  const videosById = new Map(videos.map(video => [video.videoId, video]))
  for (const entry of draft.entries.listRows()) {
    const { title, durationSec, thumbUrl } = videosById.get(entry.videoId) ?? entry
    draft.entries.putRow({ ...entry, title, durationSec, thumbUrl })
  }
  refreshRecapText(draft)
})
