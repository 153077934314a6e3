import { ListPlus, Plus } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useSaveSong, type SaveSong } from '../../../client/playlists/useSaveSong'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { Button } from '../../ui/Button'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { NameForm } from '../../ui/NameForm'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { ButtonRow, SettingsCard } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'
import { SignInPrompt } from '../account/SignInPrompt'
import styles from './PlaylistCard.module.css'

function PlaylistPicker({ state }: { state: SaveSong }): ReactNode {
  const translate = useTranslate()
  if (state.newPlaylistForm) {
    return (
      <NameForm form={state.newPlaylistForm} hint={translate('playlists.save.newPlaylistHint')} />
    )
  }
  return (
    <>
      <Button variant="tinted" icon={Plus} onClick={state.startNewPlaylist}>
        {translate('playlists.newTitle')}
      </Button>
      <ul aria-label={translate('playlists.ownSection')} className={styles.list}>
        {state.ownRows.map(row => (
          <li key={row.id} className={styles.list}>
            <SettingsCard>
              <ButtonRow
                icon={ListPlus}
                label={<bdi>{row.name}</bdi>}
                description={row.detail}
                disabled={state.isSaving && row.id !== state.selectedPlaylistId}
                onClick={() => state.saveSong(row.id)}
              />
            </SettingsCard>
            {row.id === state.selectedPlaylistId && <NoticeBanner notice={state.songLimitNotice} />}
          </li>
        ))}
      </ul>
    </>
  )
}

interface SaveSongSheetProps {
  videoId: string
  onClose: () => void
}

export function SaveSongSheet({ videoId, onClose }: SaveSongSheetProps): ReactNode {
  const translate = useTranslate()
  const upgradeLink = useLinkWithReturnPath('/upgrade')
  const state = useSaveSong({ videoId, onSaved: onClose, onUpgrade: upgradeLink.openPage })
  return (
    <Sheet title={translate('playlists.save.title')} onClose={onClose}>
      {state.isSignedIn ? (
        <LoadBoundary state={state}>
          <PlaylistPicker state={state} />
        </LoadBoundary>
      ) : (
        <SignInPrompt message={translate('playlists.signInPrompt')} />
      )}
    </Sheet>
  )
}
