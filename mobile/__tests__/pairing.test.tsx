import { act, renderHook, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { useQrCodeOutput } from '../src/platform/useQrCodeOutput.android'
import { launchApp, launchInRoom, pressButton, pressControl, server, typeText } from './support/app'
import { openLink, setAppState } from './support/device'
import { cameraState, scanQrCode } from './support/fake-camera'
import { createParty, SONG_A } from './support/room'
import { requestSignInLink, signInByEmail } from './support/sign-in'

const QUESTION = 'Connect “Living room” to “Friday”?'

async function connectTv() {
  const tv = await server.connectDisplay({ name: 'Living room' })
  const path = `/pair/${tv.pairCode}`
  return { pairCode: tv.pairCode, path, url: server.url + path }
}

async function openPairTv() {
  const host = await server.createRoom()
  await launchInRoom(host)
  await pressButton('Pair TV')
  return host
}

test('acceptance check 4: scanning the TV and Connect TV announces and plays the first song', async () => {
  const host = await openPairTv()
  await host.addSong(SONG_A.videoId)
  await scanQrCode((await connectTv()).url)
  await screen.findByText(QUESTION)
  await pressButton('Connect TV')

  expect(await screen.findByText('TV connected')).toBeVisible()
  expect(await screen.findByText('Up next')).toBeVisible()
  await server.advanceClock(8000)
  expect(await screen.findByText('Now singing')).toBeVisible()
})

describe('camera', () => {
  test('repeated frames send one request', async () => {
    await openPairTv()
    const { url } = await connectTv()
    const fetchSpy = jest.spyOn(globalThis, 'fetch')
    await scanQrCode(url, 30)
    await screen.findByText(QUESTION)
    expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/displays/lookup'))).toHaveLength(1)
  })

  test('allowing the camera starts the viewfinder', async () => {
    cameraState.status = 'not-determined'
    await openPairTv()
    await pressButton('Allow camera')
    expect(await screen.findByLabelText('Camera viewfinder')).toBeVisible()
  })

  test('denying the camera offers Settings', async () => {
    Object.assign(cameraState, { status: 'not-determined', statusAfterRequest: 'denied' })
    await openPairTv()
    await pressButton('Allow camera')
    await pressButton('Open Settings')
    expect(Linking.openSettings).toHaveBeenCalled()
  })

  test.each([
    [{ status: 'not-determined' }, /^Allow the camera/],
    [{ status: 'denied' }, /^Camera access is off/],
    [{ status: 'restricted' }, /^Camera access is off/],
    [{ hasDevice: false }, /^This device has no camera/]
  ])('%j offers code entry', async (state, message) => {
    Object.assign(cameraState, state)
    await openPairTv()
    expect(await screen.findByText(message)).toBeVisible()
    await typeText('Pair code', (await connectTv()).pairCode.toLowerCase())
    await pressButton('Find TV')
    expect(await screen.findByText(QUESTION)).toBeVisible()
  })

  test('a camera that fails can be retried', async () => {
    await openPairTv()
    const camera = await screen.findByTestId('camera')
    act(() => camera.props.onError(new Error('The camera is in use')))
    await pressButton('Retry')
    expect(await screen.findByLabelText('Camera viewfinder')).toBeVisible()
  })

  test('the camera stops in the background', async () => {
    await openPairTv()
    await screen.findByTestId('camera')
    setAppState('background')
    expect(screen.getByTestId('camera').props.isActive).toBe(false)
  })

  test('the Android scanner reports the text of a QR code', () => {
    const onScan = jest.fn()
    const { result } = renderHook(() => useQrCodeOutput({ onScan, onError: jest.fn() }))
    result.current.processFrame('songround://pair/ABCD2345')
    expect(onScan).toHaveBeenCalledWith('songround://pair/ABCD2345')
  })
})

describe('mistakes', () => {
  test('an unrelated QR code is named, and scanning continues', async () => {
    await openPairTv()
    await scanQrCode('WIFI:S:Home;T:WPA;P:secret;;')
    expect(await screen.findByText(/^That is not a Songround QR code/)).toBeVisible()
    await screen.findByRole('button', { name: 'Find TV', disabled: false })
    await scanQrCode((await connectTv()).url)
    expect(await screen.findByText(QUESTION)).toBeVisible()
  })

  test("a room's QR code offers to join that room", async () => {
    const { roomCode } = await server.createRoom({ name: 'Saturday' })
    await openPairTv()
    await scanQrCode(`${server.url}/join/${roomCode}`)
    await pressButton('Join that room')
    expect(await screen.findByRole('heading', { name: 'Saturday' })).toBeVisible()
  })

  test('an expired code points to the new one on the TV', async () => {
    await openPairTv()
    const { url } = await connectTv()
    await server.advanceClock(10 * 60_000)
    await scanQrCode(url)
    expect(await screen.findByText(/^This code has expired/)).toBeVisible()
  })

  test('mistyped codes are named until there are too many attempts', async () => {
    await openPairTv()
    await typeText('Pair code', 'ZZZZ 9999')
    for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
      await pressButton('Find TV')
      await screen.findByText(/^No TV shows this code/)
    }
    await pressButton('Find TV')
    expect(await screen.findByText(/^Too many attempts/)).toBeVisible()
  })

  test('the slower of two hosts with one code returns to the scanner', async () => {
    const otherHost = await server.createRoom()
    const { url, pairCode } = await connectTv()
    await openPairTv()
    await scanQrCode(url)
    await screen.findByText(QUESTION)
    await otherHost.runCommand('tv:pair', { pairCode })
    await pressButton('Connect TV')

    expect(await screen.findByText(/was already used/)).toBeVisible()
    expect(screen.getByLabelText('Camera viewfinder')).toBeVisible()
  })

  test('a guest reads that only the host can connect a TV', async () => {
    const { guest } = await createParty()
    await launchApp({ session: guest, path: (await connectTv()).path })
    expect(await screen.findByText('Only the host can connect a TV')).toBeVisible()
  })
})

describe('pair link', () => {
  test('it pairs nothing without the confirmation', async () => {
    const host = await server.createRoom()
    await launchApp({ session: host, path: (await connectTv()).path })
    await screen.findByText(QUESTION)
    await pressButton('Cancel')
    expect((await host.fetchSnapshot()).displays).toEqual([])
  })

  test('a host of two rooms chooses one', async () => {
    const host = await server.createRoom()
    await server.fetchJson('POST', '/api/rooms', { token: host.token, body: { name: 'Saturday' } })
    await launchApp({ session: host, path: (await connectTv()).path })
    await pressControl('radio', /^Friday/)
    await pressButton('Connect TV')
    await screen.findByText('TV connected')
    expect((await host.fetchSnapshot()).displays).toHaveLength(1)
  })

  test('a host who left the room rejoins it by pairing', async () => {
    const host = await server.createRoom()
    await launchInRoom(host)
    await host.runCommand('room:leave')
    await screen.findByText('Join again')
    openLink((await connectTv()).url)
    await pressButton('Connect TV')
    expect(await screen.findByText('TV connected')).toBeVisible()
  })

  test('it returns to the confirmation after sign-in and creating a room', async () => {
    await launchApp({ path: (await connectTv()).path })
    await pressButton('Sign in')
    await signInByEmail('new-host@example.com')
    await pressButton('Create room')
    await typeText('Room name', 'Friday')
    await pressButton('Create room')
    await screen.findByText(QUESTION)
    await pressButton('Connect TV')
    expect(await screen.findByText('TV connected')).toBeVisible()
  })

  test('it survives a restart of the app during sign-in', async () => {
    await launchApp({ path: (await connectTv()).path })
    await pressButton('Sign in')
    const { pathname } = new URL(await requestSignInLink('restarted@example.com'))
    screen.unmount()
    await launchApp({ path: pathname })
    await pressButton('Sign in')
    expect(await screen.findByText(/^You have no open room/)).toBeVisible()
  })
})
