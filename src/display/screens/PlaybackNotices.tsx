import { Pause, Volume2 } from 'lucide-react'
import type { ReactElement } from 'react'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { Announcement } from '../ui/Announcement'
import { PauseLabel } from '../ui/PauseLabel'
import { useSessionState, useStage } from '../useStage'

export function BlockedNotice(): ReactElement {
  const { sound } = useStage().messages
  return (
    <div className="notice" role="alert">
      <Announcement icon={Volume2} title={sound.blocked} hint={sound.blockedHint} />
    </div>
  )
}

export function PausedNotice({ snapshot }: { snapshot: RoomSnapshot }): ReactElement {
  const { pause, connection } = useStage().messages
  const { isOnline } = useSessionState()
  const isBackgrounded = snapshot.room.pauseReason === 'displayBackgrounded'
  const hint = isBackgrounded ? pause.backgroundedHint : pause.hint
  return (
    <div className="notice" role="status">
      <Announcement
        icon={Pause}
        title={<PauseLabel snapshot={snapshot} />}
        hint={isOnline ? hint : connection.reconnecting}
      />
    </div>
  )
}
