import type { ReactNode } from 'react'
import styles from './Avatar.module.css'

export function Avatar({ name, color }: { name: string; color: string }): ReactNode {
  const [initial] = name
  return (
    <span aria-hidden className={styles.avatar} style={{ background: color }}>
      {initial}
    </span>
  )
}
