import { Check, Ellipsis, Plus } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { PlaylistSongRow } from '../../../client/playlists/song-rows'
import { useAddToRoom } from '../../../client/playlists/useAddToRoom'
import type { PlaylistDetail } from '../../../client/playlists/usePlaylistDetail'
import { Badge } from '../../ui/Badge'
import { IconButton } from '../../ui/IconButton'
import { Section } from '../../ui/Section'
import { SongRow } from '../../ui/SongRow'
import { SortableList } from '../../ui/SortableList'
import { getRowId, VirtualList } from '../../ui/VirtualList'
import { PlaylistSongMenu } from './PlaylistSongMenu'

function AddSongButton({ row }: { row: PlaylistSongRow }): ReactNode {
  const translate = useTranslate()
  const { addState, isDisabled, addToRoom } = useAddToRoom({ videoId: row.videoId })
  return (
    <IconButton
      icon={addState === 'added' ? Check : Plus}
      variant="tinted"
      label={translate('playlists.add.songLabel', { title: row.title })}
      aria-busy={addState === 'adding'}
      disabled={isDisabled}
      onClick={addToRoom}
    />
  )
}

interface PlaylistSongsProps {
  detail: PlaylistDetail
  isInRoom: boolean
}

export function PlaylistSongs({ detail, isInRoom }: PlaylistSongsProps): ReactNode {
  const translate = useTranslate()
  const { songRows } = detail
  const isOwn = detail.summary?.isOwn
  const [menuSongId, setMenuSongId] = useState<string | null>(null)
  const menuRow = songRows.find(row => row.id === menuSongId)

  function renderRow(row: PlaylistSongRow, dragHandle?: ReactNode): ReactNode {
    const { title, thumbUrl, isAvailable } = row
    const details = isAvailable ? (
      <span className="mono">{row.durationLabel}</span>
    ) : (
      <Badge tone="danger">{translate('playlists.detail.unavailableNote')}</Badge>
    )
    return (
      <SongRow title={title} thumbUrl={thumbUrl} details={details} dragHandle={dragHandle}>
        {isOwn ? (
          <IconButton
            icon={Ellipsis}
            label={translate('room.queue.actionsFor', { title })}
            onClick={() => setMenuSongId(row.id)}
          />
        ) : (
          isInRoom && isAvailable && <AddSongButton row={row} />
        )}
      </SongRow>
    )
  }

  const listProps = {
    label: translate('playlists.detail.songs'),
    items: songRows,
    getKey: getRowId,
    renderItem: renderRow
  }
  return (
    <Section title={translate('room.search.attribution')}>
      {isOwn ? (
        <SortableList
          {...listProps}
          getTitle={row => row.title}
          onMove={({ id }, toIndex) => detail.moveSong(songRows.map(getRowId).indexOf(id), toIndex)}
        />
      ) : (
        <VirtualList {...listProps} />
      )}
      {menuRow && (
        <PlaylistSongMenu
          row={menuRow}
          isInRoom={isInRoom}
          onAction={actionId => detail.runSongAction(menuRow.id, actionId)}
          onClose={() => setMenuSongId(null)}
        />
      )}
    </Section>
  )
}
