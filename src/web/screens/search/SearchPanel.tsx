import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useSearch } from '../../../client/search/useSearch'
import { RoomPanel } from '../room/RoomPanel'
import { SearchField } from './SearchField'
import { SearchFilters } from './SearchFilters'
import { SearchFooter } from './SearchFooter'
import { SearchResults } from './SearchResults'

export function SearchPanel(): ReactNode {
  const translate = useTranslate()
  const search = useSearch()
  return (
    <RoomPanel
      label={translate('room.tabs.search')}
      header={<SearchField query={search.query} isRefreshing={search.isRefreshing} />}
    >
      <SearchFilters search={search} />
      <SearchResults search={search} />
      <SearchFooter search={search} />
    </RoomPanel>
  )
}
