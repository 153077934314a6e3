import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Vibration } from 'react-native'
import { RoomConnection } from '../../src/client/connection/room-connection'
import { launchInRoom, openTab, pressButton, server } from './support/app'
import { reportNetworkState, setAppState } from './support/device'
import {
  addSongs,
  createParty,
  createPlayingParty,
  findRow,
  SONG_A,
  SONG_B,
  SONG_C,
  SONG_D,
  waitForSongs
} from './support/room'

async function fetchRoom(member) {
  return (await member.fetchSnapshot()).room
}

describe('queue', () => {
  test('a row has its singer, status and wait, and only an own row says "You"', async () => {
    const { host } = await createPlayingParty()
    await host.addSong(SONG_B.videoId)
    await launchInRoom(host)

    const ownRow = await findRow(SONG_B.title)
    for (const text of ['Mai', 'You', 'Queued', 'In about 4 min']) {
      expect(ownRow.getByText(text)).toBeVisible()
    }
    expect((await findRow(SONG_A.title)).queryByText('You')).toBeNull()
  })

  test("acceptance check 7: under rotation, B's song follows A's first song", async () => {
    const { host, guest, tv } = await createPlayingParty({ rotation: true })
    await launchInRoom(host)
    await addSongs(guest, [SONG_B, SONG_C])
    await host.addSong(SONG_D.videoId)
    await waitForSongs([SONG_A, SONG_D, SONG_B, SONG_C])

    await tv.reportPlayback('ended')
    await waitForSongs([SONG_D, SONG_B, SONG_C, SONG_A])
    expect((await findRow(SONG_D.title)).getByText('Playing')).toBeVisible()
  })

  test('the next singer gets "You\'re next" and one vibration', async () => {
    const { host, tv } = await createPlayingParty()
    await launchInRoom(host)
    await host.addSong(SONG_B.videoId)
    await screen.findByText("You're next")
    await tv.reportPlayback('ended')
    await screen.findByText('Played')
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1)
  })
})

describe('controls', () => {
  test('Pause names who paused until Play', async () => {
    const { guest } = await createPlayingParty()
    await launchInRoom(guest)
    await pressButton('Pause')
    await screen.findByText('Paused by An')
    await pressButton('Play')
    expect(await screen.findByText('Now singing')).toBeVisible()
  })

  test('Replay returns the progress to the start', async () => {
    const { guest, tv } = await createPlayingParty()
    await launchInRoom(guest)
    await tv.reportPlayback('playing', { positionSec: 120 })
    await screen.findByText(/^2:\d\d$/)
    await pressButton('Replay')
    expect(await screen.findByText('0:00')).toBeVisible()
  })

  test('Skip names who skipped and is briefly inactive for the next song', async () => {
    const { guest } = await createPlayingParty()
    await guest.addSong(SONG_B.videoId)
    await launchInRoom(guest)
    await pressButton('Skip')
    await waitFor(() => {
      expect(screen.queryByText('Skipped by An')).not.toBeNull()
      expect(screen.getByLabelText('Skip')).toBeDisabled()
    })
    await waitFor(() => expect(screen.getByLabelText('Skip')).toBeEnabled())
  })

  test('the volume slider is throttled and sends its final value', async () => {
    const { guest } = await createPlayingParty()
    await launchInRoom(guest)
    const requestSpy = jest.spyOn(RoomConnection.prototype, 'sendRequest')
    const slider = screen.getByLabelText('Volume')
    for (let volume = 1; volume <= 30; volume++) fireEvent(slider, 'valueChange', volume)

    await waitFor(async () => expect((await fetchRoom(guest)).volume).toBe(30))
    expect(requestSpy.mock.calls.length).toBeLessThan(30)
  })
})

describe('TV', () => {
  test('a guest sees each state of the TV, without a button to pair it', async () => {
    const { host, guest } = await createParty()
    await guest.addSong(SONG_A.videoId)
    await launchInRoom(guest)
    await screen.findByText('No TV connected')
    expect(screen.queryByText('Pair TV')).toBeNull()

    const tv = await server.pairDisplay(host)
    await screen.findByText('TV connected')
    await server.advanceClock(8000)
    await tv.reportPlayback('blocked')
    await screen.findByText('Press OK on the remote')
    tv.disconnect()
    expect(await screen.findByText('TV offline')).toBeVisible()
  })

  test('an unavailable video offers its singer another version', async () => {
    const { guest, tv } = await createPlayingParty()
    await launchInRoom(guest)
    await openTab('Members')
    await tv.reportPlayback('error', { errorCode: 150 })
    await pressButton('Find another version')
    expect(await screen.findByLabelText('Search songs')).toHaveDisplayValue(
      'Paper Lanterns – Mira Vale'
    )
  })

  test('a refused player names the cause, and Retry resumes the same song', async () => {
    const { guest, tv } = await createPlayingParty()
    await launchInRoom(guest)
    await tv.reportPlayback('error', { errorCode: 153 })
    await screen.findByText(/^YouTube refused the player/)
    await pressButton('Retry')
    await screen.findByText('Now singing')
    expect((await findRow(SONG_A.title)).getByText('Playing')).toBeVisible()
  })
})

describe('connection', () => {
  test('"Reconnecting…" disables the controls until the server is back', async () => {
    const { guest } = await createPlayingParty()
    await launchInRoom(guest)
    await openTab('Search')
    const controlLabels = ['Pause', 'Replay', 'Volume', `Add ${SONG_B.title}`]
    await screen.findByText(SONG_B.title)

    await server.restart(async () => {
      await screen.findByText('Reconnecting…')
      for (const label of controlLabels) expect(screen.getByLabelText(label)).toBeDisabled()
    })
    await waitFor(() => expect(screen.queryByText('Reconnecting…')).toBeNull())
    for (const label of controlLabels) expect(screen.getByLabelText(label)).toBeEnabled()
  })

  test('after a network change, a member reconnects to a locked room with a new password', async () => {
    const { host, guest } = await createParty()
    await launchInRoom(guest)
    await host.runCommand('room:configure', { locked: true, password: 'sing4' })
    reportNetworkState(false)
    expect(screen.getByText('Reconnecting…')).toBeVisible()
    reportNetworkState(true)
    await host.addSong(SONG_A.videoId)
    await waitForSongs([SONG_A])
  })

  test('returning to the foreground resyncs the room', async () => {
    const { guest } = await createParty()
    await launchInRoom(guest)
    setAppState('background')
    const requestSpy = jest.spyOn(RoomConnection.prototype, 'sendRequest').mockClear()
    setAppState('active')
    await waitFor(() =>
      expect(requestSpy).toHaveBeenCalledWith('room:sync', { roomId: guest.roomId })
    )
  })
})
