import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { openTab, pressButton, server } from '../support/app'
import { pressAndroidBack } from '../support/device'
import {
  emulateAndroid,
  getControlPanel,
  openInAppDisplay,
  startSong,
  waitForSnapshot
} from '../support/displays'

const MIRROR_OPTION = /^Mirror this device/

async function startMirroring(settings = {}) {
  const host = await server.createRoom({ premium: 'lifetime', ...settings })
  const stage = await openInAppDisplay(host, MIRROR_OPTION)
  await pressButton('Done')
  return { host, stage }
}

test('the mirrored device takes the sound from a TV', async () => {
  const host = await server.createRoom()
  await server.pairDisplay(host)

  const stage = await openInAppDisplay(host, MIRROR_OPTION)

  await waitForSnapshot(host, { room: { tvDeviceId: stage.id } })
})

test('iOS shows the Screen Mirroring steps', async () => {
  await openInAppDisplay(await server.createRoom(), MIRROR_OPTION)

  expect(screen.getByText('Tap Screen Mirroring.')).toBeOnTheScreen()
  expect(screen.getByText(/HDMI cable/)).toBeOnTheScreen()
})

test('Android opens the Cast settings', async () => {
  emulateAndroid()
  jest.mocked(Linking.sendIntent).mockResolvedValue()

  await openInAppDisplay(await server.createRoom(), MIRROR_OPTION)

  await waitFor(() =>
    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual([['android.settings.CAST_SETTINGS']])
  )
})

test('Android without Cast settings shows the Quick Settings steps', async () => {
  emulateAndroid()
  jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'))

  await openInAppDisplay(await server.createRoom(), MIRROR_OPTION)

  expect(await screen.findByText('Tap Cast, Screen Cast or Smart View.')).toBeOnTheScreen()
})

test('the presentation layout is the 16:9 Stage alone, without system bars', async () => {
  await startMirroring()

  const hiddenBarProps = {
    statusBarHidden: true,
    navigationBarHidden: true,
    homeIndicatorHidden: true
  }
  expect(screen.getByTestId('stage').props.style).toEqual({
    width: expect.closeTo(693.33),
    height: expect.closeTo(390)
  })
  expect(screen.queryByTestId('control-panel')).toBeNull()
  expect(screen.UNSAFE_queryAllByProps(hiddenBarProps).length).toBeGreaterThan(0)
})

test('a tap shows the controls', async () => {
  await startMirroring()

  await pressButton('Show controls')

  expect(screen.getByRole('tab', { name: 'Playback', selected: true })).toBeOnTheScreen()
})

test("Android's Back shows the controls instead of closing the Stage", async () => {
  await startMirroring()

  pressAndroidBack()

  expect(screen.getByTestId('control-panel')).toBeOnTheScreen()
})

test('a toast stays inside the hidden panel', async () => {
  const { host } = await startMirroring({ requireApproval: true })
  const [video] = await server.listVideos(host.token)

  await host.runCommand('entry:approve', {
    entryId: await host.addSong(video.videoId),
    approved: true
  })

  await getControlPanel().findByText(/was approved$/, { includeHiddenElements: true })
  expect(screen.queryByText(/was approved$/)).toBeNull()
})

test('the rating form waits for a tap and says that the TV shows it', async () => {
  const { host, stage } = await startMirroring()
  await host.runCommand('room:configure', { scoringOn: true })
  await startSong(await server.joinAsGuest(host.roomCode, 'An'))

  await stage.driver.reportPlayback('ended')
  await getControlPanel().findByText('Rate An', { includeHiddenElements: true })
  expect(screen.queryByText('Rate An')).toBeNull()
  await pressButton('Show controls')

  expect(screen.getByText('Tap a star. Everyone can see it on the TV.')).toBeOnTheScreen()
})

test("the search does not lead to the host's playlists", async () => {
  await startMirroring()

  await pressButton('Show controls')
  await openTab('Add songs')

  await screen.findByText('Videos from YouTube')
  expect(screen.queryByLabelText(/playlist/i)).toBeNull()
  expect(screen.queryByText(/playlist/i)).toBeNull()
})
