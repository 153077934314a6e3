import { fireEvent, screen } from '@testing-library/react-native'
import {
  LibraryDriver,
  listSongTitles,
  playSongs,
  SONGS
} from '../../../test/support/library-driver'
import {
  launchApp,
  launchInRoom,
  openTab,
  pressButton,
  selectRoomMenuItem,
  server,
  typeText
} from '../support/app'
import { answerAlert } from '../support/device'
import { signInByEmail } from '../support/sign-in'

let host, library: LibraryDriver

beforeAll(() => server.runCommand('addVideos', SONGS))
beforeEach(async () => {
  host = await server.createRoom({ hostName: 'Chi' })
  library = new LibraryDriver(server, host)
})

async function openRecap(songCount: number, session = host) {
  await playSongs(server, host, songCount)
  await host.runCommand('room:end')
  await launchApp({ session, path: `/rooms/${host.roomId}/recap` })
}

test('acceptance check 10: Add all to room appends 8 songs with the user as singer', async () => {
  const guest = await server.joinAsGuest(host.roomCode, 'An')
  await guest.addSong('song-20')
  await library.createPlaylist('Favourites', { songCount: 8 })
  await launchInRoom(host)

  await selectRoomMenuItem('Playlists')
  await pressButton(/^Favourites/)
  await pressButton('Add all to room')

  await screen.findByText('Added 8 songs')
  const { entries } = await host.fetchSnapshot()
  entries.sort((first, second) => first.position - second.position)
  expect(entries.map(entry => [entry.title, entry.singerName])).toEqual([
    ['Song 20', 'An'],
    ...listSongTitles(8).map(title => [title, 'Chi'])
  ])
})

test('acceptance check 11: End night and Save as playlist keeps the 6 played songs', async () => {
  await playSongs(server, host, 6)
  await launchInRoom(host)

  await selectRoomMenuItem('Host settings')
  await pressButton('End night')
  await answerAlert('End night')
  await pressButton('Save as playlist')
  await pressButton('Open playlist')

  await screen.findByText('6 songs · Private')
  const [playlist] = await library.listPlaylists()
  expect(await library.fetchSongTitles(playlist.id)).toEqual(listSongTitles(6))
})

test('Add from playlist reports the songs that the per-person limit skipped', async () => {
  await host.runCommand('room:configure', { perPersonLimit: 2 })
  await library.createPlaylist('Favourites', { songCount: 5 })
  await launchInRoom(host)

  await openTab('Search')
  await pressButton('Add from playlist')
  await pressButton('Add all from Favourites')

  expect(await screen.findByText(/^Added 2 songs\. 3 skipped/)).toBeOnTheScreen()
})

test('a search result is saved to a new playlist', async () => {
  await launchInRoom(host)
  await openTab('Search')
  const [saveButton] = await screen.findAllByLabelText('Save to playlist')

  fireEvent.press(saveButton)
  await typeText('Playlist name', 'Duets')
  await pressButton('Create playlist')

  await screen.findByText('Saved to Duets')
  const [playlist] = await library.listPlaylists()
  expect(await library.fetchSongTitles(playlist.id)).toEqual([saveButton.props.accessibilityHint])
})

test('a queued song is saved to an existing playlist', async () => {
  const playlistId = await library.createPlaylist('Favourites', { songCount: 1 })
  await host.addSong('song-7')
  await launchInRoom(host)

  await pressButton('Options for Song 7')
  await pressButton('Save to playlist')
  await pressButton(/^Favourites/)

  await screen.findByText('Saved to Favourites')
  expect(await library.fetchSongTitles(playlistId)).toEqual(['Song 1', 'Song 7'])
})

test('saving a recap beyond the song limit warns about the omitted songs', async () => {
  await openRecap(22)

  await pressButton('Save as playlist')

  expect(await screen.findByText(/hold 20 songs, so the last 2 were left out/)).toBeVisible()
})

test('saving a recap at the playlist limit opens Upgrade above the recap', async () => {
  await library.createPlaylists(5)
  await openRecap(1)

  await pressButton('Save as playlist')
  await screen.findByRole('heading', { name: 'Upgrade' })
  await pressButton('Back')

  expect(await screen.findByRole('button', { name: 'Save as playlist' })).toBeVisible()
})

test('a guest who saves a recap is led to sign-in and back', async () => {
  await openRecap(1, await server.joinAsGuest(host.roomCode, 'An'))

  await pressButton('Save as playlist')
  await signInByEmail('an@example.com')
  await pressButton('Save as playlist')

  expect(await screen.findByText('Saved as “Friday”')).toBeOnTheScreen()
})
