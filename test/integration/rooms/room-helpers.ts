import { afterAll, afterEach, expect } from 'vitest'
import type { ServerDriver } from '../../support/server-driver'
import type { DisplayDriver, SocketDriver, UserDriver } from '../../support/socket-driver'
import { startTestServer, type TestServer, type TestServerOptions } from '../../support/test-server'

/** A 215-second video of the fake catalogue. */
export const VIDEO_ID = 'fakeVideo01'

/** One server for all tests of a file. Each test creates its own room. */
export async function startSharedServer(options?: TestServerOptions) {
  const server = await startTestServer(options)
  afterEach(() => server.disconnectClients())
  afterAll(() => server.close())
  return server
}

export async function connectGuest(server: ServerDriver, displayName = 'Guest') {
  return server.connectUser(await server.createGuestSession(displayName))
}

export function runConcurrently<Result>(taskCount: number, runTask: () => Promise<Result>) {
  return Promise.all(Array.from({ length: taskCount }, () => runTask()))
}

export function joinGuests(server: ServerDriver, host: UserDriver, guestCount: number) {
  return runConcurrently(guestCount, () => server.joinAsGuest(host.roomCode))
}

/** Sends a request and returns `ok` or the refusal's code. */
export async function fetchOutcome(client: SocketDriver, name, payload = {}) {
  const result = await client.sendRequest(name, payload)
  return result.ok ? 'ok' : result.error.code
}

export async function fetchRoom(client: SocketDriver) {
  return (await client.fetchSnapshot()).room
}

export async function fetchEntry(client: SocketDriver, entryId: string) {
  return (await client.fetchSnapshot()).entries.find(entry => entry.id === entryId)
}

/** A socket's messages arrive in order, so after a round trip every earlier update has arrived. */
export async function flushUpdates(client: SocketDriver) {
  await client.sendRequest('room:ping')
}

/** Resolves after `observer` sees `tv` as offline. */
export async function disconnectDisplay(tv: DisplayDriver, observer: SocketDriver) {
  tv.disconnect()
  await expect
    .poll(async () => (await observer.fetchSnapshot()).displays)
    .toContainEqual(expect.objectContaining({ id: tv.display.id, connected: false }))
}

/** Restarts `server`, which closes every socket, and reconnects only `clients`. */
export async function restartServer(server: TestServer, ...clients: SocketDriver[]) {
  await server.restart(async () => clients.forEach(client => client.disconnect()))
  for (const client of clients) await client.connect()
}

/** Plays the entry that is in `upNext` to its end. */
export async function playSong(server: ServerDriver, tv: DisplayDriver) {
  await server.advanceClock(8000)
  await tv.reportPlayback('ended')
}
