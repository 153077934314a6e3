import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { PlaylistSongRow } from '../../../../src/client/playlists/song-rows'
import { useCurrentRoomName } from '../../../../src/client/playlists/useCurrentRoomName'
import { usePlaylistDetail } from '../../../../src/client/playlists/usePlaylistDetail'
import type { RootScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { DraggableList } from '../../ui/DraggableList'
import { EmptyState } from '../../ui/EmptyState'
import { Header } from '../../ui/Header'
import { IconButton } from '../../ui/IconButton'
import { LockIcon, PencilIcon } from '../../ui/icons'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { Screen } from '../../ui/Screen'
import { commonStyles } from '../../ui/theme'
import { SignInPrompt } from '../account/SignInPrompt'
import { AddAllButton } from './AddAllButton'
import { PlaylistSongItem } from './PlaylistSongItem'
import { PlaylistSummary } from './PlaylistSummary'

export function PlaylistDetailScreen({
  navigation,
  route
}: RootScreenProps<'PlaylistDetail'>): ReactElement {
  const translate = useTranslate()
  const { playlistId } = route.params
  const detail = usePlaylistDetail(playlistId)
  const roomName = useCurrentRoomName()
  const { summary, songRows } = detail

  function renderSong(row: PlaylistSongRow): ReactElement {
    return (
      <PlaylistSongItem
        row={row}
        isEditable={summary?.isOwn ?? false}
        isInRoom={roomName !== null}
        onAction={actionId => detail.runSongAction(row.id, actionId)}
        onOpenMenu={() => navigation.navigate('PlaylistSongMenu', { playlistId, songId: row.id })}
      />
    )
  }

  function renderContent(): ReactElement {
    if (!detail.hasSession) {
      return (
        <SignInPrompt
          message={translate('playlists.signInPrompt')}
          returnPath={`/playlists/${playlistId}`}
        />
      )
    }
    if (detail.isNotFound) {
      return (
        <EmptyState icon={LockIcon} message={translate('playlists.detail.notFound')}>
          <Button
            label={translate('playlists.detail.openPlaylists')}
            onPress={() => navigation.popTo('Playlists')}
          />
        </EmptyState>
      )
    }
    return (
      <LoadBoundary state={detail}>
        <DraggableList
          items={songRows}
          header={<PlaylistSummary detail={detail} />}
          renderItem={renderSong}
          onReorder={({ from, to }) => detail.moveSong(from, to)}
        />
      </LoadBoundary>
    )
  }

  const header = (
    <Header title={translate('playlists.detail.title')}>
      {summary?.isOwn && (
        <IconButton
          icon={PencilIcon}
          label={translate('playlists.detail.rename')}
          onPress={() =>
            navigation.navigate('RenamePlaylist', { playlistId, currentName: summary.name })
          }
        />
      )}
    </Header>
  )
  const footer = songRows.length > 0 && <AddAllButton playlistId={playlistId} roomName={roomName} />
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View style={[commonStyles.column, commonStyles.fill]}>{renderContent()}</View>
    </Screen>
  )
}
