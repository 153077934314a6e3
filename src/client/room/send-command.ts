import { RefusalError } from '../../shared/protocol/errors'
import type { RequestName, RequestPayload } from '../../shared/protocol/events'
import type { Client } from '../create-client'

type OmitRoomId<Payload> = Payload extends unknown ? Omit<Payload, 'roomId'> : never
export type CommandFields<Name extends RequestName> = OmitRoomId<RequestPayload<Name>>

/** Sends a command to the current room. Shows a refusal as a toast and then returns false. */
export async function sendCommand<Name extends Exclude<RequestName, 'room:join'>>(
  { connection, showError }: Client,
  name: Name,
  fields: CommandFields<Name>
): Promise<boolean> {
  const { roomId } = connection.store.getState()
  const result = await connection.sendRequest(name, { ...fields, roomId } as RequestPayload<Name>)
  if (!result.ok) showError(new RefusalError(result.error))
  return result.ok
}
