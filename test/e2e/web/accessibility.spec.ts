import type { Locator } from '@playwright/test'
import { expectNoAxeViolations } from '../support/web-accessibility'
import {
  addSongs,
  expect,
  finishSong,
  FIRST_VIDEO,
  SECOND_VIDEO,
  test,
  THIRD_VIDEO
} from './fixtures'

/** Waits for `content`, which shows that the screen has loaded, and runs axe. */
async function auditScreen(content: Locator) {
  await expect(content).toBeVisible()
  await expectNoAxeViolations(content.page())
}

test('the screens of a new visitor have no axe violations', async ({ openPage }) => {
  const page = await openPage('/join')
  await page.getByRole('button', { name: 'Join' }).click()
  await auditScreen(page.getByText('Enter a name of 1 to 24 characters'))

  for (const path of ['/', '/sign-in', '/sign-in/token', '/rooms/unknown', '/join/no/such/page']) {
    await page.goto(path)
    await auditScreen(page.getByRole('heading', { level: 1 }))
  }
})

test("the host's forms have no axe violations", async ({ server, host, openPage }) => {
  const page = await openPage('/', { session: host })
  await auditScreen(page.getByText('Recent rooms'))
  await page.getByRole('link', { name: 'Create room' }).click()
  await page.getByRole('switch', { name: 'Per-person limit' }).check()
  await auditScreen(page.getByLabel('Songs per person'))
  await page.goto(`/pair/${(await server.connectDisplay()).pairCode}`)
  await auditScreen(page.getByRole('button', { name: 'Connect TV' }))
  await page.getByRole('button', { name: 'Cancel' }).click()
  await auditScreen(page.getByLabel('Pair code'))
})

test("the room's sheets have no axe violations", async ({ host, openRoom }) => {
  const room = await openRoom(host)
  await auditScreen(room.page.getByText('No songs yet'))
  await auditScreen(await room.openSheet('Invite friends'))
  await room.getButton('Close').click()
  await room.getButton('Room menu').click()
  await auditScreen(room.getButton('Leave room'))
  await room.getButton('Host settings').click()
  await auditScreen(room.getButton('End night'))
  await room.getButton('End night').click()
  await auditScreen(room.page.getByRole('alertdialog'))
})

test('the screens of a night have no axe violations', async ({ server, host, guest, openRoom }) => {
  await addSongs(guest, FIRST_VIDEO)
  await addSongs(host, SECOND_VIDEO)
  await host.runCommand('room:configure', { requireApproval: true, scoringOn: true })
  await addSongs(guest, THIRD_VIDEO)
  const tv = await server.pairDisplay(host)
  const room = await openRoom(host)

  await auditScreen(room.getButton(`Reorder ${SECOND_VIDEO.title}`))
  await room.getButton(`Options for ${SECOND_VIDEO.title}`).click()
  await auditScreen(room.getButton('Remove from queue'))
  await room.getButton('Close').click()
  await room.openTab('Search')
  await auditScreen(room.getButton(`Add ${FIRST_VIDEO.title}`))
  await room.openTab('Members')
  await room.page.setViewportSize({ width: 1280, height: 800 })
  await auditScreen(room.queuedRows)
  await room.getButton('Options for An').click()
  await auditScreen(room.getButton('Make moderator'))
  await finishSong(server, tv)
  await auditScreen(room.getButton('5 stars'))
  await host.runCommand('room:end')
  await auditScreen(room.page.getByText('Songs of the night'))
})
