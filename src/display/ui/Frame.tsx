import type { ReactElement, ReactNode } from 'react'
import { FrameHeader, type FrameHeaderProps } from './FrameHeader'

interface FrameProps extends FrameHeaderProps {
  /** Tints the backdrop. */
  glowColor?: string
  footer?: ReactNode
  children: ReactNode
}

/** The safe area, header and footer of every screen. */
export function Frame({ roomName, glowColor, status, footer, children }: FrameProps): ReactElement {
  return (
    <div className="frame">
      <div className="frame-glow" style={{ color: glowColor }} />
      <FrameHeader roomName={roomName} status={status} />
      <div className="frame-body">{children}</div>
      <footer className="frame-footer">{footer}</footer>
    </div>
  )
}
