import { useEffect } from 'react'
import { createProtocolError, type ProtocolError } from '../../shared/protocol/errors'
import { roomRoutes } from '../../shared/protocol/rooms'
import { useApiQuery } from '../api/useApiQuery'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { useStore } from '../useStore'
import { useOwnMember } from './useSnapshot'

interface RoomAccess {
  accessError: ProtocolError | null
  /** The room's code, for a user who left it and may join again. */
  rejoinCode: string | null
}

function useAccessError(roomId: string): ProtocolError | null {
  const { store } = useClient().connection
  const user = useUser()
  const member = useOwnMember()
  const isFollowing = useStore(store, state => state.roomId === roomId)
  const accessError = useStore(store, state => state.accessError)
  if (!user) return createProtocolError('notMember')
  if (!isFollowing) return null
  if (member?.removed) return createProtocolError('removedFromRoom')
  if (member?.leftAt) return createProtocolError('notMember')
  return accessError
}

/** Makes the connection follow `roomId` whenever its screen gains focus or the user changes. */
export function useRoomAccess(roomId: string, isFocused: boolean): RoomAccess {
  const { connection } = useClient()
  const userId = useUser()?.id
  const accessError = useAccessError(roomId)
  const canRejoin = accessError?.code === 'notMember'
  const recentRooms = useApiQuery(roomRoutes.listRooms, {}, { enabled: canRejoin }).data?.rooms
  const recentRoom = recentRooms?.find(room => room.id === roomId && room.state === 'open')

  useEffect(() => {
    if (!isFocused || !userId) return
    const state = connection.store.getState()
    if (state.roomId !== roomId || state.accessError) connection.followRoom(roomId)
  }, [connection, isFocused, roomId, userId])

  return { accessError, rejoinCode: canRejoin && recentRoom ? recentRoom.code : null }
}
