import { useEffect, useRef, type ReactElement } from 'react'
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useSearch } from '../../../../src/client/search/useSearch'
import { bindField } from '../../ui/bind-field'
import { IconButton } from '../../ui/IconButton'
import { SearchIcon, XIcon } from '../../ui/icons'
import { TextField } from '../../ui/TextField'
import { colors, commonStyles, spacing } from '../../ui/theme'
import { SearchFilters } from './SearchFilters'
import { SearchFooter } from './SearchFooter'
import { SearchItem } from './SearchItem'
import { SearchStatus } from './SearchStatus'

interface SearchPanelProps {
  /** False hides the playlist buttons, whose sheets would cover a player beside the panel. */
  canOpenSheets?: boolean
}

export function SearchPanel({ canOpenSheets = true }: SearchPanelProps): ReactElement {
  const translate = useTranslate()
  const search = useSearch()
  const { query } = search
  const listRef = useRef<FlatList>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query.value])

  const fieldButtons = (
    <>
      {search.isRefreshing && <ActivityIndicator color={colors.accent} style={styles.spinner} />}
      {query.value !== '' && (
        <IconButton
          icon={XIcon}
          label={translate('room.search.clear')}
          onPress={() => query.setValue('')}
        />
      )}
    </>
  )
  return (
    <View style={commonStyles.fill}>
      <View style={styles.field}>
        <TextField
          {...bindField(query)}
          role="searchbox"
          icon={SearchIcon}
          placeholder={translate('room.search.queryPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={fieldButtons}
        />
      </View>
      <FlatList
        ref={listRef}
        data={search.rows}
        renderItem={({ item }) => (
          <SearchItem row={item} canSave={canOpenSheets} onAdd={search.addSong} />
        )}
        ListHeaderComponent={<SearchFilters search={search} canAddFromPlaylist={canOpenSheets} />}
        ListEmptyComponent={<SearchStatus search={search} />}
        ListFooterComponent={<SearchFooter search={search} />}
        onEndReached={search.loadMoreError ? undefined : search.loadMore}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[commonStyles.listContent, styles.list]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  spinner: { marginEnd: spacing.sm },
  list: { paddingTop: 0 }
})
