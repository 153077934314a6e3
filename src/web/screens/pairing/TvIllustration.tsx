import type { ReactNode } from 'react'
import { Mark } from '../../ui/Mark'
import styles from './TvIllustration.module.css'

export function TvIllustration({ codeLabel }: { codeLabel: ReactNode }): ReactNode {
  return (
    <div className={styles.tv}>
      <Mark size={48} />
      <span className="mono">{codeLabel}</span>
    </div>
  )
}
