import { getActorChannel } from '../realtime/channels'
import { PING_TIMEOUT_MS } from '../realtime/socket-server'
import type { ClientSocket } from '../realtime/socket-types'
import { changeDisplayConnection } from '../rooms/commands/display-commands'
import { KeyedMutex } from '../rooms/keyed-mutex'
import type { RoomContext } from '../rooms/room-context'
import type { StoredDisplay } from '../rooms/state/stored-rows'

/** Keeps each display's stored `connectionId` and `lastSeen` in step with its socket. */
export class DisplayPresence {
  private readonly displayMutex = new KeyedMutex()
  private readonly socketsByDisplayId = new Map<string, ClientSocket>()

  constructor(private readonly context: RoomContext) {}

  /** Makes `socket` its display's only connection. Its requests wait until that is stored. */
  trackSocket(socket: ClientSocket): void {
    const { clock, tasks } = this.context
    const { actor, requestMutex } = socket.data
    const olderSockets = socket.to(getActorChannel(actor))
    olderSockets.emit('tv:replaced')
    // Queued before the older socket's disconnection, which therefore changes nothing.
    const connectionRecorded = this.recordConnection(socket)
    tasks.trackTask(requestMutex.runExclusive(() => connectionRecorded))
    this.socketsByDisplayId.set(actor.id, socket)
    olderSockets.disconnectSockets()

    socket.on('disconnect', reason => {
      if (this.socketsByDisplayId.get(actor.id) === socket) this.socketsByDisplayId.delete(actor.id)
      const disconnectedAt = clock.getTime() - (reason === 'ping timeout' ? PING_TIMEOUT_MS : 0)
      tasks.trackTask(this.recordDisconnection(actor.id, socket.id, disconnectedAt))
    })
  }

  /** Also restores a connected display that another process timed out during an outage. */
  async renewPresence(now: number): Promise<void> {
    const { roomStore, tasks } = this.context
    const displayIds = [...this.socketsByDisplayId.keys()]
    await roomStore.displays.renewPresence(displayIds, now)
    for (const displayId of await roomStore.displays.listOfflineDisplayIds(displayIds)) {
      const socket = this.socketsByDisplayId.get(displayId)
      if (socket && !this.displayMutex.isLocked(displayId)) {
        tasks.trackTask(this.recordConnection(socket))
      }
    }
  }

  /** Changes nothing when `connectionId` is no longer the display's current connection. */
  recordDisconnection(
    displayId: string,
    connectionId: string,
    disconnectedAt: number
  ): Promise<void> {
    return this.displayMutex.runExclusive(displayId, () =>
      this.storeConnectionId(
        displayId,
        null,
        disconnectedAt,
        display => display.connectionId === connectionId
      )
    )
  }

  private async recordConnection(socket: ClientSocket): Promise<void> {
    const { clock, roomStore, tvStates } = this.context
    const displayId = socket.data.actor.id
    try {
      await this.displayMutex.runExclusive(displayId, async () => {
        const now = clock.getTime()
        await roomStore.displays.renewPresence([displayId], now)
        await this.storeConnectionId(
          displayId,
          socket.id,
          now,
          display => display.connectionId !== socket.id
        )
        await tvStates.publishTvState(displayId)
      })
    } catch (error) {
      // After a closed transport, unlike a disconnect packet, the client reconnects by itself.
      socket.conn.close()
      throw error
    }
  }

  /** A compare-and-set, repeated when the display is paired or unpaired at the same time. */
  private async storeConnectionId(
    displayId: string,
    connectionId: string | null,
    changedAt: number,
    needsChange: (display: StoredDisplay) => boolean
  ): Promise<void> {
    const { roomStore, runner } = this.context
    const display = await roomStore.displays.findDisplay(displayId)
    if (!display || !needsChange(display)) return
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
    if (!isStored) await this.storeConnectionId(displayId, connectionId, changedAt, needsChange)
  }
}
