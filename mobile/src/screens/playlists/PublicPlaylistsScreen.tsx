import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import {
  usePublicPlaylists,
  type PublicPlaylists
} from '../../../../src/client/playlists/usePublicPlaylists'
import { bindField } from '../../ui/bind-field'
import { EmptyState } from '../../ui/EmptyState'
import { ErrorState } from '../../ui/ErrorState'
import { Header } from '../../ui/Header'
import { GlobeIcon, SearchIcon } from '../../ui/icons'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { LoadingState } from '../../ui/LoadingState'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { Screen } from '../../ui/Screen'
import { TextField } from '../../ui/TextField'
import { commonStyles, spacing } from '../../ui/theme'
import { SignInPrompt } from '../account/SignInPrompt'
import { FollowButton } from './FollowButton'
import { PlaylistCard } from './PlaylistCard'

function ResultList({ search }: { search: PublicPlaylists }): ReactElement {
  const navigation = useNavigation()
  return (
    <FlatList
      data={search.rows}
      renderItem={({ item: row }) => (
        <PlaylistCard
          row={row}
          onPress={() => navigation.navigate('PlaylistDetail', { playlistId: row.id })}
        >
          {!row.isOwn && <FollowButton row={row} />}
        </PlaylistCard>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={search.loadMoreError ? undefined : search.loadMore}
      ListEmptyComponent={
        search.emptyMessage ? (
          <EmptyState icon={GlobeIcon} message={search.emptyMessage} />
        ) : (
          <LoadingState />
        )
      }
      ListFooterComponent={
        <>
          {search.isLoadingMore && <LoadingState />}
          {!!search.loadMoreError && (
            <ErrorState message={search.loadMoreError} onRetry={search.loadMore} />
          )}
        </>
      }
      contentContainerStyle={[commonStyles.column, commonStyles.listContent]}
    />
  )
}

export function PublicPlaylistsScreen(): ReactElement {
  const translate = useTranslate()
  const search = usePublicPlaylists()
  return (
    <Screen header={<Header title={translate('playlists.browse.title')} />} isScrollable={false}>
      {search.hasSession ? (
        <>
          <View style={[commonStyles.column, styles.searchBar]}>
            <TextField
              {...bindField(search.query)}
              icon={SearchIcon}
              placeholder={search.query.label}
              autoCorrect={false}
              returnKeyType="search"
              clearButtonMode="while-editing"
            />
            <RefreshErrorBanner state={search} />
          </View>
          <LoadBoundary state={search}>
            <ResultList search={search} />
          </LoadBoundary>
        </>
      ) : (
        <SignInPrompt
          message={translate('playlists.signInPrompt')}
          returnPath="/playlists/public"
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  searchBar: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md }
})
