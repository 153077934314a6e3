import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

interface ChipProps {
  icon: LucideIcon
  tone?: 'neutral' | 'accent' | 'success' | 'warning'
  children: ReactNode
}

export function Chip({ icon: Icon, tone = 'neutral', children }: ChipProps): ReactElement {
  return (
    <span className={`chip is-${tone}`}>
      <Icon className="chip-icon" />
      <span className="truncated">{children}</span>
    </span>
  )
}
