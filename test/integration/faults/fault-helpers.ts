import { randomUUID } from 'node:crypto'
import { countBy, sortBy } from 'es-toolkit'
import { expect, vi, type TestContext } from 'vitest'
import { RoomConnection } from '../../../src/client/connection/room-connection'
import { readEnvironment } from '../../../src/server/config'
import type { RoomSnapshot } from '../../../src/shared/protocol/room-state'
import type { SocketDriver } from '../../support/socket-driver'
import { VIDEO_ID } from '../rooms/room-helpers'

/** The tests of several processes are skipped without it. */
export const { REDIS_URL } = readEnvironment()

/** Keeps a condition that sends requests below the request limit of their token. */
export const REQUEST_POLL_INTERVAL_MS = 110

/** Repeats `assertCondition` until it passes. The timeout spans several client heartbeats. */
export function waitUntil<Result>(
  assertCondition: () => Result | Promise<Result>,
  intervalMs = 20
) {
  return vi.waitFor(assertCondition, { timeout: 40_000, interval: intervalMs })
}

export async function countOutcomes(outcomes: Promise<string>[]) {
  return countBy(await Promise.all(outcomes), outcome => outcome)
}

export function buildAddPayload(roomId: string) {
  return { roomId, requestId: randomUUID(), videoId: VIDEO_ID }
}

/** Opens the apps' own `RoomConnection` with the token of `driver`, for the rest of the test. */
export async function openRoomConnection(
  { onTestFinished }: TestContext,
  serverUrl: string,
  { token, roomId }: SocketDriver
) {
  const connection = new RoomConnection(serverUrl, token)
  onTestFinished(() => connection.close())
  connection.followRoom(roomId)
  await waitUntil(() => expect(connection.store.getState().isOnline).toBe(true))
  return connection
}

/** Omits what differs between two equal states: the time of the snapshot and the row order. */
export function normalizeSnapshot({ version, room, members, entries, displays }: RoomSnapshot) {
  return {
    version,
    room,
    members: sortBy(members, ['userId']),
    entries: sortBy(entries, ['id']),
    displays: sortBy(displays, ['id'])
  }
}

/** Resolves with the server's snapshot once every connection is online and holds the same state. */
export function waitForConvergence(connections: RoomConnection[]) {
  return waitUntil(async () => {
    const states = connections.map(connection => connection.store.getState())
    expect(states.filter(state => !state.isOnline)).toEqual([])
    // `sendRequest` does not store the snapshot that it returns.
    const result = await connections[0].sendRequest('room:sync', { roomId: states[0].roomId })
    if (!result.ok) throw new Error(`room:sync was refused with ${result.error.code}`)
    for (const { snapshot } of states) {
      expect(normalizeSnapshot(snapshot)).toEqual(normalizeSnapshot(result.data))
    }
    return result.data
  }, REQUEST_POLL_INTERVAL_MS)
}
