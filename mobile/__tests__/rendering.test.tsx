import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { DraggableList } from '../src/ui/DraggableList'
import {
  launchApp,
  launchInRoom,
  openTab,
  pressButton,
  selectRoomMenuItem,
  server
} from './support/app'
import { pressAndroidBack, setKeyboardVisible, setWindowSize } from './support/device'
import {
  addSongs,
  createParty,
  createPlayingParty,
  findRow,
  getRowTitle,
  listRows,
  SONG_A,
  SONG_B,
  SONG_C,
  SONG_D
} from './support/room'

describe('render counts', () => {
  /** Returns a function that lists the rows rendered since. Every render creates new props. */
  function trackRowRenders() {
    const initialProps = new Set(listRows().map(row => row.props))
    return () =>
      listRows()
        .filter(row => !initialProps.has(row.props))
        .map(getRowTitle)
  }

  test('an added song renders only its queue row', async () => {
    const { host, guest } = await createPlayingParty()
    await addSongs(host, [SONG_B, SONG_C])
    await launchInRoom(guest)
    const listRenderedRows = trackRowRenders()
    await host.addSong(SONG_D.videoId)
    await findRow(SONG_D.title)
    expect(listRenderedRows()).toEqual([SONG_D.title])
  })

  test('an added song renders only its search result', async () => {
    const { host, guest } = await createParty()
    await launchInRoom(guest)
    await openTab('Search')
    await findRow(SONG_B.title)
    const listRenderedRows = trackRowRenders()
    await host.addSong(SONG_B.videoId)
    await screen.findByText('Already queued')
    expect(listRenderedRows()).toEqual([SONG_B.title])
  })

  test('a new member renders only their row', async () => {
    const { host } = await createParty()
    await launchInRoom(host)
    await openTab('Members')
    const listRenderedRows = trackRowRenders()
    await server.joinAsGuest(host.roomCode, 'Bo')
    await findRow('Bo')
    expect(listRenderedRows()).toEqual(['Bo'])
  })

  test('the progress bar and position reports render no list', async () => {
    const { guest, tv } = await createPlayingParty()
    await tv.reportPlayback('playing', { positionSec: 10 })
    await launchInRoom(guest)
    const initialProps = screen.UNSAFE_getByType(DraggableList).props
    await tv.reportPlayback('playing', { positionSec: 59.5 })
    await screen.findByText(/^1:\d\d$/)
    expect(screen.UNSAFE_getByType(DraggableList).props === initialProps).toBe(true)
  })
})

describe('layout', () => {
  test('from 700 pt, Queue and Search are side by side', async () => {
    const { guest } = await createPlayingParty()
    await launchInRoom(guest)
    setWindowSize({ width: 699, height: 1000 })
    expect(screen.queryByLabelText('Search songs')).toBeNull()
    setWindowSize({ width: 700, height: 1000 })
    expect(await screen.findByLabelText('Search songs')).toBeVisible()
    expect(screen.getByText('Playing')).toBeVisible()
  })

  test('on a short screen, Search hides the playback controls but not "You\'re next"', async () => {
    const { guest } = await createPlayingParty()
    await guest.addSong(SONG_B.videoId)
    setWindowSize({ width: 320, height: 568 })
    await launchInRoom(guest)
    expect(screen.getByLabelText('Pause')).toBeVisible()
    await openTab('Search')
    await screen.findByLabelText('Search songs')
    expect(screen.queryByLabelText('Pause')).not.toBeOnTheScreen()
    expect(screen.getByText("You're next")).toBeVisible()
  })

  test('the keyboard takes the space of the dock and the tabs', async () => {
    const { guest } = await createPlayingParty()
    await launchInRoom(guest)
    setKeyboardVisible(true)
    expect(screen.queryByLabelText('Pause')).toBeNull()
    expect(screen.queryByRole('tab')).toBeNull()
  })

  test('Android Back closes the sheet, then the tab, then the room', async () => {
    const { guest } = await createParty()
    await launchInRoom(guest)
    await openTab('Members')
    await pressButton('Invite')
    pressAndroidBack()
    expect(screen.getByLabelText('Members')).toBeSelected()
    pressAndroidBack()
    expect(screen.getByLabelText('Queue')).toBeSelected()
    pressAndroidBack()
    expect(screen.getByText('Hi, An')).toBeVisible()
  })
})

describe('accessibility', () => {
  /** Checks every mounted screen, including those under the topmost one. */
  function expectAccessibleControls() {
    const controls = screen.root.findAll(
      ({ type, props }) =>
        typeof type === 'string' && (props.onClick || props.onChangeText || type === 'RNCSlider')
    )
    expect(controls).not.toHaveLength(0)
    for (const control of controls) {
      expect(control).toHaveAccessibleName()
      if (control.type === 'TextInput') continue
      expect(control.props.role ?? control.props.accessibilityRole).toBeDefined()
    }
  }

  test('every control before a room has a role and a label', async () => {
    await launchApp({ path: '/join' })
    await screen.findByLabelText('Your name')
    expectAccessibleControls()
    screen.unmount()
    await launchApp({ session: await server.createAccountSession(), path: '/rooms/new' })
    await screen.findByLabelText('Room name')
    expectAccessibleControls()
  })

  test('every control in a room has a role and a label', async () => {
    const { host, guest, tv } = await createPlayingParty({ premium: 'lifetime', perPersonLimit: 9 })
    await addSongs(guest, [SONG_B, SONG_C])
    await host.runCommand('room:configure', {
      requireApproval: true,
      scoringOn: true,
      password: 'sing4'
    })
    await guest.addSong(SONG_D.videoId)
    await launchInRoom(host)
    for (const sheetButtonName of ['Invite', 'Room menu', `Options for ${SONG_C.title}`]) {
      await pressButton(sheetButtonName)
      expectAccessibleControls()
      await pressButton('Close')
    }
    await openTab('Search')
    await findRow(SONG_A.title)
    await openTab('Members')
    await selectRoomMenuItem('Host settings')
    await tv.reportPlayback('ended')
    await screen.findByText('Rate An')
    expectAccessibleControls()
  })

  test('the screen reader announces the next song', async () => {
    const { host, tv } = await createPlayingParty()
    await host.addSong(SONG_B.videoId)
    await launchInRoom(host)
    await tv.reportPlayback('ended')
    await screen.findByText('Played')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `Up next: Mai – ${SONG_B.title}`
    )
  })
})
