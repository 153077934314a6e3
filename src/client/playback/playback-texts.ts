import type { TFunction } from 'i18next'
import { MAX_CONSECUTIVE_UNAVAILABLE_COUNT, PHASE_DURATIONS_MS } from '../../shared/limits'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import { computeMemberLabels } from '../../shared/room/members'

export function describePhase(translate: TFunction, snapshot: RoomSnapshot): string {
  const { phase, playback } = snapshot.room
  if (playback === 'paused') return translate('room.playback.paused')
  if (phase === 'unavailable') return translate('common.videoUnavailable')
  if (phase !== 'score') return translate(`room.playback.phases.${phase}`)
  const score = findCurrentEntry(snapshot)?.score
  return score ? translate('room.playback.score', { score }) : translate('room.playback.noRatings')
}

/** Names who paused, for as long as that pause lasts, or who has just skipped or replayed. */
export function describeLastCommand(
  translate: TFunction,
  { room, members, serverTime }: RoomSnapshot
): string | null {
  if (!room.lastCommand) return null
  const { action, userId, issuedAt } = room.lastCommand
  const isCurrent =
    action === 'pause'
      ? room.pauseReason === 'command'
      : serverTime - issuedAt < PHASE_DURATIONS_MS.upNext
  if (action === 'play' || !isCurrent) return null
  const name =
    userId === null
      ? translate('room.playback.remote')
      : computeMemberLabels(members).get(userId)?.name
  return name ? translate(`room.playback.commands.${action}`, { name }) : null
}

/** Explains why playback has stopped without anyone pausing it. */
export function describeInterruption(translate: TFunction, { room }: RoomSnapshot): string | null {
  if (!room.pauseReason || room.pauseReason === 'command') return null
  return translate(`room.playback.pauseReasons.${room.pauseReason}`, {
    videoCount: MAX_CONSECUTIVE_UNAVAILABLE_COUNT
  })
}
