import { isEqual, keyBy } from 'es-toolkit'
import type { TvState } from '../../shared/protocol/displays'
import { PING_TIMEOUT_MS } from '../realtime/socket-server'
import type { ClientSocket } from '../realtime/socket-types'
import { changeDisplayConnection } from '../rooms/commands/display-commands'
import { KeyedMutex } from '../rooms/keyed-mutex'
import type { RoomContext } from '../rooms/room-context'
import type { StoredDisplay } from '../rooms/state/stored-rows'
import { findTvState } from './tv-state-publisher'

/** Keeps each display's stored `connectionId` and `lastSeen` in step with its socket. */
export class DisplayPresence {
  private readonly displayMutex = new KeyedMutex()
  /** The sockets of this process whose connection has been stored. */
  private readonly sockets = new Set<ClientSocket>()
  private readonly sentTvStates = new WeakMap<ClientSocket, TvState>()

  constructor(private readonly context: RoomContext) {}

  /** Makes `socket` its display's only connection. Its requests wait until that is stored. */
  trackSocket(socket: ClientSocket): void {
    const { clock, tasks } = this.context
    const { actor, requestMutex } = socket.data
    socket.onAnyOutgoing((eventName, payload) => {
      if (eventName === 'tv:state') this.sentTvStates.set(socket, payload)
    })
    // Queued at once, so that it precedes this socket's disconnection.
    const connectionRecorded = this.recordConnection(socket)
    tasks.trackTask(requestMutex.runExclusive(() => connectionRecorded))

    socket.on('disconnect', reason => {
      this.sockets.delete(socket)
      const disconnectedAt = clock.getTime() - (reason === 'ping timeout' ? PING_TIMEOUT_MS : 0)
      tasks.trackTask(this.recordDisconnection(actor.id, socket.id, disconnectedAt))
    })
  }

  async renewPresence(now: number): Promise<void> {
    const { displays } = this.context.roomStore
    const sockets = [...this.sockets]
    const displayIds = sockets.map(socket => socket.data.actor.id)
    await displays.renewPresence(displayIds, now)
    const displaysById = keyBy(await displays.findDisplays(displayIds), display => display.id)
    for (const socket of sockets) {
      if (socket.connected) await this.reconcileSocket(socket, displaysById[socket.data.actor.id])
    }
  }

  /** Changes nothing when `connectionId` is no longer the display's current connection. */
  async recordDisconnection(
    displayId: string,
    connectionId: string,
    disconnectedAt: number
  ): Promise<void> {
    await this.displayMutex.runExclusive(displayId, () =>
      this.storeConnectionId(
        displayId,
        null,
        disconnectedAt,
        display => display.connectionId === connectionId
      )
    )
  }

  /** Repairs the effects of an outage: a presence timeout, a lost `tv:replaced` or a lost `tv:state`. */
  private async reconcileSocket(socket: ClientSocket, display?: StoredDisplay): Promise<void> {
    if (!display) return void socket.conn.close()
    if (display.connectionId === null) return this.recordConnection(socket)
    if (display.connectionId !== socket.id) return this.closeReplacedConnection(socket.id)
    if (
      !isEqual(findTvState(display, this.context.clock.getTime()), this.sentTvStates.get(socket))
    ) {
      await this.context.tvStates.publishTvState(display.id)
    }
  }

  private closeReplacedConnection(connectionId: string): void {
    const replacedSocket = this.context.io.to(connectionId)
    replacedSocket.emit('tv:replaced')
    replacedSocket.disconnectSockets()
  }

  /** Of two connections at the same time, in any processes, the one that is stored last remains. */
  private async recordConnection(socket: ClientSocket): Promise<void> {
    const { clock, roomStore, tvStates } = this.context
    const displayId = socket.data.actor.id
    try {
      await this.displayMutex.runExclusive(displayId, async () => {
        const now = clock.getTime()
        await roomStore.displays.renewPresence([displayId], now)
        const replacedId = await this.storeConnectionId(
          displayId,
          socket.id,
          now,
          display => display.connectionId !== socket.id
        )
        if (replacedId !== null) this.closeReplacedConnection(replacedId)
        await tvStates.publishTvState(displayId)
        if (socket.connected) this.sockets.add(socket)
      })
    } catch (error) {
      // After a closed transport, unlike a disconnect packet, the client reconnects by itself.
      socket.conn.close()
      throw error
    }
  }

  /**
   * A compare-and-set, repeated when the display is paired or unpaired at the same time. Returns
   * the connection id that it replaced.
   */
  private async storeConnectionId(
    displayId: string,
    connectionId: string | null,
    changedAt: number,
    needsChange: (display: StoredDisplay) => boolean
  ): Promise<string | null> {
    const { roomStore, runner } = this.context
    const display = await roomStore.displays.findDisplay(displayId)
    if (!display || !needsChange(display)) return null
    const change = {
      displayId,
      previousConnectionId: display.connectionId,
      connectionId,
      changedAt
    }
    const isStored =
      display.pairedRoomId === null
        ? await roomStore.displays.changeUnpairedConnection(change)
        : await runner.runCommand(display.pairedRoomId, changeDisplayConnection, change)
    return isStored
      ? display.connectionId
      : this.storeConnectionId(displayId, connectionId, changedAt, needsChange)
  }
}
