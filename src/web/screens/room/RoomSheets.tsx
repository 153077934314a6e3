import type { ComponentType, ReactNode } from 'react'
import { useRatingSheet } from '../../../client/rating/useRatingSheet'
import { loadLazily } from '../../ui/load-lazily'
import { SheetBoundary } from '../../ui/SheetBoundary'
import { RatingSheet } from '../rating/RatingSheet'
import { RoomMenuSheet } from './RoomMenuSheet'
import { closeRoomSheet, useRoomNavigation, type RoomSheet } from './useRoomNavigation'

const SHEETS: Record<RoomSheet, ComponentType<{ onClose: () => void }>> = {
  menu: RoomMenuSheet,
  invite: loadLazily(() => import('./InviteSheet'), 'InviteSheet'),
  settings: loadLazily(() => import('../settings/HostSettingsSheet'), 'HostSettingsSheet'),
  screens: loadLazily(() => import('../displays/ScreensSheet'), 'ScreensSheet'),
  addFromPlaylist: loadLazily(
    () => import('../playlists/AddFromPlaylistSheet'),
    'AddFromPlaylistSheet'
  )
}

export function RoomSheets(): ReactNode {
  const { sheet } = useRoomNavigation()
  const ratingSheet = useRatingSheet()
  const OpenSheet = sheet && SHEETS[sheet]
  return (
    <>
      {OpenSheet && (
        <SheetBoundary key={sheet} onClose={closeRoomSheet}>
          <OpenSheet onClose={closeRoomSheet} />
        </SheetBoundary>
      )}
      {ratingSheet.isOpen && <RatingSheet onClose={ratingSheet.dismissSheet} />}
    </>
  )
}
