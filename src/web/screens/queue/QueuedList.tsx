import { lazy, Suspense, type ReactNode } from 'react'
import type { QueueRow } from '../../../client/queue/queue-rows'
import type { Queue } from '../../../client/queue/useQueue'
import { ErrorBoundary } from '../../ui/ErrorBoundary'
import { getRowId, VirtualList } from '../../ui/VirtualList'

const SortableList = lazy(async () => ({
  default: (await import('../../ui/SortableList')).SortableList<QueueRow>
}))

interface QueuedListProps {
  queue: Queue
  renderRow: (row: QueueRow, dragHandle?: ReactNode) => ReactNode
}

/** Only a member who may reorder downloads the drag library. The rows' menus work without it. */
export function QueuedList({ queue, renderRow }: QueuedListProps): ReactNode {
  const listProps = {
    label: queue.sectionTitles.queued,
    items: queue.queuedRows,
    getKey: getRowId,
    renderItem: renderRow
  }
  const staticList = <VirtualList {...listProps} />
  if (!queue.canReorder) return staticList
  return (
    <ErrorBoundary fallback={staticList}>
      <Suspense fallback={staticList}>
        <SortableList
          {...listProps}
          getTitle={row => row.title}
          disabled={queue.isDisabled}
          onMove={(row, toIndex) => queue.moveEntry(row.id, toIndex)}
        />
      </Suspense>
    </ErrorBoundary>
  )
}
