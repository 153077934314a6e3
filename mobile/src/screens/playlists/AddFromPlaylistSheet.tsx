import type { ReactElement } from 'react'
import { FlatList } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { PlaylistRow } from '../../../../src/client/playlists/playlist-rows'
import { useAddToRoom } from '../../../../src/client/playlists/useAddToRoom'
import { usePlaylistRows } from '../../../../src/client/playlists/usePlaylistRows'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { ListMusicIcon } from '../../ui/icons'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { Sheet } from '../../ui/Sheet'
import { commonStyles } from '../../ui/theme'
import { PlaylistCard } from './PlaylistCard'
import { PublicPlaylistsCard } from './PublicPlaylistsCard'
import { RoomSignInPrompt } from './RoomSignInPrompt'
import { useSheetNavigation } from './useSheetNavigation'

function AddablePlaylistCard({ row }: { row: PlaylistRow }): ReactElement {
  const translate = useTranslate()
  const { closeSheet, openPlaylist } = useSheetNavigation()
  const { addState, isDisabled, addToRoom } = useAddToRoom({ playlistId: row.id }, closeSheet)
  return (
    <PlaylistCard row={row} onPress={() => openPlaylist(row.id)}>
      {row.songCount > 0 && (
        <Button
          variant="tinted"
          isCompact
          label={translate('playlists.add.allShort')}
          aria-label={translate('playlists.add.allLabel', { name: row.name })}
          isLoading={addState === 'adding'}
          disabled={isDisabled}
          onPress={addToRoom}
        />
      )}
    </PlaylistCard>
  )
}

export function AddFromPlaylistSheet(): ReactElement {
  const translate = useTranslate()
  const { openPublicPlaylists } = useSheetNavigation()
  const playlists = usePlaylistRows()
  return (
    <Sheet title={translate('playlists.add.title')} isScrollable={!playlists.isSignedIn}>
      {playlists.isSignedIn ? (
        <LoadBoundary state={playlists}>
          <FlatList
            data={[...playlists.ownRows, ...playlists.followedRows]}
            renderItem={({ item }) => <AddablePlaylistCard row={item} />}
            nestedScrollEnabled
            ListHeaderComponent={<RefreshErrorBanner state={playlists} />}
            ListEmptyComponent={
              <EmptyState icon={ListMusicIcon} message={translate('playlists.add.empty')} />
            }
            ListFooterComponent={<PublicPlaylistsCard onPress={openPublicPlaylists} />}
            contentContainerStyle={commonStyles.listContent}
          />
        </LoadBoundary>
      ) : (
        <RoomSignInPrompt />
      )}
    </Sheet>
  )
}
