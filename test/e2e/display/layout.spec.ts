import type { Page } from '@playwright/test'
import axe from 'axe-core'
import { maxBy } from 'es-toolkit'
import { FAKE_VIDEOS } from '../../../dev/catalog/fake-videos'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { expect, QUEUE_EMPTY_TEXT, test } from './fixtures'

const VIEWPORTS = [
  { width: 1280, height: 720 },
  { width: 1024, height: 768 },
  { width: 568, height: 320 }
]
const WIDEST_NAME = '가'.repeat(24)
const LONGEST_VIDEO = maxBy(FAKE_VIDEOS, video => video.title.length)

test.use({ contextOptions: { reducedMotion: 'reduce' } })

/** Runs in the page. Returns the classes of the elements that overflow or overlap the player. */
function listMisplacedElements() {
  const player = document.querySelector('.player.is-visible')
  const playerBox = player?.getBoundingClientRect()
  const overlappingElements = [...document.querySelectorAll('main *')].filter(element => {
    if (!player || player.contains(element)) return false
    const { left, right, top, bottom } = element.getBoundingClientRect()
    return (
      left < playerBox.right &&
      right > playerBox.left &&
      top < playerBox.bottom &&
      bottom > playerBox.top
    )
  })
  const overflowingElements = [...document.querySelectorAll('.frame-body > *, .notice > *')].filter(
    element =>
      element.clientHeight > element.parentElement.clientHeight ||
      element.scrollWidth > element.clientWidth + 1
  )
  return [...overlappingElements, ...overflowingElements].map(element => element.className)
}

async function expectValidScreen(page: Page, expectedText: string) {
  await expect(page.getByRole('main')).toContainText(expectedText)
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport)
    expect(
      await page.evaluate(listMisplacedElements),
      `"${expectedText}" at width ${viewport.width}`
    ).toEqual([])
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] })
  )
  expect(violations, `axe on "${expectedText}"`).toEqual([])
}

test('every screen fits the longest texts, leaves the player clear and passes axe', async ({
  openDisplay,
  server,
  host
}) => {
  const tv = await openDisplay()
  await tv.page.evaluate(axe.source)
  await expectValidScreen(tv.page, 'Bring the party')

  const guests = []
  for (let index = 0; index < 9; index++)
    guests.push(await server.joinAsGuest(host.roomCode, WIDEST_NAME))
  await host.runCommand('room:configure', { scoringOn: true, password: 'secret' })
  await tv.pairWith(host)
  await expectValidScreen(tv.page, QUEUE_EMPTY_TEXT)

  const entryId = await guests[0].addSong(LONGEST_VIDEO.videoId)
  await guests[0].controlPlayback('pause')
  for (const guest of guests.slice(1, 4)) await guest.addSong(LONGEST_VIDEO.videoId)
  await expectValidScreen(tv.page, 'Up next')

  await host.controlPlayback('play')
  await tv.skipCountdown(server)
  await guests[0].controlPlayback('pause')
  await expectValidScreen(tv.page, 'Paused by')
  expect((await tv.playerFrame.boundingBox()).height).toBeGreaterThanOrEqual(200)

  await tv.page.keyboard.press('Escape')
  await expectValidScreen(tv.page, 'Disconnect this TV?')
  await tv.page.keyboard.press('Escape')

  await host.controlPlayback('play')
  await tv.player.finishVideo()
  await expectValidScreen(tv.page, 'Give 1 to 5 stars')

  await host.runCommand('rating:submit', { entryId, stars: 5 })
  await server.advanceClock(PHASE_DURATIONS_MS.rating)
  await expectValidScreen(tv.page, 'A big hand for')

  await host.runCommand('room:end')
  await expectValidScreen(tv.page, 'Start another night')
})
