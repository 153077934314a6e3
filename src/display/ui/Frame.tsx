import type { ReactElement, ReactNode } from 'react'
import markUrl from '../../../assets/mark.svg'

interface FrameProps {
  roomName?: string
  /** Tints the backdrop. */
  glowColor?: string
  status?: ReactNode
  footer?: ReactNode
  children: ReactNode
}

/** The safe area, header and footer of every screen. */
export function Frame({ roomName, glowColor, status, footer, children }: FrameProps): ReactElement {
  return (
    <div className="frame">
      <div className="frame-glow" style={{ color: glowColor }} />
      <header className="frame-header">
        <img className="frame-mark" src={markUrl} alt="" />
        <bdi className="frame-name truncated">{roomName ?? 'Songround'}</bdi>
        <div className="frame-status" role="status">
          {status}
        </div>
      </header>
      <div className="frame-body">{children}</div>
      <footer className="frame-footer">{footer}</footer>
    </div>
  )
}
