import { act, screen, waitFor } from '@testing-library/react-native'
import { createElement, useState } from 'react'

const INITIAL_STATE = { status: 'authorized', statusAfterRequest: 'authorized', hasDevice: true }

/** What the device's camera reports. A test changes it before it opens a scanner. */
export const cameraState = { ...INITIAL_STATE }

export function resetCamera() {
  Object.assign(cameraState, INITIAL_STATE)
}

/** The part of react-native-vision-camera that the app uses. */
export const visionCameraModule = {
  Camera: props => createElement('Camera', { ...props, testID: 'camera' }),
  isScannedCode: object => 'value' in object,
  useCameraDevice: () => (cameraState.hasDevice ? { id: 'back' } : undefined),
  useObjectOutput: ({ onObjectsScanned }) => ({
    processFrame: value => onObjectsScanned([{ type: 'qr', value }])
  }),
  useCameraPermission() {
    const [status, setStatus] = useState(cameraState.status)
    return {
      status,
      hasPermission: status === 'authorized',
      canRequestPermission: status === 'not-determined',
      async requestPermission() {
        cameraState.status = cameraState.statusAfterRequest
        setStatus(cameraState.status)
        return cameraState.status === 'authorized'
      }
    }
  }
}

export const barcodeScannerModule = {
  useBarcodeScannerOutput: ({ onBarcodeScanned }) => ({
    processFrame: rawValue => onBarcodeScanned([{ format: 'qr-code', rawValue }])
  })
}

/** Delivers `frameCount` frames that contain a QR code of `text` to the active camera. */
export async function scanQrCode(text: string, frameCount = 3) {
  await waitFor(() => expect(screen.getByTestId('camera').props.isActive).toBe(true))
  const [output] = screen.getByTestId('camera').props.outputs
  act(() => {
    for (let index = 0; index < frameCount; index++) output.processFrame(text)
  })
}
