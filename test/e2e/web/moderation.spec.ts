import { waitForRoom } from '../support/display-fixtures'
import { addSongs, expect, FIRST_VIDEO, test } from './fixtures'

test('each host setting reaches the server', async ({ host, openRoom }) => {
  const room = await openRoom(host)
  const sheet = await room.openSheet('Host settings')

  for (const name of [
    'Require approval',
    'Per-person limit',
    'Rotate singers',
    'Scoring',
    'Lock room',
    'Require password'
  ]) {
    await sheet.getByRole('switch', { name }).check()
  }
  await room.getButton('Decrease limit').click()
  await sheet.getByLabel('Room password').fill('encore')
  await room.getButton('Save password').click()

  await waitForRoom(host, {
    requireApproval: true,
    perPersonLimit: 2,
    rotation: true,
    scoringOn: true,
    locked: true,
    hasPassword: true
  })
})

test('Scoring leads a free host to Upgrade', async ({ server, openRoom }) => {
  const room = await openRoom(await server.createRoom())
  const sheet = await room.openSheet('Host settings')

  await sheet.getByRole('switch', { name: 'Scoring' }).click()

  await expect(room.page).toHaveURL(/\/upgrade\?/)
})

test('the singer of a rejected song is told', async ({ host, guest, openRoom }) => {
  await host.runCommand('room:configure', { requireApproval: true })
  await addSongs(guest, FIRST_VIDEO)
  const guestRoom = await openRoom(guest)
  const hostRoom = await openRoom(host)

  await hostRoom.getButton(`Reject ${FIRST_VIDEO.title}`).click()

  await expect(guestRoom.page.getByText('was not approved')).toBeVisible()
  await expect(guestRoom.getRows('Queue')).toHaveText([/Rejected/])
})

test('the host promotes in Members and demotes in Host settings', async ({
  host,
  guest,
  openRoom
}) => {
  const room = await openRoom(host)
  await room.openTab('Members')

  await room.runRowAction(guest.user.displayName, 'Make moderator')
  await expect(room.getRows('Members')).toHaveText([/Host/, /An.*Moderator/])
  await room.openSheet('Host settings')
  await room.getButton('Make guest: An').click()

  await expect(room.page.getByText('No moderators yet')).toBeVisible()
})

test('removing an anonymous guest offers to lock the room', async ({ host, guest, openRoom }) => {
  const room = await openRoom(host)
  await room.openTab('Members')

  await room.runRowAction(guest.user.displayName, 'Remove from room')
  await room.answerConfirmation('Remove')
  await room.answerConfirmation('Lock room')

  await waitForRoom(host, { locked: true })
})

test('a removed guest loses the room in both of their tabs', async ({ host, guest, openRoom }) => {
  const { page } = await openRoom(guest)
  const secondPage = await page.context().newPage()
  await secondPage.goto(page.url())
  await expect(secondPage).toHaveTitle('Friday · Songround')

  await host.runCommand('member:remove', { userId: guest.user.id })

  await expect(page.getByText('Removed from this room')).toBeVisible()
  await expect(secondPage.getByText('Removed from this room')).toBeVisible()
})

test('a host who left reclaims the room from Home', async ({ host, openRoom }) => {
  const room = await openRoom(host)
  await room.getButton('Room menu').click()
  await room.getButton('Leave room').click()
  await room.answerConfirmation('Leave')

  await room.page.getByRole('link', { name: 'Friday' }).click()
  await room.page.getByRole('link', { name: 'Join again' }).click()

  await expect(await room.openSheet('Host settings')).toBeVisible()
})
