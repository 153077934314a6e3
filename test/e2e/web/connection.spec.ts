import { interceptSockets } from '../support/display-network'
import { addSongs, expect, FIRST_VIDEO, SECOND_VIDEO, test } from './fixtures'

test('offline, the controls are disabled, and reconnecting fetches what was missed', async ({
  server,
  host,
  guest,
  openRoom
}) => {
  await addSongs(host, FIRST_VIDEO)
  await server.pairDisplay(host)
  const room = await openRoom(guest)

  await room.page.context().setOffline(true)
  await expect(room.page.getByText('Reconnecting…')).toBeVisible()
  await expect(room.getButton('Pause')).toBeDisabled()
  await expect(room.dock.getByLabel('Volume')).toBeDisabled()
  await room.getButton('Pause').click({ force: true })
  await addSongs(host, SECOND_VIDEO)
  await room.page.context().setOffline(false)

  await room.expectQueueOrder(SECOND_VIDEO)
  await expect(room.getButton('Pause')).toBeEnabled()
  expect((await host.fetchSnapshot()).room.playback).toBe('playing')
})

test('a member reconnects to a locked, full room with a new password', async ({
  server,
  openRoom
}) => {
  const host = await server.createRoom()
  const guests = await Promise.all(
    Array.from({ length: 9 }, () => server.joinAsGuest(host.roomCode))
  )
  let network
  const room = await openRoom(guests[0], {
    prepareContext: async context => (network = await interceptSockets(context))
  })
  await network.goOffline()
  await expect(room.page.getByText('Reconnecting…')).toBeVisible()
  await host.runCommand('room:configure', { locked: true, password: 'encore' })
  await addSongs(host, FIRST_VIDEO)

  network.goOnline()

  await room.expectQueueOrder(FIRST_VIDEO)
})

test('the room continues after a server restart', async ({ server, guest, openRoom }) => {
  await addSongs(guest, FIRST_VIDEO)
  const room = await openRoom(guest)

  await server.restart(() => expect(room.page.getByText('Reconnecting…')).toBeVisible())

  await room.addSong(SECOND_VIDEO.title)
  await room.openTab('Queue')
  await room.expectQueueOrder(FIRST_VIDEO, SECOND_VIDEO)
})

test('a sheet that cannot be downloaded says so, and Retry opens it', async ({
  guest,
  openRoom
}) => {
  const room = await openRoom(guest)
  await room.page.context().setOffline(true)
  await room.getButton('Invite').click()
  await expect(room.page.getByRole('alert')).toContainText('No connection')
  await room.page.context().setOffline(false)

  await room.getButton('Retry').click()

  await expect(room.page.getByLabel('Room code')).toHaveText(guest.roomCode)
})

test('a sheet whose code a deployment has replaced does not blame the network', async ({
  guest,
  openRoom
}) => {
  const room = await openRoom(guest)
  await room.page.route('**/assets/InviteSheet-*', route => route.fulfill({ status: 404 }))

  await room.getButton('Invite').click()

  await expect(room.page.getByRole('alert')).toContainText('Something went wrong')
})
