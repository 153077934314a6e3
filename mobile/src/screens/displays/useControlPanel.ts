import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useRatingSheet } from '../../../../src/client/rating/useRatingSheet'

export type PanelTab = 'playback' | 'search' | 'mirror'

export interface ControlPanelState {
  isOpen: boolean
  /** The rating form replaces the selected tab until the host leaves it or the window closes. */
  content: PanelTab | 'rating'
  selectTab: (tab: PanelTab) => void
  openPanel: () => void
  closePanel: () => void
}

export function useControlPanel(isMirrored: boolean): ControlPanelState {
  const ratingSheet = useRatingSheet()
  const [isOpen, setIsOpen] = useState(true)
  const [tab, setTab] = useState<PanelTab>(isMirrored ? 'mirror' : 'playback')

  function selectTab(selectedTab: PanelTab): void {
    Keyboard.dismiss()
    ratingSheet.dismissSheet()
    setTab(selectedTab)
  }

  return {
    // On a mirrored screen, only a tap shows the controls.
    isOpen: isOpen || (ratingSheet.isOpen && !isMirrored),
    content: ratingSheet.isOpen ? 'rating' : tab,
    selectTab,
    openPanel: () => setIsOpen(true),
    closePanel: () => {
      selectTab('playback')
      setIsOpen(false)
    }
  }
}
