import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { PlaylistRow } from '../../../../src/client/playlists/playlist-rows'
import type { Playlists } from '../../../../src/client/playlists/usePlaylists'
import { EmptyState } from '../../ui/EmptyState'
import { IconButton } from '../../ui/IconButton'
import { ListMusicIcon, TrashIcon } from '../../ui/icons'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { SectionTitle } from '../../ui/SectionTitle'
import { Text } from '../../ui/Text'
import { commonStyles, spacing } from '../../ui/theme'
import { PlaylistCard } from './PlaylistCard'
import { PublicPlaylistsCard } from './PublicPlaylistsCard'

export function PlaylistSections({ playlists }: { playlists: Playlists }): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const sections = [
    {
      key: 'own',
      title: translate('playlists.ownSection'),
      note: playlists.usageLabel,
      data: playlists.ownRows
    },
    { key: 'followed', title: translate('playlists.followedSection'), data: playlists.followedRows }
  ].filter(section => section.data.length > 0)

  function renderRow({ item: row }: { item: PlaylistRow }): ReactElement {
    return (
      <PlaylistCard
        row={row}
        onPress={() => navigation.navigate('PlaylistDetail', { playlistId: row.id })}
      >
        {row.isOwn && (
          <IconButton
            icon={TrashIcon}
            label={translate('playlists.deletion.label', { name: row.name })}
            onPress={() => playlists.deletePlaylist(row)}
          />
        )}
      </PlaylistCard>
    )
  }

  return (
    <SectionList
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle>{section.title}</SectionTitle>
          {!!section.note && (
            <Text variant="caption" style={styles.note}>
              {section.note}
            </Text>
          )}
        </View>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <View style={styles.header}>
          <RefreshErrorBanner state={playlists} />
          <NoticeBanner notice={playlists.limitNotice} />
          <PublicPlaylistsCard onPress={() => navigation.navigate('PublicPlaylists')} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon={ListMusicIcon} message={translate('playlists.empty')} />
      }
      contentContainerStyle={[commonStyles.column, commonStyles.listContent]}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  sectionHeader: { paddingTop: spacing.sm },
  note: { paddingHorizontal: spacing.xs }
})
