import { minBy } from 'es-toolkit'
import type { RoomDraft } from '../state/room-draft'
import type { StoredDisplay } from '../state/stored-rows'
import { checkpointPosition } from './pause'

/** The attempt continues at the same position. Without a display, the position stops advancing. */
export function assignPrimaryDisplay(draft: RoomDraft, displayId: string | null): void {
  if (draft.room.tvDeviceId === displayId) return
  checkpointPosition(draft)
  if (displayId === null) draft.updateRoom({ positionUpdatedAt: null })
  draft.updateRoom({ tvDeviceId: displayId, failoverAt: null, autoplayBlocked: false })
}

function findFailoverDisplay(draft: RoomDraft): StoredDisplay | undefined {
  const candidates = draft.displays
    .listRows()
    .filter(display => display.pairedRoomId && display.connectionId && !display.backgrounded)
  return minBy(candidates, display => display.pairedAt ?? 0)
}

/** Replaces a primary that is missing, or offline past `failoverAt`, with the oldest secondary. */
export function reconcilePrimaryDisplay(draft: RoomDraft): void {
  const { failoverAt } = draft.room
  if (draft.findPrimaryDisplay()?.connectionId) return draft.updateRoom({ failoverAt: null })
  if (failoverAt !== null && failoverAt > draft.now) return
  draft.updateRoom({ failoverAt: null })
  const display = findFailoverDisplay(draft)
  if (display) assignPrimaryDisplay(draft, display.id)
}

export function releaseDisplay(draft: RoomDraft, display: StoredDisplay): void {
  draft.displays.putRow({ ...display, pairedRoomId: null, pairedAt: null, backgrounded: false })
  if (draft.room.tvDeviceId === display.id) {
    assignPrimaryDisplay(draft, findFailoverDisplay(draft)?.id ?? null)
  }
}
