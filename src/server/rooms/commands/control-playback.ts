import { createRefusal } from '../../../shared/protocol/errors'
import type { PauseReason, TransportAction } from '../../../shared/protocol/room-state'
import { requirePermission } from '../authorization'
import type { RoomDraft } from '../state/room-draft'
import type { StoredEntry, StoredRoom } from '../state/stored-rows'
import { pausePlayback, resumePlayback } from '../transitions/pause'
import { skipEntry } from '../transitions/phases'
import { defineCommand, type RequestInput } from './define-command'

const PLAYER_FAULTS: (PauseReason | null)[] = ['playerConfiguration', 'scriptLoad', 'network']

function isApplicable(action: TransportAction, room: StoredRoom, entry: StoredEntry): boolean {
  if (action === 'play') return room.playback === 'paused'
  if (entry.status !== 'playing') return false
  return (
    action !== 'pause' || room.playback === 'playing' || room.pauseReason === 'displayBackgrounded'
  )
}

function startAttempt(draft: RoomDraft, positionSec: number): void {
  draft.updateRoom({ attemptId: draft.generateId(), positionSec, positionUpdatedAt: null })
}

function applyAction(draft: RoomDraft, action: TransportAction, entry: StoredEntry): void {
  switch (action) {
    case 'pause':
      return pausePlayback(draft, 'command')
    case 'play':
      if (draft.findPrimaryDisplay()?.backgrounded) throw createRefusal('displayBackgrounded')
      if (PLAYER_FAULTS.includes(draft.room.pauseReason)) {
        startAttempt(draft, draft.room.positionSec)
      }
      return resumePlayback(draft)
    case 'replay':
      startAttempt(draft, 0)
      return resumePlayback(draft)
    case 'skip':
      return skipEntry(draft, entry)
  }
}

export const controlPlayback = defineCommand(
  'playback:command',
  (draft, input: RequestInput<'playback:command'>) => {
    const { actor, action } = input
    const isPauseOrPlay = action === 'pause' || action === 'play'
    requirePermission(draft, actor, isPauseOrPlay ? 'pausePlayback' : 'controlPlayback')
    if (action === 'volume') return draft.updateRoom({ volume: input.volume })

    // The system pauses a backgrounded player, which the display relays like a remote's key.
    if (actor.kind === 'display' && draft.displays.get(actor.id)?.backgrounded) return

    const entry = draft.findCurrentEntry()
    if (entry?.id !== input.entryId || !isApplicable(action, draft.room, entry)) return
    applyAction(draft, action, entry)
    const userId = actor.kind === 'user' ? actor.id : null
    draft.updateRoom({ lastCommand: { action, userId, issuedAt: draft.now } })
  }
)
