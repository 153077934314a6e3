import { confirmDestructiveAction } from '../confirm-action'
import type { Client } from '../create-client'
import { sendCommand } from '../room/send-command'

/** A removed guest without an account can return with a new session, unless the room is locked. */
async function offerRoomLock(client: Client, name: string): Promise<void> {
  const translate = client.languages.i18n.t
  const isConfirmed = await client.platform.requestConfirmation({
    title: translate('room.members.lockTitle'),
    message: translate('room.members.lockMessage', { name }),
    confirmLabel: translate('room.settings.locked.label'),
    cancelLabel: translate('common.notNow'),
    isDestructive: false
  })
  if (isConfirmed) await sendCommand(client, 'room:configure', { locked: true })
}

export async function removeMember(
  client: Client,
  { userId, name, shouldOfferLock }: { userId: string; name: string; shouldOfferLock: boolean }
): Promise<void> {
  const translate = client.languages.i18n.t
  const isConfirmed = await confirmDestructiveAction(client, {
    title: translate('room.members.removeTitle', { name }),
    message: translate('room.members.removeMessage'),
    confirmLabel: translate('common.remove')
  })
  if (!isConfirmed || !(await sendCommand(client, 'member:remove', { userId }))) return
  if (shouldOfferLock) await offerRoomLock(client, name)
}
