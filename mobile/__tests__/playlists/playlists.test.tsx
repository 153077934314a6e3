import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { LibraryDriver, SONGS } from '../../../test/support/library-driver'
import { launchApp, pressButton, pressControl, server, typeText } from '../support/app'
import { answerAlert } from '../support/device'

let session, library: LibraryDriver

beforeEach(async () => {
  await server.runCommand('addVideos', SONGS)
  session = await server.createAccountSession('Chi')
  library = new LibraryDriver(server, session)
})

async function openPlaylist(songCount: number) {
  const playlistId = await library.createPlaylist('Favourites', { songCount })
  await launchApp({ session, path: '/playlists' })
  await pressButton(/^Favourites/)
  return playlistId
}

async function expectSongTitles(playlistId: string, expectedTitles: string[]) {
  await waitFor(async () => {
    expect(await library.fetchSongTitles(playlistId)).toEqual(expectedTitles)
    const shownTitles = screen.queryAllByText(/^Song \d+$/).map(text => text.props.children)
    expect(shownTitles).toEqual(expectedTitles)
  })
}

async function createOtherLibrary() {
  return new LibraryDriver(server, await server.createAccountSession('An'))
}

test('acceptance check 9: New opens Upgrade for a free user with 5 playlists', async () => {
  await library.createPlaylists(5)
  await launchApp({ session, path: '/playlists' })
  await screen.findByText(/You have used all 5 free playlists/)

  await pressButton('New')

  await screen.findByRole('heading', { name: 'Upgrade' })
  expect(await library.listPlaylists()).toHaveLength(5)
})

test('a new playlist opens, and is listed after going back', async () => {
  await launchApp({ session, path: '/playlists' })

  await pressButton('New')
  await typeText('Playlist name', '  Nhạc   vàng ')
  await pressButton('Create playlist')
  await screen.findByRole('heading', { name: 'Nhạc vàng' })
  await pressButton('Back')

  expect(await screen.findByLabelText('Nhạc vàng, 0 songs · Private')).toBeVisible()
})

test('a playlist is deleted after confirmation', async () => {
  await library.createPlaylist('Favourites')
  await launchApp({ session, path: '/playlists' })

  await pressButton('Delete Favourites')
  await answerAlert('Delete')

  await screen.findByText(/^Create a playlist/)
  expect(await library.listPlaylists()).toEqual([])
})

test('the owner renames a playlist', async () => {
  await openPlaylist(0)

  await pressButton('Rename playlist')
  await typeText('Playlist name', 'Duets')
  await pressButton('Save')

  expect(await screen.findByRole('heading', { name: 'Duets' })).toBeVisible()
})

test('the owner makes a playlist public', async () => {
  await openPlaylist(1)

  await pressControl('switch', 'Public')
  await pressButton('Back')

  expect(await screen.findByLabelText('Favourites, 1 song · Public')).toBeVisible()
})

test('dragging reorders the songs', async () => {
  const playlistId = await openPlaylist(3)

  fireEvent(await screen.findByText('Song 1'), 'reorder', { from: 0, to: 2 })

  await expectSongTitles(playlistId, ['Song 2', 'Song 3', 'Song 1'])
})

test.each([
  ['Move up', ['Song 2', 'Song 1', 'Song 3']],
  ['Remove from playlist', ['Song 1', 'Song 3']]
])('the song menu applies "%s"', async (actionLabel, expectedTitles) => {
  const playlistId = await openPlaylist(3)

  await pressButton('Options for Song 2')
  await pressButton(actionLabel)

  await expectSongTitles(playlistId, expectedTitles)
})

test('a public playlist found by name is listed once followed', async () => {
  const otherLibrary = await createOtherLibrary()
  await otherLibrary.createPlaylist('Đêm bolero', { songCount: 2, isPublic: true })
  await otherLibrary.createPlaylist('Rock night', { isPublic: true })
  await launchApp({ session, path: '/playlists' })
  await pressButton(/^Public playlists/)
  await screen.findByText('Rock night')

  await typeText('Search by name', 'dem')
  await waitFor(() => expect(screen.queryAllByText('Rock night').length).toBe(0))
  await pressButton('Follow Đêm bolero')
  await screen.findByLabelText('Unfollow Đêm bolero')
  await pressButton('Back')

  await screen.findByRole('heading', { name: 'Following' })
  expect(screen.getByLabelText('Đêm bolero, 2 songs · By An · 1 follower')).toBeVisible()
})

test('a followed playlist that is made private disappears', async () => {
  const otherLibrary = await createOtherLibrary()
  const playlistId = await otherLibrary.createPlaylist('Ballads', { isPublic: true })
  await library.followPlaylist(playlistId)
  await launchApp({ session, path: '/playlists' })
  await screen.findByText('Ballads')

  await otherLibrary.setPublic(playlistId, false)
  await pressButton(/^Ballads/)
  await screen.findByText('This playlist was deleted or is now private.')
  await pressButton('Go to Playlists')

  expect(await screen.findByText(/^Create a playlist/)).toBeVisible()
})

test('Retry loads the playlists once the server is reachable', async () => {
  await library.createPlaylist('Favourites')
  await server.runCommand('stopServer')
  await launchApp({ session, path: '/playlists' })
  await screen.findByText(/^No connection/)
  await server.runCommand('startServer')

  await pressButton('Retry')

  expect(await screen.findByText('Favourites')).toBeVisible()
})
