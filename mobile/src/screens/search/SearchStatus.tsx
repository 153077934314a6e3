import type { ReactElement } from 'react'
import type { Search } from '../../../../src/client/search/useSearch'
import { EmptyState } from '../../ui/EmptyState'
import { ErrorState } from '../../ui/ErrorState'
import { SearchIcon } from '../../ui/icons'
import { LoadingState } from '../../ui/LoadingState'
import { useAnnouncement } from '../../ui/useAnnouncement'

/** Explains why the list has no results. */
export function SearchStatus({ search }: { search: Search }): ReactElement {
  const { error, canRetry, retryLoad, emptyMessage } = search
  useAnnouncement(emptyMessage)
  if (error) return <ErrorState message={error} onRetry={canRetry ? retryLoad : undefined} />
  if (emptyMessage) return <EmptyState icon={SearchIcon} message={emptyMessage} />
  return <LoadingState />
}
