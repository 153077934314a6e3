import type { CameraOutput } from 'react-native-vision-camera'
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat
} from 'react-native-vision-camera-barcode-scanner'
import type { QrCodeListeners } from './useQrCodeOutput'

// A new array would create a new output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code']

/** Scans with ML Kit, because vision-camera's object output exists on iOS only. */
export function useQrCodeOutput({ onScan, onError }: QrCodeListeners): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onScan(barcode.rawValue)
    },
    onError
  })
}
