import { noop } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { Linking, StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'
import { useClient } from '../../../../src/client/useClient'
import { colors } from '../../ui/theme'
import type { StagePage } from './useStagePage'

interface StageWebViewProps {
  kind: 'in-app' | 'android-tv'
  page: StagePage
  onLoad?: () => void
}

/** A TV may have no app that opens `url`. */
function openExternalLink(url: string): void {
  Linking.openURL(url).catch(noop)
}

/** Loads the Stage by its URL, so that the player sends the Referer that YouTube requires. */
export function StageWebView({ kind, page, onLoad }: StageWebViewProps): ReactElement {
  const { platform, languages } = useClient()
  // Fixed for the component's lifetime, because a new `source` would reload the page mid-song.
  const [source] = useState({
    uri: `${platform.serverUrl}/tv?kind=${kind}&lang=${languages.i18n.language}`
  })
  // Android gives a message's origin, and iOS the URL of its frame.
  const isServerUrl = (url: string): boolean => `${url}/`.startsWith(`${platform.serverUrl}/`)

  return (
    <WebView
      key={page.key}
      ref={page.webViewRef}
      source={source}
      onLoad={onLoad}
      onError={page.handleLoadError}
      onHttpError={page.handleLoadError}
      onContentProcessDidTerminate={page.handleProcessTermination}
      onRenderProcessGone={page.handleProcessTermination}
      onMessage={({ nativeEvent }) => {
        // The player's frames can use the bridge too.
        if (isServerUrl(nativeEvent.url)) page.channel.receiveData(nativeEvent.data)
      }}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const isExternalLink = isTopFrame && !isServerUrl(url)
        if (isExternalLink) openExternalLink(url)
        return !isExternalLink
      }}
      onOpenWindow={({ nativeEvent }) => openExternalLink(nativeEvent.targetUrl)}
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      // AirPlay of the video alone would take the TV away from the mirrored Stage.
      allowsAirPlayForMediaPlayback={false}
      allowsPictureInPictureMediaPlayback={false}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  )
}

const styles = StyleSheet.create({ webView: { backgroundColor: colors.background } })
