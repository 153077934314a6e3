import { Globe } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import {
  usePublicPlaylists,
  type PublicPlaylists
} from '../../../client/playlists/usePublicPlaylists'
import { useReturnPath } from '../../shell/return-path'
import { bindField } from '../../ui/bind-controls'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { Screen } from '../../ui/Screen'
import { EmptyState, ErrorState, LoadingState } from '../../ui/StateMessage'
import { TextField } from '../../ui/TextField'
import { getRowId, VirtualList } from '../../ui/VirtualList'
import { SignInPrompt } from '../account/SignInPrompt'
import { FollowButton } from './FollowButton'
import { PlaylistCard } from './PlaylistCard'

function PlaylistSearch({ search }: { search: PublicPlaylists }): ReactNode {
  const translate = useTranslate()
  return (
    <>
      <TextField {...bindField(search.query)} type="search" autoComplete="off" />
      <LoadBoundary state={search}>
        <RefreshErrorBanner state={search} />
        {search.emptyMessage ? (
          <EmptyState icon={Globe} message={search.emptyMessage} />
        ) : (
          <VirtualList
            label={translate('playlists.browse.title')}
            items={search.rows}
            getKey={getRowId}
            renderItem={row => (
              <PlaylistCard row={row}>{!row.isOwn && <FollowButton row={row} />}</PlaylistCard>
            )}
            onEndReached={search.loadMore}
          />
        )}
        {search.isLoadingMore && <LoadingState />}
        {search.loadMoreError && (
          <ErrorState message={search.loadMoreError} onRetry={search.loadMore} />
        )}
      </LoadBoundary>
    </>
  )
}

export function PublicPlaylistsScreen(): ReactNode {
  const translate = useTranslate()
  const returnPath = useReturnPath('/playlists')
  const search = usePublicPlaylists()
  return (
    <Screen title={translate('playlists.browse.title')} backHref={returnPath}>
      {search.hasSession ? (
        <PlaylistSearch search={search} />
      ) : (
        <SignInPrompt message={translate('playlists.signInPrompt')} />
      )}
    </Screen>
  )
}
