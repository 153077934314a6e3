import { clamp } from 'es-toolkit'
import type { QueueRow } from '../../../../src/client/queue/queue-rows'
import type { Queue } from '../../../../src/client/queue/useQueue'

/** All sections share one flat list, because the reorderable list has no sections. */
export type QueueListItem = QueueRow | { id: string; sectionTitle: string }

export function listQueueItems(queue: Queue): QueueListItem[] {
  function listSection(id: keyof Queue['sectionTitles'], rows: QueueRow[]): QueueListItem[] {
    return rows.length > 0 ? [{ id, sectionTitle: queue.sectionTitles[id] }, ...rows] : []
  }
  return [
    ...listSection('playing', queue.playingRow ? [queue.playingRow] : []),
    ...listSection('pending', queue.pendingRows),
    ...listSection('queued', queue.queuedRows),
    ...listSection('finished', queue.finishedRows)
  ]
}

/** Converts an index of `items` to the nearest index of `queuedRows`. */
export function getQueuedIndex(
  items: QueueListItem[],
  queuedRows: QueueRow[],
  itemIndex: number
): number {
  const firstQueuedIndex = items.findIndex(item => item === queuedRows[0])
  return clamp(itemIndex - firstQueuedIndex, 0, queuedRows.length - 1)
}
