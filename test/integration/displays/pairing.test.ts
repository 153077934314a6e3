import { describe, expect, test } from 'vitest'
import { MINUTE_MS } from '../../../src/shared/limits'
import {
  disconnectDisplay,
  fetchOutcome,
  flushUpdates,
  restartServer,
  runConcurrently,
  startSharedServer,
  VIDEO_ID
} from '../rooms/room-helpers'

const server = await startSharedServer()

async function createUnpairedRoom() {
  const tv = await server.connectDisplay({ name: 'Samsung TV' })
  return { host: await server.createRoom(), tv, pairCode: tv.pairCode }
}

describe('pairing', () => {
  test('a new display receives an 8-character code', async () => {
    expect((await server.connectDisplay()).tvStates[0]).toEqual({
      roomId: null,
      pairCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
      pairCodeExpiresAt: expect.any(Number)
    })
  })

  test('a code typed in lower case with spaces and a hyphen pairs the display', async () => {
    const { host, tv, pairCode } = await createUnpairedRoom()
    const typedCode = ` ${pairCode.slice(0, 4)} - ${pairCode.slice(4)} `.toLowerCase()
    await host.runCommand('tv:pair', { pairCode: typedCode })
    await expect.poll(() => tv.tvStates.at(-1)).toEqual({ roomId: host.roomId })
  })

  test('a lookup names the display without consuming the code', async () => {
    const { host, pairCode } = await createUnpairedRoom()
    const response = await server.fetchJson('POST', '/api/displays/lookup', {
      token: host.token,
      body: { pairCode }
    })
    expect(response).toEqual({ display: { kind: 'browser', name: 'Samsung TV' } })
    expect(await fetchOutcome(host, 'tv:pair', { pairCode })).toBe('ok')
  })

  test('of two hosts with one code, one wins', async () => {
    const { host, tv, pairCode } = await createUnpairedRoom()
    const hosts = [host, await server.createRoom()]
    const outcomes = await Promise.all(
      hosts.map(host => fetchOutcome(host, 'tv:pair', { pairCode }))
    )
    expect(outcomes.toSorted()).toEqual(['ok', 'pairCodeExpired'])
    await expect.poll(() => tv.tvStates.at(-1).roomId).toBe(hosts[outcomes.indexOf('ok')].roomId)
  })

  test('a code is still valid after 9 minutes', async () => {
    const { host, pairCode } = await createUnpairedRoom()
    await server.advanceClock(9 * MINUTE_MS)
    expect(await fetchOutcome(host, 'tv:pair', { pairCode })).toBe('ok')
  })

  test('after 10 minutes the display receives a new, valid code', async () => {
    const { host, tv, pairCode } = await createUnpairedRoom()
    await server.advanceClock(10 * MINUTE_MS)
    await expect.poll(() => tv.pairCode).not.toBe(pairCode)
    expect(await fetchOutcome(host, 'tv:pair', { pairCode: tv.pairCode })).toBe('ok')
  })

  test('it survives an hour offline and a server restart', async () => {
    const host = await server.createRoom()
    const tv = await server.pairDisplay(host)
    await disconnectDisplay(tv, host)
    await server.advanceClock(60 * MINUTE_MS)
    tv.tvStates.length = 0
    await restartServer(server, tv)
    expect(tv.tvStates).toEqual([{ roomId: host.roomId }])
  })
})

describe('pairing refusals', () => {
  test('an expired code', async () => {
    const { host, pairCode } = await createUnpairedRoom()
    await server.advanceClock(10 * MINUTE_MS)
    expect(await fetchOutcome(host, 'tv:pair', { pairCode })).toBe('pairCodeExpired')
  })

  test('a used code, even after its display is unpaired', async () => {
    const { host, tv, pairCode } = await createUnpairedRoom()
    await host.runCommand('tv:pair', { pairCode })
    await host.runCommand('tv:unpair', { displayId: tv.display.id })
    expect(await fetchOutcome(host, 'tv:pair', { pairCode })).toBe('pairCodeExpired')
  })

  test('a mistyped code', async () => {
    const { host, pairCode } = await createUnpairedRoom()
    expect(await fetchOutcome(host, 'tv:pair', { pairCode: pairCode.slice(1) })).toBe(
      'pairCodeNotFound'
    )
  })

  test('a guest, whose attempt does not consume the code', async () => {
    const { host, pairCode } = await createUnpairedRoom()
    const guest = await server.joinAsGuest(host.roomCode)
    await expect(guest.runCommand('tv:pair', { pairCode })).rejects.toThrow(
      'Only the host can connect a TV'
    )
    expect(await fetchOutcome(host, 'tv:pair', { pairCode })).toBe('ok')
  })

  test('the attempt after ten wrong codes, counted across the socket and the lookup', async () => {
    const { host, pairCode } = await createUnpairedRoom()
    const body = { pairCode: '00000000' }
    await runConcurrently(5, () => host.sendRequest('tv:pair', body))
    await runConcurrently(5, () =>
      server.sendRequest('POST', '/api/displays/lookup', { token: host.token, body })
    )
    expect(await fetchOutcome(host, 'tv:pair', { pairCode })).toBe('tooManyAttempts')
  })

  test('a ninth display', async () => {
    const host = await server.createRoom()
    await runConcurrently(8, () => server.pairDisplay(host))
    await expect(server.pairDisplay(host)).rejects.toThrow('Screen limit reached (8)')
  })
})

describe('revocation', () => {
  test.each([
    [
      'the host unpairs it',
      (host, tv) => host.runCommand('tv:unpair', { displayId: tv.display.id })
    ],
    ['it unpairs itself', (_host, tv) => tv.runCommand('tv:unpair', { displayId: tv.display.id })],
    ['the night ends', host => host.runCommand('room:end')]
  ])('a display loses access and receives a new code when %s', async (_cause, revokeDisplay) => {
    const host = await server.createRoom()
    const tv = await server.pairDisplay(host)
    const usedCode = tv.pairCode
    await revokeDisplay(host, tv)
    expect(await fetchOutcome(tv, 'room:sync')).toBe('notMember')
    await expect.poll(() => tv.pairCode).not.toBe(usedCode)
  })

  test('an unpaired display receives no later update', async () => {
    const host = await server.createRoom()
    const tv = await server.pairDisplay(host)
    await host.runCommand('tv:unpair', { displayId: tv.display.id })
    await host.addSong(VIDEO_ID)
    await flushUpdates(tv)
    expect(tv.updates).toMatchObject([{ removedDisplayIds: [tv.display.id] }])
  })

  test('the last update of the night gives the display the recap', async () => {
    const host = await server.createRoom()
    const tv = await server.pairDisplay(host)
    await host.runCommand('room:end')
    await flushUpdates(tv)
    expect(tv.updates).toMatchObject([{ room: { state: 'ended', recap: { songCount: 0 } } }])
  })
})
