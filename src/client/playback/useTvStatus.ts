import type { Display } from '../../shared/protocol/displays'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { useTranslate } from '../i18n/useTranslate'
import { usePermission, useSnapshot } from '../room/useSnapshot'

export type TvConnectionState = 'notConnected' | 'connected' | 'offline' | 'waitingForKey'

export interface TvStatus {
  state: TvConnectionState
  /** Such as "TV connected" or "Press OK on the remote". */
  label: string
  /** What the state means for the queue; null while connected. */
  hint: string | null
  /** Whether to show the button that opens Pair TV. */
  canPair: boolean
}

export function findPrimaryDisplay({ room, displays }: RoomSnapshot): Display | undefined {
  return displays.find(display => display.id === room.tvDeviceId)
}

function getTvConnectionState(snapshot: RoomSnapshot): TvConnectionState {
  const display = findPrimaryDisplay(snapshot)
  if (snapshot.displays.length === 0) return 'notConnected'
  if (!display?.connected) return 'offline'
  return snapshot.room.autoplayBlocked ? 'waitingForKey' : 'connected'
}

export function useTvStatus(): TvStatus {
  const translate = useTranslate()
  const state = useSnapshot(getTvConnectionState) ?? 'notConnected'
  const canManageDisplays = usePermission('manageDisplays')
  const hintName = state === 'notConnected' && canManageDisplays ? 'notConnectedForHost' : state
  return {
    state,
    label: translate(`room.tv.states.${state}`),
    hint: hintName === 'connected' ? null : translate(`room.tv.hints.${hintName}`),
    canPair: canManageDisplays && (state === 'notConnected' || state === 'offline')
  }
}
