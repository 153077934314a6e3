import { addSongs, expect, FIRST_VIDEO, test } from './fixtures'
import { confirmSignInLink, requestSignInLink } from './sign-in-steps'

test('a link that a mail scanner has opened still signs in', async ({ server, openPage }) => {
  const page = await openPage('/sign-in')
  const signInUrl = await requestSignInLink(server, page)
  const scannerPage = await openPage(signInUrl)
  await expect(scannerPage.getByText('Finish signing in')).toBeVisible()

  await confirmSignInLink(page, signInUrl)

  await expect(page.getByRole('heading', { name: 'Hi, Mai' })).toBeVisible()
})

test('a used link offers a new one', async ({ server, openPage }) => {
  const page = await openPage('/rooms/new')
  const signInUrl = await requestSignInLink(server, page)
  await confirmSignInLink(page, signInUrl)
  await expect(page.getByLabel('Room name')).toBeVisible()

  await confirmSignInLink(page, signInUrl)

  await expect(page.getByRole('alert')).toContainText('expired or was already used')
  await expect(page.getByRole('link', { name: 'Get a new link' })).toBeVisible()
})

test('a guest who signs in returns to the room with their songs', async ({
  server,
  guest,
  openRoom
}) => {
  await addSongs(guest, FIRST_VIDEO)
  const room = await openRoom(guest)
  await room.page.goto(`/sign-in?returnPath=/rooms/${guest.roomId}`)

  await confirmSignInLink(room.page, await requestSignInLink(server, room.page))

  await expect(room.queuedRows).toHaveText([/Paper Lanterns.*You/])
})
