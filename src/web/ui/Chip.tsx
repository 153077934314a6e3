import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import styles from './Chip.module.css'

interface ChipProps {
  icon?: LucideIcon
  /** Omitted for a chip that does not toggle. */
  isSelected?: boolean
  onClick: () => void
  children: ReactNode
}

export function Chip({ icon: Icon, isSelected, onClick, children }: ChipProps): ReactNode {
  return (
    <button
      type="button"
      className={`pressable ${styles.touchTarget}`}
      aria-pressed={isSelected}
      onClick={onClick}
    >
      <span className={styles.chip}>
        {Icon && <Icon size={16} />}
        {children}
      </span>
    </button>
  )
}
