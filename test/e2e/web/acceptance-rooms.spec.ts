import { DisplayPage } from '../support/display-page'
import { RoomPage } from '../support/web-room-page'
import { addSongs, expect, FIRST_VIDEO, SECOND_VIDEO, test } from './fixtures'

test('acceptance check 1: creating "Friday" shows its code, its QR code and the host', async ({
  server,
  openPage
}) => {
  const page = await openPage('/', { session: await server.createAccountSession('Mai') })
  const room = new RoomPage(page)

  await page.getByRole('link', { name: 'Create room' }).click()
  await page.getByLabel('Room name').fill('Friday')
  await room.getButton('Create room').click()

  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible()
  const roomCode = await page.getByLabel('Room code').innerText()
  expect(roomCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/)
  expect(await new DisplayPage(page).scanQrCode()).toBe(`${server.url}/join/${roomCode}`)
  await room.getButton('Close').click()
  await room.openTab('Members')
  await expect(room.header).toContainText('Friday')
  await expect(room.getRows('Members')).toHaveText([/Mai.*Host/])
})

test('acceptance check 2: a guest who opens the link and enters "An" appears in Members', async ({
  host,
  openPage,
  openRoom
}) => {
  const hostRoom = await openRoom(host)
  await hostRoom.openTab('Members')
  const guestPage = await openPage(`/join/${host.roomCode}`)

  await guestPage.getByRole('textbox').fill('An')
  await guestPage.getByRole('button').click()

  await expect(guestPage.getByRole('heading', { name: 'Friday' })).toBeVisible()
  await expect(hostRoom.getRows('Members')).toHaveText([/Host/, /An.*Guest/])
})

test('acceptance check 3: the 11th person sees "Room full (10)"', async ({ server, openPage }) => {
  const { roomCode } = await server.createRoom()
  await Promise.all(Array.from({ length: 9 }, () => server.joinAsGuest(roomCode)))
  const page = await openPage(`/join/${roomCode}`)

  await page.getByLabel('Your name').fill('Eleventh')
  await page.getByRole('button', { name: 'Join' }).click()

  await expect(page.getByText('Room full (10)')).toBeVisible()
})

test('acceptance check 4: after Connect TV, the TV announces and plays the first song', async ({
  server,
  host,
  guest,
  openDisplay,
  openPage
}) => {
  await addSongs(guest, FIRST_VIDEO, SECOND_VIDEO)
  const tv = await openDisplay()
  await tv.readPairCode()
  const page = await openPage(await tv.scanQrCode(), { session: host })

  await page.getByRole('button', { name: 'Connect TV' }).click()

  await expect(tv.heading).toHaveText(`Up next: An – ${FIRST_VIDEO.title}`)
  await tv.skipCountdown(server)
  await tv.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId })
  await expect(page.getByRole('banner')).toContainText('TV connected')
})

test('acceptance check 12: a removed guest who scans again sees "Removed from this room"', async ({
  server,
  host,
  openRoom
}) => {
  const guestRoom = await openRoom(await server.joinAsGuest(host.roomCode, 'C'))
  const hostRoom = await openRoom(host)
  await hostRoom.openTab('Members')
  await hostRoom.runRowAction('C', 'Remove from room')
  await hostRoom.answerConfirmation('Remove')
  await hostRoom.answerConfirmation('Not now')
  await expect(guestRoom.page.getByText('Removed from this room')).toBeVisible()

  await guestRoom.page.goto(`/join/${host.roomCode}`)

  await expect(guestRoom.header).toContainText('Join a room')
  await expect(guestRoom.page.getByText('Removed from this room')).toBeVisible()
})
