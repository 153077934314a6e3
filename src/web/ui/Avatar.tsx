import type { ReactNode } from 'react'
import { formatInitial } from '../../client/format'
import styles from './Avatar.module.css'

export function Avatar({ name, color }: { name: string; color: string }): ReactNode {
  return (
    <span aria-hidden className={styles.avatar} style={{ background: color }}>
      {formatInitial(name)}
    </span>
  )
}
