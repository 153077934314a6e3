import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import {
  launchInRoom,
  openTab,
  pressButton,
  pressControl,
  selectRoomMenuItem,
  server,
  typeText
} from './support/app'
import { answerAlert } from './support/device'
import {
  addSongs,
  createParty,
  findRow,
  selectRowOption,
  SONG_A,
  SONG_B,
  SONG_C,
  waitForSongs
} from './support/room'

async function launchAsHost(settings?) {
  const party = await createParty(settings)
  await launchInRoom(party.host)
  return party
}

async function waitForRoom(member, expectedFields) {
  await waitFor(async () =>
    expect((await member.fetchSnapshot()).room).toMatchObject(expectedFields)
  )
}

describe('approval', () => {
  async function launchAsModerator() {
    const { host, guest } = await createParty({ requireApproval: true })
    const moderator = await server.joinAsGuest(host.roomCode, 'Bo')
    await host.runCommand('member:set-role', { userId: moderator.user.id, role: 'moderator' })
    await server.pairDisplay(host)
    await guest.addSong(SONG_A.videoId)
    await launchInRoom(moderator)
  }

  test('acceptance check 5: a pending song plays only after a moderator approves it', async () => {
    await launchAsModerator()
    expect(screen.getByLabelText('Queue')).toHaveAccessibilityValue({
      text: '1 song waiting for approval'
    })
    expect(screen.queryByText('Playing')).toBeNull()
    await pressButton('Approve')
    expect(await screen.findByText('Playing')).toBeVisible()
  })

  test('Reject marks the song as rejected', async () => {
    await launchAsModerator()
    await pressButton('Reject')
    expect(await screen.findByText('Rejected')).toBeVisible()
  })
})

describe('order', () => {
  async function launchWithSongs(settings?) {
    const { guest } = await launchAsHost(settings)
    await addSongs(guest, [SONG_A, SONG_B, SONG_C])
    await waitForSongs([SONG_A, SONG_B, SONG_C])
    return guest
  }

  async function waitForStoredOrder(member, songs) {
    await waitFor(async () => {
      const { entries } = await member.fetchSnapshot()
      entries.sort((left, right) => left.position - right.position)
      expect(entries.map(entry => entry.title)).toEqual(songs.map(song => song.title))
    })
    await waitForSongs(songs)
  }

  test('a dropped row takes its new position', async () => {
    const guest = await launchWithSongs()
    // Index 0 is the section title.
    fireEvent(screen.getByText(SONG_A.title), 'reorder', { from: 1, to: 2 })
    await waitForStoredOrder(guest, [SONG_B, SONG_A, SONG_C])
  })

  test('a row dropped above its section becomes the first', async () => {
    const guest = await launchWithSongs()
    fireEvent(screen.getByText(SONG_C.title), 'reorder', { from: 3, to: 0 })
    await waitForStoredOrder(guest, [SONG_C, SONG_A, SONG_B])
  })

  test('a screen reader moves a row without dragging', async () => {
    const guest = await launchWithSongs()
    const event = { nativeEvent: { actionName: 'moveUp' } }
    fireEvent(screen.getByLabelText(`Reorder ${SONG_C.title}`), 'accessibilityAction', event)
    await waitForStoredOrder(guest, [SONG_A, SONG_C, SONG_B])
  })

  test('a Premium host moves a song to the top', async () => {
    const guest = await launchWithSongs({ premium: 'lifetime' })
    await selectRowOption(SONG_C.title, 'Move to top')
    await waitForStoredOrder(guest, [SONG_C, SONG_A, SONG_B])
  })

  test('a move under rotation says that rotation still decides', async () => {
    await launchWithSongs({ rotation: true })
    await selectRowOption(SONG_A.title, 'Move down')
    expect(await screen.findByText(/Rotation still decides/)).toBeOnTheScreen()
  })

  test('Move to top leads a free host to Upgrade', async () => {
    await launchWithSongs()
    await selectRowOption(SONG_C.title, 'Move to top')
    expect(await screen.findByText('Restore purchases')).toBeVisible()
  })

  test("the host cancels a guest's song after a confirmation", async () => {
    await launchWithSongs()
    await selectRowOption(SONG_B.title, 'Remove from queue')
    await answerAlert('Remove')
    await waitForSongs([SONG_A, SONG_C])
  })

  test("a guest can neither move nor cancel another's song", async () => {
    const { host, guest } = await createParty()
    await addSongs(host, [SONG_A, SONG_B])
    await launchInRoom(guest)
    expect(screen.queryByLabelText(/^Reorder/)).toBeNull()
    await pressButton(`Options for ${SONG_B.title}`)
    await screen.findByText('Save to playlist')
    expect(screen.queryByText(/^(Move|Remove)/)).toBeNull()
  })
})

describe('members', () => {
  test('acceptance check 2: a guest who joins appears in Members', async () => {
    const host = await server.createRoom()
    await launchInRoom(host)
    await openTab('Members')
    await server.joinAsGuest(host.roomCode, 'An')
    expect((await findRow('An')).getByText('Guest')).toBeVisible()
    expect(screen.getByText('2 of 10 people')).toBeVisible()
  })

  test('a promoted guest is in the moderator list until demoted', async () => {
    await launchAsHost()
    await openTab('Members')
    await selectRowOption('An', 'Make moderator')
    await selectRoomMenuItem('Host settings')
    await selectRowOption('An', 'Make guest')
    expect(await screen.findByText(/^No moderators yet/)).toBeVisible()
  })

  test('removing an anonymous guest offers to lock the room', async () => {
    const { host } = await launchAsHost()
    await openTab('Members')
    await selectRowOption('An', 'Remove from room')
    await answerAlert('Remove')
    await screen.findByText('1 of 10 people')
    await answerAlert('Lock room')
    await waitForRoom(host, { locked: true })
  })

  test('a host who left is the host again on return', async () => {
    await launchAsHost()
    await selectRoomMenuItem('Leave room')
    await answerAlert('Leave')
    await pressButton('Friday')
    await pressButton('Join again')
    await selectRoomMenuItem('Host settings')
    expect(await screen.findByText('End night')).toBeVisible()
  })
})

describe('Host settings', () => {
  test('each switch changes its rule at once', async () => {
    const { host } = await launchAsHost({ premium: 'yearly' })
    await selectRoomMenuItem('Host settings')
    for (const name of [
      'Require approval',
      'Per-person limit',
      'Rotate singers',
      'Scoring',
      'Lock room'
    ]) {
      await pressControl('switch', name)
    }
    await pressButton('Decrease limit')
    await waitForRoom(host, {
      requireApproval: true,
      perPersonLimit: 2,
      rotation: true,
      scoringOn: true,
      locked: true
    })
  })

  test('only a password of 4 to 20 characters is saved', async () => {
    const { host } = await launchAsHost()
    await selectRoomMenuItem('Host settings')
    await pressControl('switch', 'Require password')
    await typeText('Room password', 'abc')
    await pressButton('Save password')
    await screen.findByText('Enter a password of 4 to 20 characters')
    await typeText('Room password', 'abcd')
    await pressButton('Save password')
    await waitForRoom(host, { hasPassword: true })
  })

  test('Scoring leads a free host to Upgrade', async () => {
    await launchAsHost()
    await selectRoomMenuItem('Host settings')
    await pressControl('switch', 'Scoring')
    expect(await screen.findByText('Restore purchases')).toBeVisible()
  })
})
