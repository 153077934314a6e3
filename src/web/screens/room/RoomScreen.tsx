import { UserX } from 'lucide-react'
import type { ReactNode } from 'react'
import { Redirect } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useRoomScreen } from '../../../client/room/useRoomScreen'
import { ButtonLink } from '../../ui/Button'
import { Screen } from '../../ui/Screen'
import { EmptyState, LoadingState } from '../../ui/StateMessage'
import { ReconnectingBanner } from './ReconnectingBanner'
import { RoomLayout } from './RoomLayout'

export function RoomScreen({ roomId }: { roomId: string }): ReactNode {
  const translate = useTranslate()
  const room = useRoomScreen({ roomId })
  const { status, deniedMessage, rejoinCode } = room
  if (status === 'ready') return <RoomLayout room={room} />
  if (status === 'ended') return <Redirect href={`/rooms/${roomId}/recap`} replace />

  return (
    <Screen title={translate('web.room')} backHref="/">
      {room.isReconnecting && <ReconnectingBanner />}
      {deniedMessage ? (
        <EmptyState icon={UserX} message={deniedMessage}>
          {rejoinCode && (
            <ButtonLink variant="primary" href={`/join/${rejoinCode}`} replace>
              {translate('room.rejoin')}
            </ButtonLink>
          )}
          <ButtonLink variant={rejoinCode ? 'text' : 'primary'} href="/">
            {translate('common.goHome')}
          </ButtonLink>
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
}
