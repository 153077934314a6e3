import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { hasPremium } from '../../shared/protocol/accounts'
import { roomRoutes, type RoomSummary } from '../../shared/protocol/rooms'
import { getLoadState, type LoadState } from '../api/load-state'
import { useApiQuery } from '../api/useApiQuery'
import { useTranslate } from '../i18n/useTranslate'
import { readPreference, writePreference } from '../preferences'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'

export interface RecentRoomRow {
  id: string
  name: string
  /** An ended room opens its recap. */
  isEnded: boolean
  statusLabel: string
  /** The user's role and the date, such as "Host · Jan 7". */
  detail: string
}

/** The load state describes `recentRooms`. */
export interface Home extends LoadState {
  greeting: string
  /** False for a guest and without a session; creating a room then starts with sign-in. */
  isSignedIn: boolean
  isPremium: boolean
  recentRooms: RecentRoomRow[]
}

/** Returns the copy stored on the device, and replaces it with `fetchedRooms` once they arrive. */
function useStoredRooms(userId?: string, fetchedRooms?: RoomSummary[]): RoomSummary[] | undefined {
  const { preferenceStorage } = useClient().platform
  const { data: stored } = useQuery({
    queryKey: ['storedRecentRooms'],
    queryFn: () => readPreference(preferenceStorage, 'recentRooms')
  })
  useEffect(() => {
    if (userId && fetchedRooms) {
      void writePreference(preferenceStorage, 'recentRooms', { userId, rooms: fetchedRooms })
    }
  }, [preferenceStorage, userId, fetchedRooms])
  return stored?.userId === userId ? stored?.rooms : undefined
}

export function useHome(): Home {
  const { i18n } = useClient().languages
  const translate = useTranslate()
  const user = useUser()
  const { data, error, isFetching, refetch } = useApiQuery(roomRoutes.listRooms, {})
  const storedRooms = useStoredRooms(user?.id, data?.rooms)
  const rooms = user ? (data?.rooms ?? storedRooms) : []

  function createRow({ id, name, state, hostId, createdAt }: RoomSummary): RecentRoomRow {
    const role = translate(hostId === user?.id ? 'room.roles.host' : 'room.roles.guest')
    const date = new Date(createdAt).toLocaleDateString(i18n.language, {
      month: 'short',
      day: 'numeric'
    })
    const statusLabel = translate(`common.home.roomStates.${state}`)
    return { id, name, isEnded: state === 'ended', statusLabel, detail: `${role} · ${date}` }
  }

  return {
    ...getLoadState(translate, { data: rooms, error, isFetching, refetch }),
    greeting: user
      ? translate('common.home.greeting', { name: user.displayName })
      : translate('common.home.welcome'),
    isSignedIn: user?.isAnonymous === false,
    isPremium: user !== null && hasPremium(user),
    recentRooms: rooms?.map(createRow) ?? []
  }
}
