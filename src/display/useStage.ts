import { createContext, useContext } from 'react'
import { useStore } from '../client/useStore'
import type { stage } from '../shared/i18n/en/stage'
import type { DisplayKind } from '../shared/protocol/displays'
import type { RemoteControl } from './input/remote-control'
import type { PlaybackController } from './playback/playback-controller'
import type { DisplaySession } from './session/display-session'
import type { SessionState } from './session/session-state'

interface StageServices {
  kind: DisplayKind
  /** The embedder pairs this display, so it never shows its pair code. */
  isEmbedded: boolean
  messages: typeof stage
  session: DisplaySession
  playback: PlaybackController
  remote: RemoteControl
}

export const StageContext = createContext<StageServices | null>(null)

export function useStage(): StageServices {
  const services = useContext(StageContext)
  if (!services) throw new Error('useStage was called outside StageContext')
  return services
}

export function useSessionState(): SessionState {
  return useStore(useStage().session.store, state => state)
}
