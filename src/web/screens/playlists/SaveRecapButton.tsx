import { Check, ListPlus, TriangleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useSaveRecap } from '../../../client/playlists/useSaveRecap'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'

export function SaveRecapButton({ roomId }: { roomId: string }): ReactNode {
  const translate = useTranslate()
  const { isSaving, error, savedPlaylistId, truncationWarning, saveRecap } = useSaveRecap({
    roomId,
    onSignIn: useLinkWithReturnPath('/sign-in').openPage,
    onUpgrade: useLinkWithReturnPath('/upgrade').openPage
  })
  const playlistLink = useLinkWithReturnPath(`/playlists/${savedPlaylistId}`)
  return (
    <>
      <ErrorText message={error} />
      {truncationWarning && (
        <Banner tone="warning" icon={TriangleAlert} message={truncationWarning} />
      )}
      {savedPlaylistId ? (
        <Button variant="tinted" icon={Check} onClick={playlistLink.openPage}>
          {translate('playlists.recap.open')}
        </Button>
      ) : (
        <Button variant="primary" icon={ListPlus} isBusy={isSaving} onClick={saveRecap}>
          {translate('playlists.recap.save')}
        </Button>
      )}
    </>
  )
}
