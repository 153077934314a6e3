import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Camera, type CameraDevice } from 'react-native-vision-camera'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useIsForeground } from '../../platform/useIsForeground'
import { useQrCodeOutput, type QrCodeListeners } from '../../platform/useQrCodeOutput'
import { colors, radii } from '../theme'
import { useLayout } from '../useLayout'

const CORNERS_PATH =
  'M18 32v-8a6 6 0 0 1 6-6h8M68 18h8a6 6 0 0 1 6 6v8M82 68v8a6 6 0 0 1-6 6h-8M32 82h-8a6 6 0 0 1-6-6v-8'

interface ViewfinderProps extends QrCodeListeners {
  device: CameraDevice
}

export function Viewfinder({ device, onScan, onError }: ViewfinderProps): ReactElement {
  const translate = useTranslate()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const maxWidth = useLayout().isShort ? 168 : 320
  const output = useQrCodeOutput({ onScan, onError })
  return (
    <View
      accessible
      role="img"
      aria-label={translate('phone.viewfinder')}
      style={[styles.frame, { maxWidth }]}
    >
      <Camera
        device={device}
        outputs={[output]}
        isActive={isFocused && isForeground}
        onError={onError}
        // The default SurfaceView on Android cannot be clipped to the rounded frame.
        implementationMode="compatible"
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',

    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.black
  }
})
