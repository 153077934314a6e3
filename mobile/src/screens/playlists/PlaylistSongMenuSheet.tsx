import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useAddToRoom } from '../../../../src/client/playlists/useAddToRoom'
import { useCurrentRoomName } from '../../../../src/client/playlists/useCurrentRoomName'
import { usePlaylistDetail } from '../../../../src/client/playlists/usePlaylistDetail'
import type { RootScreenProps } from '../../navigation/routes'
import { useAutoClose } from '../../navigation/useCloseRoute'
import { ArrowDownIcon, ArrowUpIcon, PlusIcon, TrashIcon } from '../../ui/icons'
import { MenuRow } from '../../ui/MenuRow'
import { RowGroup } from '../../ui/RowGroup'
import { Sheet } from '../../ui/Sheet'

const ACTION_ICONS = { moveUp: ArrowUpIcon, moveDown: ArrowDownIcon, remove: TrashIcon }

function AddSongRow({ videoId }: { videoId: string }): ReactElement {
  const translate = useTranslate()
  const { isDisabled, addToRoom } = useAddToRoom({ videoId })
  return (
    <MenuRow
      icon={PlusIcon}
      title={translate('playlists.add.song')}
      disabled={isDisabled}
      onPress={addToRoom}
    />
  )
}

export function PlaylistSongMenuSheet({
  route
}: RootScreenProps<'PlaylistSongMenu'>): ReactElement | null {
  const { playlistId, songId } = route.params
  const { songRows, runSongAction } = usePlaylistDetail(playlistId)
  const isInRoom = useCurrentRoomName() !== null
  const row = songRows.find(({ id }) => id === songId)
  useAutoClose(!row)
  if (!row) return null
  return (
    <Sheet title={row.title}>
      <RowGroup>
        {isInRoom && row.isAvailable && <AddSongRow videoId={row.videoId} />}
        {row.actions.map(({ id, label, isDestructive }) => (
          <MenuRow
            key={id}
            icon={ACTION_ICONS[id]}
            title={label}
            isDestructive={isDestructive}
            onPress={() => runSongAction(songId, id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
