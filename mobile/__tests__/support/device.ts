import NetInfo from '@react-native-community/netinfo'
import { act, waitFor } from '@testing-library/react-native'
import { EventEmitter } from 'node:events'
import { Alert, AppState, BackHandler, DeviceEventEmitter, Dimensions, Linking } from 'react-native'
import { getLocales } from 'react-native-localize'
import { resetCamera } from './fake-camera'

const systemEvents = new EventEmitter().setMaxListeners(0)

function addSystemListener(eventName, listener) {
  systemEvents.on(eventName, listener)
  return { remove: () => systemEvents.off(eventName, listener) }
}

function emitSystemEvent(eventName, event) {
  act(() => void systemEvents.emit(eventName, event))
}

/** An English, online, foregrounded 390×844 phone whose camera is allowed. */
export function resetDevice() {
  jest.clearAllMocks()
  jest.spyOn(Alert, 'alert').mockImplementation()
  jest.mocked(AppState.addEventListener).mockImplementation(addSystemListener)
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addSystemListener)
  jest.mocked(Linking.addEventListener).mockImplementation(addSystemListener)
  jest.mocked(Linking.openURL).mockResolvedValue(undefined)
  jest
    .mocked(NetInfo.addEventListener)
    .mockImplementation(listener => addSystemListener('network', listener).remove)
  setAppState('active')
  setDeviceLanguage('en-US')
  setWindowSize({ width: 390, height: 844 })
  setKeyboardVisible(false)
  resetCamera()
}

export function setDeviceLanguage(languageTag: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag }])
}

export function setWindowSize({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 2 }
  act(() => Dimensions.set({ window: metrics, screen: metrics }))
}

export function setKeyboardVisible(isVisible: boolean) {
  const event = { endCoordinates: { screenX: 0, screenY: 544, width: 390, height: 300 } }
  act(() => DeviceEventEmitter.emit(isVisible ? 'keyboardDidShow' : 'keyboardDidHide', event))
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state
  emitSystemEvent('change', state)
}

export function reportNetworkState(isConnected: boolean) {
  emitSystemEvent('network', { isConnected })
}

/** Calls the handlers from the newest to the oldest until one handles the press, as Android does. */
export function pressAndroidBack() {
  const handlers = systemEvents.listeners('hardwareBackPress').reverse()
  act(() => void handlers.some(handler => handler()))
}

/** Opens `url` in the running app, as a tap on a link in another app does. */
export function openLink(url: string) {
  emitSystemEvent('url', { url })
}

/** Waits for an `Alert`, presses its button `buttonText` and returns its texts. */
export async function answerAlert(buttonText: string) {
  const { calls } = jest.mocked(Alert.alert).mock
  await waitFor(() => expect(calls).not.toHaveLength(0))
  const [title, message, buttons] = calls.shift()
  expect(buttons.map(button => button.text)).toContain(buttonText)
  act(() => void buttons.find(button => button.text === buttonText).onPress?.())
  return { title, message }
}
