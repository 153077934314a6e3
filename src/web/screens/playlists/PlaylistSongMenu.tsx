import { ArrowDown, ArrowUp, Plus, Trash } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { PlaylistSongRow, SongActionId } from '../../../client/playlists/song-rows'
import { useAddToRoom } from '../../../client/playlists/useAddToRoom'
import { ButtonRow, SettingsCard } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'

const ACTION_ICONS = { moveUp: ArrowUp, moveDown: ArrowDown, remove: Trash }

interface PlaylistSongMenuProps {
  row: PlaylistSongRow
  isInRoom: boolean
  onAction: (actionId: SongActionId) => void
  onClose: () => void
}

export function PlaylistSongMenu({
  row,
  isInRoom,
  onAction,
  onClose
}: PlaylistSongMenuProps): ReactNode {
  const translate = useTranslate()
  const { isDisabled, addToRoom } = useAddToRoom({ videoId: row.videoId }, onClose)
  return (
    <Sheet title={row.title} onClose={onClose}>
      <SettingsCard>
        {isInRoom && row.isAvailable && (
          <ButtonRow
            icon={Plus}
            label={translate('playlists.add.song')}
            disabled={isDisabled}
            onClick={addToRoom}
          />
        )}
        {row.actions.map(({ id, label, isDestructive }) => (
          <ButtonRow
            key={id}
            icon={ACTION_ICONS[id]}
            label={label}
            isDestructive={isDestructive}
            onClick={() => {
              onClose()
              onAction(id)
            }}
          />
        ))}
      </SettingsCard>
    </Sheet>
  )
}
