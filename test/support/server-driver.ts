import type { Video } from '../../src/shared/protocol/catalog'
import { RefusalError } from '../../src/shared/protocol/errors'
import { DisplayDriver, UserDriver, type SocketDriver } from './socket-driver'

interface HttpOptions {
  token?: string
  body?: unknown
}

/** Arranges test state through a server's HTTP and socket interfaces, in any process. */
export class ServerDriver {
  readonly url: string
  private readonly clients: SocketDriver[] = []

  constructor(url: string) {
    this.url = url
  }

  /** Returns the status and the parsed body, whether it is a success or a refusal. */
  async sendRequest(method: string, path: string, { token, body }: HttpOptions = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` })
      },
      body: JSON.stringify(body)
    })
    return { status: response.status, body: await response.json() }
  }

  /** Returns the parsed body, and throws a refusal. */
  async fetchJson(method: string, path: string, options?: HttpOptions) {
    const { status, body } = await this.sendRequest(method, path, options)
    if (status >= 400) throw new RefusalError(body.error)
    return body
  }

  createAccountSession(displayName = 'Host', premium = 'none') {
    return this.fetchJson('POST', '/dev/sessions', { body: { displayName, premium } })
  }

  createGuestSession(displayName = 'Guest') {
    return this.fetchJson('POST', '/api/sessions/guest', { body: { displayName } })
  }

  connectUser(session) {
    return this.connectClient(new UserDriver(this.url, session))
  }

  /** Creates a room and returns its host, connected and joined. */
  async createRoom({ hostName = 'Host', premium = 'none', ...settings } = {}) {
    const session = await this.createAccountSession(hostName, premium)
    const { room } = await this.fetchJson('POST', '/api/rooms', {
      token: session.token,
      body: { name: 'Friday', ...settings }
    })
    const host = await this.connectUser(session)
    await host.joinRoom(room.code)
    return host
  }

  async joinAsGuest(roomCode: string, displayName = 'Guest', password?: string) {
    const guest = await this.connectUser(await this.createGuestSession(displayName))
    await guest.joinRoom(roomCode, password)
    return guest
  }

  /** Registers and connects an unpaired display. */
  async connectDisplay(fields = {}) {
    const registration = await this.fetchJson('POST', '/api/displays', {
      body: { kind: 'browser', ...fields }
    })
    return this.connectClient(new DisplayDriver(this.url, registration))
  }

  /** Pairs a new display with the room of `host` and subscribes it to that room. */
  async pairDisplay(host: UserDriver, fields = {}) {
    const tv = await this.connectDisplay(fields)
    await host.runCommand('tv:pair', { pairCode: tv.pairCode })
    tv.roomId = host.roomId
    await tv.fetchSnapshot()
    return tv
  }

  /** The first page of the catalogue. */
  async listVideos(token: string): Promise<Video[]> {
    return (await this.fetchJson('GET', '/api/videos?q=karaoke', { token })).videos
  }

  /** Resolves after the server has processed every deadline that became due. */
  async advanceClock(advanceMs: number) {
    await this.fetchJson('POST', '/dev/clock', { body: { advanceMs } })
  }

  disconnectClients() {
    for (const client of this.clients.splice(0)) client.disconnect()
  }

  private connectClient<Client extends SocketDriver>(client: Client) {
    this.clients.push(client)
    return client.connect()
  }
}
