import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { GlobeIcon } from '../../ui/icons'
import { PlaylistCard } from './PlaylistCard'

export function PublicPlaylistsCard({ onPress }: { onPress: () => void }): ReactElement {
  const translate = useTranslate()
  const row = {
    name: translate('playlists.browse.title'),
    detail: translate('playlists.browse.description')
  }
  return <PlaylistCard icon={GlobeIcon} row={row} onPress={onPress} />
}
