import { RotateCw, TriangleAlert, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { Button } from './Button'
import { Spinner } from './Spinner'
import styles from './StateMessage.module.css'

interface EmptyStateProps {
  icon: LucideIcon
  /** One sentence that names the next action. */
  message: string
  /** The button of that action. */
  children?: ReactNode
}

export function EmptyState({ icon: Icon, message, children }: EmptyStateProps): ReactNode {
  return (
    <div className={styles.state}>
      <span className={styles.icon}>
        <Icon size={28} />
      </span>
      <p role="status" className={styles.message}>
        {message}
      </p>
      {children}
    </div>
  )
}

export function ErrorState({
  message,
  onRetry
}: {
  message: string
  onRetry?: () => void
}): ReactNode {
  const translate = useTranslate()
  return (
    <div className={styles.state}>
      <span className={`${styles.icon} ${styles.errorIcon}`}>
        <TriangleAlert size={28} />
      </span>
      <p role="alert" className={styles.message}>
        {message}
      </p>
      {onRetry && (
        <Button isCompact icon={RotateCw} onClick={() => onRetry()}>
          {translate('common.retry')}
        </Button>
      )}
    </div>
  )
}

export function LoadingState(): ReactNode {
  const translate = useTranslate()
  return (
    <div role="status" className={`${styles.state} ${styles.loading}`}>
      <Spinner size={28} />
      <span className="visually-hidden">{translate('common.loading')}</span>
    </div>
  )
}
