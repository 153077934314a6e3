import { useKeepAwake } from '@sayem314/react-native-keep-awake'
import type { ReactElement } from 'react'
import { StageWebView } from '../screens/displays/StageWebView'
import { useStagePage } from '../screens/displays/useStagePage'
import { TvRetryScreen } from './TvRetryScreen'
import { useRemoteControl } from './useRemoteControl'

export function TvStage(): ReactElement {
  const page = useStagePage()
  useRemoteControl(page)
  useKeepAwake()
  if (page.hasFailed) return <TvRetryScreen onRetry={page.reloadPage} />
  // A WebView receives the D-pad only while it has the focus.
  return (
    <StageWebView
      kind="android-tv"
      page={page}
      onLoad={() => page.webViewRef.current?.requestFocus()}
    />
  )
}
