import { Globe, ListMusic } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { PlaylistRow } from '../../../client/playlists/playlist-rows'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { LinkRow, SettingsCard } from '../../ui/SettingsCard'
import styles from './PlaylistCard.module.css'

/** A link to the playlist. `children` is a control that replaces its chevron. */
export function PlaylistCard({
  row,
  children
}: {
  row: PlaylistRow
  children?: ReactNode
}): ReactNode {
  const { href } = useLinkWithReturnPath(`/playlists/${row.id}`)
  return (
    <div className={`card ${styles.card}`}>
      <LinkRow
        href={href}
        icon={ListMusic}
        label={<bdi>{row.name}</bdi>}
        description={row.detail}
      />
      {children && <div className={styles.control}>{children}</div>}
    </div>
  )
}

export function PublicPlaylistsCard(): ReactNode {
  const translate = useTranslate()
  const { href } = useLinkWithReturnPath('/playlists/public')
  return (
    <SettingsCard>
      <LinkRow
        href={href}
        icon={Globe}
        label={translate('playlists.browse.title')}
        description={translate('playlists.browse.description')}
      />
    </SettingsCard>
  )
}
