import { MicVocal, Search } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { QueueRow } from '../../../client/queue/queue-rows'
import { useQueue } from '../../../client/queue/useQueue'
import { Button } from '../../ui/Button'
import { Section } from '../../ui/Section'
import { EmptyState } from '../../ui/StateMessage'
import { getRowId, VirtualList } from '../../ui/VirtualList'
import { RoomPanel } from '../room/RoomPanel'
import { useRoomNavigation } from '../room/useRoomNavigation'
import { EntryMenuSheet } from './EntryMenuSheet'
import { QueuedList } from './QueuedList'
import { QueueItem } from './QueueItem'
import { TvBanner } from './TvBanner'

export function QueuePanel(): ReactNode {
  const translate = useTranslate()
  const navigation = useRoomNavigation()
  const queue = useQueue(navigation)
  const { pendingRows, queuedRows, finishedRows, sectionTitles } = queue
  const playingRows = queue.playingRow ? [queue.playingRow] : []
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null)
  const menuRow = [playingRows, pendingRows, queuedRows, finishedRows]
    .flat()
    .find(row => row.id === menuEntryId)

  function renderRow(row: QueueRow, dragHandle?: ReactNode): ReactNode {
    return (
      <QueueItem
        row={row}
        dragHandle={dragHandle}
        isDisabled={queue.isDisabled}
        onAction={queue.runEntryAction}
        onOpenMenu={setMenuEntryId}
      />
    )
  }

  function renderSection(title: string, rows: QueueRow[]): ReactNode {
    if (rows.length === 0) return null
    return (
      <Section title={title}>
        <VirtualList label={title} items={rows} getKey={getRowId} renderItem={renderRow} />
      </Section>
    )
  }

  return (
    <RoomPanel label={translate('room.tabs.queue')}>
      <TvBanner />
      {queue.isEmpty && (
        <EmptyState icon={MicVocal} message={translate('room.queue.empty')}>
          <Button variant="primary" icon={Search} onClick={navigation.onOpenSearch}>
            {translate('room.queue.findSong')}
          </Button>
        </EmptyState>
      )}
      {renderSection(sectionTitles.playing, playingRows)}
      {renderSection(sectionTitles.pending, pendingRows)}
      {queuedRows.length > 0 && (
        <Section title={sectionTitles.queued}>
          <QueuedList queue={queue} renderRow={renderRow} />
          {queue.rotationNote && <p className="secondary-text centered">{queue.rotationNote}</p>}
        </Section>
      )}
      {renderSection(sectionTitles.finished, finishedRows)}
      {menuRow && (
        <EntryMenuSheet
          key={menuRow.id}
          row={menuRow}
          queue={queue}
          onClose={() => setMenuEntryId(null)}
        />
      )}
    </RoomPanel>
  )
}
