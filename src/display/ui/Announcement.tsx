import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

interface AnnouncementProps {
  icon: LucideIcon
  title: ReactNode
  hint: ReactNode
  children?: ReactNode
}

/** A state and what to do about it, as the body of a screen or of a notice. */
export function Announcement({
  icon: Icon,
  title,
  hint,
  children
}: AnnouncementProps): ReactElement {
  return (
    <div className="announcement">
      <span className="announcement-icon">
        <Icon />
      </span>
      <h1 className="announcement-title">{title}</h1>
      <p className="announcement-hint">{hint}</p>
      {children}
    </div>
  )
}
