import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import {
  addSongs,
  expect,
  FIRST_VIDEO,
  FOURTH_VIDEO,
  SECOND_VIDEO,
  test,
  THIRD_VIDEO
} from './fixtures'

test('acceptance check 5: a pending song plays only after a moderator approves it', async ({
  server,
  host,
  guest,
  openRoom,
  openPairedDisplay
}) => {
  await host.runCommand('room:configure', { requireApproval: true })
  const moderator = await server.joinAsGuest(host.roomCode, 'Binh')
  await host.runCommand('member:set-role', { userId: moderator.user.id, role: 'moderator' })
  const tv = await openPairedDisplay()
  const guestRoom = await openRoom(guest)
  const moderatorRoom = await openRoom(moderator)

  await guestRoom.addSong(FIRST_VIDEO.title)
  await guestRoom.openTab('Queue')
  await expect(guestRoom.getRows('Queue')).toHaveText([/Pending/])
  await expect(moderatorRoom.page.getByLabel('1 song waiting for approval')).toBeVisible()
  await expect(tv.heading).toContainText('Queue empty')
  await moderatorRoom.getButton(`Approve ${FIRST_VIDEO.title}`).click()

  await tv.skipCountdown(server)
  await tv.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId })
  await expect(guestRoom.getRows('Queue')).toHaveText([/Playing/])
})

test('acceptance check 6: a third song under a limit of 2 shows "Limit reached (2)"', async ({
  host,
  guest,
  openRoom
}) => {
  await host.runCommand('room:configure', { perPersonLimit: 2 })
  await addSongs(guest, FIRST_VIDEO, SECOND_VIDEO)
  const room = await openRoom(guest)

  await room.addSong(THIRD_VIDEO.title)

  await expect(room.page.getByText('Limit reached (2)')).toBeVisible()
  await room.openTab('Queue')
  await room.expectQueueOrder(FIRST_VIDEO, SECOND_VIDEO)
})

test('acceptance check 7: under rotation, B sings after the first of three songs of A', async ({
  server,
  host,
  openRoom,
  openPairedDisplay
}) => {
  const hostRoom = await openRoom(host)
  const settings = await hostRoom.openSheet('Host settings')
  await settings.getByRole('switch', { name: 'Rotate singers' }).click()
  await hostRoom.getButton('Close').click()
  await addSongs(
    await server.joinAsGuest(host.roomCode, 'A'),
    FIRST_VIDEO,
    SECOND_VIDEO,
    THIRD_VIDEO
  )
  await addSongs(await server.joinAsGuest(host.roomCode, 'B'), FOURTH_VIDEO)
  await hostRoom.expectQueueOrder(FIRST_VIDEO, FOURTH_VIDEO, SECOND_VIDEO, THIRD_VIDEO)
  const tv = await openPairedDisplay()
  await tv.skipCountdown(server)

  await tv.player.finishVideo()

  await expect(tv.heading).toHaveText(`Up next: B – ${FOURTH_VIDEO.title}`)
  await tv.skipCountdown(server)
  await tv.player.waitUntilPlaying({ videoId: FOURTH_VIDEO.videoId })
})

test('acceptance check 8: ratings of 4 and 5 stars show a score of 90 on the TV', async ({
  server,
  host,
  guest,
  openRoom,
  openPairedDisplay
}) => {
  await host.runCommand('room:configure', { scoringOn: true })
  await addSongs(await server.joinAsGuest(host.roomCode, 'Binh'), FIRST_VIDEO)
  const hostRoom = await openRoom(host)
  const guestRoom = await openRoom(guest)
  const tv = await openPairedDisplay()
  await tv.skipCountdown(server)
  await tv.player.finishVideo()

  await hostRoom.getButton('4 stars').click()
  await guestRoom.getButton('5 stars').click()
  await expect(hostRoom.page.getByText('Rating sent')).toBeVisible()
  await expect(guestRoom.page.getByText('Rating sent')).toBeVisible()
  await server.advanceClock(PHASE_DURATIONS_MS.rating)

  await expect(tv.page.getByLabel('Score')).toHaveText('90')
  await expect(guestRoom.dock).toContainText('Score: 90')
})
