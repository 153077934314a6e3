import {
  closestCenter,
  DndContext,
  DragOverlay,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
  type Modifier,
  type UniqueIdentifier
} from '@dnd-kit/core'
import {
  SortableContext,
  sortableKeyboardCoordinates,
  verticalListSortingStrategy
} from '@dnd-kit/sortable'
import { GripVertical } from 'lucide-react'
import { useMemo, useState, type ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import styles from './SortableList.module.css'
import { SortableRow } from './SortableRow'
import { VirtualList, type VirtualListProps } from './VirtualList'

export interface SortableListProps<Item> extends Omit<VirtualListProps<Item>, 'renderItem'> {
  getTitle: (item: Item) => string
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode
  onMove: (item: Item, toIndex: number) => void
  disabled?: boolean
}

const KEYBOARD_SENSOR_OPTIONS = {
  coordinateGetter: sortableKeyboardCoordinates,
  scrollBehavior: 'auto'
} as const
const MODIFIERS: Modifier[] = [({ transform }) => ({ ...transform, x: 0 })]

/** A `VirtualList` whose rows are reordered by their handle, with a pointer or the keyboard. */
export function SortableList<Item>({
  getTitle,
  renderItem,
  onMove,
  disabled,
  ...listProps
}: SortableListProps<Item>): ReactNode {
  const { items, getKey } = listProps
  const translate = useTranslate()
  const keys = useMemo<UniqueIdentifier[]>(() => items.map(getKey), [items, getKey])
  const [draggedItem, setDraggedItem] = useState<Item>()
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, KEYBOARD_SENSOR_OPTIONS)
  )

  function describePosition(key: UniqueIdentifier): string {
    return translate('web.reorder.position', {
      position: keys.indexOf(key) + 1,
      total: keys.length
    })
  }
  const announcements: Announcements = {
    onDragStart: ({ active }) => describePosition(active.id),
    onDragOver: ({ over }) => (over ? describePosition(over.id) : undefined),
    onDragEnd: () => translate('web.reorder.dropped'),
    onDragCancel: () => translate('web.reorder.cancelled')
  }

  function handleDragEnd({ active, over }: DragEndEvent): void {
    if (draggedItem && over && over.id !== active.id) onMove(draggedItem, keys.indexOf(over.id))
    setDraggedItem(undefined)
  }

  return (
    <DndContext
      sensors={sensors}
      modifiers={MODIFIERS}
      collisionDetection={closestCenter}
      accessibility={{
        announcements,
        screenReaderInstructions: { draggable: translate('web.reorder.instructions') }
      }}
      onDragStart={({ active }) => setDraggedItem(items[keys.indexOf(active.id)])}
      onDragEnd={handleDragEnd}
      onDragCancel={() => setDraggedItem(undefined)}
    >
      <SortableContext items={keys} strategy={verticalListSortingStrategy} disabled={disabled}>
        <VirtualList
          {...listProps}
          renderItem={item => (
            <SortableRow id={getKey(item)} title={getTitle(item)}>
              {dragHandle => renderItem(item, dragHandle)}
            </SortableRow>
          )}
        />
      </SortableContext>
      <DragOverlay dropAnimation={null} className={styles.overlay}>
        {draggedItem && (
          <div inert>
            {renderItem(
              draggedItem,
              <span className={styles.handle}>
                <GripVertical size={18} />
              </span>
            )}
          </div>
        )}
      </DragOverlay>
    </DndContext>
  )
}
