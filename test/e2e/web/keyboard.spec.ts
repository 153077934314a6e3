import type { Locator } from '@playwright/test'
import { RoomPage } from '../support/web-room-page'
import { addSongs, expect, FIRST_VIDEO, SECOND_VIDEO, test } from './fixtures'

const MAX_TAB_PRESS_COUNT = 60

async function focusWithTabKey(control: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate(element => element === document.activeElement)) break
    await control.page().keyboard.press('Tab')
  }
  await expect(control).toBeFocused()
}

test('a guest joins and adds a song with the keyboard alone', async ({ host, openPage }) => {
  const page = await openPage(`/join/${host.roomCode}`)
  const room = new RoomPage(page)

  await expect(page.getByLabel('Your name')).toBeFocused()
  await page.keyboard.type('An\n')
  await focusWithTabKey(room.getButton('Find a song'))
  await page.keyboard.press('Enter')
  await focusWithTabKey(room.getButton(`Add ${FIRST_VIDEO.title}`))
  await page.keyboard.press('Enter')

  await expect(room.getRows('Search').first()).toContainText('Already queued')
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Add.* Paper Lanterns/)
})

test('Escape closes a sheet and returns the focus to its opener', async ({ host, openRoom }) => {
  const room = await openRoom(host)
  await expect(await room.openSheet('Host settings')).toBeFocused()

  await room.page.keyboard.press('Escape')

  await expect(room.getButton('Room menu')).toBeFocused()
})

test('the arrow keys reorder the queue and the move is announced', async ({ host, openRoom }) => {
  await addSongs(host, FIRST_VIDEO, SECOND_VIDEO)
  const room = await openRoom(host)

  await room.getButton(`Reorder ${FIRST_VIDEO.title}`).press('Space')
  await expect(room.page.getByText('Position 1 of 2')).toBeAttached()
  // The keyboard sensor adds its key listener in a timer.
  await room.page.evaluate(() => new Promise(resolve => setTimeout(resolve)))
  await room.page.keyboard.press('ArrowDown')
  await expect(room.page.getByText('Position 2 of 2')).toBeAttached()
  await room.page.keyboard.press('Space')

  await expect(room.page.getByRole('log')).toContainText('Moved to position 2')
  await room.expectQueueOrder(SECOND_VIDEO, FIRST_VIDEO)
})
