import { customAlphabet } from 'nanoid'
import { CODE_ALPHABET, PAIR_CODE_LENGTH } from '../../shared/limits'
import { createRefusal } from '../../shared/protocol/errors'
import type { AttemptSource } from '../rooms/attempt-limiter'
import type { RoomContext } from '../rooms/room-context'
import type { StoredDisplay } from '../rooms/state/stored-rows'

type PairableDisplay = StoredDisplay & { pairCode: string; pairCodeExpiresAt: number }

export const generatePairCode = customAlphabet(CODE_ALPHABET, PAIR_CODE_LENGTH)

export function hasValidPairCode(display: StoredDisplay, now: number): display is PairableDisplay {
  return display.pairCode !== null && now < (display.pairCodeExpiresAt ?? 0)
}

/** Returns the display that shows `pairCode`. A wrong code counts as a failed attempt of `source`. */
export function resolvePairCode(
  { attempts, clock, roomStore }: RoomContext,
  source: AttemptSource,
  pairCode: string
): Promise<StoredDisplay> {
  return attempts.limitAttempt(source, ['pairCodeNotFound', 'pairCodeExpired'], async () => {
    const display = await roomStore.displays.findDisplayByPairCode(pairCode)
    if (display && hasValidPairCode(display, clock.getTime())) return display
    const wasIssued = await roomStore.displays.wasPairCodeIssued(pairCode)
    throw createRefusal(wasIssued ? 'pairCodeExpired' : 'pairCodeNotFound')
  })
}
