import { FREE_MAX_MEMBER_COUNT } from '../../../shared/limits'
import type { RoomDraft } from '../state/room-draft'

export function getMaxMembers(hostHasPremium: boolean): number | null {
  return hostHasPremium ? null : FREE_MAX_MEMBER_COUNT
}

/** Room size and scoring follow the host's tier. A lapse evicts nobody. */
export function applyHostTier(draft: RoomDraft, hostHasPremium: boolean): void {
  draft.updateRoom({
    maxMembers: getMaxMembers(hostHasPremium),
    scoringOn: draft.room.scoringOn && hostHasPremium
  })
}
