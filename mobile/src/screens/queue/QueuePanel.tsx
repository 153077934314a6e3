import type { ReactElement } from 'react'
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list'
import { useQueue } from '../../../../src/client/queue/useQueue'
import { useRoomNavigation } from '../../navigation/useRoomNavigation'
import { DraggableList } from '../../ui/DraggableList'
import { SectionTitle } from '../../ui/SectionTitle'
import { getQueuedIndex, listQueueItems, type QueueListItem } from './queue-items'
import { QueueHeader } from './QueueHeader'
import { QueueItem } from './QueueItem'

export function QueuePanel(): ReactElement {
  const queue = useQueue(useRoomNavigation())
  const items = listQueueItems(queue)

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const item = items[from]
    if (item) queue.moveEntry(item.id, getQueuedIndex(items, queue.queuedRows, to))
  }

  function renderItem(item: QueueListItem): ReactElement {
    if ('sectionTitle' in item) return <SectionTitle>{item.sectionTitle}</SectionTitle>
    return <QueueItem row={item} isDisabled={queue.isDisabled} onAction={queue.runEntryAction} />
  }

  return (
    <DraggableList
      items={items}
      renderItem={renderItem}
      onReorder={handleReorder}
      header={<QueueHeader isEmpty={queue.isEmpty} rotationNote={queue.rotationNote} />}
    />
  )
}
