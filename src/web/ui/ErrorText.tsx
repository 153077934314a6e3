import { TriangleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import styles from './ErrorText.module.css'

/** The error of a field or form. It renders nothing without a `message`. */
export function ErrorText({ id, message }: { id?: string; message?: string | null }): ReactNode {
  if (!message) return null
  return (
    <p id={id} role="alert" className={styles.error}>
      <TriangleAlert size={16} />
      {message}
    </p>
  )
}
