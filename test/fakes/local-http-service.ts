import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import express from 'express'

/**
 * An HTTP server on loopback. Its `fetchResource` sends a request for `https://<host>/<path>` to
 * the route `/<host>/<path>` of `router`, so no request leaves the machine.
 */
export class LocalHttpService {
  /** While false, every request gets status 503. */
  isAvailable = true
  protected readonly router = express.Router()
  private readonly httpServer = express()
    .use((_request, response, next) => (this.isAvailable ? next() : response.sendStatus(503)))
    .use(express.urlencoded(), this.router)
    .listen(0, '127.0.0.1')
  private readonly listeningEvent = once(this.httpServer, 'listening')

  readonly fetchResource: typeof fetch = async (resource, options) => {
    await this.listeningEvent
    const { port } = this.httpServer.address() as AddressInfo
    const { host, pathname, search } = new URL(String(resource))
    return fetch(`http://127.0.0.1:${port}/${host}${pathname}${search}`, options)
  }

  async close() {
    await once(this.httpServer.close(), 'close')
  }
}
