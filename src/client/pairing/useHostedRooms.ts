import { roomRoutes, type RoomSummary } from '../../shared/protocol/rooms'
import type { Notice } from '../action'
import { useApiQuery } from '../api/useApiQuery'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useSnapshot } from '../room/useSnapshot'
import { useUser } from '../session/useUser'

interface HostedRoomsOptions {
  /** Restricts the result to this room. */
  roomId?: string
  onSignIn: () => void
  onCreateRoom: () => void
}

interface HostedRooms {
  /** The open rooms that the user hosts, the current room first. Empty while loading. */
  rooms: RoomSummary[]
  /** Why the user cannot connect a TV to any room. */
  refusal: Notice | null
}

function createRefusalResult(message: string, label: string, onSelect: () => void): HostedRooms {
  return { rooms: [], refusal: { message, actions: [{ label, onSelect }] } }
}

export function useHostedRooms({
  roomId,
  onSignIn,
  onCreateRoom
}: HostedRoomsOptions): HostedRooms {
  const translate = useTranslate()
  const user = useUser()
  const currentRoom = useSnapshot(snapshot => snapshot.room)
  const { data, error, isFetching, refetch } = useApiQuery(roomRoutes.listRooms, {})

  if (!user || user.isAnonymous) {
    const message = translate(user ? 'errors.pairingRequiresHost' : 'room.pair.signInRequired')
    return createRefusalResult(message, translate('common.signIn.title'), onSignIn)
  }

  const otherRooms = data?.rooms.filter(room => room.id !== currentRoom?.id) ?? []
  const openRooms = (currentRoom ? [currentRoom, ...otherRooms] : otherRooms).filter(
    room => room.state === 'open' && (!roomId || room.id === roomId)
  )
  const rooms = openRooms.filter(room => room.hostId === user.id)
  if (rooms.length > 0 || isFetching) return { rooms, refusal: null }
  if (error) {
    return createRefusalResult(
      translateError(translate, error),
      translate('common.retry'),
      () => void refetch()
    )
  }
  const message = translate(
    openRooms.length > 0 ? 'errors.pairingRequiresHost' : 'room.pair.roomRequired'
  )
  return createRefusalResult(message, translate('room.create.submit'), onCreateRoom)
}
