import { Music } from 'lucide-react'
import type { ReactNode } from 'react'
import { joinClassNames } from './class-names'
import styles from './SongRow.module.css'

interface SongRowProps {
  title: string
  /** Empty for a video that no longer exists. */
  thumbUrl: string
  /** Short texts and badges below the title. */
  details?: ReactNode
  dragHandle?: ReactNode
  isHighlighted?: boolean
  /** Buttons at the trailing edge. */
  children?: ReactNode
  /** Buttons that share a full-width line at the bottom. */
  footer?: ReactNode
}

export function SongRow({
  title,
  thumbUrl,
  details,
  dragHandle,
  isHighlighted,
  children,
  footer
}: SongRowProps): ReactNode {
  return (
    <div className={joinClassNames('card', styles.row, isHighlighted && styles.highlighted)}>
      {dragHandle}
      <span className={styles.thumbnail}>
        <Music size={18} />
        {thumbUrl && (
          <img
            key={thumbUrl}
            src={thumbUrl}
            alt=""
            loading="lazy"
            onError={event => (event.currentTarget.hidden = true)}
          />
        )}
      </span>
      <div className={styles.text}>
        <strong dir="auto" title={title} className={styles.title}>
          {title}
        </strong>
        <div className={styles.details}>{details}</div>
      </div>
      {children}
      {footer && <div className={styles.footer}>{footer}</div>}
    </div>
  )
}
