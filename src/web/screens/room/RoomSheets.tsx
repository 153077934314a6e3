import type { ComponentType, ReactNode } from 'react'
import { loadLazily } from '../../ui/load-lazily'
import { SheetBoundary } from '../../ui/SheetBoundary'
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
  const OpenSheet = sheet && SHEETS[sheet]
  if (!OpenSheet) return null
  return (
    <SheetBoundary key={sheet} onClose={closeRoomSheet}>
      <OpenSheet onClose={closeRoomSheet} />
    </SheetBoundary>
  )
}
