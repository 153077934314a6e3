import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import styles from './Banner.module.css'
import { getToneColor, type Tone } from './tone'

interface BannerProps {
  tone?: Tone
  icon: LucideIcon
  message: string
  /** Compact buttons. */
  children?: ReactNode
}

export function Banner({
  tone = 'neutral',
  icon: Icon,
  message,
  children
}: BannerProps): ReactNode {
  return (
    <div className={styles.banner} style={{ color: getToneColor(tone) }}>
      <Icon size={18} />
      <p role="status" className={styles.message}>
        {message}
      </p>
      <div className={styles.buttons}>{children}</div>
    </div>
  )
}
