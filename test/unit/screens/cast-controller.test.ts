import { createInstance } from 'i18next'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { CastController, LAUNCH_TIMEOUT_MS } from '../../../src/client/cast/cast-controller'
import { RECEIVER_CLOSE_TIMEOUT_MS } from '../../../src/client/cast/cast-room'
import { DisplayChannel } from '../../../src/client/displays/display-channel'
import { RESPONSE_TIMEOUT_MS } from '../../../src/client/displays/request-pairing'
import { Store } from '../../../src/client/store'
import { en } from '../../../src/shared/i18n/en'
import { createProtocolError } from '../../../src/shared/protocol/errors'

const DISPLAY = { id: 'display-1', connected: true }
const ROOM = { id: 'room-1', hostId: 'host-1' }
const i18n = createInstance({ lng: 'en', resources: { en: { translation: en } } })
await i18n.init()

let connection
let controller
let sender
let emitEvent

beforeEach(() => {
  vi.useFakeTimers()
  connection = {
    store: new Store({ isOnline: true, snapshot: { room: ROOM, displays: [DISPLAY] } }),
    sendRequest: vi.fn(async () => ({ ok: true, data: { display: DISPLAY } }))
  }
  sender = { subscribe: listener => (emitEvent = listener), stopCasting: vi.fn() }
  const client = {
    connection,
    languages: { i18n },
    sessions: { getSession: () => ({ user: { id: ROOM.hostId } }) },
    platform: { showToast() {}, announceMessage() {} }
  }
  controller = new CastController(client, sender)
  controller.startListening()
})
afterEach(() => vi.useRealTimers())

async function startSession({
  type = 'started',
  deviceName = 'Living Room TV',
  isResponsive = true
} = {}) {
  const channel = new DisplayChannel(
    () => isResponsive && channel.receiveData({ type: 'pairCode', pairCode: 'ABCD2345' })
  )
  emitEvent({ type: 'starting' })
  emitEvent({ type, session: { deviceName, channel } })
  await vi.advanceTimersByTimeAsync(0)
}

function listRequestNames() {
  return connection.sendRequest.mock.calls.map(([name]) => name)
}

function expectFailure(notice) {
  expect(controller.store.getState()).toMatchObject({ isConnecting: false, notice })
  expect(sender.stopCasting).toHaveBeenCalled()
}

test('a launch that the SDK never completes times out', () => {
  emitEvent({ type: 'starting' })

  vi.advanceTimersByTime(LAUNCH_TIMEOUT_MS)

  expectFailure(en.screens.cast.launchFailed)
})

test('a receiver that never responds times out without changing the room', async () => {
  await startSession({ isResponsive: false })

  await vi.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS)

  expectFailure(en.screens.cast.launchFailed)
  expect(listRequestNames()).toEqual([])
})

test("the server's refusal is shown and closes the receiver", async () => {
  connection.sendRequest.mockResolvedValue({
    ok: false,
    error: createProtocolError('displayLimitReached', { limit: 8 })
  })

  await startSession()

  expectFailure('Screen limit reached (8)')
})

test('a launch that the user cancels leaves no notice and no timer', async () => {
  await startSession({ isResponsive: false })

  emitEvent({ type: 'ended', hasError: false })
  await vi.advanceTimersByTimeAsync(0)

  expect(controller.store.getState()).toMatchObject({ isConnecting: false, notice: null })
  expect(vi.getTimerCount()).toBe(0)
})

test('a launch that was suspended in the background pairs when it resumes', async () => {
  await startSession({ type: 'resumed' })

  expect(listRequestNames()).toEqual(['tv:pair', 'tv:set-primary'])
})

test('pairing waits until the host has reconnected', async () => {
  connection.store.updateState({ isOnline: false })
  await startSession()
  expect(listRequestNames()).toEqual([])

  connection.store.updateState({ isOnline: true })
  await vi.advanceTimersByTimeAsync(0)

  expect(listRequestNames()).toEqual(['tv:pair', 'tv:set-primary'])
})

test.each([
  { deviceName: '🎤'.repeat(50), expectedName: '🎤'.repeat(40) },
  { deviceName: ' ', expectedName: undefined }
])(
  'the device name "$deviceName" is made acceptable to the server',
  async ({ deviceName, expectedName }) => {
    await startSession({ deviceName })

    expect(connection.sendRequest).toHaveBeenCalledWith('tv:pair', {
      roomId: ROOM.id,
      pairCode: 'ABCD2345',
      name: expectedName
    })
  }
)

test('a receiver that outlives the session stays paired', async () => {
  await startSession()

  emitEvent({ type: 'ended', hasError: false })
  await vi.advanceTimersByTimeAsync(RECEIVER_CLOSE_TIMEOUT_MS)

  expect(listRequestNames()).not.toContain('tv:unpair')
  expect(controller.store.getState().notice).toBeNull()
})

test('a receiver that lost its network together with the host stays paired', async () => {
  await startSession()

  emitEvent({ type: 'ended', hasError: false })
  connection.store.updateState({ isOnline: false })
  await vi.advanceTimersByTimeAsync(0)
  connection.store.updateState({
    isOnline: true,
    snapshot: { room: ROOM, displays: [{ ...DISPLAY, connected: false }] }
  })
  await vi.advanceTimersByTimeAsync(RECEIVER_CLOSE_TIMEOUT_MS)

  expect(listRequestNames()).not.toContain('tv:unpair')
})
