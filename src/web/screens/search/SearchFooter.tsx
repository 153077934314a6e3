import { Info, Search as SearchIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { Search } from '../../../client/search/useSearch'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'

export function SearchFooter({ search }: { search: Search }): ReactNode {
  const translate = useTranslate()
  return (
    <>
      <ErrorText message={search.loadMoreError} />
      {search.hasMore && (
        <Button isCompact isBusy={search.isLoadingMore} onClick={search.loadMore}>
          {translate('room.search.loadMore')}
        </Button>
      )}
      {search.liveSearchMessage && <Banner icon={Info} message={search.liveSearchMessage} />}
      {search.canSearchLive && (
        <Button
          variant="tinted"
          isCompact
          icon={SearchIcon}
          isBusy={search.isSearchingLive}
          onClick={search.searchLive}
        >
          {translate('room.search.searchLive')}
        </Button>
      )}
    </>
  )
}
