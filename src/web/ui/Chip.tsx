import type { ReactNode } from 'react'
import styles from './Chip.module.css'

interface ChipProps {
  isSelected: boolean
  onClick: () => void
  children: ReactNode
}

export function Chip({ isSelected, onClick, children }: ChipProps): ReactNode {
  return (
    <button
      type="button"
      className={`pressable ${styles.touchTarget}`}
      aria-pressed={isSelected}
      onClick={onClick}
    >
      <span className={styles.chip}>{children}</span>
    </button>
  )
}
