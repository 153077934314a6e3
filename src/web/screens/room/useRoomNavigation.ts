import { navigate, useHistoryState } from 'wouter/use-browser-location'
import { useLinkWithReturnPath } from '../../shell/return-path'

export type RoomTab = 'queue' | 'search' | 'members'
export type RoomSheet = 'menu' | 'invite' | 'settings' | 'screens' | 'addFromPlaylist'

/** Stored as the history entry's state, so that it survives a reload and Back. */
export interface RoomView {
  tab?: RoomTab
  sheet?: RoomSheet
}

interface RoomNavigation extends RoomView {
  onUpgrade: () => void
  onOpenSearch: () => void
}

function updateView(changes: RoomView): void {
  navigate(location.pathname, { replace: true, state: { ...history.state, ...changes } })
}

export function openRoomTab(tab: RoomTab): void {
  updateView({ tab })
}

export function openRoomSheet(sheet: RoomSheet): void {
  updateView({ sheet })
}

export function closeRoomSheet(): void {
  updateView({ sheet: undefined })
}

/** The open tab and sheet, and the navigation callbacks that the room hooks take. */
export function useRoomNavigation(): RoomNavigation {
  return {
    ...useHistoryState<RoomView | null>(),
    onUpgrade: useLinkWithReturnPath('/upgrade').openPage,
    onOpenSearch: () => openRoomTab('search')
  }
}
