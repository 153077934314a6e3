import { io, type Socket } from 'socket.io-client'
import * as z from 'zod/mini'
import {
  createProtocolError,
  protocolErrorSchema,
  type ProtocolError,
  type Result
} from '../../shared/protocol/errors'
import type {
  RequestName,
  RequestPayload,
  ResponseData,
  ServerToClientEvents
} from '../../shared/protocol/events'
import {
  roomSnapshotSchema,
  roomUpdateSchema,
  type RoomSnapshot,
  type RoomUpdate
} from '../../shared/protocol/room-state'
import { UPDATE_EVENT_NAMES } from '../../shared/protocol/update-events'
import { applyRoomUpdate } from '../../shared/room/apply-room-update'
import { Store } from '../store'
import { ServerClock } from './server-clock'

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000
const HEARTBEAT_INTERVAL_MS = 10_000
const ACCESS_ERROR_CODES = ['unauthorized', 'roomNotFound', 'notMember', 'removedFromRoom']

export interface ConnectionState {
  roomId: string | null
  /** The latest known state of `roomId`. It is kept while offline. */
  snapshot: RoomSnapshot | null
  /** True while the socket is connected and `snapshot`, if there is a room, has been synced on it. */
  isOnline: boolean
  /** Why the server refuses this token or its access to `roomId`. Retrying does not help. */
  accessError: ProtocolError | null
}

/** One socket, authenticated by a session token or a display token, that follows one room. */
export class RoomConnection {
  readonly store = new Store<ConnectionState>({
    roomId: null,
    snapshot: null,
    isOnline: false,
    accessError: null
  })
  readonly serverClock = new ServerClock()
  readonly socket: Socket<
    ServerToClientEvents,
    Record<RequestName, (payload: object, acknowledge: (result: never) => void) => void>
  >
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS)
  private syncingRoomId: string | null = null
  /** The highest version among the updates that arrived during the current sync. */
  private missedVersion = 0

  constructor(serverUrl: string, token: string) {
    this.socket = io(serverUrl, {
      auth: { token },
      forceNew: true,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      reconnectionDelay: 500
    })
    this.socket.on('connect', () => this.syncRoom())
    this.socket.on('disconnect', () => this.store.updateState({ isOnline: false }))
    this.socket.on('connect_error', error => {
      const refusal = z.safeParse(protocolErrorSchema, 'data' in error && error.data)
      if (refusal.success) this.handleRefusal(refusal.data)
    })
    for (const eventName of UPDATE_EVENT_NAMES) {
      this.socket.on(eventName, update => this.handleUpdate(z.parse(roomUpdateSchema, update)))
    }
  }

  /** Refuses with `offline` instead of buffering the request while the socket is down. */
  async sendRequest<Name extends RequestName>(
    name: Name,
    payload: RequestPayload<Name>
  ): Promise<Result<ResponseData<Name>>> {
    const offlineResult = { ok: false, error: createProtocolError('offline') } as const
    if (!this.socket.connected) return offlineResult
    return this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<RequestName>(name, payload)
      .catch(() => offlineResult)
  }

  /** Follows `roomId`, or no room. Pass the `snapshot` that `room:join` returned to avoid a sync. */
  followRoom(roomId: string | null, snapshot: RoomSnapshot | null = null): void {
    this.store.updateState({ roomId, snapshot, isOnline: snapshot !== null, accessError: null })
    void (snapshot ? this.sendHeartbeat() : this.syncRoom())
  }

  /** Replaces the snapshot with the server's. */
  async syncRoom(): Promise<void> {
    const { roomId } = this.store.getState()
    if (roomId === null) return this.store.updateState({ isOnline: this.socket.connected })
    if (this.syncingRoomId === roomId) return

    this.syncingRoomId = roomId
    this.missedVersion = 0
    const sentAt = Date.now()
    const result = await this.sendRequest('room:sync', { roomId })
    if (this.syncingRoomId === roomId) this.syncingRoomId = null
    if (this.store.getState().roomId !== roomId) return
    if (!result.ok) return this.handleRefusal(result.error)

    const snapshot = z.parse(roomSnapshotSchema, result.data)
    this.serverClock.addSample(sentAt, snapshot.serverTime)
    this.store.updateState({ snapshot, isOnline: true, accessError: null })
    if (this.missedVersion > snapshot.version) await this.syncRoom()
  }

  close(): void {
    clearInterval(this.heartbeatTimer)
    this.socket.disconnect()
  }

  private handleUpdate(update: RoomUpdate): void {
    const { snapshot } = this.store.getState()
    this.missedVersion = Math.max(this.missedVersion, update.version)
    if (!snapshot || update.version <= snapshot.version) return
    if (update.version > snapshot.version + 1) return void this.syncRoom()
    this.store.updateState({ snapshot: applyRoomUpdate(snapshot, update) })
  }

  private handleRefusal(error: ProtocolError): void {
    const accessError = ACCESS_ERROR_CODES.includes(error.code) ? error : null
    this.store.updateState({ isOnline: false, accessError })
  }

  /** Recovers from a refused handshake, a failed sync or a missed update. */
  private async sendHeartbeat(): Promise<void> {
    const { roomId, isOnline, accessError } = this.store.getState()
    // Socket.IO does not reconnect after the server refuses or closes a connection.
    if (!this.socket.active && accessError?.code !== 'unauthorized') this.socket.connect()
    if (roomId === null || accessError) return
    if (!isOnline) return this.syncRoom()

    const sentAt = Date.now()
    const result = await this.sendRequest('room:ping', { roomId })
    if (result.ok) this.serverClock.addSample(sentAt, result.data.serverTime)
    const localVersion = this.store.getState().snapshot?.version ?? 0
    if (!result.ok || result.data.version > localVersion) await this.syncRoom()
  }
}
