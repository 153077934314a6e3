import { useId, type ReactNode } from 'react'
import { useStore } from '../../client/useStore'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import styles from './ConfirmDialog.module.css'
import { feedbackStore } from './feedback-store'

export function ConfirmDialog(): ReactNode {
  const confirmation = useStore(feedbackStore, state => state.confirmation)
  const titleId = useId()
  const messageId = useId()
  if (!confirmation) return null

  const { title, message, cancelLabel, confirmLabel, isDestructive, settle } = confirmation
  return (
    <Dialog
      role="alertdialog"
      className={styles.dialog}
      aria-labelledby={titleId}
      aria-describedby={messageId}
      onClose={() => settle(false)}
    >
      <div className={styles.content}>
        <h2 id={titleId} className={styles.title}>
          {title}
        </h2>
        <p id={messageId} className={styles.message}>
          {message}
        </p>
        <div className={styles.buttons}>
          <Button data-autofocus onClick={() => settle(false)}>
            {cancelLabel}
          </Button>
          <Button variant={isDestructive ? 'danger' : 'primary'} onClick={() => settle(true)}>
            {confirmLabel}
          </Button>
        </div>
      </div>
    </Dialog>
  )
}
