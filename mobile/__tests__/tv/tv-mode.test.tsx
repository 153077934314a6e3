import { useKeepAwake } from '@sayem314/react-native-keep-awake'
import { act, screen } from '@testing-library/react-native'
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native'
import { FakeEmbeddedDisplay } from '../../../test/fakes/fake-embedded-display'
import { RETRY_DELAY_MS } from '../../src/tv/TvRetryScreen'
import { launchApp, pressButton, server } from '../support/app'
import { pressAndroidBack, setAppState, setDeviceLanguage } from '../support/device'
import {
  emitWebViewEvent,
  findWebView,
  getWebViewInstance,
  loadWebViewPage
} from '../support/fake-webview'

beforeAll(() => {
  Platform.OS = 'android'
  jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(true)
  jest.spyOn(BackHandler, 'exitApp')
})

async function launchStage() {
  const stage = new FakeEmbeddedDisplay(server, { kind: 'android-tv' })
  await launchApp()
  await loadWebViewPage(stage)
  return stage
}

test("opens straight to the Stage in the TV's language", async () => {
  setDeviceLanguage('vi-VN')

  await launchApp()

  expect((await findWebView()).props.source).toEqual({
    uri: `${server.url}/tv?kind=android-tv&lang=vi`
  })
})

test('keeps the screensaver off', async () => {
  await launchStage()

  expect(useKeepAwake).toHaveBeenCalled()
})

test('gives the D-pad focus to the loaded page', async () => {
  await launchStage()

  expect(getWebViewInstance().requestFocus).toHaveBeenCalled()
})

test('forwards a media key', async () => {
  const stage = await launchStage()

  DeviceEventEmitter.emit('remoteKey', 'playPause')

  expect(stage.receivedMessages).toEqual([{ type: 'remoteKey', key: 'playPause' }])
})

test('forwards Back', async () => {
  const stage = await launchStage()

  pressAndroidBack()

  expect(stage.receivedMessages).toEqual([{ type: 'remoteKey', key: 'back' }])
})

test('returns to the launcher when the Stage does not consume Back', async () => {
  await launchStage()

  await emitWebViewEvent('onMessage', { url: server.url, data: '{"type":"exit"}' })

  expect(BackHandler.exitApp).toHaveBeenCalled()
})

test('leaves Back to the system while the page is loading', async () => {
  await launchApp()
  await findWebView()

  const [, handleBack] = jest.mocked(BackHandler.addEventListener).mock.lastCall

  expect(handleBack()).toBe(false)
})

test.each(['onError', 'onHttpError'])(
  '%s shows a focused Retry button that reloads',
  async eventName => {
    await launchApp()

    await emitWebViewEvent(eventName)
    expect(screen.getByRole('button', { name: 'Retry' })).toHaveProp('hasTVPreferredFocus', true)
    await pressButton('Retry')

    expect(screen.getByTestId('web-view')).toBeOnTheScreen()
  }
)

test('retries by itself', async () => {
  await launchApp()
  const { onError } = (await findWebView()).props
  const failedInstance = getWebViewInstance()

  // Nothing is awaited under fake timers, which would stall the app's requests.
  jest.useFakeTimers()
  act(() => onError())
  act(() => jest.advanceTimersByTime(RETRY_DELAY_MS))
  jest.useRealTimers()

  expect(getWebViewInstance()).not.toBe(failedInstance)
})

test('replaces the WebView when its process terminates', async () => {
  await launchStage()
  const terminatedInstance = getWebViewInstance()

  await emitWebViewEvent('onRenderProcessGone')

  expect(getWebViewInstance()).not.toBe(terminatedInstance)
})

test('shows the retry screen instead of a crash loop', async () => {
  await launchStage()

  await emitWebViewEvent('onRenderProcessGone')
  await emitWebViewEvent('onRenderProcessGone')

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('plays nothing in the background', async () => {
  await launchStage()

  setAppState('background')
  expect(screen.queryByTestId('web-view')).toBeNull()
  setAppState('active')

  expect(screen.getByTestId('web-view')).toBeOnTheScreen()
})
