// Replaces native modules only. Everything above them, navigation included, is the real code.
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest'
import { resetGenericPassword } from 'react-native-keychain'
import { installCastSdk, resetCastSdk } from './fake-cast-sdk'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }))
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }))
jest.mock('react-native-vision-camera', () => require('./fake-camera').visionCameraModule)
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('./fake-camera').barcodeScannerModule
)
jest.mock('react-native-keychain', () => {
  let credentials: object | false = false
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false)
  }
})
jest.mock('react-native-webview', () => require('./fake-webview').webViewModule)
jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }))
installCastSdk()

beforeEach(async () => {
  resetCastSdk()
  clearAllMockStorages()
  await resetGenericPassword()
})
