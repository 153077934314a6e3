import { useIsFocused } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useKeepAwake } from '@sayem314/react-native-keep-awake'
import { useEffect, type ReactElement } from 'react'
import {
  BackHandler,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View
} from 'react-native'
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useInAppDisplay } from '../../../../src/client/displays/useInAppDisplay'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { RootScreenProps } from '../../navigation/routes'
import { useCloseRoute } from '../../navigation/useCloseRoute'
import { useIsForeground } from '../../platform/useIsForeground'
import { ErrorState } from '../../ui/ErrorState'
import { colors } from '../../ui/theme'
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible'
import { ControlPanel } from './ControlPanel'
import { computeStageLayout } from './stage-layout'
import { StageWebView } from './StageWebView'
import { useControlPanel } from './useControlPanel'
import { useStagePage } from './useStagePage'

export const inAppDisplayOptions: NativeStackNavigationOptions = {
  orientation: 'landscape',
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
  gestureEnabled: false,
  animation: 'fade'
}

export function InAppDisplayScreen({ route }: RootScreenProps<'InAppDisplay'>): ReactElement {
  const translate = useTranslate()
  const { roomId, isMirrored } = route.params
  const isForeground = useIsForeground()
  const isFocused = useIsFocused()
  const isKeyboardVisible = useIsKeyboardVisible()
  const window = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const page = useStagePage()
  const panel = useControlPanel(isMirrored)
  const display = useInAppDisplay({
    roomId,
    channel: page.channel,
    replacesPrimary: isMirrored,
    isVisible: isForeground && isFocused,
    onUnpaired: useCloseRoute()
  })
  useKeepAwake()

  // Android's Back first shows the controls, so that a stray edge swipe does not stop the song.
  const { isOpen, openPanel } = panel
  useEffect(() => {
    if (isOpen || !isFocused) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      openPanel()
      return true
    })
    return () => subscription.remove()
  }, [isOpen, isFocused, openPanel])

  const errorMessage = page.hasFailed ? translate('screens.loadFailed') : display.errorMessage
  const safeAreaSize = {
    width: window.width - insets.left - insets.right,
    height: window.height - insets.top - insets.bottom
  }
  const { stageSize, panelSize, flexDirection } = computeStageLayout(
    isOpen ? safeAreaSize : window,
    isOpen
  )
  return (
    <SafeAreaView edges={isOpen ? undefined : []} style={[styles.screen, { flexDirection }]}>
      {/* While the controls are hidden it takes the tap, on which the player would pause. */}
      <Pressable
        accessible={!isOpen}
        role={isOpen ? undefined : 'button'}
        aria-label={isOpen ? undefined : translate('screens.device.showControls')}
        disabled={isOpen}
        pointerEvents={isOpen ? 'box-none' : 'box-only'}
        onPress={openPanel}
        style={[styles.stageArea, isKeyboardVisible && styles.stageAreaAboveKeyboard]}
      >
        {errorMessage ? (
          <ScrollView contentContainerStyle={styles.error}>
            <ErrorState message={errorMessage} onRetry={page.reloadPage} />
          </ScrollView>
        ) : (
          <View testID="stage" style={stageSize}>
            <StageWebView kind="in-app" page={page} />
          </View>
        )}
      </Pressable>
      <ControlPanel panel={panel} display={display} isMirrored={isMirrored} style={panelSize} />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  stageArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stageAreaAboveKeyboard: { justifyContent: 'flex-start' },
  error: { flexGrow: 1 }
})
