import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useRenamePlaylistForm } from '../../../../src/client/playlists/useRenamePlaylistForm'
import type { RootScreenProps } from '../../navigation/routes'
import { useCloseRoute } from '../../navigation/useCloseRoute'
import { NameForm } from '../../ui/NameForm'
import { Sheet } from '../../ui/Sheet'

export function RenamePlaylistSheet({ route }: RootScreenProps<'RenamePlaylist'>): ReactElement {
  const translate = useTranslate()
  const form = useRenamePlaylistForm({ ...route.params, onRenamed: useCloseRoute() })
  return (
    <Sheet title={translate('playlists.detail.rename')}>
      <NameForm form={form} />
    </Sheet>
  )
}
