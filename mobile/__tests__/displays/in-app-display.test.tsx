import { useKeepAwake } from '@sayem314/react-native-keep-awake'
import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { FakeEmbeddedDisplay } from '../../../test/fakes/fake-embedded-display'
import { openTab, pressButton, pressControl, server } from '../support/app'
import { setAppState } from '../support/device'
import {
  getControlPanel,
  openInAppDisplay,
  openScreensSheet,
  startSong,
  waitForSnapshot
} from '../support/displays'
import {
  emitWebViewEvent,
  findWebView,
  getWebViewInstance,
  loadWebViewPage
} from '../support/fake-webview'

const YOUTUBE_URL = 'https://www.youtube.com/watch?v=abcdefghijk'

let host

beforeEach(async () => {
  host = await server.createRoom({ premium: 'lifetime' })
})

describe('pairing', () => {
  test('the Stage becomes the primary display without a scan', async () => {
    const stage = await openInAppDisplay(host)

    await waitForSnapshot(host, { room: { tvDeviceId: stage.id } })
  })

  test('the Stage receives no session token', async () => {
    const stage = await openInAppDisplay(host)

    expect((await findWebView()).props.source).toEqual({
      uri: `${server.url}/tv?kind=in-app&lang=en`
    })
    expect(JSON.stringify(stage.receivedMessages)).not.toContain(host.token)
  })

  test('beside a TV it is muted until the host chooses "Play sound here"', async () => {
    await server.pairDisplay(host)
    const stage = await openInAppDisplay(host)
    await screen.findByText('Muted. Another screen has the sound.')

    await pressButton('Play sound here')

    await waitForSnapshot(host, { room: { tvDeviceId: stage.id } })
  })

  test("a pair code from the player's frame is ignored", async () => {
    const otherDisplay = await server.connectDisplay()
    const stage = new FakeEmbeddedDisplay(server, { kind: 'in-app' })
    await openScreensSheet(host)
    await pressButton(/^Play on this device/)

    const data = JSON.stringify({ type: 'pairCode', pairCode: otherDisplay.pairCode })
    await emitWebViewEvent('onMessage', { url: 'https://www.youtube.com', data })
    await loadWebViewPage(stage)

    await waitForSnapshot(host, { displays: [{ id: stage.id }] })
  })

  test('closing it passes the sound to another display at once', async () => {
    await openInAppDisplay(host)
    const tv = await server.pairDisplay(host)

    await pressButton('Stop playing on this device')

    await waitForSnapshot(host, {
      room: { tvDeviceId: tv.display.id },
      displays: [{ id: tv.display.id }]
    })
  })

  test('it closes when another device disconnects it', async () => {
    const stage = await openInAppDisplay(host)

    await host.runCommand('tv:unpair', { displayId: stage.id })

    await waitFor(() => expect(screen.queryAllByTestId('web-view').length).toBe(0))
  })
})

describe('the WebView', () => {
  test('plays inline without a gesture, in landscape, with the screen awake', async () => {
    await openInAppDisplay(host)

    expect((await findWebView()).props).toMatchObject({
      allowsInlineMediaPlayback: true,
      mediaPlaybackRequiresUserAction: false
    })
    expect(
      screen.UNSAFE_queryAllByProps({ screenOrientation: 'landscape' }).length
    ).toBeGreaterThan(0)
    expect(useKeepAwake).toHaveBeenCalled()
  })

  test("opens the player's links outside the app", async () => {
    await openInAppDisplay(host)
    const { onShouldStartLoadWithRequest } = (await findWebView()).props

    expect(onShouldStartLoadWithRequest({ url: YOUTUBE_URL, isTopFrame: false })).toBe(true)
    expect(onShouldStartLoadWithRequest({ url: YOUTUBE_URL, isTopFrame: true })).toBe(false)
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([[YOUTUBE_URL]])
  })

  test('is replaced when its process terminates, and the song continues', async () => {
    const stage = await openInAppDisplay(host)
    const { attemptId } = await startSong(host)

    await emitWebViewEvent('onContentProcessDidTerminate')
    await waitForSnapshot(host, { displays: [{ connected: false }] })
    await loadWebViewPage(stage)

    await waitForSnapshot(host, {
      room: { attemptId, tvDeviceId: stage.id },
      displays: [{ connected: true }]
    })
  })

  test('offers Retry when the page does not load', async () => {
    await openScreensSheet(host)
    await pressButton(/^Play on this device/)
    await emitWebViewEvent('onError')

    await pressButton('Retry')
    await loadWebViewPage(new FakeEmbeddedDisplay(server, { kind: 'in-app' }))

    await waitForSnapshot(host, { displays: [{ kind: 'in-app', connected: true }] })
  })
})

describe('beside the player', () => {
  test('the host pauses the song', async () => {
    await openInAppDisplay(host)
    await startSong(host)

    await pressButton('Pause', getControlPanel())

    await waitForSnapshot(host, { room: { playback: 'paused' } })
  })

  test('the host adds a song without remounting the WebView', async () => {
    const [, video] = await server.listVideos(host.token)
    await openInAppDisplay(host)
    const webViewInstance = getWebViewInstance()

    await pressButton('Hide controls')
    await pressButton('Show controls')
    await openTab('Add songs')
    await pressButton(`Add ${video.title}`, getControlPanel())

    await waitForSnapshot(host, { entries: [{ videoId: video.videoId }] })
    expect(getWebViewInstance()).toBe(webViewInstance)
  })

  test('the host rates a singer', async () => {
    await host.runCommand('room:configure', { scoringOn: true })
    const stage = await openInAppDisplay(host)
    await startSong(await server.joinAsGuest(host.roomCode, 'An'))
    await pressButton('Hide controls')

    await stage.driver.reportPlayback('ended')
    await pressControl('radio', '4 stars', getControlPanel())

    await waitForSnapshot(host, { room: { ratingCount: 1 } })
  })

  test("an iPhone says to use the device's volume buttons", async () => {
    await openInAppDisplay(host, /^Play on this device/, { supportsVolume: false })

    await startSong(host)

    expect(
      await getControlPanel().findByText(/^Change the volume with the buttons/)
    ).toBeOnTheScreen()
  })
})

describe('in the background', () => {
  test('a primary display pauses the room until the app returns', async () => {
    await openInAppDisplay(host)
    await startSong(host)

    setAppState('background')
    await waitForSnapshot(host, {
      room: { playback: 'paused', pauseReason: 'displayBackgrounded' }
    })
    setAppState('active')

    await waitForSnapshot(host, { room: { playback: 'playing' } })
  })

  test("returning keeps a member's pause", async () => {
    await openInAppDisplay(host)
    await startSong(host)
    await host.controlPlayback('pause')

    setAppState('background')
    await waitForSnapshot(host, { displays: [{ backgrounded: true }] })
    setAppState('active')

    await waitForSnapshot(host, {
      room: { playback: 'paused' },
      displays: [{ backgrounded: false }]
    })
  })

  test('a secondary display leaves the room playing', async () => {
    await server.pairDisplay(host)
    await openInAppDisplay(host)
    await startSong(host)

    setAppState('background')

    await waitForSnapshot(host, {
      room: { playback: 'playing' },
      displays: expect.arrayContaining([expect.objectContaining({ backgrounded: true })])
    })
  })
})
