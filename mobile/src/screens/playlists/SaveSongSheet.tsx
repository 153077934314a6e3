import { Fragment, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useSaveSong, type SaveSong } from '../../../../src/client/playlists/useSaveSong'
import type { RootScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { ListPlusIcon, PlusIcon } from '../../ui/icons'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { NameForm } from '../../ui/NameForm'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { Sheet } from '../../ui/Sheet'
import { colors, spacing } from '../../ui/theme'
import { PlaylistCard } from './PlaylistCard'
import { RoomSignInPrompt } from './RoomSignInPrompt'
import { useSheetNavigation } from './useSheetNavigation'

function PlaylistPicker({ state }: { state: SaveSong }): ReactElement {
  const translate = useTranslate()
  if (state.newPlaylistForm) {
    return (
      <NameForm form={state.newPlaylistForm} hint={translate('playlists.save.newPlaylistHint')} />
    )
  }
  return (
    <View style={styles.list}>
      <Button
        variant="tinted"
        icon={PlusIcon}
        label={translate('playlists.newTitle')}
        onPress={state.startNewPlaylist}
      />
      {state.ownRows.map(row => (
        <Fragment key={row.id}>
          <PlaylistCard row={row} icon={ListPlusIcon} onPress={() => state.saveSong(row.id)}>
            {row.id === state.selectedPlaylistId && state.isSaving && (
              <ActivityIndicator color={colors.accent} />
            )}
          </PlaylistCard>
          {row.id === state.selectedPlaylistId && <NoticeBanner notice={state.songLimitNotice} />}
        </Fragment>
      ))}
    </View>
  )
}

export function SaveSongSheet({ route }: RootScreenProps<'SaveSong'>): ReactElement {
  const translate = useTranslate()
  const { closeSheet, openUpgrade } = useSheetNavigation()
  const state = useSaveSong({ ...route.params, onSaved: closeSheet, onUpgrade: openUpgrade })
  return (
    <Sheet title={translate('playlists.save.title')}>
      {state.isSignedIn ? (
        <LoadBoundary state={state}>
          <PlaylistPicker state={state} />
        </LoadBoundary>
      ) : (
        <RoomSignInPrompt />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } })
