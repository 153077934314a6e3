import { createRoot } from 'react-dom/client'
import { stage as en } from '../shared/i18n/en/stage'
import { selectLanguage } from '../shared/i18n/languages'
import { stage as vi } from '../shared/i18n/vi/stage'
import type { DisplayKind } from '../shared/protocol/displays'
import type { EmbedderChannel } from './embedding/embedder-channel'
import { publishPairing } from './embedding/publish-pairing'
import { listenForInput } from './input/listen-for-input'
import { RemoteControl } from './input/remote-control'
import { createIframePlayer } from './playback/create-iframe-player'
import { startPlayback } from './playback/start-playback'
import { YouTubePlayer } from './playback/youtube-player'
import { detectDevice } from './session/device'
import { DisplaySession } from './session/display-session'
import { PLAYER_ELEMENT_ID, Stage } from './Stage'
import { applyTheme } from './styles/apply-theme'
import { StageContext } from './useStage'
import { keepScreenAwake } from './wake-lock'

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id)
  if (!element) throw new Error(`The page has no element with id "${id}"`)
  return element
}

/** Starts the display on this page. `channel` leads to the app, page or sender that embeds it. */
export function startDisplay(kind: DisplayKind, channel?: EmbedderChannel): DisplaySession {
  const session = new DisplaySession({
    serverUrl: location.origin,
    kind,
    device: detectDevice(navigator),
    storageKey: `songround.display.${kind}`
  })
  const player = new YouTubePlayer(events => {
    const { playerScriptUrl } = session.store.getState()
    return createIframePlayer(playerScriptUrl, getElement(PLAYER_ELEMENT_ID), events)
  })
  const playback = startPlayback(session, player)
  const exitApp = kind === 'android-tv' ? () => channel?.sendMessage({ type: 'exit' }) : undefined
  const remote = new RemoteControl(session, playback, exitApp)

  if (channel) {
    publishPairing(session, channel)
    channel.addListener(message => message.type === 'remoteKey' && remote.handleKey(message.key))
  }
  listenForInput(remote, kind === 'browser')
  keepScreenAwake()
  void session.connect()

  const requestedLanguage = new URLSearchParams(location.search).get('lang') ?? ''
  const language = selectLanguage([requestedLanguage, ...navigator.languages, navigator.language])
  const messages = { en, vi }[language]
  const isEmbedded = channel !== undefined && kind !== 'android-tv'
  document.documentElement.lang = language
  applyTheme()
  createRoot(getElement('root')).render(
    <StageContext value={{ kind, isEmbedded, messages, session, playback, remote }}>
      <Stage />
    </StageContext>
  )
  return session
}
