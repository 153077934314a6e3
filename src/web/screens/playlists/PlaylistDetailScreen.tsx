import { Lock, Music, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useCurrentRoomName } from '../../../client/playlists/useCurrentRoomName'
import { usePlaylistDetail, type PlaylistDetail } from '../../../client/playlists/usePlaylistDetail'
import { useSongLimitNotice } from '../../../client/playlists/useSongLimitNotice'
import { useLinkWithReturnPath, useReturnPath } from '../../shell/return-path'
import { ButtonLink } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { Screen } from '../../ui/Screen'
import { SettingsCard, SwitchRow } from '../../ui/SettingsCard'
import { EmptyState } from '../../ui/StateMessage'
import { SignInPrompt } from '../account/SignInPrompt'
import { AddAllToRoom } from './AddAllToRoom'
import { FollowButton } from './FollowButton'
import styles from './PlaylistDetailScreen.module.css'
import { RenamePlaylistSheet } from './PlaylistNameSheets'
import { PlaylistSongs } from './PlaylistSongs'

function PlaylistContent({ detail }: { detail: PlaylistDetail }): ReactNode {
  const translate = useTranslate()
  const { summary, publicToggle } = detail
  const roomName = useCurrentRoomName()
  const songLimitNotice = useSongLimitNotice(summary, useLinkWithReturnPath('/upgrade').openPage)
  if (!detail.hasSession) return <SignInPrompt message={translate('playlists.signInPrompt')} />
  if (detail.isNotFound) {
    return (
      <EmptyState icon={Lock} message={translate('playlists.detail.notFound')}>
        <ButtonLink variant="primary" href="/playlists">
          {translate('playlists.detail.openPlaylists')}
        </ButtonLink>
      </EmptyState>
    )
  }
  if (!summary) return <LoadBoundary state={detail} />
  return (
    <>
      <RefreshErrorBanner state={detail} />
      <div>
        <h2 className={styles.name}>
          <bdi>{summary.name}</bdi>
        </h2>
        <p className="secondary-text">{summary.detail}</p>
      </div>
      {publicToggle ? (
        <SettingsCard>
          <SwitchRow
            label={publicToggle.label}
            description={publicToggle.description}
            isOn={publicToggle.value}
            onChange={publicToggle.setValue}
          />
        </SettingsCard>
      ) : (
        <FollowButton row={summary} />
      )}
      <NoticeBanner notice={songLimitNotice} />
      {summary.songCount > 0 ? (
        <>
          <AddAllToRoom playlistId={summary.id} roomName={roomName} />
          <PlaylistSongs detail={detail} isInRoom={roomName !== null} />
        </>
      ) : (
        <EmptyState icon={Music} message={detail.emptyMessage} />
      )}
    </>
  )
}

export function PlaylistDetailScreen({ playlistId }: { playlistId: string }): ReactNode {
  const translate = useTranslate()
  const returnPath = useReturnPath('/playlists')
  const detail = usePlaylistDetail(playlistId)
  const [isRenaming, setIsRenaming] = useState(false)
  const renameButton = detail.summary?.isOwn && (
    <IconButton
      icon={Pencil}
      label={translate('playlists.detail.rename')}
      onClick={() => setIsRenaming(true)}
    />
  )
  return (
    <Screen
      title={translate('playlists.detail.title')}
      backHref={returnPath}
      headerAction={renameButton}
    >
      <PlaylistContent detail={detail} />
      {isRenaming && detail.summary && (
        <RenamePlaylistSheet playlist={detail.summary} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  )
}
