import { useNavigationState } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useRoomScreen } from '../../../../src/client/room/useRoomScreen'
import type { RootScreenProps } from '../../navigation/routes'
import { createOpenRecapAction, createOpenRoomAction } from '../../navigation/stack-actions'
import { Header } from '../../ui/Header'
import { LoadingState } from '../../ui/LoadingState'
import { Screen } from '../../ui/Screen'
import { AccessDenied } from './AccessDenied'
import { ReconnectingBanner } from './ReconnectingBanner'
import { RoomHeader } from './RoomHeader'
import { RoomNotices } from './RoomNotices'
import { RoomTabs } from './RoomTabs'

/** The routes that can make the connection follow another room. */
const ROOM_CHANGING_ROUTE_NAMES = ['Room', 'Join', 'PairTv']

export function RoomScreen({ navigation, route }: RootScreenProps<'Room'>): ReactElement {
  const translate = useTranslate()
  const { roomId } = route.params
  const isFocused = useNavigationState(
    ({ routes }) =>
      routes.filter(({ name }) => ROOM_CHANGING_ROUTE_NAMES.includes(name)).at(-1)?.key ===
      route.key
  )
  const room = useRoomScreen({ roomId, isFocused })
  const { status } = room
  const isReady = status === 'ready'

  useEffect(() => {
    if (status === 'ended') navigation.dispatch(createOpenRecapAction(roomId))
    // Closes the routes that would cover the refusal.
    if (status === 'denied') navigation.dispatch(createOpenRoomAction(roomId))
  }, [navigation, roomId, status])

  return (
    <Screen
      header={isReady ? <RoomHeader room={room} /> : <Header title={translate('common.appName')} />}
      isScrollable={false}
      hasNextSingerBanner={false}
    >
      {room.isReconnecting && <ReconnectingBanner />}
      {status === 'loading' && <LoadingState />}
      {!!room.deniedMessage && (
        <AccessDenied message={room.deniedMessage} rejoinCode={room.rejoinCode} />
      )}
      {isReady && <RoomNotices />}
      {isReady && <RoomTabs pendingCount={room.pendingCount} />}
    </Screen>
  )
}
