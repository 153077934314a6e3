import { useState, type ReactElement } from 'react'
import { Linking } from 'react-native'
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Banner } from '../Banner'
import { Button } from '../Button'
import { CameraIcon, CameraOffIcon } from '../icons'
import { Text } from '../Text'
import { useIsKeyboardVisible } from '../useIsKeyboardVisible'
import { Viewfinder } from './Viewfinder'

interface QrScannerProps {
  /** Says what to point the camera at. */
  hint: string
  onScan: (text: string) => void
}

/**
 * The viewfinder, or the reason why there is none. It belongs above a code field, and yields its
 * space to that field while the keyboard is open.
 */
export function QrScanner({ hint, onScan }: QrScannerProps): ReactElement | null {
  const translate = useTranslate()
  const device = useCameraDevice('back')
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission()
  const isKeyboardVisible = useIsKeyboardVisible()
  const [hasFailed, setHasFailed] = useState(false)

  if (isKeyboardVisible) return null
  if (canRequestPermission) {
    return (
      <Banner icon={CameraIcon} message={translate('phone.cameraRequest')}>
        <Button
          variant="tinted"
          isCompact
          label={translate('phone.allowCamera')}
          onPress={requestPermission}
        />
      </Banner>
    )
  }
  if (!hasPermission) {
    return (
      <Banner icon={CameraOffIcon} message={translate('phone.cameraBlocked')}>
        <Button
          variant="tinted"
          isCompact
          label={translate('phone.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      </Banner>
    )
  }
  if (!device) return <Banner icon={CameraOffIcon} message={translate('phone.cameraMissing')} />
  if (hasFailed) {
    return (
      <Banner icon={CameraOffIcon} message={translate('phone.cameraFailed')}>
        <Button
          variant="tinted"
          isCompact
          label={translate('common.retry')}
          onPress={() => setHasFailed(false)}
        />
      </Banner>
    )
  }
  return (
    <>
      <Viewfinder device={device} onScan={onScan} onError={() => setHasFailed(true)} />
      <Text variant="small" isCentered>
        {hint}
      </Text>
    </>
  )
}
