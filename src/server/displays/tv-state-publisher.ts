import { PAIR_CODE_LIFETIME_MS } from '../../shared/limits'
import type { TvState } from '../../shared/protocol/displays'
import type { Clock } from '../clock'
import { getActorChannel } from '../realtime/channels'
import type { SocketServer } from '../realtime/socket-types'
import { KeyedMutex } from '../rooms/keyed-mutex'
import type { StoredDisplay } from '../rooms/state/stored-rows'
import type { DisplayStore } from './display-store'
import { generatePairCode, hasValidPairCode } from './pair-codes'

/** Returns null for an unpaired display without a valid code. */
export function findTvState(display: StoredDisplay, now: number): TvState | null {
  if (display.pairedRoomId !== null) return { roomId: display.pairedRoomId }
  if (!hasValidPairCode(display, now)) return null
  return { roomId: null, pairCode: display.pairCode, pairCodeExpiresAt: display.pairCodeExpiresAt }
}

/** Sends `tv:state` to a display, in whichever process it is connected. */
export class TvStatePublisher {
  /** Keeps a state that was read earlier from being sent after a newer one. */
  private readonly displayMutex = new KeyedMutex()

  constructor(
    private readonly io: SocketServer,
    private readonly store: DisplayStore,
    private readonly clock: Clock
  ) {}

  /** Sends the stored state. An unpaired display without a valid code gets a new code first. */
  publishTvState(displayId: string): Promise<void> {
    return this.displayMutex.runExclusive(displayId, async () => {
      const tvState = await this.resolveTvState(displayId)
      if (tvState) this.emitTvState(displayId, tvState)
    })
  }

  /** Announces a committed pairing without a query, so it cannot fail. */
  publishPairing(displayId: string, roomId: string): Promise<void> {
    return this.displayMutex.runExclusive(displayId, () => this.emitTvState(displayId, { roomId }))
  }

  private emitTvState(displayId: string, tvState: TvState): void {
    this.io.to(getActorChannel({ kind: 'display', id: displayId })).emit('tv:state', tvState)
  }

  private async resolveTvState(displayId: string): Promise<TvState | null> {
    const display = await this.store.findDisplay(displayId)
    if (!display) return null
    const now = this.clock.getTime()
    const storedState = findTvState(display, now)
    if (storedState) return storedState
    const pairCode = generatePairCode()
    const pairCodeExpiresAt = now + PAIR_CODE_LIFETIME_MS
    const isReplaced = await this.store.replacePairCode(display, pairCode, pairCodeExpiresAt)
    return isReplaced
      ? { roomId: null, pairCode, pairCodeExpiresAt }
      : this.resolveTvState(displayId)
  }
}
