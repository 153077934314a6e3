import { CircleCheck, Info, TriangleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import { createPortal } from 'react-dom'
import type { ToastKind } from '../../client/platform'
import { useStore } from '../../client/useStore'
import { useTopmostDialog } from '../ui/Dialog'
import { feedbackStore } from './feedback-store'
import styles from './Notifications.module.css'

const TOAST_ICONS: Record<ToastKind, ReactNode> = {
  success: <CircleCheck size={20} color="var(--color-success)" />,
  info: <Info size={20} color="var(--color-accent)" />,
  error: <TriangleAlert size={20} color="var(--color-danger)" />
}

/** The toast and the screen reader's live region. They follow the open dialog, to stay perceivable. */
export function Notifications(): ReactNode {
  const toast = useStore(feedbackStore, state => state.toast)
  const announcements = useStore(feedbackStore, state => state.announcements)
  const container = useTopmostDialog() ?? document.body
  return createPortal(
    <>
      <div role="status" className={styles.toastRegion}>
        {toast && (
          <p key={toast.id} className={styles.toast}>
            {TOAST_ICONS[toast.kind]}
            {toast.message}
          </p>
        )}
      </div>
      <div role="log" className="visually-hidden">
        {announcements.map(({ id, message }) => (
          <p key={id}>{message}</p>
        ))}
      </div>
    </>,
    container
  )
}
