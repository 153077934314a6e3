import type { ReactNode } from 'react'
import styles from './Hero.module.css'
import { Mark } from './Mark'

/** The mark above a centred heading and description. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className={styles.hero}>
      <Mark size={80} />
      {children}
    </div>
  )
}
