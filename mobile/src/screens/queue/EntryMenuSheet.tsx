import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useIsPremium } from '../../../../src/client/premium/useIsPremium'
import type { EntryActionId } from '../../../../src/client/queue/queue-rows'
import { useQueue } from '../../../../src/client/queue/useQueue'
import type { RootScreenProps } from '../../navigation/routes'
import { useAutoClose } from '../../navigation/useCloseRoute'
import { useRoomNavigation } from '../../navigation/useRoomNavigation'
import {
  ArrowDownIcon,
  ArrowUpIcon,
  ArrowUpToLineIcon,
  CheckIcon,
  ListPlusIcon,
  SearchIcon,
  TrashIcon,
  XIcon,
  type LucideIcon
} from '../../ui/icons'
import { MenuRow } from '../../ui/MenuRow'
import { PremiumBadge } from '../../ui/PremiumBadge'
import { RowGroup } from '../../ui/RowGroup'
import { Sheet } from '../../ui/Sheet'

const ACTION_ICONS: Record<EntryActionId, LucideIcon> = {
  approve: CheckIcon,
  reject: XIcon,
  moveToTop: ArrowUpToLineIcon,
  moveUp: ArrowUpIcon,
  moveDown: ArrowDownIcon,
  cancel: TrashIcon,
  findVersion: SearchIcon
}

export function EntryMenuSheet({
  navigation,
  route
}: RootScreenProps<'EntryMenu'>): ReactElement | null {
  const translate = useTranslate()
  const isPremium = useIsPremium()
  const queue = useQueue(useRoomNavigation())
  const rows = [queue.playingRow, ...queue.pendingRows, ...queue.queuedRows, ...queue.finishedRows]
  const row = rows.find(candidate => candidate?.id === route.params.entryId)
  useAutoClose(!row)
  if (!row) return null

  return (
    <Sheet title={row.title}>
      <RowGroup>
        <MenuRow
          icon={ListPlusIcon}
          title={translate('playlists.save.title')}
          onPress={() => navigation.navigate('SaveSong', { videoId: row.videoId })}
        />
        {row.actions.map(({ id, label, isDestructive }) => (
          <MenuRow
            key={id}
            icon={ACTION_ICONS[id]}
            title={label}
            trailing={id === 'moveToTop' && !isPremium && <PremiumBadge />}
            isDestructive={isDestructive}
            disabled={queue.isDisabled}
            onPress={() => queue.runEntryAction(row.id, id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
