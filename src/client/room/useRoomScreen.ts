import { RefusalError } from '../../shared/protocol/errors'
import { useDebouncedValue } from '../hooks/useDebouncedValue'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useRoomAccess } from './useRoomAccess'
import { useIsOnline, useOwnMember, usePermission, useSnapshot } from './useSnapshot'

const FIRST_CONNECTION_BANNER_DELAY_MS = 3000

interface RoomScreenOptions {
  roomId: string
  /** A screen that stays mounted under another room's screen follows its room again on focus. */
  isFocused?: boolean
}

export interface RoomScreenState {
  /** `ended` leads to the recap; `denied` shows `deniedMessage` instead of the room. */
  status: 'loading' | 'ready' | 'ended' | 'denied'
  /** Such as "Removed from this room". */
  deniedMessage: string | null
  /** The room's code, for a user who left it and may join again. */
  rejoinCode: string | null
  isReconnecting: boolean
  roomName: string
  isHost: boolean
  /** The number of songs that this user can approve. */
  pendingCount: number
}

/** Follows `roomId`. Call it once, above the other room hooks. */
export function useRoomScreen({ roomId, isFocused = true }: RoomScreenOptions): RoomScreenState {
  const translate = useTranslate()
  const { accessError, rejoinCode } = useRoomAccess(roomId, isFocused)
  const isOnline = useIsOnline()
  const role = useOwnMember()?.role
  const canApprove = usePermission('approveEntries')
  const roomState = useSnapshot(({ room }) => (room.id === roomId ? room.state : undefined))
  const roomName = useSnapshot(({ room }) => room.name) ?? ''
  const pendingCount =
    useSnapshot(({ entries }) =>
      canApprove ? entries.filter(entry => entry.status === 'pending').length : 0
    ) ?? 0

  function getStatus(): RoomScreenState['status'] {
    if (accessError) return 'denied'
    if (!roomState) return 'loading'
    return roomState === 'ended' ? 'ended' : 'ready'
  }

  const status = getStatus()
  const isLoading = status === 'loading'
  const isLoadingSlowly = useDebouncedValue(isLoading, FIRST_CONNECTION_BANNER_DELAY_MS, false)
  const isReconnecting = isLoading ? isLoadingSlowly : status === 'ready' && !isOnline
  return {
    status,
    deniedMessage: accessError && translateError(translate, new RefusalError(accessError)),
    rejoinCode,
    isReconnecting,
    roomName,
    isHost: role === 'host',
    pendingCount
  }
}
