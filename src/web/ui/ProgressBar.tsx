import type { ReactNode } from 'react'
import styles from './ProgressBar.module.css'

interface ProgressBarProps {
  /** The accessible name. */
  label: string
  /** From 0 to 1. */
  fraction: number
  startLabel?: ReactNode
  endLabel: ReactNode
}

export function ProgressBar({
  label,
  fraction,
  startLabel,
  endLabel
}: ProgressBarProps): ReactNode {
  return (
    <div className={styles.row}>
      {startLabel}
      <span
        role="meter"
        aria-label={label}
        aria-valuenow={Math.round(fraction * 100)}
        className={styles.track}
      >
        <span className={styles.fill} style={{ scale: `${fraction} 1` }} />
      </span>
      {endLabel}
    </div>
  )
}
