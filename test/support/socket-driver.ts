import { randomUUID } from 'node:crypto'
import { io, type Socket } from 'socket.io-client'
import type { User } from '../../src/shared/protocol/accounts'
import type { Display, TvState } from '../../src/shared/protocol/displays'
import { RefusalError, type Result } from '../../src/shared/protocol/errors'
import type { RequestName, ResponseData } from '../../src/shared/protocol/events'
import type { RoomUpdate } from '../../src/shared/protocol/room-state'
import { UPDATE_EVENT_NAMES } from '../../src/shared/protocol/update-events'

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000

/** A bare protocol client that shares no code with `src/client`. */
export class SocketDriver {
  readonly socket: Socket
  readonly token: string
  /** Every update received, in order. */
  readonly updates: RoomUpdate[] = []
  /** Added to every request's payload. */
  roomId = ''

  constructor(serverUrl: string, token: string) {
    this.token = token
    this.socket = io(serverUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false
    })
    for (const eventName of UPDATE_EVENT_NAMES) {
      this.socket.on(eventName, update => this.updates.push(update))
    }
  }

  connect() {
    return new Promise<this>((resolve, reject) => {
      this.socket
        .once('connect', () => resolve(this))
        .once('connect_error', reject)
        .connect()
    })
  }

  disconnect() {
    this.socket.disconnect()
  }

  /** Returns the acknowledgement, whether it is a success or a refusal. */
  sendRequest<Name extends RequestName>(
    name: Name,
    payload = {}
  ): Promise<Result<ResponseData<Name>>> {
    return this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(name, { roomId: this.roomId, ...payload })
  }

  /** Returns the acknowledgement's data, and throws a refusal. */
  async runCommand<Name extends RequestName>(name: Name, payload = {}) {
    const result = await this.sendRequest(name, payload)
    if (!result.ok) throw new RefusalError(result.error)
    return result.data
  }

  fetchSnapshot() {
    return this.runCommand('room:sync')
  }

  /** Sends `pause`, `play`, `skip` or `replay` for the current entry. */
  async controlPlayback(action: string) {
    const { room } = await this.fetchSnapshot()
    await this.runCommand('playback:command', { action, entryId: room.currentEntryId })
  }
}

export class UserDriver extends SocketDriver {
  readonly user: User
  roomCode = ''

  constructor(serverUrl: string, session: { token: string; user: User }) {
    super(serverUrl, session.token)
    this.user = session.user
  }

  async joinRoom(code: string, password?: string) {
    const snapshot = await this.runCommand('room:join', { code, password })
    this.roomId = snapshot.room.id
    this.roomCode = snapshot.room.code
    return snapshot
  }

  /** Returns the new entry's id. */
  async addSong(videoId: string, singerName?: string) {
    const { entryIds } = await this.runCommand('queue:add', {
      requestId: randomUUID(),
      videoId,
      singerName
    })
    return entryIds[0]
  }
}

export class DisplayDriver extends SocketDriver {
  readonly display: Display
  /** Every `tv:state` received, in order. */
  readonly tvStates: TvState[] = []
  /** The latest pair code received. */
  pairCode = ''

  constructor(serverUrl: string, registration: { token: string; display: Display }) {
    super(serverUrl, registration.token)
    this.display = registration.display
    this.socket.on('tv:state', tvState => {
      this.tvStates.push(tvState)
      this.pairCode = tvState.pairCode ?? this.pairCode
    })
  }

  /** Resolves after the first `tv:state` of the connection. */
  override async connect() {
    const tvStateReceived = new Promise(resolve => this.socket.once('tv:state', resolve))
    await super.connect()
    await tvStateReceived
    return this
  }

  /** Sends `playback:report` for the current attempt. */
  async reportPlayback(state: string, fields = {}) {
    const { room } = await this.fetchSnapshot()
    await this.runCommand('playback:report', {
      attemptId: room.attemptId,
      state,
      positionSec: 0,
      ...fields
    })
  }
}
