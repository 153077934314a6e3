import type { ReactElement } from 'react'
import { createJoinUrl } from '../../shared/links'
import type { Room } from '../../shared/protocol/room-state'
import { useSessionState, useStage } from '../useStage'
import { Address } from './Address'
import { QrCode } from './QrCode'

interface JoinCardProps {
  room: Room
  size: 'small' | 'medium'
}

export function JoinCard({ room, size }: JoinCardProps): ReactElement {
  const { join } = useStage().messages
  const { publicUrl } = useSessionState()
  return (
    <div className={`card code-card is-${size}`}>
      <p className="code-card-title">{room.locked ? join.locked : join.title}</p>
      <QrCode url={createJoinUrl(publicUrl, room.code)} label={join.qrLabel} />
      <output className="code is-room-code" aria-label={join.codeLabel}>
        {room.code}
      </output>
      {size === 'medium' && (
        <p className="caption">
          <Address path="/join" />
        </p>
      )}
      {size === 'medium' && room.hasPassword && <p className="caption">{join.password}</p>}
    </div>
  )
}
