import { confirmDestructiveAction } from '../confirm-action'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { sendCommand } from './send-command'
import { useOwnMember } from './useSnapshot'

/** Returns a function that asks for confirmation and then leaves the current room. */
export function useLeaveRoom({ onLeft }: { onLeft: () => void }): () => void {
  const client = useClient()
  const translate = useTranslate()
  const isHost = useOwnMember()?.role === 'host'

  return useAsyncTask(async () => {
    const isConfirmed = await confirmDestructiveAction(client, {
      title: translate('room.leave.title'),
      message: translate(isHost ? 'room.leave.hostMessage' : 'room.leave.message'),
      confirmLabel: translate('room.leave.confirm')
    })
    if (!isConfirmed || !(await sendCommand(client, 'room:leave', {}))) return
    client.connection.followRoom(null)
    onLeft()
  }).runTask
}
