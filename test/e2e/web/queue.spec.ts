import type { RoomPage } from '../support/web-room-page'
import {
  addSongs,
  expect,
  FIRST_VIDEO,
  FOURTH_VIDEO,
  SECOND_VIDEO,
  test as base,
  THIRD_VIDEO
} from './fixtures'

const test = base.extend<{ hostRoom: RoomPage }>({
  /** The host's page, with three songs of the guest in the queue. */
  hostRoom: async ({ host, guest, openRoom }, use) => {
    await addSongs(guest, FIRST_VIDEO, SECOND_VIDEO, THIRD_VIDEO)
    const room = await openRoom(host)
    await expect(room.getButton(`Reorder ${FIRST_VIDEO.title}`)).toBeVisible()
    await use(room)
  }
})

test('dragging a row reorders the queue', async ({ hostRoom }) => {
  await hostRoom
    .getButton(`Reorder ${FIRST_VIDEO.title}`)
    .dragTo(hostRoom.queuedRows.last(), { steps: 5, force: true })

  await expect(hostRoom.page.getByRole('log')).toContainText('Moved to position 3')
  await hostRoom.expectQueueOrder(SECOND_VIDEO, THIRD_VIDEO, FIRST_VIDEO)
})

test("a row's menu reorders without dragging", async ({ hostRoom }) => {
  await hostRoom.runRowAction(FIRST_VIDEO.title, 'Move down')
  await hostRoom.expectQueueOrder(SECOND_VIDEO, FIRST_VIDEO, THIRD_VIDEO)

  await hostRoom.runRowAction(THIRD_VIDEO.title, 'Move to top')
  await hostRoom.expectQueueOrder(THIRD_VIDEO, SECOND_VIDEO, FIRST_VIDEO)
})

test("the host removes a guest's song", async ({ hostRoom }) => {
  await hostRoom.runRowAction(SECOND_VIDEO.title, 'Remove from queue')
  await hostRoom.answerConfirmation('Remove')

  await hostRoom.expectQueueOrder(FIRST_VIDEO, THIRD_VIDEO)
})

test('a guest can remove only their own song', async ({ host, guest, openRoom }) => {
  await addSongs(host, FIRST_VIDEO)
  await addSongs(guest, SECOND_VIDEO)
  const room = await openRoom(guest)

  await room.runRowAction(SECOND_VIDEO.title, 'Remove from queue')
  await room.answerConfirmation('Remove')

  await room.expectQueueOrder(FIRST_VIDEO)
  await room.getButton(`Options for ${FIRST_VIDEO.title}`).click()
  await expect(room.page.getByRole('dialog')).not.toContainText('Remove from queue')
})

test('Move to top leads a free host to Upgrade', async ({ server, openRoom }) => {
  const host = await server.createRoom()
  await addSongs(host, FIRST_VIDEO, SECOND_VIDEO)
  const room = await openRoom(host)

  await room.runRowAction(SECOND_VIDEO.title, 'Move to top')

  await expect(room.page).toHaveURL(/\/upgrade\?/)
})

test('while A sings with another song queued, the order shown is B, C, A', async ({
  server,
  host,
  guest,
  openRoom
}) => {
  await host.runCommand('room:configure', { rotation: true })
  await addSongs(guest, FIRST_VIDEO, SECOND_VIDEO)
  await server.pairDisplay(host)
  const room = await openRoom(guest)

  await addSongs(await server.joinAsGuest(host.roomCode, 'B'), THIRD_VIDEO)
  await addSongs(await server.joinAsGuest(host.roomCode, 'C'), FOURTH_VIDEO)

  await room.expectQueueOrder(THIRD_VIDEO, FOURTH_VIDEO, SECOND_VIDEO)
})

test('markup in a room name, a singer name and a title stays text', async ({
  server,
  openRoom
}) => {
  const markup = '<img src=x onerror=a>'
  const video = {
    videoId: 'markupVideo',
    title: '<b>R&B</b> {{name}} $t(common.back)',
    durationSec: 60
  }
  server.app.fakeVideoSearch.addVideos([video])
  const host = await server.createRoom({ name: markup, hostName: markup })
  await addSongs(host, video)

  const room = await openRoom(host)

  await expect(room.header).toContainText(markup)
  await expect(room.queuedRows).toContainText([video.title + markup])
  await expect(room.getButton(`Options for ${video.title}`)).toBeVisible()
})

test('Queue and Search are side by side from 700 px', async ({ guest, openRoom }) => {
  const room = await openRoom(guest, { viewport: { width: 699, height: 800 } })
  await expect(room.searchField).toBeHidden()

  await room.page.setViewportSize({ width: 700, height: 800 })
  await room.getButton(`Add ${FIRST_VIDEO.title}`).click()

  await room.expectQueueOrder(FIRST_VIDEO)
})
