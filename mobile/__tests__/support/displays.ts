import { screen, waitFor, within } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { FakeEmbeddedDisplay } from '../../../test/fakes/fake-embedded-display'
import { launchInRoom, pressButton, selectRoomMenuItem, server } from './app'
import { setWindowSize } from './device'
import { loadWebViewPage } from './fake-webview'

afterEach(() => {
  Platform.OS = 'ios'
})

/** Lasts until the end of the test. */
export function emulateAndroid() {
  Platform.OS = 'android'
}

/** Waits until the server's snapshot has `expectedFields`. */
export function waitForSnapshot(member, expectedFields) {
  return waitFor(async () => expect(await member.fetchSnapshot()).toMatchObject(expectedFields))
}

/** Plays a song of `singer` in a room that has a primary display. */
export async function startSong(singer) {
  const [video] = await server.listVideos(singer.token)
  await singer.addSong(video.videoId)
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  return (await singer.fetchSnapshot()).room
}

export async function openScreensSheet(host, services?) {
  await launchInRoom(host, services)
  await selectRoomMenuItem(/^Screens/)
  await screen.findByRole('heading', { name: 'Screens' })
}

/** Chooses `optionName` in the Screens sheet and returns the Stage once it is paired. */
export async function openInAppDisplay(host, optionName = /^Play on this device/, fields = {}) {
  const stage = new FakeEmbeddedDisplay(server, { kind: 'in-app', ...fields })
  await openScreensSheet(host)
  await pressButton(optionName)
  setWindowSize({ width: 844, height: 390 })
  await loadWebViewPage(stage)
  await waitFor(() => expect(stage.driver.tvStates.at(-1).roomId).toBe(host.roomId))
  stage.driver.roomId = host.roomId
  return stage
}

export function getControlPanel() {
  return within(screen.getByTestId('control-panel', { includeHiddenElements: true }))
}
