import type { ReactNode } from 'react'
import type { PlaylistRow } from '../../../client/playlists/playlist-rows'
import { PlaylistCard } from './PlaylistCard'
import styles from './PlaylistCard.module.css'

interface PlaylistListProps {
  label: string
  rows: PlaylistRow[]
  renderControl?: (row: PlaylistRow) => ReactNode
}

export function PlaylistList({ label, rows, renderControl }: PlaylistListProps): ReactNode {
  if (rows.length === 0) return null
  return (
    <ul aria-label={label} className={styles.list}>
      {rows.map(row => (
        <li key={row.id}>
          <PlaylistCard row={row}>{renderControl?.(row)}</PlaylistCard>
        </li>
      ))}
    </ul>
  )
}
