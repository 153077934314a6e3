import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { Search } from '../../../../src/client/search/useSearch'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'
import { InfoIcon, SearchIcon } from '../../ui/icons'
import { spacing } from '../../ui/theme'

export function SearchFooter({ search }: { search: Search }): ReactElement {
  const translate = useTranslate()
  return (
    <View style={styles.footer}>
      <ErrorText message={search.loadMoreError} />
      {search.hasMore && (
        <Button
          variant="secondary"
          isCompact
          label={translate('room.search.loadMore')}
          isLoading={search.isLoadingMore}
          onPress={search.loadMore}
        />
      )}
      {!!search.liveSearchMessage && <Banner icon={InfoIcon} message={search.liveSearchMessage} />}
      {search.canSearchLive && (
        <Button
          variant="tinted"
          isCompact
          icon={SearchIcon}
          label={translate('room.search.searchLive')}
          isLoading={search.isSearchingLive}
          onPress={search.searchLive}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } })
