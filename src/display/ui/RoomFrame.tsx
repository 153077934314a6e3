import { Hourglass, Pause, VolumeX, WifiOff } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { useSessionState, useStage } from '../useStage'
import { Chip } from './Chip'
import { Frame } from './Frame'
import { Message } from './Message'
import { PauseLabel } from './PauseLabel'

interface RoomFrameProps {
  snapshot: RoomSnapshot
  glowColor?: string
  footer?: ReactNode
  children: ReactNode
}

/** A frame whose header names the room and shows this display's state in it. */
export function RoomFrame({ snapshot, ...frameProps }: RoomFrameProps): ReactElement {
  const { messages } = useStage()
  const { isOnline, displayId } = useSessionState()
  const { room, entries } = snapshot
  const pendingCount = entries.filter(entry => entry.status === 'pending').length
  const isPaused = room.playback === 'paused'

  const status = isOnline ? (
    <>
      {isPaused && (
        <Chip icon={Pause} tone="accent">
          <PauseLabel snapshot={snapshot} />
        </Chip>
      )}
      {!isPaused && pendingCount > 0 && (
        <Chip icon={Hourglass} tone="warning">
          <Message template={messages.room.pendingCount} values={{ count: pendingCount }} />
        </Chip>
      )}
      {room.tvDeviceId !== displayId && <Chip icon={VolumeX}>{messages.room.secondary}</Chip>}
    </>
  ) : (
    <Chip icon={WifiOff} tone="warning">
      {messages.connection.reconnecting}
    </Chip>
  )
  return <Frame roomName={room.name} status={status} {...frameProps} />
}
