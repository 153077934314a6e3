import { displayRoutes } from '../../shared/protocol/displays'
import type { RoomContext } from '../rooms/room-context'
import { serializeDisplay } from '../rooms/state/serialization'
import type { StoredDisplay } from '../rooms/state/stored-rows'
import { generateId, generateToken, hashToken } from '../tokens'
import { resolvePairCode } from './pair-codes'

export function addDisplayRoutes(context: RoomContext): void {
  const { api, clock, rateLimits, roomStore } = context

  api.addRoute(displayRoutes.createDisplay, async ({ input, ipAddress }) => {
    await rateLimits.registrationsPerIpAddress.consumePoint(ipAddress)
    const token = generateToken()
    const display: StoredDisplay = {
      id: generateId(),
      kind: input.kind,
      name: input.name ?? null,
      supportsVolume: input.supportsVolume ?? true,
      backgrounded: false,
      connectionId: null,
      pairCode: null,
      pairCodeExpiresAt: null,
      pairedRoomId: null,
      pairedAt: null
    }
    await roomStore.displays.insertDisplay(display, hashToken(token), clock.getTime())
    return { token, display: serializeDisplay(display) }
  })

  api.addRoute(displayRoutes.findDisplay, async ({ input, session: { tokenHash }, ipAddress }) => {
    const { kind, name } = await resolvePairCode(context, { tokenHash, ipAddress }, input.pairCode)
    return { display: { kind, name } }
  })
}
