import type { ReactNode } from 'react'
import styles from './Section.module.css'

interface SectionProps {
  title: string
  /** Shown at the end of the title's line. */
  accessory?: ReactNode
  children: ReactNode
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <section className={styles.section}>
      <div className={styles.heading}>
        <h2 className="section-title">{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  )
}
