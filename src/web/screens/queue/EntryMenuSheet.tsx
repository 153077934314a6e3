import {
  ArrowDown,
  ArrowUp,
  ArrowUpToLine,
  Check,
  ListPlus,
  Search,
  Trash,
  X,
  type LucideIcon
} from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useIsPremium } from '../../../client/premium/useIsPremium'
import type { EntryActionId, QueueRow } from '../../../client/queue/queue-rows'
import type { Queue } from '../../../client/queue/useQueue'
import { PremiumBadge } from '../../ui/PremiumBadge'
import { ButtonRow, SettingsCard } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'
import { LazySaveSongSheet } from '../room/LazySaveSongSheet'

const ACTION_ICONS: Record<EntryActionId, LucideIcon> = {
  approve: Check,
  reject: X,
  moveToTop: ArrowUpToLine,
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  cancel: Trash,
  findVersion: Search
}

interface EntryMenuSheetProps {
  row: QueueRow
  queue: Queue
  onClose: () => void
}

export function EntryMenuSheet({ row, queue, onClose }: EntryMenuSheetProps): ReactNode {
  const translate = useTranslate()
  const isPremium = useIsPremium()
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false)
  if (isSaveSheetOpen) return <LazySaveSongSheet videoId={row.videoId} onClose={onClose} />

  function selectAction(actionId: EntryActionId): void {
    onClose()
    queue.runEntryAction(row.id, actionId)
  }

  return (
    <Sheet title={row.title} onClose={onClose}>
      <SettingsCard>
        <ButtonRow
          icon={ListPlus}
          label={translate('playlists.save.title')}
          onClick={() => setIsSaveSheetOpen(true)}
        />
        {row.actions.map(({ id, label, isDestructive }) => (
          <ButtonRow
            key={id}
            icon={ACTION_ICONS[id]}
            label={label}
            badge={id === 'moveToTop' && !isPremium && <PremiumBadge />}
            isDestructive={isDestructive}
            disabled={queue.isDisabled}
            onClick={() => selectAction(id)}
          />
        ))}
      </SettingsCard>
    </Sheet>
  )
}
