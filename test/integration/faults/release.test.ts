import { queryObjects } from 'node:v8'
import { range } from 'es-toolkit'
import { QueryTypes } from 'sequelize'
import { Socket } from 'socket.io'
import { expect, test } from 'vitest'
import { FailFastMutex } from '../../../src/server/fail-fast-mutex'
import { RoomState } from '../../../src/server/rooms/state/room-state'
import { DAY_MS, HOST_ABSENCE_TIMEOUT_MS } from '../../../src/shared/limits'
import { DisplayDriver, UserDriver } from '../../support/socket-driver'
import { disconnectDisplay, startSharedServer, VIDEO_ID } from '../rooms/room-helpers'
import { waitUntil } from './fault-helpers'

/** Nights run in this many parallel series, so that no token reaches its request limit. */
const HOST_COUNT = 20

const server = await startSharedServer()

async function countRows(...tableNames: string[]) {
  const columns = tableNames.map(name => `(SELECT COUNT(*) FROM ${name}) AS ${name}`)
  return server.app.context.sequelize.query(`SELECT ${columns.join(', ')}`, {
    type: QueryTypes.SELECT,
    plain: true
  })
}

async function runNight(session, tv: DisplayDriver) {
  const { token } = session
  const { room } = await server.fetchJson('POST', '/api/rooms', { token, body: { name: 'Night' } })
  const host = await new UserDriver(server.url, session).connect()
  host.roomId = tv.roomId = room.id
  await host.runCommand('tv:pair', { pairCode: tv.pairCode })
  await Promise.all([host.fetchSnapshot(), tv.fetchSnapshot()])
  await host.addSong(VIDEO_ID)
  const pairCodeReceived = new Promise(resolve => tv.socket.once('tv:state', resolve))
  await host.runCommand('room:end')
  await pairCodeReceived
  host.disconnect()
}

async function runNightSeries({ session, registration }, nightCount: number) {
  const tv = await new DisplayDriver(server.url, registration).connect()
  for (let index = 0; index < nightCount; index++) await runNight(session, tv)
  tv.disconnect()
}

/** Counts live instances of `type`, subclasses included, after a full garbage collection. */
function countObjects(type) {
  return queryObjects(type, { format: 'count' })
}

test('an abandoned night leaves no display, pair code or token in the database', async () => {
  const tableNames = ['displays', 'issued_pair_codes', 'sessions', 'single_use_tokens']
  const host = await server.createRoom()
  await server.fetchJson('POST', '/api/sign-in-links', { body: { email: 'an@example.com' } })
  await disconnectDisplay(await server.pairDisplay(host), host)
  await host.runCommand('room:leave')
  expect(Object.values(await countRows(...tableNames))).toEqual([1, 1, 1, 1])

  await server.advanceClock(HOST_ABSENCE_TIMEOUT_MS)
  // The end of the night gives the released display a new pair code.
  await expect.poll(() => countRows('issued_pair_codes')).toEqual({ issued_pair_codes: 2 })
  await server.advanceClock(730 * DAY_MS)

  expect(Object.values(await countRows(...tableNames))).toEqual([0, 0, 0, 0])
})

test('memory is flat over 1,000 nights', { timeout: 240_000 }, async () => {
  const hosts = await Promise.all(
    range(HOST_COUNT).map(async () => ({
      session: await server.createAccountSession(),
      registration: await server.fetchJson('POST', '/api/displays', { body: { kind: 'browser' } })
    }))
  )
  async function runNights(nightCount: number) {
    await Promise.all(hosts.map(host => runNightSeries(host, nightCount / HOST_COUNT)))
    await waitUntil(() => expect(countObjects(Socket)).toBe(0), 200)
  }

  await runNights(100)
  const initialObjectCount = countObjects(Object)
  await runNights(900)

  expect(countObjects(RoomState)).toBe(0)
  expect(countObjects(FailFastMutex)).toBe(0)
  // Fewer than two objects a night. The connection pools vary by several hundred objects.
  expect(countObjects(Object) - initialObjectCount).toBeLessThan(2 * 900)
})
