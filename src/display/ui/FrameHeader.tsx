import type { ReactElement, ReactNode } from 'react'
import markUrl from '../../../assets/mark.svg'

export interface FrameHeaderProps {
  roomName?: string
  status?: ReactNode
}

export function FrameHeader({ roomName, status }: FrameHeaderProps): ReactElement {
  return (
    <header className="frame-header">
      <img className="frame-mark" src={markUrl} alt="" />
      <bdi className="frame-name truncated">{roomName ?? 'Songround'}</bdi>
      <div className="frame-status" role="status">
        {status}
      </div>
    </header>
  )
}
