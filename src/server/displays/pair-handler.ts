import { requirePairingPermission } from '../rooms/authorization'
import { pairDisplay } from '../rooms/commands/display-commands'
import type { RequestHandler } from '../rooms/handlers/request-handler'
import { serializeDisplay } from '../rooms/state/serialization'
import { resolvePairCode } from './pair-codes'

export const handlePair: RequestHandler<'tv:pair'> = async (context, socket, payload) => {
  const { runner, tvStates } = context
  const { roomId, pairCode } = payload
  const { actor } = socket.data
  await runner.readRoom(roomId, state => requirePairingPermission(state, actor))
  const { id: displayId } = await resolvePairCode(context, socket.data, pairCode)
  // The display's row lock decides between two hosts who send the same code.
  const display = await runner.runCommandWithLockedInput(
    roomId,
    pairDisplay,
    async transaction => ({
      ...payload,
      actor,
      display: await transaction.lockDisplay(displayId)
    })
  )
  await tvStates.publishPairing(displayId, roomId)
  return { display: serializeDisplay(display) }
}
