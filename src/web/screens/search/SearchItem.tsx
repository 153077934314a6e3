import { Check, ListPlus, Plus } from 'lucide-react'
import { memo, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { SearchRow } from '../../../client/search/useSearchRows'
import { Badge } from '../../ui/Badge'
import { IconButton } from '../../ui/IconButton'
import { SongRow } from '../../ui/SongRow'

interface SearchItemProps {
  row: SearchRow
  onAdd: (videoId: string) => void
  onSave: (videoId: string) => void
}

export const SearchItem = memo(function SearchItem({
  row,
  onAdd,
  onSave
}: SearchItemProps): ReactNode {
  const translate = useTranslate()
  const details = (
    <>
      <span className="mono">{row.durationLabel}</span>
      {row.queuedLabel && <Badge tone="success">{row.queuedLabel}</Badge>}
    </>
  )
  return (
    <SongRow title={row.title} thumbUrl={row.thumbUrl} details={details}>
      <IconButton
        icon={ListPlus}
        label={translate('playlists.save.title')}
        aria-description={row.title}
        onClick={() => onSave(row.id)}
      />
      <IconButton
        icon={row.addState === 'added' ? Check : Plus}
        variant="tinted"
        label={row.addAccessibilityLabel}
        disabled={!row.canAdd}
        onClick={() => onAdd(row.id)}
      />
    </SongRow>
  )
})
