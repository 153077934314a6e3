import { TriangleAlert, VideoOff, WifiOff } from 'lucide-react'
import type { ReactElement } from 'react'
import type { FaultReason } from '../playback/playback-target'
import { Announcement } from '../ui/Announcement'
import { Frame } from '../ui/Frame'
import { Message } from '../ui/Message'
import { RoomFrame } from '../ui/RoomFrame'
import { useSessionState, useStage } from '../useStage'
import type { EntryScreenProps } from './entry-screen-props'

export function UnavailableScreen({ snapshot, entry, singer }: EntryScreenProps): ReactElement {
  const { unavailable } = useStage().messages
  const footer = <bdi className="caption is-centered truncated">{entry.title}</bdi>
  const hint = <Message template={unavailable.hint} values={{ name: singer.name }} />
  return (
    <RoomFrame snapshot={snapshot} footer={footer}>
      <Announcement icon={VideoOff} title={unavailable.title} hint={hint} />
    </RoomFrame>
  )
}

/** The server has paused the room because the primary display cannot play. */
export function FaultScreen({
  snapshot,
  singer,
  reason
}: EntryScreenProps & { reason: FaultReason }): ReactElement {
  const { messages, session } = useStage()
  const footer = (
    <p className="caption is-centered truncated">
      <Message template={messages.retry.turnKept} values={{ name: singer.name }} />
    </p>
  )
  return (
    <RoomFrame snapshot={snapshot} footer={footer}>
      <Announcement icon={TriangleAlert} {...messages.faults[reason]}>
        <button className="button is-focused" onClick={() => session.sendCommand('play')}>
          {messages.retry.button}
        </button>
      </Announcement>
    </RoomFrame>
  )
}

/** The room is playing a video that has failed on this display, or has ended here while offline. */
export function InterruptedScreen({ snapshot }: EntryScreenProps): ReactElement {
  const { connection, secondary } = useStage().messages
  const { isOnline, displayId } = useSessionState()
  const { name, tvDeviceId } = snapshot.room
  return (
    <Frame roomName={name}>
      {!isOnline && (
        <Announcement
          icon={WifiOff}
          title={connection.reconnecting}
          hint={connection.reconnectingHint}
        />
      )}
      {isOnline && tvDeviceId !== displayId && (
        <Announcement icon={VideoOff} title={secondary.failed} hint={secondary.failedHint} />
      )}
    </Frame>
  )
}
