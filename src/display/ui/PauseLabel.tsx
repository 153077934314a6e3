import type { ReactElement } from 'react'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { computeMemberLabels } from '../../shared/room/members'
import { useStage } from '../useStage'
import { Message } from './Message'

/** "Paused", with the member's name if a member paused the room. */
export function PauseLabel({ snapshot }: { snapshot: RoomSnapshot }): ReactElement {
  const { pause } = useStage().messages
  const { pauseReason, lastCommand } = snapshot.room
  const userId = pauseReason === 'command' && lastCommand?.action === 'pause' && lastCommand.userId
  const name = userId && computeMemberLabels(snapshot.members).get(userId)?.name
  return <Message template={name ? pause.byMember : pause.title} values={{ name }} />
}
