import { Unplug } from 'lucide-react'
import type { ReactElement } from 'react'
import type { DisconnectChoice } from '../input/remote-control'
import { Announcement } from '../ui/Announcement'
import { useSessionState, useStage } from '../useStage'

const CHOICES: DisconnectChoice[] = ['stay', 'disconnect']

function focusButton(button: HTMLButtonElement | null): void {
  button?.focus()
}

export function DisconnectNotice({
  focusedChoice
}: {
  focusedChoice: DisconnectChoice
}): ReactElement {
  const { kind, messages, remote } = useStage()
  const { isOnline } = useSessionState()
  const { title, hint, offlineHint, exitHint } = messages.disconnect
  return (
    <div className="notice" role="alertdialog" aria-label={title}>
      <Announcement icon={Unplug} title={title} hint={isOnline ? hint : offlineHint}>
        {CHOICES.map(choice => (
          <button
            key={choice}
            ref={choice === focusedChoice ? focusButton : undefined}
            className={choice === focusedChoice ? 'button is-focused' : 'button'}
            aria-disabled={choice === 'disconnect' && !isOnline}
            onFocus={() => remote.focusChoice(choice)}
            onClick={() => remote.confirmChoice(choice)}
          >
            {messages.disconnect[choice]}
          </button>
        ))}
        {kind === 'android-tv' && <p className="announcement-hint">{exitHint}</p>}
      </Announcement>
    </div>
  )
}
