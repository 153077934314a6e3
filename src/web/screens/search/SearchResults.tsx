import { SearchX } from 'lucide-react'
import { useContext, useEffect, useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { Search } from '../../../client/search/useSearch'
import { ScrollElementContext } from '../../ui/ScrollArea'
import { EmptyState, ErrorState, LoadingState } from '../../ui/StateMessage'
import { getRowId, VirtualList } from '../../ui/VirtualList'
import { LazySaveSongSheet } from '../room/LazySaveSongSheet'
import { SearchItem } from './SearchItem'

export function SearchResults({ search }: { search: Search }): ReactNode {
  const translate = useTranslate()
  const scrollElement = useContext(ScrollElementContext)
  const [savedVideoId, setSavedVideoId] = useState<string | null>(null)
  const { rows, error, emptyMessage, approximateNote } = search

  useEffect(() => {
    scrollElement?.scrollTo({ top: 0 })
  }, [scrollElement, search.query.value])

  if (error)
    return <ErrorState message={error} onRetry={search.canRetry ? search.retryLoad : undefined} />
  if (emptyMessage) return <EmptyState icon={SearchX} message={emptyMessage} />
  if (rows.length === 0) return <LoadingState />
  const attribution = translate('room.search.attribution')
  return (
    <>
      {approximateNote && <p role="status">{approximateNote}</p>}
      <p className="secondary-text">{attribution}</p>
      <VirtualList
        label={attribution}
        items={rows}
        getKey={getRowId}
        renderItem={row => <SearchItem row={row} onAdd={search.addSong} onSave={setSavedVideoId} />}
        onEndReached={search.loadMoreError ? undefined : search.loadMore}
      />
      {savedVideoId && (
        <LazySaveSongSheet videoId={savedVideoId} onClose={() => setSavedVideoId(null)} />
      )}
    </>
  )
}
