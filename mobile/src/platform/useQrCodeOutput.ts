import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType
} from 'react-native-vision-camera'

// A new array would create a new output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr']

export interface QrCodeListeners {
  /** Called for every frame that contains a QR code. */
  onScan: (text: string) => void
  onError: () => void
}

/** Scans with AVFoundation on iOS. Android resolves useQrCodeOutput.android.ts instead. */
export function useQrCodeOutput({ onScan }: QrCodeListeners): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value
      if (text) onScan(text)
    }
  })
}
