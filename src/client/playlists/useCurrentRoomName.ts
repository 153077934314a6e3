import { useEffect } from 'react'
import { roomRoutes } from '../../shared/protocol/rooms'
import { useApiQuery } from '../api/useApiQuery'
import { useIsInRoom, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

/**
 * Returns the name of the open room that the user is in, or null. After a reload or an app launch
 * the connection follows no room, so this makes it follow the user's latest open one.
 */
export function useCurrentRoomName(): string | null {
  const { connection } = useClient()
  const isFollowingRoom = useStore(connection.store, state => state.roomId !== null)
  const { data } = useApiQuery(roomRoutes.listRooms, {}, { enabled: !isFollowingRoom })
  const latestOpenRoomId = data?.rooms.find(room => room.state === 'open')?.id
  const isInRoom = useIsInRoom()
  const roomName = useSnapshot(({ room }) => (room.state === 'open' ? room.name : null)) ?? null

  useEffect(() => {
    if (latestOpenRoomId && connection.store.getState().roomId === null) {
      connection.followRoom(latestOpenRoomId)
    }
  }, [connection, latestOpenRoomId])

  return isInRoom ? roomName : null
}
