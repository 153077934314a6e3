import { ListMusic } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { PlaylistRow } from '../../../client/playlists/playlist-rows'
import { useAddToRoom } from '../../../client/playlists/useAddToRoom'
import { usePlaylistRows } from '../../../client/playlists/usePlaylistRows'
import { Button } from '../../ui/Button'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { Sheet } from '../../ui/Sheet'
import { EmptyState } from '../../ui/StateMessage'
import { SignInPrompt } from '../account/SignInPrompt'
import { PublicPlaylistsCard } from './PlaylistCard'
import { PlaylistList } from './PlaylistList'

function AddAllButton({ row, onAdded }: { row: PlaylistRow; onAdded: () => void }): ReactNode {
  const translate = useTranslate()
  const { addState, isDisabled, addToRoom } = useAddToRoom({ playlistId: row.id }, onAdded)
  return (
    <Button
      variant="tinted"
      isCompact
      aria-label={translate('playlists.add.allLabel', { name: row.name })}
      isBusy={addState === 'adding'}
      disabled={isDisabled}
      onClick={addToRoom}
    >
      {translate('playlists.add.allShort')}
    </Button>
  )
}

export function AddFromPlaylistSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const playlists = usePlaylistRows()
  const rows = [...playlists.ownRows, ...playlists.followedRows]
  return (
    <Sheet title={translate('playlists.add.title')} onClose={onClose}>
      {playlists.isSignedIn ? (
        <LoadBoundary state={playlists}>
          <RefreshErrorBanner state={playlists} />
          {rows.length === 0 && (
            <EmptyState icon={ListMusic} message={translate('playlists.add.empty')} />
          )}
          <PlaylistList
            label={translate('playlists.title')}
            rows={rows}
            renderControl={row => row.songCount > 0 && <AddAllButton row={row} onAdded={onClose} />}
          />
        </LoadBoundary>
      ) : (
        <SignInPrompt message={translate('playlists.signInPrompt')} />
      )}
      <PublicPlaylistsCard />
    </Sheet>
  )
}
