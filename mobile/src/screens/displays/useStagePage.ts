import { createRef, useCallback, useState, type RefObject } from 'react'
import type { WebView } from 'react-native-webview'
import { DisplayChannel } from '../../../../src/client/displays/display-channel'

/** A page whose process terminates twice within this interval is reported instead of reloaded. */
const CRASH_LOOP_INTERVAL_MS = 10_000

/** One load of the Stage. Android cannot reuse a WebView whose process has terminated. */
interface PageLoad {
  key: number
  webViewRef: RefObject<WebView | null>
  channel: DisplayChannel
  hasFailed: boolean
  /** When the previous load's process terminated; otherwise 0. */
  terminatedAt: number
}

export interface StagePage extends PageLoad {
  /** Keeps its identity. */
  reloadPage: () => void
  handleLoadError: () => void
  handleProcessTermination: () => void
}

function createPageLoad(key: number, terminatedAt = 0): PageLoad {
  const webViewRef = createRef<WebView>()
  const channel = new DisplayChannel(text => webViewRef.current?.postMessage(text))
  return { key, webViewRef, channel, hasFailed: false, terminatedAt }
}

/** The state of a `StageWebView`. */
export function useStagePage(): StagePage {
  const [load, setLoad] = useState(() => createPageLoad(0))
  const handleLoadError = (): void => setLoad({ ...load, hasFailed: true })
  return {
    ...load,
    reloadPage: useCallback(() => setLoad(({ key }) => createPageLoad(key + 1)), []),
    handleLoadError,
    handleProcessTermination: () => {
      const now = Date.now()
      if (now - load.terminatedAt < CRASH_LOOP_INTERVAL_MS) handleLoadError()
      else setLoad(createPageLoad(load.key + 1, now))
    }
  }
}
