import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useNewPlaylistForm } from '../../../../src/client/playlists/useNewPlaylistForm'
import { NameForm } from '../../ui/NameForm'
import { Sheet } from '../../ui/Sheet'
import { useSheetNavigation } from './useSheetNavigation'

export function NewPlaylistSheet(): ReactElement {
  const translate = useTranslate()
  const { openPlaylist, openUpgrade } = useSheetNavigation()
  const form = useNewPlaylistForm({ onCreated: openPlaylist, onUpgrade: openUpgrade })
  return (
    <Sheet title={translate('playlists.newTitle')}>
      <NameForm form={form} />
    </Sheet>
  )
}
