import type { ReactNode } from 'react'
import styles from './HeaderBar.module.css'

/** The floating capsule at the top of a screen. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <header className={`card ${styles.header}`}>{children}</header>
}
