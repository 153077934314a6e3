import { ListMusic, Plus, Trash } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { usePlaylists, type Playlists } from '../../../client/playlists/usePlaylists'
import { useLinkWithReturnPath, useReturnPath } from '../../shell/return-path'
import { Button } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { Screen } from '../../ui/Screen'
import { Section } from '../../ui/Section'
import { EmptyState } from '../../ui/StateMessage'
import { SignInPrompt } from '../account/SignInPrompt'
import { PublicPlaylistsCard } from './PlaylistCard'
import { PlaylistList } from './PlaylistList'
import { NewPlaylistSheet } from './PlaylistNameSheets'

function OwnPlaylists({ playlists }: { playlists: Playlists }): ReactNode {
  const translate = useTranslate()
  const title = translate('playlists.ownSection')
  const newButton = (
    <Button variant="primary" isCompact icon={Plus} onClick={playlists.startNewPlaylist}>
      {translate('playlists.new')}
    </Button>
  )
  if (playlists.ownRows.length === 0) {
    return (
      <EmptyState icon={ListMusic} message={translate('playlists.empty')}>
        {newButton}
      </EmptyState>
    )
  }
  return (
    <Section title={title} accessory={newButton}>
      <PlaylistList
        label={title}
        rows={playlists.ownRows}
        renderControl={row => (
          <IconButton
            icon={Trash}
            label={translate('playlists.deletion.label', { name: row.name })}
            onClick={() => playlists.deletePlaylist(row)}
          />
        )}
      />
      <p className="secondary-text">{playlists.usageLabel}</p>
    </Section>
  )
}

export function PlaylistsScreen(): ReactNode {
  const translate = useTranslate()
  const returnPath = useReturnPath()
  const [isCreating, setIsCreating] = useState(false)
  const playlists = usePlaylists({
    onOpenNewForm: () => setIsCreating(true),
    onUpgrade: useLinkWithReturnPath('/upgrade').openPage
  })
  const followedTitle = translate('playlists.followedSection')
  return (
    <Screen title={translate('playlists.title')} backHref={returnPath}>
      {playlists.isSignedIn ? (
        <LoadBoundary state={playlists}>
          <RefreshErrorBanner state={playlists} />
          <NoticeBanner notice={playlists.limitNotice} />
          <PublicPlaylistsCard />
          <OwnPlaylists playlists={playlists} />
          {playlists.followedRows.length > 0 && (
            <Section title={followedTitle}>
              <PlaylistList label={followedTitle} rows={playlists.followedRows} />
            </Section>
          )}
        </LoadBoundary>
      ) : (
        <SignInPrompt message={translate('playlists.signInPrompt')} />
      )}
      {isCreating && <NewPlaylistSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  )
}
