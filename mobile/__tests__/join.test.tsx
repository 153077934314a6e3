import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import {
  launchApp,
  launchInRoom,
  pressButton,
  pressControl,
  selectRoomMenuItem,
  server,
  typeText
} from './support/app'
import { answerAlert, openLink } from './support/device'
import { scanQrCode } from './support/fake-camera'
import { createParty } from './support/room'

async function joinByLink(roomCode: string) {
  await launchApp({ path: `/join/${roomCode}` })
  await typeText('Your name', 'An')
  await pressButton('Join')
}

function findRoomHeading(name = 'Friday') {
  return screen.findByRole('heading', { name })
}

test('an invite link needs one field and one tap', async () => {
  const host = await server.createRoom()
  await joinByLink(host.roomCode)
  await findRoomHeading()
  expect((await host.fetchSnapshot()).members).toContainEqual(
    expect.objectContaining({ name: 'An' })
  )
})

test('a typed code ignores case, spaces and hyphens', async () => {
  const { roomCode } = await server.createRoom()
  await launchApp()
  await pressButton('Join without an account')
  await typeText('Room code', ` ${roomCode.slice(0, 3)}-${roomCode.slice(3)} `.toLowerCase())
  await typeText('Your name', 'An')
  await pressButton('Join')
  expect(await findRoomHeading()).toBeVisible()
})

test('a songround:// link changes the room, and Back then leads to Home', async () => {
  const { guest } = await createParty()
  const { roomCode } = await server.createRoom({ name: 'Saturday' })
  await launchInRoom(guest)
  openLink(`songround://join/${roomCode}`)
  await findRoomHeading('Saturday')
  await pressButton('Back')
  expect(await screen.findByText('Hi, An')).toBeVisible()
})

test('an unknown code shows "Room not found" and can be corrected', async () => {
  await joinByLink('ZZZZZZ')
  expect(await screen.findByText('Room not found')).toBeVisible()
  expect(screen.getByLabelText('Room code')).toHaveDisplayValue('ZZZZZZ')
})

test('a locked room shows "Room locked"', async () => {
  const host = await server.createRoom()
  await host.runCommand('room:configure', { locked: true })
  await joinByLink(host.roomCode)
  expect(await screen.findByText('Room locked')).toBeVisible()
})

test('a room with a password admits only the right one', async () => {
  const { roomCode } = await server.createRoom({ password: 'sing4' })
  await joinByLink(roomCode)
  await typeText('Password', 'sing5')
  await pressButton('Join')
  expect(await screen.findByText('Wrong password')).toBeVisible()

  await typeText('Password', 'sing4')
  await pressButton('Join')
  expect(await findRoomHeading()).toBeVisible()
})

test('acceptance check 3: the 11th person sees "Room full (10)"', async () => {
  const { roomCode } = await server.createRoom()
  await Promise.all(Array.from({ length: 9 }, () => server.joinAsGuest(roomCode)))
  await joinByLink(roomCode)
  expect(await screen.findByText('Room full (10)')).toBeVisible()
})

test('acceptance check 12: a removed guest who scans again sees "Removed from this room"', async () => {
  const { host, guest } = await createParty()
  await host.runCommand('member:remove', { userId: guest.user.id })
  await launchApp({ session: guest })
  await pressButton('Join')
  await pressButton('Scan QR code')
  await scanQrCode(`${server.url}/join/${host.roomCode}`)
  expect(await screen.findByText('Removed from this room')).toBeVisible()
})

test('a removal replaces the room and its open sheet', async () => {
  const { host, guest } = await createParty()
  await launchInRoom(guest)
  await pressButton('Invite')
  await host.runCommand('member:remove', { userId: guest.user.id })

  expect(await screen.findByText('Removed from this room')).toBeVisible()
  expect(screen.queryByRole('tab')).toBeNull()
  await pressButton('Go to Home')
  expect(await screen.findByText('Hi, An')).toBeVisible()
})

test('a guest who left can join again', async () => {
  const { guest } = await createParty()
  await launchInRoom(guest)
  await selectRoomMenuItem('Leave room')
  await answerAlert('Leave')
  await pressButton('Friday')
  await pressButton('Join again')
  expect(await findRoomHeading()).toBeVisible()
})

test("a TV's QR code in the Join scanner leads to Pair TV", async () => {
  const { pairCode } = await server.connectDisplay()
  await launchApp({ session: await server.createRoom(), path: '/join' })
  await pressButton('Scan QR code')
  await scanQrCode(`${server.url}/pair/${pairCode}`)

  expect(await screen.findByText(/^That code connects a TV/)).toBeVisible()
  await pressButton('Pair TV')
  expect(await screen.findByText('Connect “TV browser” to “Friday”?')).toBeVisible()
})

test('the consent line links to the terms and the privacy policy', async () => {
  await launchApp({ path: '/join' })
  await pressControl('link', 'Terms of use')
  await pressControl('link', 'Privacy policy')
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    [`${server.url}/terms`],
    [`${server.url}/privacy`]
  ])
})
