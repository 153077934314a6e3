import { createRefusal } from '../../shared/protocol/errors'
import { confirmDestructiveAction } from '../confirm-action'
import type { Client } from '../create-client'
import { findDisplay } from '../displays/display-rows'
import { waitForState } from '../displays/wait-for-state'

/** The server needs up to 45 seconds to notice a receiver that did not close its socket. */
export const RECEIVER_CLOSE_TIMEOUT_MS = 50_000

/** A receiver that is paired with a room. */
export interface CastDisplay {
  roomId: string
  displayId: string
  name: string
}

/** Throws a refusal unless the user hosts the open room. */
export function getHostedRoomId({ connection, sessions }: Client): string {
  const room = connection.store.getState().snapshot?.room
  if (!room || room.hostId !== sessions.getSession()?.user.id)
    throw createRefusal('pairingRequiresHost')
  return room.id
}

export function confirmRoomChange(client: Client, { name }: CastDisplay): Promise<boolean> {
  const translate = client.languages.i18n.t
  return confirmDestructiveAction(client, {
    title: translate('screens.cast.moveTitle', { name }),
    message: translate('screens.cast.moveMessage'),
    confirmLabel: translate('screens.cast.move')
  })
}

/**
 * Waits to see whether the receiver closed along with the sender's session; the Cast SDKs do not
 * say. After Stop casting it unpairs the display, so that another one takes over at once.
 * Returns the explanation for the host, or null if the receiver still plays or was unpaired first.
 */
export async function reconcileEndedSession(
  { connection, languages }: Client,
  { roomId, displayId, name }: CastDisplay,
  hasError: boolean
): Promise<string | null> {
  const { store } = connection
  // A host who is offline too has lost the network, and has not stopped casting.
  await waitForState(
    store,
    ({ snapshot, isOnline }) => !isOnline || !findDisplay(snapshot, displayId)?.connected,
    RECEIVER_CLOSE_TIMEOUT_MS
  )
  const display = findDisplay(store.getState().snapshot, displayId)
  if (!display || display.connected) return null
  // After an error the receiver may only have lost its network, so it stays paired.
  if (hasError) return languages.i18n.t('screens.cast.interrupted', { name })
  await connection.sendRequest('tv:unpair', { roomId, displayId })
  return languages.i18n.t('screens.cast.stopped', { name })
}
