import { useVirtualizer } from '@tanstack/react-virtual'
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode
} from 'react'
import { spacing } from '../../shared/theme'
import { ScrollElementContext } from './ScrollArea'
import styles from './VirtualList.module.css'

const ESTIMATED_ROW_HEIGHT = 80
const OVERSCAN_ROW_COUNT = 6

export interface VirtualListProps<Item> {
  label: string
  items: readonly Item[]
  /** Must keep its identity between renders. */
  getKey: (item: Item) => string
  renderItem: (item: Item) => ReactNode
  onEndReached?: () => void
}

export function getRowId(row: { id: string }): string {
  return row.id
}

/** Renders the rows near the viewport of the enclosing `ScrollArea` or `Screen`. */
export function VirtualList<Item>({
  label,
  items,
  getKey,
  renderItem,
  onEndReached
}: VirtualListProps<Item>): ReactNode {
  const scrollElement = useContext(ScrollElementContext)
  const listRef = useRef<HTMLUListElement>(null)
  const [scrollMargin, setScrollMargin] = useState(0)
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => scrollElement,
    getItemKey: useCallback((index: number) => getKey(items[index] as Item), [items, getKey]),
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
    gap: spacing.sm,
    scrollMargin
  })
  const rows = virtualizer.getVirtualItems()

  // The content above the list changes height independently, so the offset is read on every scroll.
  useLayoutEffect(
    () => setScrollMargin(listRef.current?.offsetTop ?? 0),
    [rows, virtualizer.isScrolling]
  )

  const isEndRendered = rows.at(-1)?.index === items.length - 1
  const notifyEndReached = useEffectEvent(() => onEndReached?.())
  useEffect(() => {
    if (isEndRendered) notifyEndReached()
  }, [isEndRendered, items.length])

  const paddingTop = (rows[0]?.start ?? scrollMargin) - scrollMargin
  return (
    <ul
      ref={listRef}
      aria-label={label}
      className={styles.list}
      style={{ height: virtualizer.getTotalSize(), paddingTop }}
    >
      {rows.map(({ key, index }) => (
        <li
          key={key}
          ref={virtualizer.measureElement}
          data-index={index}
          aria-posinset={index + 1}
          aria-setsize={items.length}
        >
          {renderItem(items[index] as Item)}
        </li>
      ))}
    </ul>
  )
}
