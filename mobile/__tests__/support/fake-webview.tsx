import { act, screen } from '@testing-library/react-native'
import { createElement, useEffect, useImperativeHandle, useState } from 'react'
import type { FakeEmbeddedDisplay } from '../../../test/fakes/fake-embedded-display'

function WebView({ ref, ...props }) {
  const [instance] = useState(() => ({
    page: null as FakeEmbeddedDisplay | null,
    requestFocus: jest.fn(),
    postMessage: text => instance.page?.receiveText(text)
  }))
  useImperativeHandle(ref, () => instance)
  useEffect(() => () => instance.page?.closePage(), [instance])
  return createElement('RNCWebView', {
    ...props,
    style: [{ flex: 1 }, props.style],
    testID: 'web-view',
    getInstance: () => instance
  })
}

/** The part of react-native-webview that the app uses. */
export const webViewModule = { WebView }

export function findWebView() {
  return screen.findByTestId('web-view')
}

/** Identifies the native view. It changes when the WebView is remounted. */
export function getWebViewInstance() {
  return screen.getByTestId('web-view').props.getInstance()
}

/** Calls the event prop `name`, such as `onError`. */
export async function emitWebViewEvent(name: string, nativeEvent = {}) {
  const webView = await findWebView()
  act(() => void webView.props[name]({ nativeEvent }))
}

/** Finishes loading `page` in the mounted WebView. */
export async function loadWebViewPage(page: FakeEmbeddedDisplay) {
  const { source, onMessage, onLoad, getInstance } = (await findWebView()).props
  getInstance().page = page
  await page.loadPage(data => onMessage({ nativeEvent: { data, url: source.uri } }))
  onLoad?.()
}
