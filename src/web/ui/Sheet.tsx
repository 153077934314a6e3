import { X } from 'lucide-react'
import { useId, type ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { Dialog } from './Dialog'
import { IconButton } from './IconButton'
import styles from './Sheet.module.css'

interface SheetProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/** A modal that is open while mounted: at the bottom on phones, centred on wide screens. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const translate = useTranslate()
  const titleId = useId()
  return (
    <Dialog className={styles.sheet} aria-labelledby={titleId} onClose={onClose}>
      <div className={styles.header}>
        <h2 id={titleId} className={styles.title}>
          {title}
        </h2>
        <IconButton icon={X} variant="filled" label={translate('common.close')} onClick={onClose} />
      </div>
      <div className={`stack ${styles.body}`}>{children}</div>
    </Dialog>
  )
}
