import { useSortable } from '@dnd-kit/sortable'
import { CSS } from '@dnd-kit/utilities'
import { GripVertical } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import styles from './SortableList.module.css'

interface SortableRowProps {
  id: string
  title: string
  children: (dragHandle: ReactNode) => ReactNode
}

export function SortableRow({ id, title, children }: SortableRowProps): ReactNode {
  const translate = useTranslate()
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging
  } = useSortable({
    id,
    attributes: { roleDescription: translate('web.reorder.handle') },
    animateLayoutChanges: () => false
  })
  return (
    <div
      ref={setNodeRef}
      className={isDragging ? styles.dragSource : undefined}
      style={{ transform: CSS.Translate.toString(transform), transition }}
    >
      {children(
        <button
          ref={setActivatorNodeRef}
          type="button"
          className={styles.handle}
          aria-label={translate('web.reorder.label', { title })}
          {...attributes}
          {...listeners}
        >
          <GripVertical size={18} />
        </button>
      )}
    </div>
  )
}
