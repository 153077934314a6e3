import { once } from 'node:events'
import { createServer, Socket, type AddressInfo } from 'node:net'
import { noop } from 'es-toolkit'

const DEFAULT_PORTS = { 'mysql:': 3306, 'redis:': 6379 }

/** One proxied connection. */
export class ProxyConnection {
  private isHanging = false
  private isResetPending = false

  constructor(
    private readonly client: Socket,
    private readonly upstream: Socket,
    inspectRequest: (request: Buffer) => void
  ) {
    client.on('data', request => {
      inspectRequest(request)
      if (!this.isHanging) upstream.write(request)
    })
    upstream.on('data', response => {
      if (this.isResetPending) this.reset()
      else if (!this.isHanging) client.write(response)
    })
    client.on('error', noop).on('close', () => this.isHanging || upstream.end())
    upstream.on('error', noop).on('close', () => this.isHanging || client.end())
  }

  reset() {
    this.client.resetAndDestroy()
    this.upstream.destroy()
  }

  /** The upstream server executes the request, and its response is lost. */
  resetOnResponse() {
    this.isResetPending = true
  }

  /** Discards all further traffic, and tells neither side when the other closes. */
  hang() {
    this.isHanging = true
  }
}

/** A loopback proxy that injects network faults between a server under test and one service. */
export class TcpProxy {
  /** `targetUrl` with the address of the proxy. */
  url: string
  private port = 0
  private isHanging = false
  private interception: { text: string; injectFault(connection: ProxyConnection): void } | null
  private readonly connections = new Set<ProxyConnection>()
  private readonly server = createServer({ noDelay: true }, client => this.acceptClient(client))

  constructor(private readonly targetUrl: URL) {}

  /** Forwards new connections. A connection that already hangs never recovers. */
  async forwardConnections() {
    this.isHanging = false
    if (this.server.listening) return
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening')
    this.port = (this.server.address() as AddressInfo).port
    this.url = Object.assign(new URL(this.targetUrl), { host: `127.0.0.1:${this.port}` }).href
  }

  /** Resets the open connections and stops listening. */
  refuseConnections() {
    this.server.close()
    for (const connection of this.connections) connection.reset()
    this.connections.clear()
  }

  hangConnections() {
    this.isHanging = true
    for (const connection of this.connections) connection.hang()
  }

  /** Calls `injectFault` once, before the next request that contains `text` is forwarded. */
  interceptRequest(text: string, injectFault: (connection: ProxyConnection) => void) {
    this.interception = { text, injectFault }
  }

  private acceptClient(client: Socket) {
    const { hostname, port, protocol } = this.targetUrl
    const upstream = new Socket().setNoDelay()
    const connection = new ProxyConnection(client, upstream, request => {
      const { interception } = this
      if (!interception || !request.includes(interception.text)) return
      this.interception = null
      interception.injectFault(connection)
    })
    this.connections.add(connection)
    if (this.isHanging) connection.hang()
    else upstream.connect(Number(port || DEFAULT_PORTS[protocol]), hostname)
  }
}

export async function startTcpProxy(targetUrl: string) {
  const proxy = new TcpProxy(new URL(targetUrl))
  await proxy.forwardConnections()
  return proxy
}
