import { useWindowDimensions } from 'react-native'
import { sizes } from './theme'

const MIN_REGULAR_WIDTH = 340
const MIN_REGULAR_HEIGHT = 700

interface Layout {
  /** Two panes fit side by side. */
  isWide: boolean
  /** A row has room for its text and controls only, at the current font scale. */
  isNarrow: boolean
  /** Fixed bars must shrink to leave room for a list, at the current font scale. */
  isShort: boolean
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions()
  const isWide = width >= sizes.wideLayout
  const paneWidth = isWide ? width / 2 : width
  return {
    isWide,
    isNarrow: paneWidth / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT
  }
}
