import { screen, waitFor } from '@testing-library/react-native'
import { Linking, NativeModules } from 'react-native'
import { FakeEmbeddedDisplay } from '../../../test/fakes/fake-embedded-display'
import { TEST_CAST_APP_ID } from '../../../test/support/cast-app-id'
import { launchInRoom, pressButton, server } from '../support/app'
import { answerAlert } from '../support/device'
import { emulateAndroid, openScreensSheet, startSong, waitForSnapshot } from '../support/displays'
import {
  castSdk,
  chooseCastDevice,
  connectReceiver,
  emitSessionEvent,
  endCastSession
} from '../support/fake-cast-sdk'

const CAST_SERVICES = { castAppId: TEST_CAST_APP_ID }
const CAST_ROW_NAME = /^Cast(?! or mirror)/

let host
let receiver

beforeEach(async () => {
  host = await server.createRoom()
  receiver = new FakeEmbeddedDisplay(server, { kind: 'cast' })
})

async function openCastRow() {
  await openScreensSheet(host, CAST_SERVICES)
  await screen.findByRole('button', { name: CAST_ROW_NAME })
}

async function startCasting() {
  await openCastRow()
  await chooseCastDevice(receiver)
  await screen.findByText('Casting to Living Room TV')
}

/** Leaves the receiver's token paired with the room of `roomHost`, and its page closed. */
async function pairReceiver(roomHost) {
  await receiver.loadPage(() => {})
  await roomHost.runCommand('tv:pair', { pairCode: receiver.driver.pairCode })
  receiver.closePage()
}

test("a device chosen through the Room header's button continues the song as the primary display", async () => {
  await server.pairDisplay(host)
  const { attemptId } = await startSong(host)
  await launchInRoom(host, CAST_SERVICES)
  await screen.findByTestId('cast-button')

  await chooseCastDevice(receiver)

  await waitForSnapshot(host, {
    room: { tvDeviceId: receiver.id, attemptId, playback: 'playing' },
    displays: expect.arrayContaining([
      expect.objectContaining({ kind: 'cast', name: 'Living Room TV' })
    ])
  })
})

test("the sheet's Cast row opens the SDK's dialog", async () => {
  await openCastRow()

  await pressButton(CAST_ROW_NAME)

  await waitFor(() => expect(NativeModules.RNGCCastContext.showCastDialog).toHaveBeenCalled())
})

test('an app without a receiver id offers mirroring and no Cast button', async () => {
  await openScreensSheet(host, { castAppId: '' })

  expect(screen.getByText('Mirror this device')).toBeOnTheScreen()
  expect(screen.queryByText('Cast')).toBeNull()
  expect(screen.queryByTestId('cast-button', { includeHiddenElements: true })).toBeNull()
})

test('no devices: it names the Wi-Fi network as the cause', async () => {
  emulateAndroid()
  castSdk.castState = 'noDevicesAvailable'

  await openCastRow()

  expect(screen.getByText('No device found yet. Use the same Wi-Fi as the TV.')).toBeOnTheScreen()
})

test('local-network permission denied: it leads to Settings', async () => {
  castSdk.castState = 'noDevicesAvailable'
  await openCastRow()

  await pressButton(CAST_ROW_NAME)
  await screen.findByText(/needs Local Network access/)
  await pressButton('Open Settings')

  expect(Linking.openSettings).toHaveBeenCalled()
})

test('no Play services: it explains that and has no Cast button', async () => {
  emulateAndroid()
  castSdk.castState = null

  await openScreensSheet(host, CAST_SERVICES)

  await screen.findByText(/^Casting needs up-to-date Google Play services/)
  expect(screen.queryByTestId('cast-button', { includeHiddenElements: true })).toBeNull()
})

test('a failed launch is explained in the room, and the TV keeps the song', async () => {
  const tv = await server.pairDisplay(host)
  const { attemptId } = await startSong(host)
  await launchInRoom(host, CAST_SERVICES)
  await screen.findByTestId('cast-button')

  emitSessionEvent('SESSION_STARTING')
  emitSessionEvent('SESSION_START_FAILED', 'TIMEOUT')

  await screen.findByText(/^Songround did not start on the TV/)
  await waitForSnapshot(host, { room: { tvDeviceId: tv.display.id, attemptId } })
})

describe('a receiver in another room', () => {
  let otherHost

  beforeEach(async () => {
    otherHost = await server.createRoom()
    await pairReceiver(otherHost)
    await openCastRow()
    await chooseCastDevice(receiver)
  })

  test('moves after a confirmation', async () => {
    const { title } = await answerAlert('Move here')

    expect(title).toBe('Move Living Room TV to this room?')
    await waitForSnapshot(host, { room: { tvDeviceId: receiver.id } })
    await waitForSnapshot(otherHost, { displays: [] })
  })

  test('keeps playing there if the host declines', async () => {
    await answerAlert('Cancel')

    await screen.findByText('Living Room TV is showing another room.')
    await waitForSnapshot(otherHost, { displays: [{ id: receiver.id, connected: true }] })
  })
})

describe('a session that is resumed after an app restart', () => {
  test('is recognized without moving the sound', async () => {
    const tv = await server.pairDisplay(host)
    await pairReceiver(host)
    await connectReceiver(receiver)

    await openCastRow()

    await screen.findByText('Casting to Living Room TV')
    await waitForSnapshot(host, { room: { tvDeviceId: tv.display.id } })
  })

  test('can be moved from another room', async () => {
    await pairReceiver(await server.createRoom())
    await connectReceiver(receiver)
    await openCastRow()

    await pressButton('Move here')
    await answerAlert('Move here')

    await waitForSnapshot(host, { room: { tvDeviceId: receiver.id } })
  })

  test('is ended if its receiver has no room', async () => {
    await connectReceiver(receiver)

    await launchInRoom(host, CAST_SERVICES)

    await waitFor(() => expect(castSdk.castState).toBe('notConnected'))
  })
})

test('another app takes the device: casting again continues the song', async () => {
  await startCasting()
  const { attemptId } = await startSong(host)

  endCastSession('APPLICATION_NOT_RUNNING')
  await screen.findByText(/^Another app took over Living Room TV/)
  await chooseCastDevice(receiver)

  await screen.findByText('Casting to Living Room TV')
  await waitForSnapshot(host, {
    room: { tvDeviceId: receiver.id, attemptId },
    displays: [{ connected: true }]
  })
})

test('Stop casting passes the song to another display at once', async () => {
  const tv = await server.pairDisplay(host)
  await startCasting()
  const { attemptId } = await startSong(host)

  endCastSession()

  await screen.findByText(/^Casting to Living Room TV has stopped/)
  await waitForSnapshot(host, {
    room: { tvDeviceId: tv.display.id, attemptId },
    displays: [{ id: tv.display.id }]
  })
})
