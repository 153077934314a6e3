import { sendApiRequest } from '../../client/connection/api-client'
import { RoomConnection, type ConnectionState } from '../../client/connection/room-connection'
import { Store } from '../../client/store'
import { displayRoutes, type DisplayKind, type TvState } from '../../shared/protocol/displays'
import { systemRoutes } from '../../shared/protocol/system'
import type { PlaybackReport, PlaybackServer } from '../playback/playback-controller'
import { RetryTimer } from '../retry-timer'
import { loadCredentials, saveCredentials, type DisplayCredentials } from './credential-storage'
import type { Device } from './device'
import { INITIAL_SESSION_STATE } from './session-state'

export const RECAP_DURATION_MS = 15_000

interface SessionOptions {
  serverUrl: string
  kind: DisplayKind
  device: Device
  storageKey: string
}

/** Registers the display, keeps it connected and follows the room that it is paired with. */
export class DisplaySession implements PlaybackServer {
  readonly store = new Store(INITIAL_SESSION_STATE)
  private readonly retryTimer = new RetryTimer(() => void this.connect())
  private credentials: DisplayCredentials | null
  private connection: RoomConnection | null = null

  constructor(private readonly options: SessionOptions) {
    this.credentials = loadCredentials(options.storageKey)
  }

  /** Retries until the server answers. It replaces any other tab that has the same token. */
  async connect(): Promise<void> {
    this.retryTimer.setEnabled(false)
    this.store.updateState({ isReplaced: false })
    try {
      const { serverUrl } = this.options
      const { publicUrl, playerScriptUrl } = await sendApiRequest(
        { serverUrl },
        systemRoutes.getConfig,
        {}
      )
      this.credentials ??= await this.registerDisplay()
      this.store.updateState({ publicUrl, playerScriptUrl, displayId: this.credentials.displayId })
      this.openConnection(this.credentials.token)
    } catch {
      this.retryTimer.setEnabled(true)
    }
  }

  isOnline(): boolean {
    return this.store.getState().isOnline
  }

  getServerTime(): number {
    return this.connection?.serverClock.getTime() ?? Date.now()
  }

  sendReport(report: PlaybackReport): void {
    const { roomId, isOnline } = this.store.getState()
    if (!roomId || !isOnline) return
    void this.connection?.sendRequest('playback:report', { roomId, ...report })
  }

  async sendCommand(action: 'play' | 'pause'): Promise<void> {
    const { roomId, snapshot } = this.store.getState()
    const entryId = snapshot?.room.currentEntryId
    if (!roomId || !entryId) return
    await this.connection?.sendRequest('playback:command', { roomId, action, entryId })
  }

  async unpairDisplay(): Promise<void> {
    const { roomId, displayId } = this.store.getState()
    if (roomId) await this.connection?.sendRequest('tv:unpair', { roomId, displayId })
  }

  private async registerDisplay(): Promise<DisplayCredentials> {
    const { serverUrl, kind, device, storageKey } = this.options
    const { token, display } = await sendApiRequest({ serverUrl }, displayRoutes.createDisplay, {
      kind,
      ...device
    })
    const credentials = { token, displayId: display.id }
    saveCredentials(storageKey, credentials)
    return credentials
  }

  private openConnection(token: string): void {
    const connection = new RoomConnection(this.options.serverUrl, token)
    this.connection = connection
    connection.store.subscribe(() => {
      if (connection === this.connection) this.handleConnectionState(connection.store.getState())
    })
    connection.socket.on('tv:state', tvState => this.handleTvState(tvState))
    connection.socket.on('tv:replaced', () => {
      this.closeConnection()
      this.store.updateState({ isReplaced: true })
    })
  }

  private closeConnection(): void {
    const { connection } = this
    this.connection = null
    connection?.close()
    this.store.updateState({ isOnline: false, pairCode: null, roomId: null, snapshot: null })
  }

  private handleTvState(tvState: TvState): void {
    const hasRoomChanged = tvState.roomId !== this.store.getState().roomId
    this.store.updateState(
      tvState.roomId === null
        ? { roomId: null, pairCode: tvState.pairCode, snapshot: null }
        : { roomId: tvState.roomId, pairCode: null, hasBeenPaired: true, endedRoom: null }
    )
    if (hasRoomChanged) this.connection?.followRoom(tvState.roomId)
  }

  private handleConnectionState({ snapshot, isOnline, accessError }: ConnectionState): void {
    if (accessError?.code === 'unauthorized') {
      this.closeConnection()
      this.credentials = null
      return this.retryTimer.setEnabled(true)
    }
    if (isOnline) this.retryTimer.resetDelay()
    if (snapshot?.room.recap && !this.store.getState().endedRoom) {
      const { name, recap } = snapshot.room
      this.store.updateState({ endedRoom: { name, recap } })
      setTimeout(() => this.store.updateState({ endedRoom: null }), RECAP_DURATION_MS)
    }
    this.store.updateState({ snapshot, isOnline })
  }
}
