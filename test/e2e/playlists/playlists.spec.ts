import { LibraryDriver } from '../../support/library-driver'
import { expectNoAxeViolations } from '../support/web-accessibility'
import { clickButton, expect, test } from './fixtures'

test('acceptance check 9: New opens Upgrade for a free user with 5 playlists', async ({
  host,
  library,
  openPage
}) => {
  await library.createPlaylists(5)
  const page = await openPage('/playlists', { session: host })
  await expect(page.getByText('You have used all 5 free playlists')).toBeVisible()
  await expectNoAxeViolations(page)

  await clickButton(page, 'New')

  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible()
  expect(await library.listPlaylists()).toHaveLength(5)
})

test('a name that is too long stays in the field until it is corrected', async ({
  host,
  openPage
}) => {
  const page = await openPage('/playlists', { session: host })
  const nameField = page.getByLabel('Playlist name')
  await clickButton(page, 'New')

  await nameField.fill('a'.repeat(41))
  await nameField.press('Enter')
  await expect(nameField).toHaveAccessibleDescription('Enter a playlist name of 1 to 40 characters')
  await expectNoAxeViolations(page)
  await nameField.press('Backspace')
  await nameField.press('Enter')

  await expect(page.getByRole('heading', { name: 'a'.repeat(40), exact: true })).toBeVisible()
})

test('a playlist is deleted after confirmation', async ({ host, library, openPage }) => {
  await library.createPlaylist('Favourites')
  const page = await openPage('/playlists', { session: host })

  await clickButton(page, 'Delete Favourites')
  await clickButton(page, 'Delete')

  await expect(page.getByText('Create a playlist')).toBeVisible()
})

test('the list shows a new name and visibility after going back', async ({
  host,
  library,
  openPage
}) => {
  await library.createPlaylist('Favourites')
  const page = await openPage('/playlists', { session: host })
  await page.getByRole('link', { name: 'Favourites' }).click()

  await clickButton(page, 'Rename playlist')
  await page.getByLabel('Playlist name').fill('<b>Duets</b>')
  await clickButton(page, 'Save')
  await page.getByRole('switch', { name: 'Public' }).click()
  await page.getByRole('link', { name: 'Back' }).click()

  await expect(page.getByRole('link', { name: '<b>Duets</b> 0 songs · Public' })).toBeVisible()
})

test('a public playlist found by name is listed once followed', async ({
  server,
  host,
  openPage
}) => {
  const otherLibrary = new LibraryDriver(server, await server.createAccountSession('An'))
  await otherLibrary.createPlaylist('Đêm bolero', { isPublic: true })
  await otherLibrary.createPlaylist('Rock night', { isPublic: true })
  const page = await openPage('/playlists/public', { session: host })

  await page.getByLabel('Search by name').fill('dem')
  await expect(page.getByRole('listitem')).toHaveText([/Đêm bolero/])
  await clickButton(page, 'Follow Đêm bolero')
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeEnabled()
  await expectNoAxeViolations(page)
  await page.getByRole('link', { name: 'Back' }).click()

  await expect(page.getByRole('list', { name: 'Following' })).toContainText('Đêm bolero')
})

test('Retry loads the playlists after a lost connection', async ({ host, library, openPage }) => {
  await library.createPlaylist('Favourites')
  const page = await openPage('/playlists', {
    session: host,
    prepareContext: context => context.route('**/api/playlists', route => route.abort())
  })
  await expect(page.getByText('No connection')).toBeVisible()

  await page.context().unroute('**/api/playlists')
  await clickButton(page, 'Retry')

  await expect(page.getByRole('link', { name: 'Favourites' })).toBeVisible()
})

test('loaded playlists stay readable offline', async ({ host, library, openPage }) => {
  await library.createPlaylist('Favourites')
  const page = await openPage('/playlists', { session: host })
  await page.getByRole('link', { name: 'Favourites' }).click()
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible()

  await page.context().setOffline(true)
  await page.getByRole('link', { name: 'Back' }).click()

  await expect(page.getByText('No connection')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Favourites' })).toBeVisible()
})
