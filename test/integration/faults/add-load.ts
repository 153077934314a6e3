import { expect } from 'vitest'
import type { RoomConnection } from '../../../src/client/connection/room-connection'
import { buildAddPayload, waitUntil } from './fault-helpers'

const MIN_ACKNOWLEDGED_COUNT = 6
/** For each connection and run. It keeps 20 runs of 3 connections below the queue limit. */
const MAX_ADD_COUNT = 30

/** Sends `queue:add` from several connections without a pause, and records every outcome. */
export class AddLoad {
  readonly acknowledgedEntries: { id: string; requestId: string }[] = []
  private readonly failedAdds = []

  constructor(private readonly connections: RoomConnection[]) {}

  /** Calls `stopServer` while adds are in flight, and returns its result. */
  async runUntilStopped<Result>(stopServer: () => Promise<Result>) {
    const targetCount = this.acknowledgedEntries.length + MIN_ACKNOWLEDGED_COUNT
    const senders = this.connections.map(connection => this.sendUntilFailure(connection))
    await waitUntil(() =>
      expect(this.acknowledgedEntries.length).toBeGreaterThanOrEqual(targetCount)
    )
    const result = await stopServer()
    await Promise.all(senders)
    return result
  }

  /** Repeats each unacknowledged add with its `requestId`, as the apps do. */
  async retryFailedAdds() {
    for (const { connection, payload } of this.failedAdds.splice(0)) {
      expect(await this.sendAdd(connection, payload)).toMatchObject({ ok: true })
    }
  }

  private async sendUntilFailure(connection: RoomConnection) {
    const { roomId } = connection.store.getState()
    for (let addIndex = 0; addIndex < MAX_ADD_COUNT; addIndex++) {
      const result = await this.sendAdd(connection, buildAddPayload(roomId))
      if (!result.ok) return
    }
  }

  private async sendAdd(connection: RoomConnection, payload) {
    const result = await connection.sendRequest('queue:add', payload)
    if (result.ok) {
      this.acknowledgedEntries.push({ id: result.data.entryIds[0], requestId: payload.requestId })
    } else {
      this.failedAdds.push({ connection, payload })
    }
    return result
  }
}
