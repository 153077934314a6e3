import type { ReactNode } from 'react'
import { ScrollArea } from '../../ui/ScrollArea'
import styles from './RoomLayout.module.css'

interface RoomPanelProps {
  label: string
  /** Stays above the scrolling `children`. */
  header?: ReactNode
  children: ReactNode
}

export function RoomPanel({ label, header, children }: RoomPanelProps): ReactNode {
  return (
    <section aria-label={label} className={styles.column}>
      {header}
      <ScrollArea className={styles.panel}>{children}</ScrollArea>
    </section>
  )
}
