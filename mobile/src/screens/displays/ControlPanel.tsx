import type { ReactElement } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ViewStyle } from 'react-native'
import type { InAppDisplay } from '../../../../src/client/displays/useInAppDisplay'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useIsOnline } from '../../../../src/client/room/useSnapshot'
import { colors, radii, spacing } from '../../ui/theme'
import { PanelToastHost } from '../../ui/ToastHost'
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible'
import { RatingForm } from '../rating/RatingForm'
import { ReconnectingBanner } from '../room/ReconnectingBanner'
import { SearchPanel } from '../search/SearchPanel'
import { MirrorTab } from './MirrorTab'
import { PanelToolbar } from './PanelToolbar'
import { PlaybackTab } from './PlaybackTab'
import { useCastSettings } from './useCastSettings'
import type { ControlPanelState } from './useControlPanel'

interface ControlPanelProps {
  panel: ControlPanelState
  display: InAppDisplay
  isMirrored: boolean
  style: ViewStyle
}

/** The controls beside the Stage. It stays mounted while closed, so that no toast covers the player. */
export function ControlPanel({
  panel,
  display,
  isMirrored,
  style
}: ControlPanelProps): ReactElement {
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const isKeyboardVisible = useIsKeyboardVisible()
  const castSettings = useCastSettings(isMirrored && display.isPaired)
  const { content } = panel
  return (
    <KeyboardAvoidingView
      testID="control-panel"
      behavior="padding"
      style={[styles.panel, style, !panel.isOpen && styles.closed]}
    >
      {!isKeyboardVisible && <PanelToolbar panel={panel} isMirrored={isMirrored} />}
      {!isOnline && <ReconnectingBanner />}
      {content === 'playback' && (
        <PlaybackTab display={display} onOpenSearch={() => panel.selectTab('search')} />
      )}
      {content === 'search' && <SearchPanel canOpenSheets={false} />}
      {content === 'mirror' && <MirrorTab castSettings={castSettings} onDone={panel.closePanel} />}
      {content === 'rating' && (
        <ScrollView contentContainerStyle={styles.rating}>
          <RatingForm prompt={isMirrored ? translate('screens.mirror.ratingNote') : undefined} />
        </ScrollView>
      )}
      <PanelToastHost />
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.panel },
  closed: { display: 'none' },
  rating: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg }
})
