import { hasPremium } from '../../../shared/protocol/accounts'
import type { RequestName, RequestPayload, ResponseData } from '../../../shared/protocol/events'
import type { ClientSocket } from '../../realtime/socket-types'
import type { RoomContext } from '../room-context'

/** Gathers a command's input, which may need I/O, before the room is locked. */
export type RequestHandler<Name extends RequestName> = (
  context: RoomContext,
  socket: ClientSocket,
  payload: RequestPayload<Name>
) => Promise<ResponseData<Name>>

/** Reads the tier on each use, so that an upgrade or a lapse needs no reconnect. */
export async function fetchHasPremium({ sessions }: RoomContext, userId: string): Promise<boolean> {
  const user = await sessions.findUser(userId)
  return user !== null && hasPremium(user)
}
