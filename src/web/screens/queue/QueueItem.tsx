import { Ellipsis } from 'lucide-react'
import { memo, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import {
  BUTTON_ACTION_IDS,
  type EntryActionId,
  type QueueRow
} from '../../../client/queue/queue-rows'
import { Badge } from '../../ui/Badge'
import { Button } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import { SongRow } from '../../ui/SongRow'
import type { Tone } from '../../ui/tone'

const STATUS_TONES: Partial<Record<QueueRow['status'], Tone>> = {
  playing: 'success',
  pending: 'warning',
  rejected: 'danger',
  unavailable: 'danger'
}

interface QueueItemProps {
  row: QueueRow
  dragHandle?: ReactNode
  isDisabled: boolean
  onAction: (entryId: string, actionId: EntryActionId) => void
  onOpenMenu: (entryId: string) => void
}

export const QueueItem = memo(function QueueItem({
  row,
  dragHandle,
  isDisabled,
  onAction,
  onOpenMenu
}: QueueItemProps): ReactNode {
  const translate = useTranslate()
  const { id: entryId, title } = row
  const details = (
    <>
      <strong dir="auto" style={{ color: row.singerColor }}>
        {row.singerName}
      </strong>
      {row.isOwn && <Badge tone="accent">{translate('common.you')}</Badge>}
      <Badge tone={STATUS_TONES[row.status]}>{row.statusLabel}</Badge>
      {row.waitLabel}
    </>
  )
  const buttons = row.actions
    .filter(action => BUTTON_ACTION_IDS.includes(action.id))
    .map(({ id, label, isDestructive }) => (
      <Button
        key={id}
        variant={isDestructive ? 'secondary' : 'tinted'}
        isCompact
        aria-label={`${label} ${title}`}
        disabled={isDisabled}
        onClick={() => onAction(entryId, id)}
      >
        {label}
      </Button>
    ))
  return (
    <SongRow
      title={title}
      thumbUrl={row.thumbUrl}
      details={details}
      dragHandle={dragHandle}
      isHighlighted={row.isOwn}
      footer={buttons.length > 0 && buttons}
    >
      <IconButton
        icon={Ellipsis}
        label={translate('room.queue.actionsFor', { title })}
        disabled={isDisabled}
        onClick={() => onOpenMenu(entryId)}
      />
    </SongRow>
  )
})
