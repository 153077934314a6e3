import { Check, Volume2 } from 'lucide-react'
import type { ReactElement } from 'react'
import { useStore } from '../../client/useStore'
import { useStage } from '../useStage'
import { Chip } from './Chip'

/** Invites the gesture that a browser requires before it plays sound. WebViews and Cast need none. */
export function SoundPrompt(): ReactElement | null {
  const { kind, isEmbedded, messages, remote } = useStage()
  const hasUserActivation = useStore(remote.store, state => state.hasUserActivation)
  if (kind !== 'browser') return null
  return hasUserActivation ? (
    <Chip icon={Check} tone="success">
      {messages.sound.ready}
    </Chip>
  ) : (
    <Chip icon={Volume2} tone="accent">
      {isEmbedded ? messages.sound.windowInvitation : messages.sound.invitation}
    </Chip>
  )
}
