import { AppWindow, Unplug, Wifi } from 'lucide-react'
import type { ReactElement } from 'react'
import { Announcement } from '../ui/Announcement'
import { Frame } from '../ui/Frame'
import { useSessionState, useStage } from '../useStage'

export function ConnectingScreen(): ReactElement {
  const { messages, isEmbedded } = useStage()
  const { isOnline } = useSessionState()
  const { connecting, connectingHint, embeddedHint } = messages.connection
  const hint = isEmbedded && isOnline ? embeddedHint : connectingHint
  return (
    <Frame>
      <Announcement icon={Wifi} title={connecting} hint={hint} />
    </Frame>
  )
}

export function DisconnectedScreen(): ReactElement {
  const { disconnected, disconnectedHint } = useStage().messages.connection
  return (
    <Frame>
      <Announcement icon={Unplug} title={disconnected} hint={disconnectedHint} />
    </Frame>
  )
}

export function ReplacedScreen(): ReactElement {
  const { messages, session } = useStage()
  const { replaced, replacedHint, playHere } = messages.connection
  return (
    <Frame>
      <Announcement icon={AppWindow} title={replaced} hint={replacedHint}>
        <button className="button is-focused" onClick={() => session.connect()}>
          {playHere}
        </button>
      </Announcement>
    </Frame>
  )
}
