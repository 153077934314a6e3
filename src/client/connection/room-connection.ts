import { Mutex, noop } from 'es-toolkit'
import * as z from 'zod/mini'
import { protocolErrorSchema, type ProtocolError, type Result } from '../../shared/protocol/errors'
import type { RequestName, RequestPayload, ResponseData } from '../../shared/protocol/events'
import {
  roomSnapshotSchema,
  roomUpdateSchema,
  type RoomSnapshot
} from '../../shared/protocol/room-state'
import { UPDATE_EVENT_NAMES } from '../../shared/protocol/update-events'
import { validateInput } from '../../shared/protocol/validation'
import { applyRoomUpdate } from '../../shared/room/apply-room-update'
import { runExclusive } from '../run-exclusive'
import { Store } from '../store'
import {
  createRoomSocket,
  sendSocketRequest,
  waitForConnectionAttempt,
  type RoomSocket
} from './room-socket'
import { ServerClock } from './server-clock'

export const HEARTBEAT_INTERVAL_MS = 10_000
/** Long enough for a sign-in in another tab to store the token that replaces the revoked one. */
const REOPEN_DELAY_MS = 1000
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
  readonly socket: RoomSocket
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS)
  /** Updates do not name their room, so requests that change the subscription run one at a time. */
  private readonly subscriptionMutex = new Mutex()
  private token: string | null = null
  private isSyncQueued = false
  /** The highest update version seen during the current subscription request; otherwise null. */
  private missedVersion: number | null = null

  constructor(serverUrl: string, token: string | null) {
    this.socket = createRoomSocket(serverUrl)
    this.socket.on('connect', () => this.syncRoom())
    this.socket.on('disconnect', reason => this.handleDisconnect(reason))
    this.socket.on('connect_error', error => {
      const refusal = z.safeParse(protocolErrorSchema, 'data' in error && error.data)
      if (refusal.success) this.handleRefusal(refusal.data)
    })
    for (const eventName of UPDATE_EVENT_NAMES) {
      this.socket.on(eventName, update => this.handleUpdate(update))
    }
    this.setToken(token)
  }

  /** Reconnects to the same room with `token`. Null disconnects and forgets the room. */
  setToken(token: string | null): void {
    if (token === this.token) return
    if (this.token !== null) this.socket.disconnect()
    this.token = token
    this.socket.auth = { token }
    this.store.updateState({ accessError: null })
    if (token === null) this.followRoom(null)
    else this.socket.connect()
  }

  /** Starts the transport's handshake while the first token is still being requested. */
  openTransport(): void {
    // With a callback, Socket.IO does not retry a failed attempt.
    this.socket.io.open(noop)
  }

  sendRequest<Name extends RequestName>(
    name: Name,
    payload: RequestPayload<Name>
  ): Promise<Result<ResponseData<Name>>> {
    return sendSocketRequest(this.socket, name, payload)
  }

  /** Joins a room and follows it. After a refusal the previous room is still followed. */
  async joinRoom(payload: RequestPayload<'room:join'>): Promise<Result<RoomSnapshot>> {
    if (!this.socket.active) this.reopenSocket()
    await waitForConnectionAttempt(this.socket)
    const { accessError } = this.store.getState()
    if (accessError?.code === 'unauthorized') return { ok: false, error: accessError }
    return this.changeSubscription(async () => {
      const result = await this.requestSnapshot('room:join', payload)
      if (result.ok) this.storeSnapshot(result.data)
      return result
    })
  }

  /** Follows `roomId`, or no room. */
  followRoom(roomId: string | null): void {
    this.store.updateState({ roomId, snapshot: null, isOnline: false, accessError: null })
    void this.syncRoom()
  }

  /** Replaces the snapshot with the server's. */
  async syncRoom(): Promise<void> {
    if (this.isSyncQueued) return
    this.isSyncQueued = true
    await this.changeSubscription(async () => {
      this.isSyncQueued = false
      const { roomId } = this.store.getState()
      if (roomId === null) return this.store.updateState({ isOnline: this.socket.connected })

      const result = await this.requestSnapshot('room:sync', { roomId })
      if (this.store.getState().roomId !== roomId) return
      if (result.ok) this.storeSnapshot(result.data)
      else this.handleRefusal(result.error)
    })
  }

  /** Resyncs after the device slept or regained its network, without waiting for the backoff. */
  resumeConnection(): void {
    if (this.socket.connected) void this.syncRoom()
    else this.reopenSocket()
  }

  /** Replaces the connection, because Socket.IO takes up to 25 seconds to notice a dead one. */
  reopenSocket(): void {
    this.socket.disconnect()
    if (this.token !== null) this.socket.connect()
  }

  close(): void {
    clearInterval(this.heartbeatTimer)
    this.token = null
    this.socket.disconnect()
  }

  private changeSubscription<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
    return runExclusive(this.subscriptionMutex, async () => {
      this.missedVersion = 0
      const value = await sendRequest()
      const { snapshot } = this.store.getState()
      if (snapshot && this.missedVersion > snapshot.version) void this.syncRoom()
      this.missedVersion = null
      return value
    })
  }

  private async requestSnapshot<Name extends 'room:join' | 'room:sync'>(
    name: Name,
    payload: RequestPayload<Name>
  ): Promise<Result<RoomSnapshot>> {
    const sentAt = Date.now()
    const response = await this.sendRequest(name, payload)
    const result = response.ok ? validateInput(roomSnapshotSchema, response.data) : response
    if (result.ok) this.serverClock.addSample(sentAt, result.data.serverTime)
    return result
  }

  private storeSnapshot(snapshot: RoomSnapshot): void {
    this.store.updateState({
      roomId: snapshot.room.id,
      snapshot,
      isOnline: true,
      accessError: null
    })
  }

  private handleUpdate(payload: unknown): void {
    const { snapshot } = this.store.getState()
    const { data: update } = z.safeParse(roomUpdateSchema, payload)
    if (!update) return void this.syncRoom()
    this.serverClock.addLowerBound(update.serverTime)
    if (this.missedVersion !== null) {
      this.missedVersion = Math.max(this.missedVersion, update.version)
      return
    }
    if (!snapshot || update.version <= snapshot.version) return
    if (update.version > snapshot.version + 1) return void this.syncRoom()
    this.store.updateState({ snapshot: applyRoomUpdate(snapshot, update) })
  }

  /** The server closes the socket of a revoked token; the next handshake gives the reason. */
  private handleDisconnect(reason: string): void {
    this.store.updateState({ isOnline: false })
    if (reason === 'io server disconnect') setTimeout(() => this.sendHeartbeat(), REOPEN_DELAY_MS)
  }

  private handleRefusal(error: ProtocolError): void {
    const isAccessError = ACCESS_ERROR_CODES.includes(error.code)
    this.store.updateState({ isOnline: false, ...(isAccessError && { accessError: error }) })
  }

  /** Recovers from a refused handshake, a dead connection, a failed sync or a missed update. */
  private async sendHeartbeat(): Promise<void> {
    const { roomId, accessError } = this.store.getState()
    // Socket.IO does not reconnect after the server refuses or closes a connection.
    if (!this.socket.active && accessError?.code !== 'unauthorized') return this.reopenSocket()
    if (roomId === null || accessError || !this.socket.connected) return

    const sentAt = Date.now()
    const connectionId = this.socket.id
    const result = await this.sendRequest('room:ping', { roomId })
    if (this.socket.id !== connectionId) return
    if (!result.ok) return result.error.code === 'offline' ? this.reopenSocket() : this.syncRoom()

    this.serverClock.addSample(sentAt, result.data.serverTime)
    const { isOnline, snapshot } = this.store.getState()
    if (!isOnline || result.data.version > (snapshot?.version ?? 0)) await this.syncRoom()
  }
}
