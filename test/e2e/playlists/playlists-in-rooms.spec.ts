import { listSongTitles, playSongs } from '../../support/library-driver'
import { expectNoAxeViolations } from '../support/web-accessibility'
import { clickButton, expect, test } from './fixtures'

test('acceptance check 10: Add all to room appends 8 songs with the user as singer', async ({
  host,
  guest,
  library,
  openRoom
}) => {
  await guest.addSong('song-20')
  await library.createPlaylist('Favourites', { songCount: 8 })
  const room = await openRoom(host)
  const { page } = room

  await room.openTab('Search')
  await clickButton(page, 'Add from playlist')
  await expect(page.getByRole('link', { name: 'Favourites' })).toBeVisible()
  await expectNoAxeViolations(page)
  await page.getByRole('link', { name: 'Favourites' }).click()
  await clickButton(page, 'Add all to room')

  await expect(page.getByText('Added 8 songs')).toBeVisible()
  await page.getByRole('link', { name: 'Back' }).click()
  await room.openTab('Queue')
  await expect(room.queuedRows).toHaveText([
    /Song 20.*An/,
    ...listSongTitles(8).map(title => new RegExp(`${title}.*Chi`))
  ])
})

test('acceptance check 11: End night and Save as playlist keeps the 6 played songs', async ({
  server,
  host,
  openRoom
}) => {
  await playSongs(server, host, 6)
  const room = await openRoom(host)

  await room.openSheet('Host settings')
  await clickButton(room.page, 'End night')
  await room.answerConfirmation('End night')
  await clickButton(room.page, 'Save as playlist')
  await clickButton(room.page, 'Open playlist')

  await expect(room.page.getByText('6 songs · Private')).toBeVisible()
  await expect(room.page.getByText(/^Song \d$/)).toHaveText(listSongTitles(6))
})

test('after Back from its playlist, a recap does not offer a second save', async ({
  server,
  host,
  openRoom
}) => {
  await playSongs(server, host, 1)
  const room = await openRoom(host)
  await host.runCommand('room:end')
  await clickButton(room.page, 'Save as playlist')
  await clickButton(room.page, 'Open playlist')
  await expect(room.page.getByText('1 song · Private')).toBeVisible()

  await room.page.goBack()

  await expect(room.getButton('Open playlist')).toBeVisible()
})

test('a search result is saved to a new playlist', async ({ host, library, openRoom }) => {
  const room = await openRoom(host)
  await room.openTab('Search')
  await room.searchField.fill('Song 17')

  await room.getRows('Search').filter({ hasText: 'Song 17' }).getByLabel('Save to playlist').click()
  await room.page.getByLabel('Playlist name').fill('Duets')
  await clickButton(room.page, 'Create playlist')

  await expect(room.page.getByText('Saved to Duets')).toBeVisible()
  const [playlist] = await library.listPlaylists()
  expect(await library.fetchSongTitles(playlist.id)).toEqual(['Song 17'])
})

test('saving a queued song to a full playlist offers Upgrade', async ({
  host,
  library,
  openRoom
}) => {
  await library.createPlaylist('Favourites', { songCount: 20 })
  await host.addSong('song-21')
  const room = await openRoom(host)

  await room.runRowAction('Song 21', 'Save to playlist')
  await room.page.getByRole('button', { name: 'Favourites' }).click()

  await expect(room.page.getByText('This playlist is full')).toBeVisible()
  await expectNoAxeViolations(room.page)
  await clickButton(room.page, 'Upgrade')
  await expect(room.page.getByRole('heading', { name: 'Upgrade' })).toBeVisible()
})

test('saving a recap beyond the song limit warns about the omitted songs', async ({
  server,
  host,
  openPage
}) => {
  await playSongs(server, host, 21)
  await host.runCommand('room:end')
  const page = await openPage(`/rooms/${host.roomId}/recap`, { session: host })

  await clickButton(page, 'Save as playlist')

  await expect(page.getByText('hold 20 songs, so the last song was left out')).toBeVisible()
})

test('saving a recap at the playlist limit opens Upgrade, which leads back', async ({
  server,
  host,
  library,
  openPage
}) => {
  await library.createPlaylists(5)
  await playSongs(server, host, 1)
  await host.runCommand('room:end')
  const page = await openPage(`/rooms/${host.roomId}/recap`, { session: host })

  await clickButton(page, 'Save as playlist')
  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible()
  await page.getByRole('link', { name: 'Back' }).click()

  await expect(page.getByRole('button', { name: 'Save as playlist' })).toBeVisible()
})

test('a guest who saves a recap is led to sign-in and back', async ({
  server,
  host,
  guest,
  openPage
}) => {
  await playSongs(server, host, 1)
  await host.runCommand('room:end')
  const page = await openPage(`/rooms/${host.roomId}/recap`, { session: guest })

  await clickButton(page, 'Save as playlist')
  await page.getByLabel('Email address').fill(`${guest.user.id}@example.com`)
  await clickButton(page, 'Email me a link')
  await expect(page.getByText('We sent a link')).toBeVisible()
  await page.goto(server.app.mailInbox.listMessages()[0].signInUrl)
  await clickButton(page, 'Sign in')
  await clickButton(page, 'Save as playlist')

  await expect(page.getByText('Saved as “Friday”')).toBeVisible()
})
