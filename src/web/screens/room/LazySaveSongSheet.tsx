import type { ReactNode } from 'react'
import { loadLazily } from '../../ui/load-lazily'
import { SheetBoundary } from '../../ui/SheetBoundary'

const SaveSongSheet = loadLazily(() => import('../playlists/SaveSongSheet'), 'SaveSongSheet')

export function LazySaveSongSheet(props: { videoId: string; onClose: () => void }): ReactNode {
  return (
    <SheetBoundary onClose={props.onClose}>
      <SaveSongSheet {...props} />
    </SheetBoundary>
  )
}
