import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { PlaylistSongRow, SongActionId } from '../../../../src/client/playlists/song-rows'
import { useAddToRoom } from '../../../../src/client/playlists/useAddToRoom'
import { DragHandle } from '../../ui/DragHandle'
import { IconButton } from '../../ui/IconButton'
import { CheckIcon, EllipsisIcon, PlusIcon } from '../../ui/icons'
import { SongRow } from '../../ui/SongRow'
import { Text } from '../../ui/Text'
import { colors } from '../../ui/theme'

function AddSongButton({ row }: { row: PlaylistSongRow }): ReactElement {
  const translate = useTranslate()
  const { addState, isDisabled, addToRoom } = useAddToRoom({ videoId: row.videoId })
  return (
    <IconButton
      icon={addState === 'added' ? CheckIcon : PlusIcon}
      variant="tinted"
      label={translate('playlists.add.songLabel', { title: row.title })}
      aria-busy={addState === 'adding'}
      disabled={isDisabled}
      onPress={addToRoom}
    />
  )
}

interface PlaylistSongItemProps {
  row: PlaylistSongRow
  isEditable: boolean
  isInRoom: boolean
  onAction: (actionId: SongActionId) => void
  onOpenMenu: () => void
}

export function PlaylistSongItem({
  row,
  isEditable,
  isInRoom,
  onAction,
  onOpenMenu
}: PlaylistSongItemProps): ReactElement {
  const translate = useTranslate()
  const { title, thumbUrl, isAvailable } = row
  const details = isAvailable ? (
    <Text variant="time">{row.durationLabel}</Text>
  ) : (
    <Text variant="caption" color={colors.danger}>
      {translate('playlists.detail.unavailableNote')}
    </Text>
  )
  const dragHandle = isEditable && (
    <DragHandle
      label={translate('room.queue.dragHandle', { title })}
      disabled={false}
      actions={row.actions}
      onAction={onAction}
    />
  )
  const button = isEditable ? (
    <IconButton
      icon={EllipsisIcon}
      label={translate('room.queue.actionsFor', { title })}
      onPress={onOpenMenu}
    />
  ) : (
    isInRoom && isAvailable && <AddSongButton row={row} />
  )
  return (
    <SongRow
      title={title}
      thumbUrl={thumbUrl}
      details={details}
      dragHandle={dragHandle}
      trailing={button}
    />
  )
}
