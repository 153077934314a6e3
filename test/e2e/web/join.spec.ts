import { RoomPage } from '../support/web-room-page'
import { expect, test } from './fixtures'

async function submitField(page, label, text) {
  await page.getByLabel(label).fill(text)
  await page.getByLabel(label).press('Enter')
}

test('a reload keeps the membership and the open tab', async ({ host, openPage }) => {
  const room = new RoomPage(await openPage(`/join/${host.roomCode}`))
  await submitField(room.page, 'Your name', 'An')
  await room.openTab('Members')

  await room.page.reload()

  await expect(room.getRows('Members')).toHaveText([/Host/, /An.*You/])
})

test('after "Room not found", a code typed in lower case with a space joins', async ({
  host,
  openPage
}) => {
  const page = await openPage('/join/000000')
  await submitField(page, 'Your name', 'An')
  await expect(page.getByText('Room not found')).toBeVisible()

  await submitField(page, 'Room code', host.roomCode.toLowerCase().replace(/^.../, '$& '))

  await expect(page).toHaveTitle('Friday · Songround')
})

test('a locked room says "Room locked"', async ({ host, openPage }) => {
  await host.runCommand('room:configure', { locked: true })
  const page = await openPage(`/join/${host.roomCode}`)

  await submitField(page, 'Your name', 'An')

  await expect(page.getByText('Room locked')).toBeVisible()
})

test('a room with a password admits only the right one', async ({ host, openPage }) => {
  await host.runCommand('room:configure', { password: 'encore' })
  const page = await openPage(`/join/${host.roomCode}`)
  await submitField(page, 'Your name', 'An')

  await submitField(page, 'Password', 'chorus')
  await expect(page.getByLabel('Password')).toHaveAccessibleDescription('Wrong password')
  await submitField(page, 'Password', 'encore')

  await expect(page).toHaveURL(`/rooms/${host.roomId}`)
})

test('the consent line leads to the privacy policy and back', async ({ host, openPage }) => {
  const page = await openPage(`/join/${host.roomCode}`)
  await expect(page.getByRole('link', { name: 'Terms of use' })).toHaveAttribute('href', /^\/terms/)

  await page.getByRole('link', { name: 'Privacy policy' }).click()
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Privacy policy')
  await page.getByRole('link', { name: 'Back' }).click()

  await expect(page).toHaveURL(`/join/${host.roomCode}`)
})

test('a visitor who is not a member cannot open a room', async ({ server, host, openPage }) => {
  const page = await openPage(`/rooms/${host.roomId}`, {
    session: await server.createGuestSession()
  })

  await expect(page.getByText('You are not in this room')).toBeVisible()
})

test('a guest who left the room can join again', async ({ guest, openRoom }) => {
  const room = await openRoom(guest)
  await room.getButton('Room menu').click()
  await room.getButton('Leave room').click()
  await room.answerConfirmation('Leave')
  await expect(room.page).toHaveURL('/')

  await room.page.goto(`/rooms/${guest.roomId}`)
  await room.page.getByRole('link', { name: 'Join again' }).click()

  await expect(room.header).toContainText('Friday')
})

test('Copy link copies the invite link', async ({ server, guest, openRoom }) => {
  const room = await openRoom(guest, { permissions: ['clipboard-read', 'clipboard-write'] })

  await room.getButton('Invite').click()
  await room.getButton('Copy link').click()

  await expect
    .poll(() => room.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${server.url}/join/${guest.roomCode}`)
})
